import { useAtomValue } from 'jotai';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { CategoryIcon } from '@/components/category-icon';
import { Notice } from '@/components/notice';
import { Paragraph } from '@/components/paragraph';
import { Sheet } from '@/components/sheet';
import { SPACING } from '@/components/theme/tokens';
import { useCloseSheet } from '@/components/use-close-sheet';
import { useLinkOpener } from '@/components/use-link-opener';
import { useIsLargeText } from '@/components/window-layout';
import { createDirectionsUrl } from '@/domain/links/directions-url';
import { getPlaceName, type PlaceDetails } from '@/domain/places/place';
import { useStartGuidance } from '@/features/search/use-start-guidance';
import { categoryMessages } from '@/i18n/messages/categories';
import { placeDetailsMessages } from '@/i18n/messages/place-details';
import { useMessages } from '@/i18n/use-messages';
import { useScenePlace } from '@/state/scene';
import { languageAtom } from '@/state/settings';

import { PlaceDescription } from './place-description';
import { PlaceFacts } from './place-facts';
import { PlaceNote } from './place-note';
import { ReadMoreButton } from './read-more-button';
import { useDescription } from './use-description';

export function PlaceSheet({ place }: { place: PlaceDetails }) {
  const messages = useMessages(placeDetailsMessages);
  const categoryName = useMessages(categoryMessages)[place.category].singular;
  const language = useAtomValue(languageAtom);
  const scenePlace = useScenePlace(place);
  const { state, reloadDescription } = useDescription(place);
  const { openExternalUrl, openInAppBrowser, failureText } = useLinkOpener();
  const startGuidance = useStartGuidance();
  const closeSheet = useCloseSheet();
  const isLargeText = useIsLargeText();

  const summaryLanguage = place.texts[language].shortDescription === null ? 'en' : language;
  const { shortDescription } = place.texts[summaryLanguage];
  // The anchor of a sea is its nearest water, whereas its listed center may be far offshore.
  const destination = scenePlace?.anchor ?? place;

  const failureNotice = failureText !== null && <Notice tone="error" text={failureText} />;
  const actions = (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon="crosshairs"
        label={messages.guide}
        onPress={() => startGuidance(place)}
        style={styles.action}
      />
      <Button
        icon="directions"
        label={messages.navigate}
        onPress={() => openExternalUrl(createDirectionsUrl(destination))}
        style={styles.action}
      />
    </View>
  );
  return (
    <Sheet
      title={getPlaceName(place, language)}
      subtitle={categoryName}
      leading={<CategoryIcon category={place.category} size={48} />}
      onClose={closeSheet}
      footer={
        isLargeText ? (
          failureNotice
        ) : (
          <>
            {failureNotice}
            {actions}
          </>
        )
      }
    >
      {shortDescription !== null && (
        <Paragraph language={summaryLanguage}>{capitalizeSentence(shortDescription)}</Paragraph>
      )}
      <PlaceFacts place={place} scenePlace={scenePlace} />
      {place.texts[language].isMachineTranslated && (
        <PlaceNote icon="translate" text={messages.machineTranslated} />
      )}
      {isLargeText && actions}
      <PlaceDescription state={state} onRetry={reloadDescription} onOpenLink={openInAppBrowser} />
      <ReadMoreButton place={place} state={state} onOpenLink={openInAppBrowser} />
    </Sheet>
  );
}

/** Wikidata starts its descriptions in lower case. */
function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
