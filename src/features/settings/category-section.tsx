import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';
import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { TextLink } from '@/components/text-link';
import { SPACING } from '@/components/theme/tokens';
import { toggleCategory } from '@/domain/settings/category-selection';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { CategoryTile } from './category-tile';

export function CategorySection() {
  const messages = useMessages(settingsMessages);
  const { enabledCategories } = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [isToggleRefused, setIsToggleRefused] = useState(false);

  function applySelection(selection: Category[] | null) {
    setIsToggleRefused(selection === null);
    if (selection) {
      updateSettings({ enabledCategories: selection });
    }
  }

  return (
    <Section
      title={messages.categories}
      gap={SPACING.sm}
      trailing={
        <TextLink
          role="button"
          label={messages.showAllCategories}
          isDisabled={enabledCategories.length === CATEGORIES.length}
          onPress={() => applySelection([...CATEGORIES])}
        />
      }
    >
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <CategoryTile
            key={category}
            category={category}
            isEnabled={enabledCategories.includes(category)}
            onPress={() => applySelection(toggleCategory(enabledCategories, category))}
          />
        ))}
      </View>
      {isToggleRefused && <Notice text={messages.lastCategory} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
