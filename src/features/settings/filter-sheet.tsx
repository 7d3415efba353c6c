import { useAtomValue } from 'jotai';

import { Sheet } from '@/components/sheet';
import { useCloseSheet } from '@/components/use-close-sheet';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { hasSettingsSaveFailedAtom } from '@/state/settings';

import { CategorySection } from './category-section';
import { DistanceRangeControls } from './distance-range-controls';
import { SaveFailureNotice } from './save-failure-notice';

export function FilterSheet() {
  const messages = useMessages(settingsMessages);
  const hasSaveFailed = useAtomValue(hasSettingsSaveFailedAtom);
  const closeSheet = useCloseSheet();

  return (
    <Sheet
      title={messages.filterTitle}
      footer={hasSaveFailed && <SaveFailureNotice />}
      onClose={closeSheet}
    >
      <DistanceRangeControls />
      <CategorySection />
    </Sheet>
  );
}
