import { fetch, type FetchRequestInit } from 'expo/fetch';

import type { HttpClient, HttpRequest, HttpResponse } from '@/services/http-client';

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

// On Android, arrayBuffer() resolves with a truncated body when the connection drops during the
// read. The stream reports that error, and also the progress that stall timeouts need.
async function readBody(stream: ReadableStream<Uint8Array>, onProgress?: () => void) {
  const reader = stream.getReader();
  const chunks = [];
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    chunks.push(result.value);
    onProgress?.();
  }
  return concatenateChunks(chunks);
}

async function fetchResponse(
  { url, signal, onProgress }: HttpRequest,
  options: FetchRequestInit,
): Promise<HttpResponse> {
  // The default stores and sends cookies, which would let a host recognize the installation.
  const response = await fetch(url, { ...options, signal, credentials: 'omit' });
  return {
    status: response.status,
    getHeader: (name) => response.headers.get(name),
    body: response.body ? await readBody(response.body, onProgress) : new Uint8Array(),
  };
}

export function createExpoHttpClient(): HttpClient {
  return {
    getResource: (request) => fetchResponse(request, { headers: request.headers }),
    postJson: (request) =>
      fetchResponse(request, {
        method: 'POST',
        headers: { ...request.headers, 'Content-Type': 'application/json' },
        body: JSON.stringify(request.body),
      }),
  };
}
