import { useSetAtom } from 'jotai';

import { Button } from '@/components/button';
import { GateScreen } from '@/components/gate-screen';
import { TrialDisclosure } from '@/features/purchase/trial-disclosure';
import { LanguageChoice } from '@/features/settings/language-choice';
import { UnitChoice } from '@/features/settings/unit-choice';
import { commonMessages } from '@/i18n/messages/common';
import { languageMessages } from '@/i18n/messages/onboarding';
import { useMessages } from '@/i18n/use-messages';
import { updateSettingsAtom } from '@/state/settings';

export function LanguageScreen() {
  const messages = useMessages(languageMessages);
  const continueLabel = useMessages(commonMessages).continue;
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <GateScreen
      testID="language-screen"
      icon="translate"
      title={messages.title}
      footer={
        <Button label={continueLabel} onPress={() => updateSettings({ isOnboardingDone: true })} />
      }
    >
      <LanguageChoice />
      <UnitChoice />
      <TrialDisclosure />
    </GateScreen>
  );
}
