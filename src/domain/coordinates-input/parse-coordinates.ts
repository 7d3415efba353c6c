import type { CoordinatesResult } from './coordinates-result';
import { listLinkPositionTexts } from './map-link';
import { removeInvisibleCharacters } from './normalize-input';
import { parseAnglePair } from './parse-angle-pair';

// Map apps share a link inside a sentence.
const LINK_PATTERN = /\b(?:https?:\/\/|geo:)\S+/i;
const SCHEMELESS_LINK_PATTERN = /^(?:[a-z]+\.)+[a-z]{2,}\/\S*$/i;

// These mark a part of a link that is a name or a postal code, rather than an invalid position.
const NON_POSITION_ERRORS: CoordinatesResult['error'][] = ['empty', 'unrecognized', 'incomplete'];

function findLink(text: string): string | undefined {
  return SCHEMELESS_LINK_PATTERN.test(text) ? `https://${text}` : LINK_PATTERN.exec(text)?.[0];
}

/** Reads a position that the user typed or pasted: two angles, or a map link. */
export function parseCoordinates(input: string): CoordinatesResult {
  const link = findLink(removeInvisibleCharacters(input).trim());
  if (link === undefined) {
    return parseAnglePair(input);
  }
  const results = listLinkPositionTexts(link).map(parseAnglePair);
  const positionResult = results.find(({ error }) => !NON_POSITION_ERRORS.includes(error));
  return positionResult ?? { error: 'linkWithoutCoordinates' };
}
