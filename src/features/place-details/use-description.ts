import { atom, useAtomValue } from 'jotai';
import { useCallback, useEffect } from 'react';

import { listPlaceArticles } from '@/domain/links/place-articles';
import type { PlaceDetails } from '@/domain/places/place';
import { databaseAtom, servicesAtom } from '@/state/services';
import { isOnlineAtom } from '@/state/session';
import { languageAtom } from '@/state/settings';
import { useAsyncValue } from '@/state/use-async-value';
import {
  type DescriptionResult,
  type DescriptionSources,
  getDescription,
} from '@/use-cases/descriptions/get-description';
import { createWikipediaClient } from '@/use-cases/descriptions/wikipedia-client';

export type DescriptionState = DescriptionResult | { status: 'loading' };

const descriptionSourcesAtom = atom<DescriptionSources>((get) => ({
  database: get(databaseAtom),
  wikipediaClient: createWikipediaClient(get(servicesAtom)),
  clock: get(servicesAtom).clock,
}));

/** Loads the Wikipedia extract, and again when the connection returns or a rate limit ends. */
export function useDescription(place: PlaceDetails) {
  const sources = useAtomValue(descriptionSourcesAtom);
  const language = useAtomValue(languageAtom);
  const isOnline = useAtomValue(isOnlineAtom);

  const loadDescription = useCallback(
    (signal: AbortSignal) =>
      getDescription(sources, { articles: listPlaceArticles(place, language), isOnline, signal }),
    [sources, place, language, isOnline],
  );
  const { value: result, isLoading, reloadValue } = useAsyncValue(loadDescription);

  useEffect(() => {
    if (result?.status === 'rateLimited') {
      const timer = setTimeout(reloadValue, result.retryDelayMs);
      return () => clearTimeout(timer);
    }
  }, [result, reloadValue]);

  // A text that is being read stays on screen while the signal comes and goes.
  const state: DescriptionState =
    isLoading && result?.status !== 'found'
      ? { status: 'loading' }
      : (result ?? { status: 'failed' });
  return { state, reloadDescription: reloadValue };
}
