import { IconButton } from '@/components/icon-button';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import type { Freeze } from './use-freeze';

export function FreezeButton({ freeze }: { freeze: Freeze }) {
  const { isFrozen, freezeAction, resumeCamera } = freeze;
  const messages = useMessages(liveViewMessages);

  return isFrozen ? (
    <IconButton icon="play" color="accent" label={messages.resume} onPress={resumeCamera} />
  ) : (
    <IconButton
      icon="pause"
      label={messages.freeze}
      isDisabled={freezeAction.status === 'pending'}
      onPress={freezeAction.startAction}
    />
  );
}
