import { router } from 'expo-router';
import { useAtom, useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { ScrollScreen } from '@/components/screen';
import { SPACING } from '@/components/theme/tokens';
import type { ChosenViewpoint } from '@/domain/scene/viewpoint';
import { viewpointMessages } from '@/i18n/messages/viewpoint';
import { useMessages } from '@/i18n/use-messages';
import { chosenViewpointAtom } from '@/state/viewpoint';

import { CoordinatesField } from './coordinates-field';
import { EyeHeightField } from './eye-height-field';
import { PlaceField } from './place-field';
import {
  backgroundAtom,
  BACKGROUNDS,
  enteredViewpointAtom,
  POSITION_SOURCES,
  positionSourceAtom,
} from './viewpoint-form';

export function ViewpointScreen() {
  const messages = useMessages(viewpointMessages);
  const [chosenViewpoint, setChosenViewpoint] = useAtom(chosenViewpointAtom);
  const [positionSource, setPositionSource] = useAtom(positionSourceAtom);
  const [background, setBackground] = useAtom(backgroundAtom);
  const enteredViewpoint = useAtomValue(enteredViewpointAtom);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);

  function applyViewpoint(viewpoint: ChosenViewpoint | null) {
    setChosenViewpoint(viewpoint);
    router.dismissTo('/');
  }

  function submitForm() {
    Keyboard.dismiss();
    if (enteredViewpoint) {
      applyViewpoint(enteredViewpoint);
    } else {
      setIsSubmitted(true);
      // In landscape the fields and their errors are off screen by the time the button shows.
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }

  return (
    <ScrollScreen title={messages.title} scrollViewRef={scrollViewRef}>
      <View style={styles.group}>
        <ChoiceGroup
          label={messages.source}
          choices={POSITION_SOURCES.map((value) => ({ value, label: messages.sources[value] }))}
          value={positionSource}
          onChange={(value) => {
            setPositionSource(value);
            setIsSubmitted(false);
          }}
        />
        {positionSource === 'place' ? (
          <PlaceField isSubmitted={isSubmitted} />
        ) : (
          <CoordinatesField isSubmitted={isSubmitted} />
        )}
      </View>
      <EyeHeightField isSubmitted={isSubmitted} />
      <ChoiceGroup
        label={messages.background}
        choices={BACKGROUNDS.map((value) => ({ value, label: messages.backgrounds[value] }))}
        value={background}
        onChange={setBackground}
        helpText={messages.backgroundHints[background]}
      />
      <View style={styles.group}>
        <Button icon="map-marker" label={messages.submit} onPress={submitForm} />
        {chosenViewpoint && (
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label={messages.returnToGps}
            onPress={() => applyViewpoint(null)}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
