import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { GateScreen } from '@/components/gate-screen';
import { RootView } from '@/components/root-view';
import { commonMessages } from '@/i18n/messages/common';
import { errorMessages } from '@/i18n/messages/error';
import { useMessages } from '@/i18n/use-messages';

/** Replaces the whole app after a failed startup or an uncaught render error. */
export function ErrorScreen({ retry }: { retry: () => unknown }) {
  const messages = useMessages(errorMessages);
  const retryLabel = useMessages(commonMessages).retry;

  return (
    <RootView>
      <GateScreen
        testID="error-screen"
        icon="alert-octagon"
        title={messages.title}
        footer={<Button label={retryLabel} onPress={retry} />}
      >
        <AppText>{messages.explanation}</AppText>
      </GateScreen>
    </RootView>
  );
}
