import {
  type AlternateNameRow,
  type DumpRow,
  formatCountryInfo,
} from '../../dev/source-files/geonames-tables';
import { buildTestPlace, createCountryFiles } from '../test-support/test-packs';

async function buildNames(row: Partial<DumpRow>, names: AlternateNameRow[], languages = 'de-CH') {
  const place = await buildTestPlace({
    ...createCountryFiles([{ id: 1, ...row }], names),
    'geonames/countryInfo.txt': formatCountryInfo([{ code: 'CH', languages }]),
  });
  return place?.names;
}

describe('English', () => {
  test('a preferred name replaces the local one', async () => {
    const names = await buildNames({ name: 'Köln' }, [
      { tag: 'en', name: 'Cologne', flags: ['preferred'] },
    ]);

    expect(names?.en).toBe('Cologne');
  });

  test('a name that nothing confirms does not replace the local one', async () => {
    const names = await buildNames({ name: 'Chur' }, [{ tag: 'en', name: 'Alpine City' }]);

    expect(names?.en).toBe('Chur');
  });

  test('the Wikipedia title confirms a name', async () => {
    const names = await buildNames({ name: 'Lago di Lugano', feature: 'H.LK' }, [
      { tag: 'en', name: 'Ceresio' },
      { tag: 'en', name: 'Lake Lugano' },
      { tag: 'link', name: 'https://en.wikipedia.org/wiki/Lake_Lugano' },
    ]);

    expect(names?.en).toBe('Lake Lugano');
  });

  test('a town does not take the name of the province that it links to', async () => {
    const names = await buildNames({ name: 'Mantua' }, [
      { tag: 'en', name: 'Province of Mantua' },
      { tag: 'link', name: 'https://en.wikipedia.org/wiki/Province_of_Mantua' },
    ]);

    expect(names?.en).toBe('Mantua');
  });

  test('a dump name that is also preferred wins over the Wikipedia title', async () => {
    const names = await buildNames({ name: 'Daliyat al Karmel' }, [
      { tag: 'en', name: 'Carmel City' },
      { tag: 'en', name: 'Daliyat al Karmel', flags: ['preferred'] },
      { tag: 'link', name: 'https://en.wikipedia.org/wiki/Carmel_City' },
    ]);

    expect(names?.en).toBe('Daliyat al Karmel');
  });

  test('a historic dump name is replaced by the preferred local name', async () => {
    const names = await buildNames({ name: 'Scanfs' }, [
      { tag: 'de', name: 'Scanfs', flags: ['historic'] },
      { tag: 'de', name: 'S-chanf', flags: ['preferred'] },
    ]);

    expect(names?.en).toBe('S-chanf');
  });

  test('a dump name in another script gives way to its ASCII form', async () => {
    const names = await buildNames({ name: 'Москва', asciiName: 'Moskva' }, []);

    expect(names?.en).toBe('Moskva');
  });
});

describe('Hebrew and Arabic', () => {
  test('a preferred name wins over an earlier one', async () => {
    const names = await buildNames({}, [
      { tag: 'he', name: 'ציון' },
      { tag: 'he', name: 'ירושלים', flags: ['preferred'] },
    ]);

    expect(names?.he).toBe('ירושלים');
  });

  test('without a preferred name, the one that recurs wins', async () => {
    const names = await buildNames({}, [
      { tag: 'ar', name: 'يبوس' },
      { tag: 'ar', name: 'القدس الشريف' },
      { tag: 'ar', name: 'القدس' },
    ]);

    expect(names?.ar).toBe('القدس');
  });

  test.each(['historic', 'colloquial'] as const)('a %s name is not used', async (flag) => {
    const names = await buildNames(
      { untaggedNames: 'יבוס' },
      [{ tag: 'he', name: 'יבוס', flags: ['preferred', flag] }],
      'he',
    );

    expect(names?.he).toBeNull();
  });

  test('a name with all four flags is used', async () => {
    const names = await buildNames({}, [
      { tag: 'he', name: 'ראש העין', flags: ['preferred', 'short', 'colloquial', 'historic'] },
    ]);

    expect(names?.he).toBe('ראש העין');
  });

  test('the Arabic spelling with the article wins over the one without', async () => {
    const names = await buildNames({}, [
      { tag: 'ar', name: 'زرقاء' },
      { tag: 'ar', name: 'الزرقاء' },
    ]);

    expect(names?.ar).toBe('الزرقاء');
  });

  test('a spelling that a second language lists wins over a longer one', async () => {
    const names = await buildNames({}, [
      { tag: 'ar', name: 'الصور' },
      { tag: 'ar', name: 'صور' },
      { tag: 'fa', name: 'صور' },
    ]);

    expect(names?.ar).toBe('صور');
  });

  test.each([
    ['a Persian yeh', 'أور یهودا', 'أور يهودا'],
    ['a disambiguation', 'ليست، ألمانيا', 'ليست'],
    ['final punctuation', 'أم بطين;', 'أم بطين'],
  ])('%s in an Arabic name is corrected', async (_fault, name, expectedName) => {
    const names = await buildNames({}, [{ tag: 'ar', name }]);

    expect(names?.ar).toBe(expectedName);
  });

  test('of the untagged names, the one that the dump name transliterates wins', async () => {
    const row = { name: 'Umm el Faḥm', untaggedNames: 'الفحم,بأم النور,أم الفحم' };

    expect((await buildNames(row, [], 'ar'))?.ar).toBe('أم الفحم');
  });

  test('a name tagged as Persian is not used as an untagged Arabic one', async () => {
    const names = await buildNames({ untaggedNames: 'بازل' }, [{ tag: 'fa', name: 'بازل' }], 'ar');

    expect(names?.ar).toBeNull();
  });

  test('a transliteration is not used, even when it is preferred', async () => {
    const names = await buildNames({}, [
      { tag: 'ar', name: 'Bayrūt', flags: ['preferred'] },
      { tag: 'ar', name: 'بيروت' },
    ]);

    expect(names?.ar).toBe('بيروت');
  });

  test.each(['iw', 'he-IL'])('the tag %s counts as Hebrew', async (tag) => {
    const names = await buildNames({}, [{ tag, name: 'חיפה' }]);

    expect(names?.he).toBe('חיפה');
  });

  test('bidirectional controls and vowel marks are removed', async () => {
    const names = await buildNames({}, [{ tag: 'ar', name: '\u202bبَيْرُوت\u200e' }]);

    expect(names?.ar).toBe('بيروت');
  });

  test('the full Hebrew spelling wins over the pointed one', async () => {
    const names = await buildNames({}, [
      { tag: 'he', name: 'צֹר' },
      { tag: 'he', name: 'צור' },
    ]);

    expect(names?.he).toBe('צור');
  });

  test('an untagged name is not used where the language is not spoken', async () => {
    const names = await buildNames({ untaggedNames: 'بازل' }, []);

    expect(names?.ar).toBeNull();
  });

  test('untagged Persian and Yiddish spellings are passed over', async () => {
    const names = await buildNames({ untaggedNames: 'بیروت,بيروت,בײרוט,ביירות' }, [], 'he,ar-IL');

    expect(names).toMatchObject({ he: 'ביירות', ar: 'بيروت' });
  });
});
