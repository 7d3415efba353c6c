import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { dataRevisionAtom, packRegistryAtom } from '@/state/packs';
import { useAsyncValue } from '@/state/use-async-value';
import { viewpointAtom } from '@/state/viewpoint';
import { searchPlaces } from '@/use-cases/search/search-places';

const RESULT_LIMIT = 25;

/** Searches every downloaded region, or only `regionId`. */
export function usePlaceSearch(query: string, regionId: string | undefined) {
  const packRegistry = useAtomValue(packRegistryAtom);
  const origin = useAtomValue(viewpointAtom);

  const runSearch = useCallback(async () => {
    const allPacks = await packRegistry.getAllPacks();
    const packs = allPacks.filter((pack) => regionId === undefined || pack.regionId === regionId);
    const places = await searchPlaces(packs, { query, origin, limit: RESULT_LIMIT });
    return { query, places, hasPacks: packs.length > 0 };
  }, [packRegistry, regionId, query, origin]);

  return useAsyncValue(runSearch, useAtomValue(dataRevisionAtom));
}
