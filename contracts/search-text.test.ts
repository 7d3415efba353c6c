import { normalizeSearchText } from './search-text';

test.each([
  ['case and accents', 'MÜNCHEN', 'munchen'],
  ['letters without a decomposition', 'Großłøkı', 'grossloki'],
  ['a dotted capital I', 'İzmir', 'izmir'],
  ['apostrophes', 'Be’er Ya‘aqov', 'beer yaaqov'],
  ['other punctuation', ' St. Moritz-Bad (GR) ', 'st moritz bad gr'],
  ['Hebrew points and final letters', 'יְרוּשָׁלַיִם', 'ירושלימ'],
  ['a doubled yod and vav', 'קריית תקווה', 'קרית תקוה'],
  ['the Hebrew hyphen and geresh', 'ג׳סר א־זרקא', 'גסר א זרקא'],
  ['Arabic vowel signs and tatweel', 'بَيْـرُوت', 'بيروت'],
  ['alef variants', 'أ إ آ ٱ', 'ا ا ا ا'],
  ['ta marbuta and alef maksura', 'غزة موسى', 'غزه موسي'],
  ['bidirectional controls', '\u200fחי\u200eפה', 'חיפה'],
])('normalizes %s', (_subject, text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
