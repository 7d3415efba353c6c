import { Notice } from '@/components/notice';
import { purchaseMessages } from '@/i18n/messages/purchase';
import { useMessages } from '@/i18n/use-messages';
import type { PurchaseStatus } from '@/services/purchase-service';

const APPEARANCES = {
  purchased: { icon: 'check-bold' },
  cancelled: { icon: 'information' },
  pending: { icon: 'timer-sand' },
  deferred: { icon: 'timer-sand' },
  unrecorded: { icon: 'timer-sand' },
  nothingToRestore: { icon: 'information' },
  refunded: { icon: 'information' },
  unreachable: { tone: 'error' },
  declined: { tone: 'error' },
  rejected: { tone: 'error' },
} as const;

export function PurchaseNotice({ status }: { status: PurchaseStatus }) {
  return <Notice text={useMessages(purchaseMessages).statuses[status]} {...APPEARANCES[status]} />;
}
