import type { Language } from '@camera-place-labeler/contracts/language';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';

import { getRegionName, REGION_TABLE } from './region-table';

/** Returns the regions whose code is `query`, or whose name in any language contains it. */
export function searchRegionIds(query: string): string[] {
  const normalizedQuery = normalizeSearchText(query);
  return REGION_TABLE.filter(
    ({ id, names }) =>
      normalizedQuery === '' ||
      normalizedQuery === id.toLowerCase() ||
      Object.values(names).some((name) => normalizeSearchText(name).includes(normalizedQuery)),
  ).map((region) => region.id);
}

export function sortRegionIds(regionIds: string[], language: Language): string[] {
  const collator = new Intl.Collator(language);
  return regionIds
    .map((regionId) => ({ regionId, name: getRegionName(regionId, language) }))
    .sort((first, second) => collator.compare(first.name, second.name))
    .map(({ regionId }) => regionId);
}
