import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { TextLink } from '@/components/text-link';
import { SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { purchaseMessages } from '@/i18n/messages/purchase';
import { useMessages } from '@/i18n/use-messages';
import { isPaymentIncompleteAtom } from '@/state/purchase';

import type { PurchaseFlow } from './use-purchase-flow';

/** Buy and Restore. `children` share the row of Restore. */
export function PurchaseControls({ flow, children }: PropsWithChildren<{ flow: PurchaseFlow }>) {
  const { price, runningAction, runAction } = flow;
  const messages = useMessages(purchaseMessages);
  const colors = useColors();
  const isPaymentIncomplete = useAtomValue(isPaymentIncompleteAtom);
  const buyLabel = price === null ? messages.buy : messages.buyFor(price);
  const mainAction = isPaymentIncomplete ? 'recoverPurchase' : 'buyUnlock';

  return (
    <View style={styles.controls}>
      <Button
        label={isPaymentIncomplete ? messages.checkAgain : buyLabel}
        isBusy={runningAction === mainAction}
        isDisabled={runningAction !== null}
        onPress={() => void runAction(mainAction)}
      />
      <View style={styles.row}>
        <View style={styles.restore}>
          <TextLink
            role="button"
            label={messages.restore}
            isDisabled={runningAction !== null}
            onPress={() => void runAction('restorePurchase')}
          />
          {runningAction === 'restorePurchase' && <ActivityIndicator color={colors.control} />}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  row: { flexDirection: 'row' },
  restore: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
});
