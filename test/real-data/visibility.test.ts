import type { Visibility } from '@/domain/scene/scene';

import { loadRealView } from './load-real-view';
import { readReferenceFiles } from './reference-files';

const SETUP_TIMEOUT_MS = 600_000;

/** `actual` is undefined for a place that the packs have merged into a duplicate. */
const outcomes: { expected: string; actual: Visibility | undefined }[] = [];

function computeShownShare(expected: 'visible' | 'hidden'): number {
  const group = outcomes.filter((outcome) => outcome.expected === expected);
  const shown = group.filter(({ actual }) => actual === 'visible' || actual === 'unknown');
  return shown.length / group.length;
}

beforeAll(async () => {
  for (const reference of readReferenceFiles('visibility')) {
    const { scene } = await loadRealView(reference);
    const visibilitiesById = new Map(
      scene.places.map(({ place, visibility }) => [place.id, visibility]),
    );
    for (const { geonameId, expected } of reference.rows) {
      outcomes.push({ expected, actual: visibilitiesById.get(Number(geonameId)) });
    }
  }
}, SETUP_TIMEOUT_MS);

test('the scenes classify at least 99.5% of the reference places', () => {
  const classified = outcomes.filter(({ actual }) => actual === 'visible' || actual === 'hidden');

  expect(classified.length / outcomes.length).toBeGreaterThanOrEqual(0.995);
});

test('at least 99% of the visible places are shown', () => {
  expect(computeShownShare('visible')).toBeGreaterThanOrEqual(0.99);
});

test('at most 0.05% of the hidden places are shown', () => {
  expect(computeShownShare('hidden')).toBeLessThanOrEqual(0.0005);
});
