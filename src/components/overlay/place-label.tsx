import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { LabelContent, CalloutStyle } from '@/domain/labels/label-content';
import type { CalloutFrame } from '@/domain/labels/project-callouts';
import type { ScenePlace } from '@/domain/scene/scene';
import { categoryMessages } from '@/i18n/messages/categories';
import { overlayMessages } from '@/i18n/messages/overlay';
import { useMessages } from '@/i18n/use-messages';

import { LabelPlate } from './label-plate';
import { LabelPole } from './label-pole';
import { SignButton } from './sign-button';
import { createTranslationStyle, useSignStyles } from './use-sign-frame';

interface PlaceLabelProps {
  signKey: string;
  frame: DerivedValue<CalloutFrame>;
  scenePlace: ScenePlace;
  content: LabelContent;
  signStyle: CalloutStyle;
  isPinned: boolean;
  isOnScreen: boolean;
  onPress: (scenePlace: ScenePlace) => void;
}

/** A sign on a pole. Its props compare by identity, so a new layout renders only changed labels. */
export const PlaceLabel = memo(function PlaceLabel(props: PlaceLabelProps) {
  const { signKey, frame, scenePlace, content, signStyle, isPinned } = props;
  const { place, visibility } = scenePlace;
  const categoryName = useMessages(categoryMessages)[place.category].singular;
  const { visibilityNotes } = useMessages(overlayMessages);
  const notes = visibility === 'visible' ? [] : [visibilityNotes[visibility]];
  const { fadeStyle, positionStyle } = useSignStyles(frame, signKey);
  const anchorStyle = useAnimatedStyle(() =>
    createTranslationStyle(frame.get().positions[signKey]?.anchorPoint),
  );

  return (
    <>
      <Animated.View
        testID={`label-anchor-${place.id}`}
        style={[styles.anchor, fadeStyle, anchorStyle]}
      >
        <LabelPole frame={frame} signKey={signKey} isPinned={isPinned} />
      </Animated.View>
      <SignButton
        testID={signKey}
        label={[content.name, categoryName, content.detailText, ...notes].join(', ')}
        size={content}
        isOnScreen={props.isOnScreen}
        animatedStyle={[fadeStyle, positionStyle]}
        onPress={() => props.onPress(scenePlace)}
      >
        <LabelPlate
          scenePlace={scenePlace}
          content={content}
          signStyle={signStyle}
          isPinned={isPinned}
        />
      </SignButton>
    </>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0, width: 1, height: 1, pointerEvents: 'none' },
});
