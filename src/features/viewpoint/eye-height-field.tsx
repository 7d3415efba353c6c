import { useAtom, useAtomValue } from 'jotai';
import { useState } from 'react';

import { TextField } from '@/components/text-field';
import { EYE_HEIGHT_SCALES } from '@/domain/coordinates-input/parse-eye-height';
import { viewpointMessages } from '@/i18n/messages/viewpoint';
import { useMessages } from '@/i18n/use-messages';
import { unitAtom } from '@/state/settings';

import { eyeHeightTextAtom, parsedEyeHeightMAtom } from './viewpoint-form';

export function EyeHeightField({ isSubmitted }: { isSubmitted: boolean }) {
  const messages = useMessages(viewpointMessages);
  const unit = useAtomValue(unitAtom);
  const [text, setText] = useAtom(eyeHeightTextAtom);
  const isInvalid = useAtomValue(parsedEyeHeightMAtom) === null;
  const [isFocused, setIsFocused] = useState(false);
  const showsError = isInvalid && (isSubmitted || !isFocused);
  const { minimum, maximum } = EYE_HEIGHT_SCALES[unit];

  return (
    <TextField
      label={messages.eyeHeight[unit]}
      inputMode="decimal"
      enterKeyHint="done"
      selectTextOnFocus
      value={text}
      onChangeText={setText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      helpText={messages.eyeHeightHint}
      errorText={showsError ? messages.eyeHeightError(minimum, maximum) : undefined}
    />
  );
}
