import * as v from 'valibot';

import { FAKE_PURCHASE_OUTCOMES } from '../fakes/fake-purchase-service';
import { SAMPLE_VIEWPOINT } from '../sample/sample-viewpoint';

function createNumberSchema(defaultValue: number, limit: number) {
  return v.optional(
    v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(-limit), v.maxValue(limit)),
    String(defaultValue),
  );
}

const parametersSchema = v.object({
  latitude: createNumberSchema(SAMPLE_VIEWPOINT.latitude, 90),
  longitude: createNumberSchema(SAMPLE_VIEWPOINT.longitude, 180),
  heading: createNumberSchema(SAMPLE_VIEWPOINT.headingDeg, 360),
  pitch: createNumberSchema(0, 90),
  roll: createNumberSchema(0, 180),
  headingBias: createNumberSchema(0, 180),
  accuracy: createNumberSchema(5, 100_000),
  trialDaysElapsed: createNumberSchema(0, 365),
  network: v.optional(v.picklist(['wifi', 'metered', 'offline']), 'wifi'),
  permission: v.optional(
    v.picklist([
      'granted',
      'cameraDenied',
      'locationDenied',
      'locationApproximate',
      'locationServicesOff',
    ]),
    'granted',
  ),
  purchaseOutcome: v.optional(v.picklist(FAKE_PURCHASE_OUTCOMES)),
});

/** Reads the state of the simulated phone from the query string of the preview's URL. */
export function parsePreviewParameters(queryString: string) {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = v.safeParse(parametersSchema, parameters);
  if (!result.success) {
    throw new Error(`Invalid URL parameter: ${v.summarize(result.issues)}`);
  }
  return result.output;
}
