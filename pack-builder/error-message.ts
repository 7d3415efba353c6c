import { types } from 'node:util';

/** Returns the message of `error`, followed by the messages of its causes. */
export function formatErrorMessage(error: unknown): string {
  if (!types.isNativeError(error)) {
    return String(error);
  }
  return error.cause ? `${error.message}: ${formatErrorMessage(error.cause)}` : error.message;
}
