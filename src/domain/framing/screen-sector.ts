import { RADIANS_PER_DEGREE } from '../geometry/angles';
import type { BearingSector } from '../geometry/bearing-sector';
import {
  type CameraPose,
  computeDirectionAngles,
  computeViewAngles,
} from '../orientation/camera-pose';
import { unprojectPoint } from '../projection/projection';
import { computeFieldOfViewDeg, type Viewport } from '../projection/viewport';

/** Returns the bearings that the screen spans along the horizon. */
export function computeScreenSector(pose: CameraPose, viewport: Viewport): BearingSector {
  const { width, height } = viewport;
  const middleDirection = unprojectPoint({ x: width / 2, y: height / 2 }, pose, viewport);
  const rollRad = computeViewAngles(pose).rollDeg * RADIANS_PER_DEGREE;
  const levelWidthDp = Math.abs(width * Math.cos(rollRad)) + Math.abs(height * Math.sin(rollRad));
  return {
    headingDeg: computeDirectionAngles(middleDirection).bearingDeg,
    widthDeg: computeFieldOfViewDeg(levelWidthDp, viewport.focalLengthDp),
  };
}
