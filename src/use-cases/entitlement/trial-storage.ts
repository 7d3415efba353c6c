import * as v from 'valibot';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue, writeStoredValue } from '@/database/stored-values';
import type { Trial } from '@/domain/entitlement/trial';

// The iOS keychain outlives the app, so a trial stored there would deny a new install its own.
const TRIAL_KEY = 'entitlement.trial';

const trialSchema = v.object({
  installStartedAtMs: v.number(),
  maxTimeMs: v.number(),
  lastClockTimeMs: v.number(),
});

export async function loadTrial(database: AppDatabase): Promise<Trial | null> {
  const trial = await readStoredValue(database, TRIAL_KEY);
  return v.is(trialSchema, trial) ? trial : null;
}

export async function saveTrial(database: AppDatabase, trial: Trial): Promise<void> {
  await writeStoredValue(database, TRIAL_KEY, trial);
}
