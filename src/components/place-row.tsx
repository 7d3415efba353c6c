import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { getPlaceName, type Place } from '@/domain/places/place';
import { categoryMessages } from '@/i18n/messages/categories';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import { AppText } from './app-text';
import { CategoryIcon } from './category-icon';
import { ListRow } from './list-row';

interface PlaceRowProps {
  place: Place;
  /** Where the place lies from the viewer; null while the viewer's position is unknown. */
  anchor: { distanceM: number; bearingDeg: number; elevationM?: number } | null;
  /** Follows the category, such as "Behind terrain". */
  note?: string;
  onPress: () => void;
}

export function PlaceRow({ place, anchor, note, onPress }: PlaceRowProps) {
  const language = useAtomValue(languageAtom);
  const categoryName = useMessages(categoryMessages)[place.category].singular;
  const formatter = useFormatter();
  const elevationM = anchor?.elevationM ?? place.elevationM;
  const elevationText =
    place.category === 'mountain' && elevationM !== null && formatter.formatLength(elevationM);

  return (
    <ListRow
      title={getPlaceName(place, language)}
      subtitle={[categoryName, elevationText, note].filter(Boolean).join(' · ')}
      leading={<CategoryIcon category={place.category} />}
      trailing={
        anchor && (
          <View style={styles.position}>
            <AppText variant="label">{formatter.formatDistance(anchor.distanceM)}</AppText>
            <AppText variant="caption" color="secondaryText">
              {formatter.formatCompassPoint(anchor.bearingDeg)}
            </AppText>
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  position: { alignItems: 'flex-end' },
});
