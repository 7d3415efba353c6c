import * as v from 'valibot';

class InvalidBodyError extends Error {
  readonly statusCode = 400;
}

export function parseBody<Body>(schema: v.GenericSchema<Body>, body: unknown): Body {
  const result = v.safeParse(schema, body);
  if (!result.success) {
    const [issue] = result.issues;
    throw new InvalidBodyError(`${v.getDotPath(issue) ?? 'body'}: ${issue.message}`);
  }
  return result.output;
}
