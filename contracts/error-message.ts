// Unlike instanceof, this also recognizes an error from another realm, such as Node's under Jest.
function isError(value: unknown): value is Error {
  return Object.prototype.toString.call(value) === '[object Error]';
}

/** Returns the message of `error`, followed by the messages of its causes. */
export function formatErrorMessage(error: unknown): string {
  if (!isError(error)) {
    return String(error);
  }
  // A refused connection to a host with several addresses is an AggregateError with no message.
  if ('errors' in error && Array.isArray(error.errors)) {
    return error.errors.map(formatErrorMessage).join('; ');
  }
  return error.cause ? `${error.message}: ${formatErrorMessage(error.cause)}` : error.message;
}
