import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { splitIntoBatches } from '../batches';

/** A remote mapping from keys to JSON values. */
export interface Lookup<Value> {
  /** Identifies the cached values. Change it when the shape of `Value` changes. */
  namespace: string;
  batchSize: number;
  /** Leaves out the keys that have no value. */
  fetchBatch: (keys: string[]) => Promise<Map<string, Value>>;
}

export interface LookupCache {
  /** Fetches only unknown keys. Each batch is stored at once, so an interrupted build resumes. */
  getValues: <Value>(lookup: Lookup<Value>, keys: string[]) => Promise<Map<string, Value>>;
  closeDatabase: () => void;
}

function openDatabase(filePath: string): Database.Database {
  try {
    // A null `json` records that the service has no value for the key.
    return new Database(filePath).exec(`CREATE TABLE IF NOT EXISTS lookups (
      namespace TEXT, key TEXT, json TEXT, PRIMARY KEY (namespace, key)
    ) WITHOUT ROWID`);
  } catch (error) {
    throw new Error(`Cannot open the cache ${filePath}`, { cause: error });
  }
}

export function openLookupCache(cacheDirectory: string): LookupCache {
  mkdirSync(cacheDirectory, { recursive: true });
  const database = openDatabase(path.join(cacheDirectory, 'lookups.sqlite'));
  const selectRow = database.prepare<[string, string], { json: string | null }>(
    'SELECT json FROM lookups WHERE namespace = ? AND key = ?',
  );
  const insertRow = database.prepare('INSERT OR REPLACE INTO lookups VALUES (?, ?, ?)');
  const storeBatch = database.transaction(
    (namespace: string, keys: string[], values: Map<string, unknown>) => {
      for (const key of keys) {
        insertRow.run(namespace, key, values.has(key) ? JSON.stringify(values.get(key)) : null);
      }
    },
  );

  async function getValues<Value>(lookup: Lookup<Value>, keys: string[]) {
    const unknownKeys = [...new Set(keys)].filter((key) => !selectRow.get(lookup.namespace, key));
    for (const batch of splitIntoBatches(unknownKeys, lookup.batchSize)) {
      storeBatch(lookup.namespace, batch, await lookup.fetchBatch(batch));
    }

    const values = new Map<string, Value>();
    for (const key of keys) {
      const json = selectRow.get(lookup.namespace, key)?.json;
      if (json) {
        values.set(key, JSON.parse(json) as Value);
      }
    }
    return values;
  }

  return { getValues, closeDatabase: () => void database.close() };
}
