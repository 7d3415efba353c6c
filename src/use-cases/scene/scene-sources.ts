import type { TileCache } from './tile-cache';
import type { PackRegistry } from '../packs/pack-registry';

/** The stored data that scenes and skylines are computed from. */
export interface SceneSources {
  packRegistry: Pick<PackRegistry, 'getPacksInRange'>;
  tileCache: TileCache;
}
