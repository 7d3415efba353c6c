import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export interface TemporaryDatabase {
  url: string;
  queryRows: (sql: string, parameters?: unknown[]) => Promise<Record<string, unknown>[]>;
  dropDatabase: () => Promise<void>;
}

async function queryRows(url: string, sql: string, parameters?: unknown[]) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 30_000 });
  await client.connect().catch((error: unknown) => {
    throw new Error('Could not connect to PostgreSQL at DATABASE_URL', { cause: error });
  });
  try {
    return (await client.query<Record<string, unknown>>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl) {
    throw new Error(
      'DATABASE_URL is not set: expected a postgres:// URL whose role may create databases',
    );
  }
  const databaseName = `labeler_temporary_${randomBytes(8).toString('hex')}`;
  await queryRows(serverUrl, `CREATE DATABASE ${databaseName}`);
  const url = new URL(serverUrl);
  url.pathname = databaseName;

  return {
    url: url.href,
    queryRows: (sql, parameters) => queryRows(url.href, sql, parameters),
    async dropDatabase() {
      await queryRows(serverUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
