import { type CalloutStyleOptions, createCalloutStyle, measureLabelContent } from './label-content';
import { openBundledFont } from '../../../dev/node/bundled-fonts';

function measureName(name: string, options: Partial<CalloutStyleOptions> = {}) {
  const style = createCalloutStyle({
    language: 'en',
    fontScale: 1,
    viewportWidth: 360,
    ...options,
  });
  const content = measureLabelContent({ name, distanceText: '', detailText: '' }, style);
  return { ...content, style, textWidth: content.width - style.tileWidth - 2 * style.textPadding };
}

test.each([
  ['en', 'Piz Bernina'],
  ['en', 'Lej da Champfèr'],
  ['en', 'Illi'],
  ['en', 'WAMMWAND'],
  ['he', 'שמורת נחל עמוד'],
  ['he', 'הַר תָּבוֹר'],
  ['he', 'Kafr Kannā'],
  ['ar', 'جبل الشيخ'],
  ['ar', 'الناصرة'],
  ['ar', 'بحيرة طبريا'],
] as const)(
  'in %s, the label of "%s" fits the shaped text with under 8 dp to spare',
  (language, name) => {
    const { textWidth, style } = measureName(name, { language });
    const font = openBundledFont(style.name.fontFamily);
    const shapedWidth = (font.layout(name).advanceWidth / font.unitsPerEm) * style.name.fontSize;

    expect(textWidth).toBeGreaterThanOrEqual(shapedWidth);
    expect(textWidth).toBeLessThan(shapedWidth + 8);
  },
);

test('a long name wraps between words', () => {
  expect(measureName('Basilica of the Annunciation').nameLines).toEqual([
    'Basilica of the',
    'Annunciation',
  ]);
});

test('a long word that fits the screen stays whole', () => {
  expect(measureName('Hinterriedmoosalmspitzen').nameLines).toHaveLength(1);
});

test('at a font scale of 200%, a word wider than the screen wraps and loses no letter', () => {
  const name = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';

  const { nameLines, width } = measureName(name, { fontScale: 2 });

  expect(nameLines.join('')).toBe(name);
  expect(width).toBeLessThan(360);
});
