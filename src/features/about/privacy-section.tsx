import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { privacyMessages } from '@/i18n/messages/privacy';
import { useMessages } from '@/i18n/use-messages';

const RECIPIENTS = [
  { recipient: 'appServer', icon: 'server' },
  { recipient: 'terrainHost', icon: 'terrain' },
  { recipient: 'wikipedia', icon: 'wikipedia' },
  { recipient: 'maps', icon: 'directions' },
  { recipient: 'store', icon: 'store' },
] as const;

export function PrivacySection() {
  const messages = useMessages(privacyMessages);

  return (
    <Section title={messages.title} gap={SPACING.sm}>
      <AppText>{messages.summary}</AppText>
      <View>
        {RECIPIENTS.map(({ recipient, icon }) => (
          <ListRow
            key={recipient}
            leading={<Icon name={icon} />}
            title={messages.recipients[recipient].name}
            subtitle={messages.recipients[recipient].data}
          />
        ))}
      </View>
      <AppText variant="caption" color="secondaryText">
        {messages.addressNote}
      </AppText>
    </Section>
  );
}
