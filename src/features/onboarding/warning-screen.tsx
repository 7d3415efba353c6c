import { useSetAtom } from 'jotai';

import { Button } from '@/components/button';
import { GateScreen } from '@/components/gate-screen';
import { IconText } from '@/components/icon-text';
import { warningMessages } from '@/i18n/messages/onboarding';
import { useMessages } from '@/i18n/use-messages';
import { isWarningAcknowledgedAtom } from '@/state/session';

export function WarningScreen() {
  const messages = useMessages(warningMessages);
  const setIsAcknowledged = useSetAtom(isWarningAcknowledgedAtom);

  return (
    <GateScreen
      testID="warning-screen"
      icon="alert"
      title={messages.title}
      footer={<Button label={messages.acknowledge} onPress={() => setIsAcknowledged(true)} />}
    >
      <IconText icon="eye" text={messages.surroundings} />
      <IconText icon="hand-back-right" text={messages.walking} />
      <IconText icon="human-male-child" text={messages.children} />
    </GateScreen>
  );
}
