import type { Language } from '@camera-place-labeler/contracts/language';

import type { WikipediaArticle } from './wikipedia-urls';
import type { PlaceDetails } from '../places/place';

/** Returns the known articles about `place`: the one in `userLanguage`, then the English one. */
export function listPlaceArticles(
  place: Pick<PlaceDetails, 'texts'>,
  userLanguage: Language,
): WikipediaArticle[] {
  const languages: Language[] = userLanguage === 'en' ? ['en'] : [userLanguage, 'en'];
  return languages.flatMap((language) => {
    const title = place.texts[language].wikiTitle;
    return title === null ? [] : [{ language, title }];
  });
}
