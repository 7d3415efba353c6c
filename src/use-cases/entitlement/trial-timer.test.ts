import { type AppDatabase, openAppDatabase } from '@/database/app-database';
import { countTrialDaysLeft } from '@/domain/entitlement/trial';
import type { SqliteConnection } from '@/services/sqlite-connection';

import { createTrialTimer } from './trial-timer';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';

const DAY_MS = 86_400_000;

let connection: SqliteConnection;
let database: AppDatabase;

beforeEach(async () => {
  connection = openNodeSqliteConnection(':memory:');
  database = await openAppDatabase(connection);
});

afterEach(() => connection.closeConnection());

/** Starts the timer of a new process. Its readings are in days. */
function launchTimer() {
  const reading = { clockDay: 0, monotonicDay: 0 };
  const timer = createTrialTimer(database, {
    getTimeMs: () => Date.UTC(2027, 0, 1) + reading.clockDay * DAY_MS,
    getMonotonicTimeMs: () => reading.monotonicDay * DAY_MS,
  });
  return {
    async readDaysLeft(changes: Partial<typeof reading>) {
      Object.assign(reading, changes);
      return countTrialDaysLeft(await timer.updateTrial());
    },
  };
}

test('the trial counts from the first launch', async () => {
  await launchTimer().readDaysLeft({ clockDay: 10 });

  expect(await launchTimer().readDaysLeft({ clockDay: 13 })).toBe(4);
});

test('time counts across launches while the clock is set back', async () => {
  for (const clockDay of [0, 3, -50]) {
    await launchTimer().readDaysLeft({ clockDay });
  }

  expect(await launchTimer().readDaysLeft({ clockDay: -48 })).toBe(2);
});

test("monotonic time counts from the process's first reading, whatever its origin", async () => {
  const timer = launchTimer();
  await timer.readDaysLeft({ monotonicDay: 40 });

  expect(await timer.readDaysLeft({ monotonicDay: 41 })).toBe(6);
});

test('the trial still expires when it cannot be written', async () => {
  await launchTimer().readDaysLeft({ clockDay: 0 });
  await connection.executeScript('PRAGMA query_only = ON');

  expect(await launchTimer().readDaysLeft({ clockDay: 8 })).toBe(0);
});

test('a failed read opens the app without replacing the stored trial', async () => {
  await launchTimer().readDaysLeft({ clockDay: 0 });
  jest.spyOn(connection, 'queryRows').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  const timer = launchTimer();

  expect(await timer.readDaysLeft({ clockDay: 5 })).toBe(7);
  expect(await timer.readDaysLeft({ clockDay: 5 })).toBe(2);
});
