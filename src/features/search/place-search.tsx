import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TextField } from '@/components/text-field';
import { SPACING } from '@/components/theme/tokens';
import type { Place } from '@/domain/places/place';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { MAX_QUERY_LENGTH } from '@/use-cases/search/search-places';

import { SearchResults, type SearchResultsProps } from './search-results';

interface PlaceSearchProps extends Omit<SearchResultsProps, 'query'> {
  autoFocus?: boolean;
  errorText?: string;
}

/** A search field above its results. It does not scroll, so it belongs in a `ScrollScreen`. */
export function PlaceSearch({ regionId, hint, autoFocus, errorText, onSelect }: PlaceSearchProps) {
  const messages = useMessages(searchMessages);
  const [text, setText] = useState('');

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    onSelect(place);
  }

  return (
    <View style={styles.search}>
      <TextField
        label={messages.fieldLabel}
        placeholder={messages.placeholder}
        icon="magnify"
        isClearable
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        errorText={errorText}
        value={text}
        onChangeText={setText}
      />
      <SearchResults query={text.trim()} regionId={regionId} hint={hint} onSelect={selectPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.md },
});
