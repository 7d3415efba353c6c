import type { Catalog, CatalogEntry } from '@camera-place-labeler/contracts/catalog';
import { PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';

import type { Region } from '../regions/region';

/** Returns the region's pack in the format that this app reads. */
export function findCatalogEntry(catalog: Catalog | null, regionId: string): CatalogEntry | null {
  const catalogEntry = catalog?.packs.find(
    (entry) => entry.regionId === regionId && entry.formatVersion === PACK_FORMAT_VERSION,
  );
  return catalogEntry ?? null;
}

export function isAppUpdateRequired(catalog: Catalog | null, regionId: string): boolean {
  const hasNewerFormat = catalog?.packs.some(
    (entry) => entry.regionId === regionId && entry.formatVersion > PACK_FORMAT_VERSION,
  );
  return hasNewerFormat === true && findCatalogEntry(catalog, regionId) === null;
}

export function isUpdateAvailable(catalog: Catalog | null, region: Region): boolean {
  const entry = findCatalogEntry(catalog, region.id);
  return entry !== null && region.pack !== null && entry.fileName !== region.pack.fileName;
}

/** Returns the pack that `region` is waiting for: its first one, or a requested update. */
export function findPendingEntry(catalog: Catalog | null, region: Region): CatalogEntry | null {
  const isPending =
    region.pack === null || (region.isUpdateRequested && isUpdateAvailable(catalog, region));
  return isPending ? findCatalogEntry(catalog, region.id) : null;
}
