import { useAtomValue } from 'jotai';

import { Notice } from '@/components/notice';
import { findFailedStatus } from '@/domain/downloads/region-status';
import { commonMessages } from '@/i18n/messages/common';
import { downloadMessages } from '@/i18n/messages/downloads';
import { useMessages } from '@/i18n/use-messages';
import { downloadManagerAtom, downloadStateAtom } from '@/state/downloads';

/** Explains a problem that affects every region; renders nothing when there is none. */
export function ConnectionNotice() {
  const messages = useMessages(downloadMessages);
  const { retry: retryLabel } = useMessages(commonMessages);
  const manager = useAtomValue(downloadManagerAtom);
  const state = useAtomValue(downloadStateAtom);
  const failedStatus = findFailedStatus(state, ['storage', 'catalog']);

  if (state.connection === 'offline') {
    return <Notice icon="wifi-off" text={messages.offline} />;
  }
  return (
    failedStatus && (
      <Notice
        tone="error"
        text={failedStatus.reason === 'noSpace' ? messages.failed.noSpace : messages.catalogFailed}
        action={{ label: retryLabel, onPress: manager.retryDownloads }}
      />
    )
  );
}
