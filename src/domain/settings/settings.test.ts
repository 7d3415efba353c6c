import { CATEGORIES } from '@camera-place-labeler/contracts/category';

import { parseSettings, type Settings } from './settings';

const DEFAULT_SETTINGS: Settings = {
  language: 'he',
  unit: 'km',
  minDistanceM: 0,
  maxDistanceM: 50_000,
  enabledCategories: [...CATEGORIES],
  labelOrder: 'nearest',
  isSkylineEnabled: true,
  isOnboardingDone: false,
};

const CUSTOM_SETTINGS: Settings = {
  language: 'ar',
  unit: 'mi',
  minDistanceM: 5000,
  maxDistanceM: 20_000,
  enabledCategories: ['castle'],
  labelOrder: 'bestKnown',
  isSkylineEnabled: false,
  isOnboardingDone: true,
};

test('a first run has the defaults, in the language of the device', () => {
  expect(parseSettings({}, 'he')).toEqual(DEFAULT_SETTINGS);
});

test.each<[keyof Settings, unknown]>([
  ['language', 'fr'],
  ['unit', null],
  ['minDistanceM', -1],
  ['minDistanceM', 0.5],
  ['minDistanceM', 20_000],
  ['maxDistanceM', 0],
  ['maxDistanceM', 300_001],
  ['maxDistanceM', '20000'],
  ['enabledCategories', []],
  ['enabledCategories', ['volcano']],
  ['labelOrder', 1],
  ['isSkylineEnabled', 'false'],
  ['isOnboardingDone', undefined],
])('an invalid %s of %j falls back alone', (name, invalidValue) => {
  const settings = parseSettings({ ...CUSTOM_SETTINGS, [name]: invalidValue }, 'he');

  expect(settings).toEqual({ ...CUSTOM_SETTINGS, [name]: DEFAULT_SETTINGS[name] });
});

test('an invalid maxDistanceM keeps a minDistanceM beyond the default range', () => {
  const settings = parseSettings({ minDistanceM: 80_000, maxDistanceM: 'far' }, 'en');

  expect(settings).toMatchObject({ minDistanceM: 80_000, maxDistanceM: 300_000 });
});
