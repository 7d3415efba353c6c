import { useAtom, useAtomValue } from 'jotai';

import { CategoryIcon } from '@/components/category-icon';
import { ListRow } from '@/components/list-row';
import { TextLink } from '@/components/text-link';
import { getPlaceName } from '@/domain/places/place';
import { PlaceSearch } from '@/features/search/place-search';
import { viewpointMessages } from '@/i18n/messages/viewpoint';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import { selectedPlaceAtom } from './viewpoint-form';

export function PlaceField({ isSubmitted }: { isSubmitted: boolean }) {
  const messages = useMessages(viewpointMessages);
  const language = useAtomValue(languageAtom);
  const { formatCoordinates } = useFormatter();
  const [place, setPlace] = useAtom(selectedPlaceAtom);

  if (!place) {
    const errorText = isSubmitted ? messages.placeRequired : undefined;
    return <PlaceSearch errorText={errorText} onSelect={setPlace} />;
  }
  return (
    <ListRow
      title={getPlaceName(place, language)}
      subtitle={formatCoordinates(place)}
      leading={<CategoryIcon category={place.category} />}
      trailing={
        <TextLink role="button" label={messages.changePlace} onPress={() => setPlace(null)} />
      }
    />
  );
}
