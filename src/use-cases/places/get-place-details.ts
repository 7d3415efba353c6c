import { queryPlaceDetails } from '@/database/pack/place-queries';
import type { PlaceDetails } from '@/domain/places/place';

import type { PackRegistry } from '../packs/pack-registry';

/** Returns null when no downloaded pack holds `placeId`. */
export async function getPlaceDetails(
  packRegistry: Pick<PackRegistry, 'getAllPacks'>,
  placeId: number,
): Promise<PlaceDetails | null> {
  for (const pack of await packRegistry.getAllPacks()) {
    const placeDetails = await queryPlaceDetails(pack, placeId);
    if (placeDetails) {
      return placeDetails;
    }
  }
  return null;
}
