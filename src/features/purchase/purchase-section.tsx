import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { purchaseMessages } from '@/i18n/messages/purchase';
import { useMessages } from '@/i18n/use-messages';
import { isPurchasedAtom } from '@/state/purchase';
import { trialDaysLeftAtom } from '@/state/trial';

import { PurchaseControls } from './purchase-controls';
import { PurchaseNotice } from './purchase-notice';
import { usePurchaseFlow } from './use-purchase-flow';

export function PurchaseSection() {
  const messages = useMessages(purchaseMessages);
  const isPurchased = useAtomValue(isPurchasedAtom);

  return (
    <Section title={messages.sectionTitle}>
      <View style={styles.content}>
        {isPurchased ? <PurchaseNotice status="purchased" /> : <PurchaseOffer />}
      </View>
    </Section>
  );
}

function PurchaseOffer() {
  const messages = useMessages(purchaseMessages);
  const trialDaysLeft = useAtomValue(trialDaysLeftAtom);
  const flow = usePurchaseFlow();

  return (
    <>
      <View>
        <AppText>{trialDaysLeft ? messages.daysLeft(trialDaysLeft) : messages.trialEnded}</AppText>
        <AppText variant="caption" color="secondaryText">
          {messages.benefits.payOnce}
        </AppText>
      </View>
      {flow.status && <PurchaseNotice status={flow.status} />}
      <PurchaseControls flow={flow} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
});
