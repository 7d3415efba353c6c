import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

type Schema<Output> = v.GenericSchema<unknown, Output>;

/** Throws an error that names `sourceName`, and the field if the JSON has the wrong shape. */
export function parseJson<Output>(
  text: string,
  schema: Schema<Output>,
  sourceName: string,
): Output {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const fieldPath = v.getDotPath(issue);
    const location = fieldPath === null ? sourceName : `${sourceName}, field ${fieldPath}`;
    throw new Error(`Cannot read ${location}: ${issue.message}`);
  }
  return result.output;
}

export async function readJsonFile<Output>(
  filePath: string,
  schema: Schema<Output>,
): Promise<Output> {
  return parseJson(new TextDecoder().decode(await readFile(filePath)), schema, filePath);
}
