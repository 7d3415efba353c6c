import { splitIntoBatches } from './batches';
import type { Enricher } from './enrichment/enricher';
import type { BuiltPack } from './output/output-directory';
import { compareStorageOrder, createPackWriter } from './output/pack-writer';
import { collectPlaces, type SourcePlace } from './places/collect-places';
import { createPackPlace } from './places/create-pack-place';
import type { PackPlace } from './places/pack-place';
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

const ENRICHMENT_BATCH_SIZE = 1000;

/** Any other dump may border a country that countryInfo.txt does not describe. */
function listNeighborIds(regionId: string, { dataDirectory, countries }: BuildContext): string[] {
  return (
    countries.get(regionId)?.neighborIds ??
    listAvailableRegionIds(dataDirectory).filter((otherId) => otherId !== regionId)
  );
}

/** Hands each place over as soon as it is complete, so that few are in memory at a time. */
async function generatePackPlaces(
  sourcePlaces: SourcePlace[],
  { dataDirectory, countries, enrichers, reportProgress }: BuildContext,
  handlePlace: (place: PackPlace) => void,
): Promise<void> {
  const features = sourcePlaces.flatMap(({ primary, duplicates }) => [primary, ...duplicates]);
  const tables = {
    countries,
    alternateNamesById: await readAlternateNames(dataDirectory, features),
  };
  if (enrichers.length === 0) {
    sourcePlaces.forEach((place) => handlePlace(createPackPlace(place, tables)));
    return;
  }

  const batches = splitIntoBatches(sourcePlaces, ENRICHMENT_BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const places = batch.map((place) => createPackPlace(place, tables));
    for (const enricher of enrichers) {
      reportProgress(`  ${enricher.name}: batch ${batchIndex + 1} of ${batches.length}`);
      await enricher.enrichPlaces(places);
    }
    places.forEach(handlePlace);
  }
}

export async function buildPack(regionId: string, context: BuildContext): Promise<BuiltPack> {
  const { dataDirectory, waterIndex } = context;
  const neighborIds = listNeighborIds(regionId, context);
  const sourcePlaces = await collectPlaces({ dataDirectory, regionId, neighborIds, waterIndex });
  sourcePlaces.sort(compareStorageOrder);

  const writer = createPackWriter(regionId);
  try {
    await generatePackPlaces(sourcePlaces, context, writer.insertPlace);
    return { regionId, placeCount: sourcePlaces.length, bytes: writer.serializePack() };
  } finally {
    writer.closeDatabase();
  }
}
