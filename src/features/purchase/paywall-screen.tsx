import { useRouter } from 'expo-router';

import { AppText } from '@/components/app-text';
import { GateScreen } from '@/components/gate-screen';
import { IconButton } from '@/components/icon-button';
import { IconText } from '@/components/icon-text';
import { purchaseMessages } from '@/i18n/messages/purchase';
import { useMessages } from '@/i18n/use-messages';

import { PurchaseControls } from './purchase-controls';
import { PurchaseNotice } from './purchase-notice';
import { usePurchaseFlow } from './use-purchase-flow';

const FREE_SCREENS = [
  { name: 'downloads', icon: 'download' },
  { name: 'settings', icon: 'cog' },
  { name: 'about', icon: 'information' },
] as const;

export function PaywallScreen() {
  const messages = useMessages(purchaseMessages);
  const router = useRouter();
  const flow = usePurchaseFlow();

  const footer = (
    <PurchaseControls flow={flow}>
      {FREE_SCREENS.map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={messages.links[name]}
          onPress={() => router.navigate(`/${name}`)}
        />
      ))}
    </PurchaseControls>
  );

  return (
    <GateScreen
      testID="paywall-screen"
      icon="infinity"
      title={messages.paywallTitle}
      footer={footer}
    >
      {/* A notice replaces the offer, so that it is in view at any scroll position. */}
      {flow.status ? (
        <PurchaseNotice status={flow.status} />
      ) : (
        <>
          <AppText color="secondaryText">{messages.trialEnded}</AppText>
          <IconText icon="check-bold" text={messages.benefits.payOnce} />
          <IconText icon="image-filter-hdr" text={messages.benefits.worldwide} />
        </>
      )}
    </GateScreen>
  );
}
