import { AppText } from '@/components/app-text';
import { purchaseMessages } from '@/i18n/messages/purchase';
import { useMessages } from '@/i18n/use-messages';

/** States the trial's terms before it starts, as App Review requires. It makes no store call. */
export function TrialDisclosure() {
  return (
    <AppText variant="caption" color="secondaryText">
      {useMessages(purchaseMessages).disclosure}
    </AppText>
  );
}
