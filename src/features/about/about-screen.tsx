import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Paragraph } from '@/components/paragraph';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { useLinkOpener } from '@/components/use-link-opener';
import { aboutMessages } from '@/i18n/messages/about';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { useServices } from '@/state/services';

import { CREDITS, TERRAIN_CREDITS } from './credits';
import { PrivacySection } from './privacy-section';

export function AboutScreen() {
  const messages = useMessages(aboutMessages);
  const { appName } = useMessages(commonMessages);
  const { configuration } = useServices();
  const { openInAppBrowser, failureText } = useLinkOpener();

  return (
    <ScrollScreen
      title={messages.title}
      footer={failureText !== null && <Notice tone="error" text={failureText} />}
    >
      <View>
        <AppText variant="title" language="en">
          {appName}
        </AppText>
        <AppText selectable color="secondaryText">
          {messages.version(configuration.appVersion)}
        </AppText>
      </View>
      <PrivacySection />
      <Section title={messages.translations} gap={SPACING.sm}>
        <AppText>{messages.machineTranslation}</AppText>
      </Section>
      <Section title={messages.credits}>
        {CREDITS.map(({ subject, title, url }) => (
          <ListRow
            key={subject}
            title={title}
            subtitle={messages.creditSubjects[subject]}
            trailing={<Icon name="open-in-new" size={20} color="secondaryText" />}
            onPress={() => openInAppBrowser(url)}
          />
        ))}
        <ListRow title={messages.licenses} onPress={() => router.navigate('/licenses')} />
      </Section>
      <Section title={messages.terrainCredits} gap={SPACING.sm}>
        {TERRAIN_CREDITS.map((credit) => (
          <Paragraph key={credit} language="en" variant="caption" color="secondaryText">
            {credit}
          </Paragraph>
        ))}
      </Section>
    </ScrollScreen>
  );
}
