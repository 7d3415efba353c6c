import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

export type WikipediaServer = Awaited<ReturnType<typeof startWikipediaServer>>;

export function createSummaryReply(summary: Record<string, unknown>): Reply {
  return { body: JSON.stringify({ type: 'standard', ...summary }) };
}

/** Starts a loopback `page/summary` endpoint that answers 404 for every article without a reply. */
export async function startWikipediaServer() {
  const replies = new Map<string, Reply | 'stall'>();
  const requests: { articleKey: string; headers: IncomingMessage['headers'] }[] = [];

  const server = createServer((request, response) => {
    const match = /^\/(\w+)\/api\/rest_v1\/page\/summary\/([^/?#]+)$/.exec(request.url ?? '');
    const articleKey = match ? `${match[1]}:${decodeURIComponent(match[2])}` : '';
    requests.push({ articleKey, headers: request.headers });
    const reply = replies.get(articleKey) ?? { status: 404 };
    if (reply !== 'stall') {
      response.writeHead(reply.status ?? 200, reply.headers).end(reply.body);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    wikipediaUrlTemplate: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{language}`,
    requests,
    /** `articleKey` is a language and a title, such as `en:Mount_Tabor`. */
    setReply: (articleKey: string, reply: Reply | 'stall') => void replies.set(articleKey, reply),
    waitForRequest: () => once(server, 'request'),
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
