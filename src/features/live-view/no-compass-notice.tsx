import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { useContentStyle } from '@/components/screen';
import { SPACING } from '@/components/theme/tokens';
import { DarkTheme } from '@/components/theme/use-colors';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

export function NoCompassNotice() {
  const messages = useMessages(liveViewMessages);
  return (
    <SafeAreaView edges={['top']} style={StyleSheet.absoluteFill}>
      <ScrollView contentContainerStyle={[useContentStyle(), styles.content]}>
        <DarkTheme>
          <View style={styles.icon}>
            <Icon name="compass-off" size={56} color="accent" />
          </View>
          <AppText role="heading" variant="title">
            {messages.noCompass}
          </AppText>
          <AppText color="secondaryText">{messages.noCompassExplanation}</AppText>
          <Button label={messages.chooseViewpoint} onPress={() => router.navigate('/viewpoint')} />
          <Button
            variant="secondary"
            label={messages.settings}
            onPress={() => router.navigate('/settings')}
          />
        </DarkTheme>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg },
  icon: { alignSelf: 'flex-start' },
});
