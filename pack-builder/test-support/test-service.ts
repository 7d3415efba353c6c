import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { type LoopbackServer, startLoopbackServer } from '../../dev/node/loopback-server';
import { createHttpSession } from '../http-session';

export interface ReceivedRequest {
  url: URL;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
  /** Drops the connection after the body, before the end of the response. */
  isInterrupted?: boolean;
}

const servers: LoopbackServer[] = [];

afterEach(() => servers.splice(0).forEach((server) => server.closeServer()));

function sendReply(response: ServerResponse, reply: Reply): void {
  response.writeHead(reply.status ?? 200, reply.headers);
  if (reply.isInterrupted) {
    response.write(reply.body ?? '', () => response.destroy());
  } else {
    response.end(reply.body);
  }
}

/** Starts a loopback server for one test. It sends `queuedReplies` before it calls `createReply`. */
export async function startTestService(createReply: (request: ReceivedRequest) => Reply) {
  const requests: ReceivedRequest[] = [];
  const queuedReplies: Reply[] = [];
  const server = await startLoopbackServer(async (message, response) => {
    const url = new URL(message.url ?? '', server.url);
    const request = { url, headers: message.headers, body: await readText(message) };
    requests.push(request);
    sendReply(response, queuedReplies.shift() ?? createReply(request));
  });
  servers.push(server);
  return { url: server.url, requests, queuedReplies };
}

/** Returns a session that records its pauses instead of waiting. */
export function createTestSession(requestIntervalMs = 0) {
  const delaysMs: number[] = [];
  const session = createHttpSession({
    userAgent: 'TestAgent/1.0 (test@example.com)',
    requestIntervalMs,
    reportProgress: () => undefined,
    waitMs: async (durationMs) => void delaysMs.push(durationMs),
  });
  return { session, delaysMs };
}
