import { listPlaceArticles } from './place-articles';

function createText(wikiTitle: string | null) {
  return { wikiTitle, shortDescription: null, isMachineTranslated: false };
}

const PLACE = { texts: { en: createText('Acre'), he: createText('עכו'), ar: createText(null) } };

test('the Hebrew article precedes the English one for a Hebrew user', () => {
  expect(listPlaceArticles(PLACE, 'he')).toEqual([
    { language: 'he', title: 'עכו' },
    { language: 'en', title: 'Acre' },
  ]);
});

test.each(['ar', 'en'] as const)('only the English article is listed for %s', (language) => {
  expect(listPlaceArticles(PLACE, language)).toEqual([{ language: 'en', title: 'Acre' }]);
});
