import type { Language } from '@camera-place-labeler/contracts/language';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue, writeStoredValues } from '@/database/stored-values';
import { parseSettings, type Settings } from '@/domain/settings/settings';

// Each setting has its own row, so a damaged row resets only that setting.
const KEY_PREFIX = 'settings.';

export async function loadSettings(
  database: AppDatabase,
  deviceLanguage: Language,
): Promise<Settings> {
  const storedSettings: Record<string, unknown> = {};
  for (const name of Object.keys(parseSettings({}, deviceLanguage))) {
    storedSettings[name] = await readStoredValue(database, KEY_PREFIX + name);
  }
  return parseSettings(storedSettings, deviceLanguage);
}

export async function saveSettings(database: AppDatabase, settings: Settings): Promise<void> {
  const entries = Object.entries(settings).map(
    ([name, value]) => [KEY_PREFIX + name, value] as const,
  );
  await writeStoredValues(database, Object.fromEntries(entries));
}
