import type { RequestListener } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-static';

export interface HostedData {
  /** Holds `terrarium/`. */
  dataDirectory: string;
  /** The pack builder's output. */
  packDirectory: string;
}

/** Serves packs and tiles from one root, where their paths never collide. */
export function createDataHost({ dataDirectory, packDirectory }: HostedData): RequestListener {
  const servePack = serveStatic(packDirectory);
  const serveTile = serveStatic(path.join(dataDirectory, 'terrarium'));

  return (request, response) => {
    // The preview's origin is Metro's port.
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.end();
      return;
    }
    servePack(request, response, () => {
      serveTile(request, response, () => response.writeHead(404).end());
    });
  };
}
