import type { PositionFix } from './position';
import { computeDistanceM } from '../geometry/great-circle';

// Multipath and a change of provider move a fix by hundreds of meters at any reported accuracy.
const MIN_JUMP_DISTANCE_M = 2000;
// accuracyM is a 68% radius, which the real error often exceeds.
const ACCURACY_MARGIN_FACTOR = 3;
// A high-speed train, and an airliner in a jet stream.
const MAX_GROUND_SPEED_MPS = 100;
const MAX_AIR_SPEED_MPS = 350;
// A longer interval between two fixes on the ground can contain a flight.
const MIN_FLIGHT_DURATION_S = 20 * 60;
// Spoofers report one site, or circle around it.
const SPOOFED_SITE_RADIUS_M = 10_000;

export interface PositionTrack {
  acceptedFix: PositionFix | null;
  /** The latest fix, while the fixes are implausible for a viewer who was at `acceptedFix`. */
  suspectFix: PositionFix | null;
}

export const EMPTY_POSITION_TRACK: PositionTrack = { acceptedFix: null, suspectFix: null };

function computeFixDistanceM(first: PositionFix, second: PositionFix): number {
  return computeDistanceM(first.position, second.position);
}

function isFixReachable(origin: PositionFix, destination: PositionFix): boolean {
  const elapsedS = Math.max(destination.timestampMs - origin.timestampMs, 0) / 1000;
  const mayHaveFlown =
    elapsedS >= MIN_FLIGHT_DURATION_S || (origin.speedMps ?? 0) > MAX_GROUND_SPEED_MPS;
  const travelM = elapsedS * (mayHaveFlown ? MAX_AIR_SPEED_MPS : MAX_GROUND_SPEED_MPS);
  const uncertaintyM =
    (origin.position.accuracyM + destination.position.accuracyM) * ACCURACY_MARGIN_FACTOR;
  return computeFixDistanceM(origin, destination) <= MIN_JUMP_DISTANCE_M + uncertaintyM + travelM;
}

function isFixPlausible(fix: PositionFix, { acceptedFix, suspectFix }: PositionTrack): boolean {
  if (!acceptedFix) {
    return true;
  }
  if (!isFixReachable(acceptedFix, fix)) {
    return false;
  }
  if (!suspectFix) {
    return true;
  }
  // Every position becomes reachable as acceptedFix ages, so reachability alone cannot end a
  // suspicion: the fixes must come back, or leave the suspect site at a possible speed.
  const hasReturned =
    computeFixDistanceM(acceptedFix, fix) < computeFixDistanceM(acceptedFix, suspectFix) / 2;
  const hasTraveled =
    computeFixDistanceM(suspectFix, fix) > SPOOFED_SITE_RADIUS_M && isFixReachable(suspectFix, fix);
  return hasReturned || hasTraveled;
}

/** Accepts `fix`, or holds it as suspect when it is a jump, as GPS spoofing causes. */
export function addFix(track: PositionTrack, fix: PositionFix): PositionTrack {
  return isFixPlausible(fix, track)
    ? { acceptedFix: fix, suspectFix: null }
    : { acceptedFix: track.acceptedFix, suspectFix: fix };
}

export function acceptSuspectFix(track: PositionTrack): PositionTrack {
  return track.suspectFix ? { acceptedFix: track.suspectFix, suspectFix: null } : track;
}
