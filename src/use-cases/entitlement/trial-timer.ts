import pLimit from 'p-limit';

import type { AppDatabase } from '@/database/app-database';
import { advanceTrial, startTrial, type Trial } from '@/domain/entitlement/trial';
import type { Clock } from '@/services/clock';

import { loadTrial, saveTrial } from './trial-storage';

export interface TrialTimer {
  /** Starts the trial or advances it to the present, and stores it. Never rejects. */
  updateTrial: () => Promise<Trial>;
}

export function createTrialTimer(database: AppDatabase, clock: Clock): TrialTimer {
  const runExclusively = pLimit(1);
  let trial: Trial | null = null;
  let lastMonotonicTimeMs: number | null = null;

  function readClock() {
    const monotonicTimeMs = clock.getMonotonicTimeMs();
    const monotonicElapsedMs = monotonicTimeMs - (lastMonotonicTimeMs ?? monotonicTimeMs);
    lastMonotonicTimeMs = monotonicTimeMs;
    return { clockTimeMs: clock.getTimeMs(), monotonicElapsedMs };
  }

  async function updateTrial(): Promise<Trial> {
    try {
      trial ??= (await loadTrial(database)) ?? startTrial(clock.getTimeMs());
      trial = advanceTrial(trial, readClock());
      await saveTrial(database, trial);
      return trial;
    } catch {
      // A storage failure must not close the app. The next update repeats the read or the write.
      return trial ?? startTrial(clock.getTimeMs());
    }
  }

  return { updateTrial: () => runExclusively(updateTrial) };
}
