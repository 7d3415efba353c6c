import * as v from 'valibot';

export const CATALOG_FILE_NAME = 'catalog.json';

const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const catalogEntrySchema = v.object({
  /** GeoNames country code. */
  regionId: v.pipe(v.string(), v.regex(/^[A-Z]{2}$/)),
  /** `{regionId}-{hash}.sqlite`. The pattern keeps the name safe in a URL and in a file path. */
  fileName: v.pipe(v.string(), v.regex(/^[A-Z]{2}-[0-9a-f]+\.sqlite$/)),
  formatVersion: countSchema,
  sizeBytes: countSchema,
  /** MD5 is the only digest that expo-file-system computes natively. */
  md5: v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/)),
  placeCount: countSchema,
});

export const catalogSchema = v.object({ packs: v.array(catalogEntrySchema) });

export type CatalogEntry = v.InferOutput<typeof catalogEntrySchema>;
export type Catalog = v.InferOutput<typeof catalogSchema>;
