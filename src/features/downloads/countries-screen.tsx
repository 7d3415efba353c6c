import { useAtomValue } from 'jotai';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Screen, useContentStyle } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/components/theme/tokens';
import { findCatalogEntry } from '@/domain/downloads/pack-availability';
import { searchRegionIds, sortRegionIds } from '@/domain/regions/search-regions';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useMessages } from '@/i18n/use-messages';
import { catalogAtom } from '@/state/downloads';
import { languageAtom } from '@/state/settings';

import { ConnectionNotice } from './connection-notice';
import { RegionRow } from './region-row';

/** Returns the matching countries by name, those that can be downloaded first. */
function useCountrySearch(query: string): string[] {
  const language = useAtomValue(languageAtom);
  const catalog = useAtomValue(catalogAtom);
  const sortedRegionIds = useMemo(() => {
    const regionIds = sortRegionIds(searchRegionIds(''), language);
    const availableRegionIds = regionIds.filter((regionId) => findCatalogEntry(catalog, regionId));
    return [...new Set([...availableRegionIds, ...regionIds])];
  }, [language, catalog]);
  return useMemo(() => {
    const matchingRegionIds = new Set(searchRegionIds(query));
    return sortedRegionIds.filter((regionId) => matchingRegionIds.has(regionId));
  }, [sortedRegionIds, query]);
}

export function CountriesScreen() {
  const messages = useMessages(downloadMessages);
  const [query, setQuery] = useState('');
  const regionIds = useCountrySearch(useDeferredValue(query));

  return (
    <Screen title={messages.countriesTitle}>
      <FlatList
        data={regionIds}
        keyExtractor={(regionId) => regionId}
        renderItem={({ item: regionId }) => <RegionRow regionId={regionId} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useContentStyle()}
        ListHeaderComponent={
          <View style={styles.header}>
            <ConnectionNotice />
            <TextField
              label={messages.countryName}
              icon="magnify"
              isClearable
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
            />
          </View>
        }
        ListEmptyComponent={<Notice icon="magnify" text={messages.noCountryFound} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingBottom: SPACING.md },
});
