import { splitIntoBatches } from './batches';
import type { Enricher } from './enrichment/enricher';
import type { BuiltPack } from './output/output-directory';
import { compareStorageOrder, createPackWriter } from './output/pack-writer';
import { collectPlaces, type SourcePlace } from './places/collect-places';
import { createPackPlace, isUsedName } from './places/create-pack-place';
import type { PackPlace } from './places/pack-place';
import { readAlternateNames } from './sources/alternate-names';
import type { Country } from './sources/country-info';
import { listAvailableRegionIds } from './sources/data-directory';
import type { WaterSources } from './water/water-areas';

/** What the packs of one run share. */
export interface BuildContext extends WaterSources {
  dataDirectory: string;
  countries: Map<string, Country>;
  enrichers: Enricher[];
}

const ENRICHMENT_BATCH_SIZE = 1000;

/** Any other dump may border a country that countryInfo.txt does not describe. */
function listNeighborIds(regionId: string, { dataDirectory, countries }: BuildContext): string[] {
  return (
    countries.get(regionId)?.neighborIds ??
    listAvailableRegionIds(dataDirectory).filter((otherId) => otherId !== regionId)
  );
}

function readUsedNames(sourcePlaces: SourcePlace[], { dataDirectory, countries }: BuildContext) {
  const features = [];
  for (const { primary, duplicates } of sourcePlaces) {
    features.push(primary, ...duplicates);
  }
  const dumpNames = [...new Set(features.map(({ dumpName }) => dumpName))];
  const localLanguages = new Set(dumpNames.flatMap((name) => countries.get(name)?.languages ?? []));
  return readAlternateNames(dataDirectory, features, (tag, value) =>
    isUsedName(tag, value, localLanguages),
  );
}

/** Hands each place over as soon as it is complete, so that few are in memory at a time. */
async function generatePackPlaces(
  sourcePlaces: SourcePlace[],
  context: BuildContext,
  handlePlace: (place: PackPlace) => void,
): Promise<void> {
  const { countries, enrichers, reportProgress } = context;
  const tables = { countries, getAlternateNames: await readUsedNames(sourcePlaces, context) };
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
  const neighborIds = listNeighborIds(regionId, context);
  const sourcePlaces = await collectPlaces({ ...context, regionId, neighborIds });
  sourcePlaces.sort(compareStorageOrder);

  const writer = createPackWriter(regionId);
  try {
    await generatePackPlaces(sourcePlaces, context, writer.insertPlace);
    return { regionId, placeCount: sourcePlaces.length, bytes: writer.serializePack() };
  } finally {
    writer.closeDatabase();
  }
}
