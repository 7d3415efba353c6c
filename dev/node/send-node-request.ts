import http, { type IncomingMessage } from 'node:http';

import type { HttpRequest } from '@/services/http-client';

const MAX_REDIRECT_COUNT = 5;

/**
 * Sends a GET, or a POST when `body` is given, and follows redirects as a phone does. It uses
 * node:http because Node's fetch needs WebAssembly, which `node --jitless` lacks.
 */
export async function sendNodeRequest(
  request: HttpRequest & { body?: string },
  redirectCount = 0,
): Promise<IncomingMessage> {
  const { url, headers, signal, body } = request;
  const method = body === undefined ? 'GET' : 'POST';
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    // Without an agent, no idle socket keeps a test server open.
    const options = { method, headers, signal, agent: false };
    http.request(url, options, resolve).on('error', reject).end(body);
  });

  const { statusCode = 0 } = response;
  const { location } = response.headers;
  if (statusCode < 300 || statusCode >= 400 || location === undefined) {
    return response;
  }
  response.destroy();
  if (redirectCount === MAX_REDIRECT_COUNT) {
    throw new Error(`Too many redirects for url "${url}": expected at most ${MAX_REDIRECT_COUNT}`);
  }
  return sendNodeRequest({ ...request, url: new URL(location, url).href }, redirectCount + 1);
}
