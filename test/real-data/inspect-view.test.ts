import { execFileSync } from 'node:child_process';

import { resolveDataPath } from './data-directory';
import type { ViewReport } from '../../dev/inspect-view/view-report';
import { listCollidingRects, PORTRAIT } from '../support/labels/overlay-simulation';

const MOUNT_TABOR = '--latitude 32.687 --longitude 35.39';

/** Parses all of standard output, so anything but JSON there fails the test. */
function runInspectView(commandLine: string): ViewReport {
  const npmArguments = ['run', '--silent', 'inspect-view', '--', ...commandLine.split(' ')];
  const output = execFileSync('npm', [...npmArguments, '--data-directory', resolveDataPath()], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output);
}

describe('from Mount Tabor, facing west', () => {
  let report: ViewReport;

  beforeAll(() => {
    report = runInspectView(`${MOUNT_TABOR} --heading-deg 270 --horizontal-fov-deg 35`);
  });

  test('hidden places are listed, and none is labelled', () => {
    const hiddenIds = report.places
      .filter(({ visibility }) => visibility === 'hidden')
      .map(({ id }) => id);

    expect(hiddenIds.length).toBeGreaterThan(100);
    expect(report.labels.filter(({ placeId }) => hiddenIds.includes(placeId))).toEqual([]);
  });

  test('each anchor is at the pinhole projection of its bearing', () => {
    const computeTangent = (angleDeg: number) => Math.tan((angleDeg * Math.PI) / 180);

    expect(report.labels.length).toBeGreaterThan(5);
    for (const { anchorX, bearingDeg } of report.labels) {
      expect(anchorX).toBeCloseTo(
        195 * (1 + computeTangent(bearingDeg - 270) / computeTangent(17.5)),
      );
    }
  });

  test('no label overlaps another or leaves the screen', () => {
    expect(listCollidingRects(report.labels, PORTRAIT)).toEqual([]);
  });

  test('the skyline covers every degree', () => {
    expect(new Set(report.skyline.map(({ bearingDeg }) => Math.floor(bearingDeg))).size).toBe(360);
  });
});

test('language and unit apply to the labels', () => {
  const { labels } = runInspectView(`${MOUNT_TABOR} --heading-deg 227 --language he --unit mi`);

  // Afula is 12.8 km from the summit.
  expect(labels).toContainEqual(
    expect.objectContaining({ name: 'עפולה', distanceText: '8.0 מייל' }),
  );
});

describe('from Mount Carmel, facing west', () => {
  const isMediterranean = ({ name }: { name: string }) => name.includes('Mediterranean');
  let report: ViewReport;

  beforeAll(() => {
    report = runInspectView('--latitude 32.805 --longitude 34.98 --heading-deg 270');
  });

  test('the Mediterranean is labelled once', () => {
    expect(report.labels.filter(isMediterranean)).toHaveLength(1);
  });

  test('the Mediterranean is listed at the point in the facing direction', () => {
    expect(report.places.filter(isMediterranean)).toMatchObject([
      { bearingDeg: expect.closeTo(270, -1), elevationM: 0, visibility: 'visible' },
    ]);
  });
});

test.each([
  ['portrait', '--viewport-width 390 --viewport-height 844'],
  ['landscape', '--viewport-width 844 --viewport-height 390'],
])(
  'from Mount Meron in %s, facing north-east with best known first, Mount Hermon is labelled',
  (_name, viewportArguments) => {
    const { labels } = runInspectView(
      '--latitude 32.9975 --longitude 35.414 --max-distance-km 100 --heading-deg 45 ' +
        `--label-order bestKnown ${viewportArguments}`,
    );

    expect(labels.map(({ name }) => name)).toContain('Mount Hermon');
  },
);

test('a country with no source file gives an empty view', () => {
  expect(runInspectView('--latitude -33.45 --longitude -70.67')).toMatchObject({
    places: [],
    labels: [],
  });
});
