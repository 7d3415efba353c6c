import type { SqliteConnection } from '@/services/sqlite-connection';

import migrationIndex from './migrations/migrations';

/** Applies each pending migration in a transaction. `user_version` counts the applied ones. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const scripts = Object.values<string>(migrationIndex.migrations);
  const [versionRow] = await connection.queryRows('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > scripts.length) {
    throw new Error(
      `Unsupported app database user_version: expected at most ${scripts.length}, ` +
        `received ${appliedCount}`,
    );
  }

  for (const [offset, script] of scripts.slice(appliedCount).entries()) {
    const version = appliedCount + offset + 1;
    await connection.executeScript(`BEGIN; ${script}\n; PRAGMA user_version = ${version}; COMMIT;`);
  }
}
