import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';

export function addHealthRoute(app: FastifyInstance, database: Database): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`SELECT 1`);
    return { status: 'ok' };
  });
}
