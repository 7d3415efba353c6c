import type { Language } from '@camera-place-labeler/contracts/language';
import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { getDirection } from '@/i18n/direction';

import { AppText } from './app-text';

type ParagraphProps = Omit<ComponentProps<typeof AppText>, 'style'> & { language: Language };

/** Text that may not be in the user's language, laid out in the direction of its own. */
export function Paragraph(props: ParagraphProps) {
  const direction = getDirection(props.language);
  return (
    <View style={{ direction }}>
      <AppText {...props} style={{ writingDirection: direction }} />
    </View>
  );
}
