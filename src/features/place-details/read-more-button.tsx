import { useAtomValue } from 'jotai';

import { Button } from '@/components/button';
import { listPlaceArticles } from '@/domain/links/place-articles';
import { createArticleUrl, createSearchUrl } from '@/domain/links/wikipedia-urls';
import { getPlaceName, type PlaceDetails } from '@/domain/places/place';
import { placeDetailsMessages } from '@/i18n/messages/place-details';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import type { DescriptionState } from './use-description';

interface ReadMoreButtonProps {
  place: PlaceDetails;
  state: DescriptionState;
  onOpenLink: (url: string) => void;
}

/** Opens the place's article, or a search for its name when it has none. */
export function ReadMoreButton({ place, state, onOpenLink }: ReadMoreButtonProps) {
  const messages = useMessages(placeDetailsMessages);
  const language = useAtomValue(languageAtom);

  function selectLink() {
    if (state.status === 'found') {
      return { label: messages.readMore, url: state.description.url };
    }
    const [article] = listPlaceArticles(place, language);
    if (article && state.status !== 'missing') {
      return { label: messages.readMore, url: createArticleUrl(article) };
    }
    const nameLanguage = place.names[language] === null ? 'en' : language;
    const url = createSearchUrl(nameLanguage, getPlaceName(place, language));
    return { label: messages.searchWikipedia, url };
  }

  const { label, url } = selectLink();
  return (
    <Button variant="secondary" icon="wikipedia" label={label} onPress={() => onOpenLink(url)} />
  );
}
