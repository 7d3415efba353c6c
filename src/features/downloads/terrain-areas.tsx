import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { computeAreaBytes } from '@/domain/downloads/download-sizes';
import { findRegion } from '@/domain/downloads/download-state';
import { getPlaceName, type Place } from '@/domain/places/place';
import { DEFAULT_MAX_DISTANCE_M } from '@/domain/settings/settings';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { downloadStateAtom } from '@/state/downloads';
import { settingsAtom } from '@/state/settings';

import { useDownloadCommand } from './use-download-command';
import { PlaceSearch } from '../search/place-search';

/** The places of a large region that terrain is kept around, and the search that adds one. */
export function TerrainAreas({ regionId }: { regionId: string }) {
  const region = useAtomValue(
    useMemo(() => atom((get) => findRegion(get(downloadStateAtom), regionId)), [regionId]),
  );
  const messages = useMessages(downloadMessages);
  const { formatByteSize, formatDistance } = useFormatter();
  const { language, maxDistanceM } = useAtomValue(settingsAtom);
  const { manager, trackCommand, hasCommandFailed } = useDownloadCommand();
  const radiusM = Math.max(maxDistanceM, DEFAULT_MAX_DISTANCE_M);
  const explanation = <AppText>{messages.largeTerrain(formatDistance(radiusM))}</AppText>;

  if (!region?.pack) {
    return (
      <>
        {explanation}
        <Notice text={messages.chooseAfterDownload} />
      </>
    );
  }

  const addArea = ({ id: placeId, names, latitude, longitude }: Place) =>
    trackCommand(
      manager.addTerrainArea(regionId, { placeId, names, latitude, longitude, radiusM }),
    );

  return (
    <>
      {explanation}
      {hasCommandFailed && <Notice tone="error" text={messages.commandFailed} />}
      {/* The key clears the query once a place has been added. */}
      <PlaceSearch key={region.areas.length} regionId={regionId} onSelect={addArea} />
      <View>
        {region.areas.map((area) => (
          <ListRow
            key={area.placeId}
            title={getPlaceName(area, language)}
            subtitle={messages.areaSummary(
              formatDistance(area.radiusM),
              formatByteSize(computeAreaBytes(area)),
            )}
            trailing={
              <IconButton
                icon="close"
                label={`${messages.remove}, ${getPlaceName(area, language)}`}
                onPress={() => trackCommand(manager.removeTerrainArea(regionId, area.placeId))}
              />
            }
          />
        ))}
      </View>
    </>
  );
}
