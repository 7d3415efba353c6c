import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../database/database';
import type { Stores } from '../stores/stores';

export interface PurchaseContext {
  database: Database;
  stores: Stores;
  logger: FastifyBaseLogger;
}
