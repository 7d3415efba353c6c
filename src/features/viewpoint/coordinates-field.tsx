import { useAtom, useAtomValue } from 'jotai';
import { useState } from 'react';
import { Platform } from 'react-native';

import { TextField } from '@/components/text-field';
import { coordinatesErrorMessages, EXAMPLE_COORDINATES } from '@/i18n/messages/coordinates-errors';
import { viewpointMessages } from '@/i18n/messages/viewpoint';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';

import { coordinatesTextAtom, parsedCoordinatesAtom } from './viewpoint-form';

// Android has no numeric keypad with both a space and hemisphere letters.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

/** Echoes how the text was read. Half-typed text is not an error until the user moves on. */
export function CoordinatesField({ isSubmitted }: { isSubmitted: boolean }) {
  const messages = useMessages(viewpointMessages);
  const errorMessages = useMessages(coordinatesErrorMessages);
  const { formatCoordinates } = useFormatter();
  const [text, setText] = useAtom(coordinatesTextAtom);
  const { coordinates, error } = useAtomValue(parsedCoordinatesAtom);
  const [isFocused, setIsFocused] = useState(false);
  const showsError = isSubmitted || (!isFocused && error !== 'empty');

  return (
    <TextField
      label={messages.coordinates}
      placeholder={EXAMPLE_COORDINATES}
      textDirection="ltr"
      keyboardType={KEYBOARD_TYPE}
      enterKeyHint="done"
      isClearable
      value={text}
      onChangeText={setText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      helpText={
        coordinates
          ? messages.coordinatesReading(formatCoordinates(coordinates))
          : messages.coordinatesHint
      }
      errorText={error && showsError ? errorMessages[error] : undefined}
    />
  );
}
