import type { PackPlace } from '../places/pack-place';

/** Adds names and texts from an online source. */
export interface Enricher {
  name: string;
  /** Mutates the elements of `places`. */
  enrichPlaces: (places: PackPlace[]) => Promise<void>;
}
