import { splitIntoBatches } from './batches';
import type { Enricher } from './enrichment/enricher';
import type { BuiltPack } from './output/output-directory';
import { createPackWriter, sortForStorage } from './output/pack-writer';
import { collectPlaces } from './places/collect-places';
import { createPackPlace } from './places/create-pack-place';
import { readAlternateNames } from './sources/alternate-names';
import type { Country } from './sources/country-info';
import { listAvailableRegionIds } from './sources/data-directory';
import type { WaterIndex } from './water/water-index';

/** What the packs of one run share. */
export interface BuildContext {
  dataDirectory: string;
  countries: Map<string, Country>;
  waterIndex: WaterIndex;
  enrichers: Enricher[];
  reportProgress: (message: string) => void;
}

// Bounds the memory that the names and texts of a country with a million places take.
const PLACE_BATCH_SIZE = 2000;

/** Any other dump may border a country that countryInfo.txt does not describe. */
function listNeighborIds(regionId: string, { dataDirectory, countries }: BuildContext): string[] {
  return (
    countries.get(regionId)?.neighborIds ??
    listAvailableRegionIds(dataDirectory).filter((otherId) => otherId !== regionId)
  );
}

export async function buildPack(regionId: string, context: BuildContext): Promise<BuiltPack> {
  const { dataDirectory, countries, waterIndex, enrichers, reportProgress } = context;
  const neighborIds = listNeighborIds(regionId, context);
  const sourcePlaces = sortForStorage(
    await collectPlaces({ dataDirectory, regionId, neighborIds, waterIndex }),
  );
  const alternateNamesById = await readAlternateNames(
    dataDirectory,
    sourcePlaces.flatMap(({ features }) => features),
  );

  const batches = splitIntoBatches(sourcePlaces, PLACE_BATCH_SIZE);
  const writer = createPackWriter(regionId);
  try {
    for (const [batchIndex, batch] of batches.entries()) {
      const places = batch.map((place) =>
        createPackPlace(place, { alternateNamesById, countries }),
      );
      for (const enricher of enrichers) {
        reportProgress(`  ${enricher.name}: batch ${batchIndex + 1} of ${batches.length}`);
        await enricher.enrichPlaces(places);
      }
      places.forEach(writer.insertPlace);
    }
    return { regionId, placeCount: sourcePlaces.length, bytes: writer.serializePack() };
  } finally {
    writer.closeDatabase();
  }
}
