import { type Language, LANGUAGES } from '@camera-place-labeler/contracts/language';
import { useAtomValue, useSetAtom } from 'jotai';

import { ChoiceGroup } from '@/components/choice-group';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom, updateSettingsAtom } from '@/state/settings';

// Each language names itself, so that a user finds it whatever the current language.
const AUTONYMS: Record<Language, string> = { en: 'English', he: 'עברית', ar: 'العربية' };
const CHOICES = LANGUAGES.map((language) => ({
  value: language,
  label: AUTONYMS[language],
  language,
}));

export function LanguageChoice() {
  const messages = useMessages(settingsMessages);
  const currentLanguage = useAtomValue(languageAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <ChoiceGroup
      label={messages.language}
      choices={CHOICES}
      value={currentLanguage}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
