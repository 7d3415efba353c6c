import { useAtomValue, useSetAtom } from 'jotai';

import { ChoiceGroup } from '@/components/choice-group';
import { DISTANCE_UNITS } from '@/domain/settings/settings';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { unitAtom, updateSettingsAtom } from '@/state/settings';

export function UnitChoice() {
  const messages = useMessages(settingsMessages);
  const currentUnit = useAtomValue(unitAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <ChoiceGroup
      label={messages.unit}
      choices={DISTANCE_UNITS.map((unit) => ({ value: unit, label: messages.units[unit] }))}
      value={currentUnit}
      onChange={(unit) => updateSettings({ unit })}
    />
  );
}
