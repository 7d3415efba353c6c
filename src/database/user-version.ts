import type { SqliteConnection } from '@/services/sqlite-connection';

/** Returns 0 for an empty file. Rejects when the file is not a SQLite database. */
export async function readUserVersion(connection: SqliteConnection): Promise<number> {
  const [versionRow] = await connection.queryRows('PRAGMA user_version', []);
  return Number(versionRow?.[0]);
}
