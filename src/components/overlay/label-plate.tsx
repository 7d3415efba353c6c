import { StyleSheet, View } from 'react-native';

import type { LabelContent, CalloutStyle } from '@/domain/labels/label-content';
import type { ScenePlace } from '@/domain/scene/scene';
import { useDirection } from '@/i18n/direction';

import { CATEGORY_ICONS } from '../category-icon';
import { Icon } from '../icon';
import { CalloutText } from './callout-text';
import { CATEGORY_COLORS, DARK_COLORS } from '../theme/tokens';

const PLAIN_COLORS = {
  plate: DARK_COLORS.background,
  name: DARK_COLORS.text,
  detail: DARK_COLORS.secondaryText,
};
const PINNED_COLORS = {
  plate: DARK_COLORS.accent,
  name: DARK_COLORS.onAccent,
  detail: DARK_COLORS.onAccent,
};

export function getPlateColors(isPinned: boolean) {
  return isPinned ? PINNED_COLORS : PLAIN_COLORS;
}

interface LabelPlateProps {
  scenePlace: ScenePlace;
  content: LabelContent;
  calloutStyle: CalloutStyle;
  isPinned: boolean;
}

/** The face of a label, in reading order. It is opaque, because leader lines pass behind it. */
export function LabelPlate({ scenePlace, content, calloutStyle, isPinned }: LabelPlateProps) {
  const { id, category } = scenePlace.place;
  const { width, height, nameLines, detailText } = content;
  const { tileWidth, textPadding } = calloutStyle;
  const colors = getPlateColors(isPinned);
  const direction = useDirection();

  return (
    <View style={[styles.plate, { width, height, direction }]}>
      <View style={[styles.tile, { width: tileWidth, backgroundColor: CATEGORY_COLORS[category] }]}>
        <Icon name={CATEGORY_ICONS[category]} size={tileWidth - 4} color="onAccent" />
      </View>
      <View
        style={[styles.texts, { paddingHorizontal: textPadding, backgroundColor: colors.plate }]}
      >
        <CalloutText
          lineStyle={calloutStyle.name}
          color={colors.name}
          writingDirection="auto"
          lines={nameLines}
        />
        <CalloutText
          lineStyle={calloutStyle.detail}
          color={colors.detail}
          writingDirection={direction}
          lines={[detailText]}
        />
      </View>
      {scenePlace.visibility !== 'visible' && (
        <View
          testID={`label-dashes-${id}`}
          style={[StyleSheet.absoluteFill, styles.dashes, { borderColor: colors.name }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexDirection: 'row' },
  tile: { alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
  dashes: { borderWidth: 1.5, borderStyle: 'dashed' },
});
