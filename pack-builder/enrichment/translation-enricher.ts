import * as v from 'valibot';

import type { Enricher } from './enricher';
import type { Lookup, LookupCache } from './lookup-cache';
import type { HttpSession } from '../http-session';
import { parseJson } from '../json';
import { cleanText, containsScript, isInScript } from '../places/name-text';
import type { PackPlace } from '../places/pack-place';

interface TranslationOptions {
  /** Base URL of a LibreTranslate server. */
  serverUrl: string;
  apiKey?: string;
  session: HttpSession;
  cache: LookupCache;
}

const TARGET_LANGUAGES = ['he', 'ar'] as const;
type TargetLanguage = (typeof TARGET_LANGUAGES)[number];

// A server with a rate limit counts each string as a request, and refuses a batch above its limit.
const BATCH_SIZE = 20;

function createTranslationLookup(
  target: TargetLanguage,
  options: TranslationOptions,
): Lookup<string> {
  const url = `${options.serverUrl}/translate`;

  async function fetchBatch(texts: string[]): Promise<Map<string, string>> {
    const jsonBody = { q: texts, source: 'en', target, format: 'text', api_key: options.apiKey };
    const body = await options.session.sendRequest({ url, jsonBody }, (response) =>
      response.text(),
    );
    const responseSchema = v.object({
      translatedText: v.pipe(v.array(v.string()), v.length(texts.length)),
    });
    const { translatedText } = parseJson(body, responseSchema, `the response of ${url}`);
    return new Map(texts.map((text, textIndex) => [text, translatedText[textIndex] ?? '']));
  }

  return { namespace: `translation-${target}`, batchSize: BATCH_SIZE, fetchBatch };
}

async function translateNames(
  places: PackPlace[],
  target: TargetLanguage,
  options: TranslationOptions,
): Promise<void> {
  const unnamedPlaces = places.filter(({ names }) => names[target] === null);
  const translations = await options.cache.getValues(
    createTranslationLookup(target, options),
    unnamedPlaces.map(({ names }) => names.en),
  );
  for (const { names, texts } of unnamedPlaces) {
    // The models copy the words that they do not know.
    const translation = translations.get(names.en) ?? '';
    if (isInScript(translation, target)) {
      names[target] = cleanText(translation);
      texts[target].isMachineTranslated = true;
    }
  }
}

async function translateDescriptions(
  places: PackPlace[],
  target: TargetLanguage,
  options: TranslationOptions,
): Promise<void> {
  const undescribedPlaces = places.filter(({ texts }) => texts[target].shortDescription === null);
  const translations = await options.cache.getValues(
    createTranslationLookup(target, options),
    undescribedPlaces.flatMap(({ texts }) => texts.en.shortDescription ?? []),
  );
  for (const { texts } of undescribedPlaces) {
    const translation = translations.get(texts.en.shortDescription ?? '') ?? '';
    if (containsScript(translation, target)) {
      texts[target].shortDescription = cleanText(translation);
      texts[target].isMachineTranslated = true;
    }
  }
}

/** Translates the English name and description into the languages that still lack them. */
export function createTranslationEnricher(options: TranslationOptions): Enricher {
  async function enrichPlaces(places: PackPlace[]): Promise<void> {
    for (const target of TARGET_LANGUAGES) {
      await translateNames(places, target, options);
      await translateDescriptions(places, target, options);
    }
  }

  return { name: 'LibreTranslate', enrichPlaces };
}
