import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import type { Place } from '@/domain/places/place';
import { isolateText } from '@/i18n/bidi';
import { commonMessages } from '@/i18n/messages/common';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';

import { SearchResultRow } from './search-result-row';
import { usePlaceSearch } from './use-place-search';

export interface SearchResultsProps {
  query: string;
  /** Limits the search to one region. */
  regionId?: string;
  /** Shown while the query is empty. */
  hint?: string;
  onSelect: (place: Place) => void;
}

export function SearchResults({ query, regionId, hint, onSelect }: SearchResultsProps) {
  const messages = useMessages(searchMessages);
  const { retry } = useMessages(commonMessages);
  const { value: search, hasFailed, reloadValue } = usePlaceSearch(query, regionId);
  const downloadAction =
    regionId === undefined
      ? { label: messages.openDownloads, onPress: () => router.navigate('/downloads') }
      : undefined;

  if (hasFailed) {
    const action = { label: retry, onPress: reloadValue };
    return <Notice tone="error" text={messages.failed} action={action} />;
  }
  if (!search) {
    return null;
  }
  if (!search.hasPacks) {
    return <Notice icon="download" text={messages.noData} action={downloadAction} />;
  }
  if (search.query === '') {
    return hint !== undefined && <AppText color="secondaryText">{hint}</AppText>;
  }
  if (search.places.length === 0) {
    const text = messages.noMatch(isolateText(search.query));
    return <Notice icon="map-search" text={text} action={downloadAction} />;
  }

  return (
    <View>
      {search.places.map((place) => (
        <SearchResultRow key={place.id} place={place} onPress={() => onSelect(place)} />
      ))}
    </View>
  );
}
