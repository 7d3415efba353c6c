import { useAtomValue, useSetAtom } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChoiceGroup } from '@/components/choice-group';
import { Section } from '@/components/section';
import { SPACING } from '@/components/theme/tokens';
import { Touchable } from '@/components/touchable';
import { LABEL_ORDERS } from '@/domain/settings/settings';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { CheckMark } from './check-mark';

export function LabelSection() {
  const messages = useMessages(settingsMessages);
  const { labelOrder, isSkylineEnabled } = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);

  return (
    <Section title={messages.labels} gap={SPACING.md}>
      <ChoiceGroup
        label={messages.labelOrder}
        choices={LABEL_ORDERS.map((value) => ({ value, label: messages.labelOrders[value] }))}
        value={labelOrder}
        onChange={(value) => updateSettings({ labelOrder: value })}
      />
      <Touchable
        role="checkbox"
        aria-checked={isSkylineEnabled}
        onPress={() => updateSettings({ isSkylineEnabled: !isSkylineEnabled })}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText>{messages.skyline}</AppText>
          <AppText variant="caption" color="secondaryText">
            {messages.skylineHint}
          </AppText>
        </View>
        <CheckMark isChecked={isSkylineEnabled} size={28} />
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
