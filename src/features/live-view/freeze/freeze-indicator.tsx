import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import { ModeIndicator } from '../controls/mode-indicator';

export function FreezeIndicator({ onResume }: { onResume: () => void }) {
  const messages = useMessages(liveViewMessages);
  return (
    <ModeIndicator
      icon="pause"
      title={messages.frozen}
      exitLabel={messages.resume}
      onExit={onResume}
    />
  );
}
