import { DEGREES_PER_RADIAN, normalizeBearingDeg, RADIANS_PER_DEGREE } from '../geometry/angles';

/** A vector in the observer's east-north-up frame. */
export interface Vector3 {
  east: number;
  north: number;
  up: number;
}

/** Unit vectors of the camera. `right` and `up` follow the interface, not the device's edges. */
export interface CameraPose {
  forward: Vector3;
  right: Vector3;
  up: Vector3;
}

export interface ViewAngles {
  /** Clockwise from north. */
  headingDeg: number;
  /** Positive above the horizontal. */
  pitchDeg: number;
  /** Clockwise as the viewer sees the screen. */
  rollDeg: number;
}

export interface DirectionAngles {
  bearingDeg: number;
  elevationAngleDeg: number;
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  'worklet';
  return first.east * second.east + first.north * second.north + first.up * second.up;
}

/** Returns the unit vector that points at `bearingDeg` and `elevationAngleDeg`. */
export function createDirection({ bearingDeg, elevationAngleDeg }: DirectionAngles): Vector3 {
  'worklet';
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const elevationAngleRad = elevationAngleDeg * RADIANS_PER_DEGREE;
  const horizontalLength = Math.cos(elevationAngleRad);
  return {
    east: Math.sin(bearingRad) * horizontalLength,
    north: Math.cos(bearingRad) * horizontalLength,
    up: Math.sin(elevationAngleRad),
  };
}

/** The inverse of `createDirection`. The vector may have any length. */
export function computeDirectionAngles({ east, north, up }: Vector3): DirectionAngles {
  'worklet';
  return {
    bearingDeg: normalizeBearingDeg(Math.atan2(east, north) * DEGREES_PER_RADIAN),
    elevationAngleDeg: Math.atan2(up, Math.hypot(east, north)) * DEGREES_PER_RADIAN,
  };
}

/** Turns the unit vector `start` by `angleRad` toward the perpendicular unit vector `target`. */
function rotateVectorToward(start: Vector3, target: Vector3, angleRad: number): Vector3 {
  'worklet';
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return {
    east: start.east * cosine + target.east * sine,
    north: start.north * cosine + target.north * sine,
    up: start.up * cosine + target.up * sine,
  };
}

export function createCameraPose({ headingDeg, pitchDeg, rollDeg }: ViewAngles): CameraPose {
  'worklet';
  const unrolledRight = createDirection({ bearingDeg: headingDeg + 90, elevationAngleDeg: 0 });
  const unrolledUp = createDirection({ bearingDeg: headingDeg, elevationAngleDeg: pitchDeg + 90 });
  const rollRad = rollDeg * RADIANS_PER_DEGREE;
  return {
    forward: createDirection({ bearingDeg: headingDeg, elevationAngleDeg: pitchDeg }),
    right: rotateVectorToward(unrolledRight, unrolledUp, -rollRad),
    up: rotateVectorToward(unrolledUp, unrolledRight, rollRad),
  };
}

/** The inverse of `createCameraPose`; `headingDeg` is in [0, 360). */
export function computeViewAngles(pose: CameraPose): ViewAngles {
  'worklet';
  const { bearingDeg: headingDeg, elevationAngleDeg: pitchDeg } = computeDirectionAngles(
    pose.forward,
  );
  // When the camera points straight up or down, headingDeg is arbitrary. Measuring the roll from
  // the unrolled pose of that heading keeps the three angles consistent with `pose`.
  const unrolledPose = createCameraPose({ headingDeg, pitchDeg, rollDeg: 0 });
  const rollRad = Math.atan2(
    computeDotProduct(pose.up, unrolledPose.right),
    computeDotProduct(pose.up, unrolledPose.up),
  );
  return { headingDeg, pitchDeg, rollDeg: rollRad * DEGREES_PER_RADIAN };
}
