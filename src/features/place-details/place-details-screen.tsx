import { router, useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useCloseSheet } from '@/components/use-close-sheet';
import { commonMessages } from '@/i18n/messages/common';
import { placeDetailsMessages } from '@/i18n/messages/place-details';
import { useMessages } from '@/i18n/use-messages';
import { packRegistryAtom } from '@/state/packs';
import { useAsyncValue } from '@/state/use-async-value';
import { getPlaceDetails } from '@/use-cases/places/get-place-details';

import { PlaceSheet } from './place-sheet';

const PLACE_ID_PATTERN = /^\d{1,15}$/;

export function PlaceDetailsScreen() {
  const messages = useMessages(placeDetailsMessages);
  const { retry } = useMessages(commonMessages);
  const packRegistry = useAtomValue(packRegistryAtom);
  const { placeId } = useLocalSearchParams<{ placeId: string }>();
  const closeSheet = useCloseSheet();

  const loadPlace = useCallback(
    async () =>
      PLACE_ID_PATTERN.test(placeId) ? getPlaceDetails(packRegistry, Number(placeId)) : null,
    [packRegistry, placeId],
  );
  const { value: place, isLoading, hasFailed, reloadValue } = useAsyncValue(loadPlace);

  // The read is one indexed row, so a placeholder sheet would only flash.
  if (isLoading) {
    return null;
  }
  if (place) {
    return <PlaceSheet place={place} />;
  }
  return (
    <Sheet title={messages.title} onClose={closeSheet}>
      {hasFailed ? (
        <Notice
          tone="error"
          text={messages.loadFailed}
          action={{ label: retry, onPress: reloadValue }}
        />
      ) : (
        <Notice
          icon="map-marker-question"
          text={messages.notFound}
          action={{ label: messages.openSearch, onPress: () => router.replace('/search') }}
        />
      )}
    </Sheet>
  );
}
