import type { PackPlace } from '../places/pack-place';

/** Adds names and texts from an online source. */
export interface Enricher {
  name: string;
  /** Updates `places` in place. */
  enrichPlaces: (places: PackPlace[]) => Promise<void>;
}
