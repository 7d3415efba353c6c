import { atom } from 'jotai';

import type { Settings } from '@/domain/settings/settings';
import { saveSettings } from '@/use-cases/settings/settings-storage';

import { createRequiredAtom } from './required-atom';
import { databaseAtom } from './services';

export const settingsAtom = createRequiredAtom<Settings>('settings');
export const languageAtom = atom((get) => get(settingsAtom).language);
export const unitAtom = atom((get) => get(settingsAtom).unit);
export const maxDistanceAtom = atom((get) => get(settingsAtom).maxDistanceM);

/** True while the settings in memory differ from the stored ones because a write failed. */
export const hasSettingsSaveFailedAtom = atom(false);

/** Applies `changes` at once, then stores all settings, which also retries an earlier failure. */
export const updateSettingsAtom = atom(null, (get, set, changes: Partial<Settings>) => {
  const settings = { ...get(settingsAtom), ...changes };
  set(settingsAtom, settings);
  saveSettings(get(databaseAtom), settings).then(
    () => set(hasSettingsSaveFailedAtom, false),
    () => set(hasSettingsSaveFailedAtom, true),
  );
});
