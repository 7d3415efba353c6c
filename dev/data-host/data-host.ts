import { createServer, type Server } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

export interface HostedData {
  /** Holds `terrarium/`. */
  dataDirectory: string;
  /** The pack builder's output. */
  packDirectory: string;
}

/** Creates a static server for packs and tiles. Both are at its root: their paths never collide. */
export function createDataHost({ dataDirectory, packDirectory }: HostedData): Server {
  const servePack = serveStatic(packDirectory);
  const serveTile = serveStatic(path.join(dataDirectory, 'terrarium'));

  return createServer((request, response) => {
    // The preview's origin is Metro's port.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    servePack(request, response, () =>
      serveTile(request, response, () => response.writeHead(404).end()),
    );
  });
}
