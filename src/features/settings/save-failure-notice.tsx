import { useSetAtom } from 'jotai';

import { Notice } from '@/components/notice';
import { commonMessages } from '@/i18n/messages/common';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { updateSettingsAtom } from '@/state/settings';

export function SaveFailureNotice() {
  const { saveFailed } = useMessages(settingsMessages);
  const { retry } = useMessages(commonMessages);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <Notice
      tone="error"
      text={saveFailed}
      action={{ label: retry, onPress: () => updateSettings({}) }}
    />
  );
}
