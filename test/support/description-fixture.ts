import { openAppDatabase } from '@/database/app-database';
import type { Configuration } from '@/services/configuration';
import { createWikipediaClient } from '@/use-cases/descriptions/wikipedia-client';

import { startWikipediaServer } from './wikipedia-server';
import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';

const START_TIME_MS = Date.parse('2027-01-08T12:00:00Z');

export type DescriptionFixture = Awaited<ReturnType<typeof createDescriptionFixture>>;

/** Connects a real database and HTTP client to a loopback Wikipedia, under a manual clock. */
export async function createDescriptionFixture() {
  const server = await startWikipediaServer();
  const connection = openNodeSqliteConnection(':memory:');
  let elapsedMs = 0;
  const clock = { getTimeMs: () => START_TIME_MS + elapsedMs, getMonotonicTimeMs: () => elapsedMs };
  const configuration = {
    appVersion: '1.2.3',
    contact: 'https://example.org; team@example.org',
    wikipediaUrlTemplate: server.wikipediaUrlTemplate,
  } as Configuration;
  const services = { clock, configuration, httpClient: createNodeHttpClient() };

  return {
    server,
    connection,
    services,
    sources: {
      clock,
      database: await openAppDatabase(connection),
      wikipediaClient: createWikipediaClient(services),
    },
    advanceClock(durationMs: number) {
      elapsedMs += durationMs;
    },
    async closeFixture() {
      server.stopServer();
      await connection.closeConnection();
    },
  };
}
