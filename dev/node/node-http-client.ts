import { finished } from 'node:stream/promises';

import type { HttpClient, HttpRequest, HttpResponse } from '@/services/http-client';

import { sendNodeRequest } from './send-node-request';

async function fetchResponse(request: HttpRequest & { body?: string }): Promise<HttpResponse> {
  const response = await sendNodeRequest(request);
  const chunks: Buffer[] = [];
  response.on('data', (chunk: Buffer) => {
    chunks.push(chunk);
    request.onProgress?.();
  });
  await finished(response);
  return {
    status: response.statusCode ?? 0,
    getHeader: (name) => response.headers[name.toLowerCase()]?.toString() ?? null,
    body: new Uint8Array(Buffer.concat(chunks)),
  };
}

/** Supports `http:` URLs only: tests and tools talk to loopback servers. */
export function createNodeHttpClient(): HttpClient {
  return {
    getResource: fetchResponse,
    postJson: (request) =>
      fetchResponse({
        ...request,
        headers: { ...request.headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(request.body),
      }),
  };
}
