import { useAtomValue } from 'jotai';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import { Paragraph } from '@/components/paragraph';
import { TextLink } from '@/components/text-link';
import { SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { WIKIPEDIA_LICENSE } from '@/domain/links/wikipedia-urls';
import { commonMessages } from '@/i18n/messages/common';
import { placeDetailsMessages } from '@/i18n/messages/place-details';
import { useMessages } from '@/i18n/use-messages';
import { isOnlineAtom } from '@/state/session';

import type { DescriptionState } from './use-description';

interface PlaceDescriptionProps {
  state: DescriptionState;
  onRetry: () => void;
  onOpenLink: (url: string) => void;
}

/** The Wikipedia extract with its attribution, or the reason why there is none. */
export function PlaceDescription({ state, onRetry, onOpenLink }: PlaceDescriptionProps) {
  const { descriptionStatuses, wikipediaSource } = useMessages(placeDetailsMessages);
  const retryAction = { label: useMessages(commonMessages).retry, onPress: onRetry };
  const isOnline = useAtomValue(isOnlineAtom);
  const colors = useColors();

  switch (state.status) {
    case 'loading':
      return (
        <View style={styles.row}>
          <ActivityIndicator color={colors.control} />
          <AppText color="secondaryText">{descriptionStatuses.loading}</AppText>
        </View>
      );
    case 'missing':
      return <AppText color="secondaryText">{descriptionStatuses.missing}</AppText>;
    case 'offline': {
      // On a weak signal the request times out, and no change of connection follows to retry it.
      const action = isOnline ? retryAction : undefined;
      return <Notice icon="wifi-off" text={descriptionStatuses.offline} action={action} />;
    }
    case 'rateLimited':
      return <Notice icon="timer-sand" text={descriptionStatuses.rateLimited} />;
    case 'failed':
      return <Notice tone="error" text={descriptionStatuses.failed} action={retryAction} />;
    case 'found': {
      const { language, extract, url } = state.description;
      return (
        <View>
          <Paragraph selectable language={language}>
            {extract}
          </Paragraph>
          <View style={styles.row}>
            <TextLink role="link" label={wikipediaSource} onPress={() => onOpenLink(url)} />
            <TextLink
              role="link"
              label={WIKIPEDIA_LICENSE.name}
              onPress={() => onOpenLink(WIKIPEDIA_LICENSE.url)}
            />
          </View>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
