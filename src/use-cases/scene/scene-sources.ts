import type { PackRegistry } from '../packs/pack-registry';
import type { TileCache } from './tile-cache';

/** The stored data that scenes and skylines are computed from. */
export interface SceneSources {
  packRegistry: Pick<PackRegistry, 'getPacksInRange'>;
  tileCache: TileCache;
}
