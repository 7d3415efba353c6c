import { readFile } from 'node:fs/promises';

import * as v from 'valibot';

import { formatErrorMessage } from './error-message';

/** Throws a SyntaxError for malformed JSON, and an error that names the field for a wrong shape. */
export function parseJson<Output>(text: string, schema: v.GenericSchema<unknown, Output>): Output {
  const result = v.safeParse(schema, JSON.parse(text), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`field "${v.getDotPath(issue) ?? ''}": ${issue.message}`);
  }
  return result.output;
}

export async function readJsonFile<Output>(
  filePath: string,
  schema: v.GenericSchema<unknown, Output>,
): Promise<Output> {
  try {
    return parseJson(new TextDecoder().decode(await readFile(filePath)), schema);
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${formatErrorMessage(error)}`);
  }
}
