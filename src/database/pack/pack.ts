import { assertPackFormatVersion } from '@camera-place-labeler/contracts/pack-format';
import { region } from '@camera-place-labeler/contracts/pack-schema';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '@/services/sqlite-connection';

import { readUserVersion } from '../user-version';

/** An open, read-only pack. */
export interface Pack {
  regionId: string;
  connection: SqliteConnection;
}

export function createPackDatabase(pack: Pack): Pick<SqliteRemoteDatabase, 'select'> {
  return drizzle(async (sql, parameters: SqlValue[]) => ({
    rows: await pack.connection.queryRows(sql, parameters),
  }));
}

/** Rejects unless the file is the pack of `pack.regionId`, in the format that this app reads. */
export async function verifyPack(pack: Pack): Promise<void> {
  assertPackFormatVersion(pack.regionId, await readUserVersion(pack.connection));
  const [regionRow] = await createPackDatabase(pack).select().from(region);
  if (regionRow?.regionId !== pack.regionId) {
    throw new Error(
      `Unexpected pack regionId: expected "${pack.regionId}", ` +
        `received "${regionRow?.regionId ?? ''}"`,
    );
  }
}
