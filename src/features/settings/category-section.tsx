import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';
import { useAtomValue, useSetAtom } from 'jotai';
import { Fragment, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { TextLink } from '@/components/text-link';
import { SPACING } from '@/components/theme/tokens';
import { toggleCategory } from '@/domain/settings/category-selection';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { CategoryTile } from './category-tile';

// Above this scale the longest word of a category no longer fits half of a small phone's width.
const MAX_TWO_COLUMN_FONT_SCALE = 1.05;

function listCategoryRows(columnCount: number): Category[][] {
  return Array.from({ length: Math.ceil(CATEGORIES.length / columnCount) }, (_row, rowIndex) =>
    CATEGORIES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function CategorySection() {
  const messages = useMessages(settingsMessages);
  const { enabledCategories } = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  const [refusedCategory, setRefusedCategory] = useState<Category | null>(null);
  const columnCount = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;

  function applySelection(selection: Category[]) {
    setRefusedCategory(null);
    updateSettings({ enabledCategories: selection });
  }

  function requestToggle(category: Category) {
    const selection = toggleCategory(enabledCategories, category);
    if (selection) {
      applySelection(selection);
    } else {
      setRefusedCategory(category);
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
        {listCategoryRows(columnCount).map((row) => (
          <Fragment key={row.join()}>
            <View style={styles.row}>
              {row.map((category) => (
                <CategoryTile
                  key={category}
                  category={category}
                  isEnabled={enabledCategories.includes(category)}
                  onPress={() => requestToggle(category)}
                />
              ))}
            </View>
            {refusedCategory && row.includes(refusedCategory) && (
              <Notice text={messages.lastCategory} />
            )}
          </Fragment>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
});
