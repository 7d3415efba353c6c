import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { LabelContent, CalloutStyle } from '@/domain/labels/label-content';
import type { CalloutFrame } from '@/domain/labels/project-callouts';
import type { ScenePlace } from '@/domain/scene/scene';
import { categoryMessages } from '@/i18n/messages/categories';
import { overlayMessages } from '@/i18n/messages/overlay';
import { useMessages } from '@/i18n/use-messages';

import { CalloutButton } from './callout-button';
import { LabelPlate } from './label-plate';
import { LeaderLine } from './leader-line';
import { createTranslationStyle, useCalloutStyles } from './use-callout-frame';

interface PlaceLabelProps {
  calloutKey: string;
  frame: DerivedValue<CalloutFrame>;
  scenePlace: ScenePlace;
  content: LabelContent;
  calloutStyle: CalloutStyle;
  isPinned: boolean;
  isOnScreen: boolean;
  onPress: (scenePlace: ScenePlace) => void;
}

/** Its props compare by identity, so a new layout renders only the labels that changed. */
export const PlaceLabel = memo(function PlaceLabel(props: PlaceLabelProps) {
  const { calloutKey, frame, scenePlace, content, calloutStyle, isPinned } = props;
  const { place, visibility } = scenePlace;
  const categoryName = useMessages(categoryMessages)[place.category].singular;
  const { visibilityNotes } = useMessages(overlayMessages);
  const notes = visibility === 'visible' ? [] : [visibilityNotes[visibility]];
  const { fadeStyle, positionStyle } = useCalloutStyles(frame, calloutKey);
  const anchorStyle = useAnimatedStyle(() =>
    createTranslationStyle(frame.get().positions[calloutKey]?.anchorPoint),
  );

  return (
    <>
      <Animated.View
        testID={`label-anchor-${place.id}`}
        style={[styles.anchor, fadeStyle, anchorStyle]}
      >
        <LeaderLine frame={frame} calloutKey={calloutKey} isPinned={isPinned} />
      </Animated.View>
      <CalloutButton
        testID={calloutKey}
        label={[content.name, categoryName, content.detailText, ...notes].join(', ')}
        size={content}
        isOnScreen={props.isOnScreen}
        animatedStyle={[fadeStyle, positionStyle]}
        onPress={() => props.onPress(scenePlace)}
      >
        <LabelPlate
          scenePlace={scenePlace}
          content={content}
          calloutStyle={calloutStyle}
          isPinned={isPinned}
        />
      </CalloutButton>
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, pointerEvents: 'none' },
});
