import { createFormatter } from './formatter';
import { createLabelText } from './label-text';
import { createScenePlace } from '../../test/support/labels/scene-places';

const MOUNTAIN = { id: 1, place: { category: 'mountain' } } as const;

function formatLabel(placeOptions, language = 'en', unit = 'km') {
  return createLabelText(createScenePlace(placeOptions), {
    language,
    formatter: createFormatter(language, unit),
  });
}

test('a town shows only its distance', () => {
  expect(formatLabel({ id: 1, distanceM: 8000 }).detailText).toBe('8.0 km');
});

test('a 4,372 m peak at 104.6 km shows miles and feet', () => {
  const peak = { ...MOUNTAIN, elevationM: 4372, distanceM: 104_600 };

  expect(formatLabel(peak, 'en', 'mi').detailText).toBe('65 mi · 14,344 ft');
});

test('an assumed elevation is not shown', () => {
  expect(formatLabel({ ...MOUNTAIN, isElevationAssumed: true }).detailText).toBe('8.0 km');
});

test('in Hebrew, a Latin fallback name shares no line with the distance', () => {
  expect(formatLabel({ id: 1, name: 'Iksal', distanceM: 6200 }, 'he')).toMatchObject({
    name: 'Iksal',
    detailText: '6.2 ק״מ',
  });
});

test('in Hebrew, a minus sign is isolated with its digits from left to right', () => {
  const { detailText } = formatLabel({ ...MOUNTAIN, elevationM: -210 }, 'he');

  expect(detailText).toContain('\u2066\u2212210\u2069');
});
