import { createBearingIndex } from '@/domain/labels/bearing-index';
import { computeLabelLayout } from '@/domain/labels/compute-label-layout';
import { listLabelCandidates } from '@/domain/labels/label-candidates';
import { createCalloutStyle } from '@/domain/labels/label-content';
import { createCameraPose } from '@/domain/orientation/camera-pose';
import { createViewport, createViewportFromFov } from '@/domain/projection/viewport';
import type { Scene } from '@/domain/scene/scene';
import { parseSettings, type Settings } from '@/domain/settings/settings';
import { createFormatter } from '@/i18n/formatter';
import { createCalloutMeasurer } from '@/i18n/label-text';
import { loadScene } from '@/use-cases/scene/load-scene';
import { loadSkyline } from '@/use-cases/scene/load-skyline';
import { createTileCache } from '@/use-cases/scene/tile-cache';

import type { InspectOptions } from './options';
import { createViewReport, type ViewReport } from './view-report';
import { installLocalData } from '../node/install-local-data';

function layoutScene(scene: Scene, settings: Settings, options: InspectOptions) {
  const { viewportWidth: width, viewportHeight: height, horizontalFovDeg, fontScale } = options;
  const { language, unit } = settings;
  const viewport =
    horizontalFovDeg === undefined
      ? createViewport({ width, height })
      : createViewportFromFov({ width, height, horizontalFovDeg });
  return computeLabelLayout(createBearingIndex(listLabelCandidates(scene.places, settings)), {
    view: { pose: createCameraPose(options), viewport },
    measurer: createCalloutMeasurer({
      language,
      formatter: createFormatter(language, unit),
      style: createCalloutStyle({ language, fontScale, viewportWidth: width }),
    }),
    reservedRects: [],
    pinnedPlace: null,
    previousLayout: null,
  });
}

/** Runs the app's own download, scene, skyline and label code for one view. */
export async function inspectView(options: InspectOptions): Promise<ViewReport> {
  const { dataDirectory, latitude, longitude, eyeHeightM, language, unit, labelOrder } = options;
  const rangeM = Math.round(options.maxDistanceKm * 1000);
  const settings = parseSettings({ unit, labelOrder, maxDistanceM: rangeM }, language);
  const viewpoint = { latitude, longitude, eyeHeightM, accuracyM: 0, altitudeM: null };
  const localData = await installLocalData({ dataDirectory, center: viewpoint, rangeM });
  try {
    const { packRegistry, database } = localData;
    const sources = { packRegistry, tileCache: createTileCache(database) };
    const scene = await loadScene(sources, { viewpoint, rangeM, includesHiddenPlaces: true });
    const skyline = await loadSkyline(sources, scene);
    const layout = layoutScene(scene, settings, options);
    return createViewReport({ scene, skyline, layout, language });
  } finally {
    await localData.closeStorage();
  }
}
