import type { FastifyRequest } from 'fastify';

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

type ErrorFields = Partial<Error> & { code?: unknown; status?: unknown };

/**
 * Omits the message, because libraries put tokens there: Drizzle lists the query's parameters, and
 * Google's client the request URL. The type, code, status and stack frames identify the failure.
 */
function serializeError(error: ErrorFields): LoggedError {
  const stackLines = (error.stack ?? '').replace(error.message ?? '', '').split('\n');
  return {
    type: error.constructor.name,
    message: '[redacted]',
    code: error.code,
    status: error.status,
    stack: stackLines.filter((line) => /^\s+at /.test(line)).join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route's pattern in place of Fastify's default URL, host and client address. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: serializeError, req: serializeRequest };
