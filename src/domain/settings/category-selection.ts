import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';

/** Returns the selection with `toggledCategory` switched, or null if that would leave it empty. */
export function toggleCategory(
  enabledCategories: Category[],
  toggledCategory: Category,
): Category[] | null {
  const selection = CATEGORIES.filter((category) => {
    const isEnabled = enabledCategories.includes(category);
    return category === toggledCategory ? !isEnabled : isEnabled;
  });
  return selection.length > 0 ? selection : null;
}
