import { IconButton } from '@/components/icon-button';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import type { Freeze } from './use-freeze';

export function FreezeButton({ freeze, canFreeze }: { freeze: Freeze; canFreeze: boolean }) {
  const { isFrozen, freezeAction, resumeCamera } = freeze;
  const messages = useMessages(liveViewMessages);

  return isFrozen ? (
    <IconButton icon="play" color="accent" label={messages.resume} onPress={resumeCamera} />
  ) : (
    <IconButton
      icon="pause"
      label={messages.freeze}
      isDisabled={!canFreeze}
      onPress={freezeAction.startAction}
    />
  );
}
