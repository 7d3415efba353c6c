import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { StoreUnavailableError } from '../stores/store-unavailable-error';

const RETRY_AFTER_SECONDS = 30;

export function handleError(
  error: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ message: error.message });
  }
  request.log.error({ err: error }, 'Request failed');
  if (error instanceof StoreUnavailableError || error instanceof DrizzleQueryError) {
    return reply
      .code(503)
      .header('retry-after', RETRY_AFTER_SECONDS)
      .send({ message: 'The database or a store is unavailable' });
  }
  return reply.code(500).send({ message: 'Internal server error' });
}
