import { ScrollScreen } from '@/components/screen';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';

import { PlaceSearch } from './place-search';
import { useStartGuidance } from './use-start-guidance';

export function SearchScreen() {
  const messages = useMessages(searchMessages);
  const startGuidance = useStartGuidance();

  return (
    <ScrollScreen title={messages.title}>
      <PlaceSearch autoFocus hint={messages.guideHint} onSelect={startGuidance} />
    </ScrollScreen>
  );
}
