import path from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

const DATABASE_TIMEOUT_MS = 5000;
// Any number that nothing else in this database uses as an advisory lock.
const MIGRATION_LOCK_ID = 1;

export type Database = NodePgDatabase & { $client: Pool };

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
  });
  // A lost connection also rejects the query. Without a listener, this event would end the process.
  client.on('error', () => undefined);
  try {
    await client.connect();
    // Drizzle's migrator takes no lock, so instances that start together would both migrate.
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: path.join(__dirname, 'migrations') });
  } finally {
    await client.end();
  }
}

/** The pool replaces lost connections on demand. Close it with `database.$client.end()`. */
export function openDatabase(
  databaseUrl: string,
  onIdleConnectionError: (error: Error) => void,
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    // Enforced by the client, so it also ends a query on a connection that died silently.
    query_timeout: DATABASE_TIMEOUT_MS,
  });
  // Without a listener, this event would end the process.
  pool.on('error', onIdleConnectionError);
  return drizzle(pool);
}
