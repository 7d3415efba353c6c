import { createStore } from 'jotai';

import { parseSettings } from '@/domain/settings/settings';
import { settingsAtom } from '@/state/settings';

import {
  coordinatesTextAtom,
  enteredViewpointAtom,
  eyeHeightTextAtom,
  positionSourceAtom,
} from './viewpoint-form';

function createFormStore(unit: string) {
  const store = createStore();
  store.set(settingsAtom, parseSettings({ unit }, 'en'));
  store.set(positionSourceAtom, 'coordinates');
  store.set(coordinatesTextAtom, '46.5, 9.8');
  return store;
}

test.each([
  ['km', 100],
  ['mi', 30.48],
])('beside %s, an eye height of 100 is %d m', (unit, expectedHeightM) => {
  const store = createFormStore(unit);

  store.set(eyeHeightTextAtom, '100');

  expect(store.get(enteredViewpointAtom)?.eyeHeightM).toBeCloseTo(expectedHeightM);
});

test('a change of unit converts the typed eye height', () => {
  const store = createFormStore('km');
  store.set(eyeHeightTextAtom, '30.48');

  store.set(settingsAtom, parseSettings({ unit: 'mi' }, 'en'));

  expect(store.get(eyeHeightTextAtom)).toBe('100.0');
});
