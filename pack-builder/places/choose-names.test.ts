import {
  type AlternateNameRow,
  type DumpRow,
  formatCountryInfo,
} from '../test-support/source-files';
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
      { tag: 'en', name: 'Cologne', flag: 'preferred' },
    ]);

    expect(names?.en).toBe('Cologne');
  });

  test('a name that nothing confirms does not replace the local one', async () => {
    const names = await buildNames({ name: 'Chur' }, [{ tag: 'en', name: 'Alpine City' }]);

    expect(names?.en).toBe('Chur');
  });

  test('the Wikipedia title confirms a name', async () => {
    const names = await buildNames({ name: 'Lago di Lugano' }, [
      { tag: 'en', name: 'Ceresio' },
      { tag: 'en', name: 'Lake Lugano' },
      { tag: 'link', name: 'https://en.wikipedia.org/wiki/Lake_Lugano' },
    ]);

    expect(names?.en).toBe('Lake Lugano');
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
      { tag: 'he', name: 'ירושלים', flag: 'preferred' },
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
      [{ tag: 'he', name: 'יבוס', flag }],
      'he',
    );

    expect(names?.he).toBeNull();
  });

  test('a transliteration is not used, even when it is preferred', async () => {
    const names = await buildNames({}, [
      { tag: 'ar', name: 'Bayrūt', flag: 'preferred' },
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
