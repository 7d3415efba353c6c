import type { SqliteConnection } from '@/services/sqlite-connection';

import { readUserVersion } from './user-version';

/**
 * Applies each pending script in a transaction. `user_version` counts the applied ones. After a
 * failure the caller must close `connection`, which rolls the failed script back.
 */
export async function applyMigrations(
  connection: SqliteConnection,
  scripts: string[],
): Promise<void> {
  const appliedCount = await readUserVersion(connection);
  if (appliedCount > scripts.length) {
    throw new Error(
      `Unsupported app database user_version: expected at most ${scripts.length}, ` +
        `received ${appliedCount}`,
    );
  }

  // drizzle-kit alters a table by copying and dropping it, and the drop would cascade. The pragma
  // in its scripts has no effect inside a transaction.
  await connection.executeScript('PRAGMA foreign_keys = OFF');
  for (const [offset, script] of scripts.slice(appliedCount).entries()) {
    const version = appliedCount + offset + 1;
    await connection.executeScript(`BEGIN; ${script}\n; PRAGMA user_version = ${version}; COMMIT;`);
  }
  await connection.executeScript('PRAGMA foreign_keys = ON');
}
