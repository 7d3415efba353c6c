import { createStore } from 'jotai';

import { parseSettings } from '@/domain/settings/settings';
import { settingsAtom } from '@/state/settings';

import {
  coordinatesTextAtom,
  enteredViewpointAtom,
  eyeHeightTextsAtom,
  positionSourceAtom,
} from './viewpoint-form';

test.each([
  ['km', 25],
  ['mi', 30.48],
])('beside %s, the viewpoint has the eye height typed for that unit', (unit, expectedHeightM) => {
  const store = createStore();
  store.set(settingsAtom, parseSettings({ unit }, 'en'));
  store.set(positionSourceAtom, 'coordinates');
  store.set(coordinatesTextAtom, '46.5, 9.8');

  store.set(eyeHeightTextsAtom, { km: '25', mi: '100' });

  expect(store.get(enteredViewpointAtom)?.eyeHeightM).toBeCloseTo(expectedHeightM);
});
