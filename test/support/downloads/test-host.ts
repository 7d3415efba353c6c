import type { ServerResponse } from 'node:http';

import type { CatalogEntry } from '@camera-place-labeler/contracts/catalog';

import type { TileCoordinates } from '@/domain/terrain/tile-coordinates';

import { getTestPack, type TestPack } from './test-packs';
import { startLoopbackServer } from '../../../dev/node/loopback-server';
import { encodeTerrariumPng } from '../../../dev/terrain/render-tile';

export interface HostExchange {
  path: string;
  response: ServerResponse;
  /** What the host would send; empty for an unknown path. */
  body: Uint8Array;
}

export type TestHost = Awaited<ReturnType<typeof startTestHost>>;

const tilesByElevation = new Map<number, Uint8Array>();

/** Each tile is flat, at an elevation that differs from those of the adjacent tiles. */
export function getHostedElevationM({ x, y }: TileCoordinates): number {
  return 100 + (x % 2) * 10 + (y % 2);
}

function getTilePng(tile: TileCoordinates): Uint8Array {
  const elevationM = getHostedElevationM(tile);
  const pngBytes =
    tilesByElevation.get(elevationM) ??
    encodeTerrariumPng(new Int16Array(256 * 256).fill(elevationM));
  tilesByElevation.set(elevationM, pngBytes);
  return pngBytes;
}

export const isTilePath = (path: string) => path.endsWith('.png');
export const isPackPath = (path: string) => path.endsWith('.sqlite');

/** Serves a catalog, the published packs and every tile of the world on loopback. */
export async function startTestHost(regionIds: string[]) {
  const packsByRegionId = new Map<string, TestPack>();

  function findBody(path: string): Uint8Array | undefined {
    const packs = [...packsByRegionId.values()];
    const tileMatch = /^\/10\/(\d+)\/(\d+)\.png$/.exec(path);
    if (tileMatch) {
      return getTilePng({ x: Number(tileMatch[1]), y: Number(tileMatch[2]) });
    }
    return path === '/catalog.json'
      ? Buffer.from(JSON.stringify({ packs: packs.map((pack) => pack.entry) }))
      : packs.find((pack) => path === `/${pack.entry.fileName}`)?.bytes;
  }

  const server = await startLoopbackServer(({ url: path = '' }, response) => {
    const body = findBody(path);
    host.requestPaths.push(path);
    const respond = host.selectResponder(path);
    if (respond) {
      respond({ path, response, body: body ?? new Uint8Array() });
    } else {
      response.writeHead(body ? 200 : 404).end(body);
    }
  });

  const host = {
    ...server,
    requestPaths: [] as string[],
    /** Returns a function that answers in place of the host, or false. */
    selectResponder: (_path: string): ((exchange: HostExchange) => void) | false => false,
    async publishPack(
      regionId: string,
      { edition = 1, ...entryChanges }: Partial<CatalogEntry> & { edition?: number } = {},
    ) {
      const { entry, bytes } = await getTestPack(regionId, edition);
      packsByRegionId.set(regionId, { entry: { ...entry, ...entryChanges }, bytes });
    },
  };
  for (const regionId of regionIds) {
    await host.publishPack(regionId);
  }
  return host;
}
