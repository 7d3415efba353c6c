import { router } from 'expo-router';
import { useAtomValue } from 'jotai';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ScrollScreen } from '@/components/screen';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { PurchaseSection } from '@/features/purchase/purchase-section';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { hasSettingsSaveFailedAtom } from '@/state/settings';

import { CategorySection } from './category-section';
import { DistanceRangeControls } from './distance-range-controls';
import { LabelSection } from './label-section';
import { LanguageChoice } from './language-choice';
import { SaveFailureNotice } from './save-failure-notice';
import { UnitChoice } from './unit-choice';

export function SettingsScreen() {
  const messages = useMessages(settingsMessages);
  const hasSaveFailed = useAtomValue(hasSettingsSaveFailedAtom);

  return (
    <ScrollScreen title={messages.title} footer={hasSaveFailed && <SaveFailureNotice />}>
      <ListRow
        title={messages.downloads}
        subtitle={messages.downloadsHint}
        leading={<Icon name="download" />}
        onPress={() => router.navigate('/downloads')}
      />
      <Section title={messages.distance} gap={SPACING.md}>
        <DistanceRangeControls />
      </Section>
      <CategorySection />
      <LabelSection />
      <Section title={messages.languageAndUnits} gap={SPACING.md}>
        <LanguageChoice />
        <UnitChoice />
      </Section>
      <PurchaseSection />
      <Section title={messages.more}>
        <ListRow
          title={messages.about}
          subtitle={messages.aboutHint}
          leading={<Icon name="information" />}
          onPress={() => router.navigate('/about')}
        />
      </Section>
    </ScrollScreen>
  );
}
