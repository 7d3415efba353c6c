import { CATEGORIES } from '@camera-place-labeler/contracts/category';
import { type Language, LANGUAGES } from '@camera-place-labeler/contracts/language';
import * as v from 'valibot';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const LABEL_ORDERS = ['nearest', 'bestKnown'] as const;
export const DISTANCE_LIMIT_M = 300_000;
const DEFAULT_MIN_DISTANCE_M = 0;
export const DEFAULT_MAX_DISTANCE_M = 50_000;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type LabelOrder = (typeof LABEL_ORDERS)[number];
export type Settings = v.InferOutput<ReturnType<typeof createSettingsSchema>>;

const integerSchema = v.pipe(v.number(), v.integer());
const minDistanceSchema = v.pipe(integerSchema, v.minValue(0), v.ltValue(DISTANCE_LIMIT_M));
const maxDistanceSchema = v.pipe(integerSchema, v.gtValue(0), v.maxValue(DISTANCE_LIMIT_M));
const categoriesSchema = v.pipe(v.array(v.picklist(CATEGORIES)), v.minLength(1));

function createSettingsSchema(defaultLanguage: Language) {
  return v.object({
    language: v.fallback(v.picklist(LANGUAGES), defaultLanguage),
    unit: v.fallback(v.picklist(DISTANCE_UNITS), 'km'),
    minDistanceM: v.fallback(minDistanceSchema, DEFAULT_MIN_DISTANCE_M),
    maxDistanceM: v.fallback(maxDistanceSchema, DEFAULT_MAX_DISTANCE_M),
    enabledCategories: v.fallback(categoriesSchema, [...CATEGORIES]),
    labelOrder: v.fallback(v.picklist(LABEL_ORDERS), 'nearest'),
    isSkylineEnabled: v.fallback(v.boolean(), true),
    isOnboardingDone: v.fallback(v.boolean(), false),
  });
}

/** Replaces each missing or invalid entry of `storedValues` with its default, and keeps the rest. */
export function parseSettings(
  storedValues: Record<string, unknown>,
  defaultLanguage: Language,
): Settings {
  const settings = v.parse(createSettingsSchema(defaultLanguage), storedValues);
  if (settings.minDistanceM < settings.maxDistanceM) {
    return settings;
  }
  // A stored maxDistanceM overrules minDistanceM; a fallback maxDistanceM gives way to it.
  return v.is(maxDistanceSchema, storedValues.maxDistanceM)
    ? { ...settings, minDistanceM: DEFAULT_MIN_DISTANCE_M }
    : { ...settings, maxDistanceM: DISTANCE_LIMIT_M };
}
