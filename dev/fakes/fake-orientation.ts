import { useEffect } from 'react';

import type { ViewAngles } from '@/domain/orientation/camera-pose';
import { decodeRotationPayload, type PhonePlatform } from '@/domain/orientation/rotation-payload';
import type {
  OrientationSourceComponent,
  OrientationSourceProps,
} from '@/services/orientation-source';
import type { Unsubscribe } from '@/services/subscription';

import { createDeviceOrientation, encodeRotationPayload } from './rotation-payload-encoder';

const SAMPLE_INTERVAL_MS = 1000 / 60;
const SETTLING_INTERVAL_MS = 10_000;

type SensorBias = Pick<ViewAngles, 'headingDeg' | 'pitchDeg'>;

interface FakeOrientationOptions {
  /** Selects the raw payload format. */
  platform: PhonePlatform;
  viewAngles?: Partial<ViewAngles>;
  /** The declination where the simulated phone is. */
  getDeclinationDeg?: () => number;
  /** Emits at 60 Hz while mounted. Otherwise it emits once on mount, and then on request. */
  isContinuous?: boolean;
}

/** A simulated phone. Its view angles are the camera's real ones, from true north. */
export interface FakeOrientation {
  OrientationSource: OrientationSourceComponent;
  isActive: () => boolean;
  getViewAngles: () => ViewAngles;
  setViewAngles: (changes: Partial<ViewAngles>) => void;
  watchViewAngles: (listener: (viewAngles: ViewAngles) => void) => Unsubscribe;
  /** Sets the error that the sensor adds to the view angles. */
  setSensorBias: (changes: Partial<SensorBias>) => void;
  /** Emits samples whose timestamps are 1/60 s apart, whatever the clock reads. */
  emitSamples: (sampleCount: number) => void;
  /** Sets the view angles, and emits a sample late enough for the smoothing to have settled. */
  turnTo: (changes: Partial<ViewAngles>) => void;
}

export function createFakeOrientation(options: FakeOrientationOptions): FakeOrientation {
  const { platform, getDeclinationDeg = () => 0, isContinuous = false } = options;
  const sampleListeners = new Set<OrientationSourceProps['onSample']>();
  const viewAnglesListeners = new Set<(viewAngles: ViewAngles) => void>();
  let viewAngles: ViewAngles = { headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...options.viewAngles };
  let bias: SensorBias = { headingDeg: 0, pitchDeg: 0 };
  let timestampMs = 0;

  function emitSample(elapsedMs: number): void {
    timestampMs += elapsedMs;
    const sensorAngles = {
      headingDeg: viewAngles.headingDeg + bias.headingDeg - getDeclinationDeg(),
      pitchDeg: viewAngles.pitchDeg + bias.pitchDeg,
      rollDeg: viewAngles.rollDeg,
    };
    const payload = encodeRotationPayload(createDeviceOrientation(sensorAngles), platform);
    const orientation = decodeRotationPayload(payload, platform);
    if (!orientation) {
      const { headingDeg, pitchDeg, rollDeg } = sensorAngles;
      throw new RangeError(
        'Invalid view angles: expected finite numbers, received ' +
          `headingDeg ${headingDeg}, pitchDeg ${pitchDeg}, rollDeg ${rollDeg}`,
      );
    }
    sampleListeners.forEach((listener) => listener({ ...orientation, timestampMs }));
  }

  function setViewAngles(changes: Partial<ViewAngles>): void {
    viewAngles = { ...viewAngles, ...changes };
    viewAnglesListeners.forEach((listener) => listener(viewAngles));
  }

  function FakeOrientationSource({ onSample }: OrientationSourceProps) {
    useEffect(() => {
      sampleListeners.add(onSample);
      emitSample(SETTLING_INTERVAL_MS);
      const interval = isContinuous
        ? setInterval(() => emitSample(SAMPLE_INTERVAL_MS), SAMPLE_INTERVAL_MS)
        : undefined;
      return () => {
        clearInterval(interval);
        sampleListeners.delete(onSample);
      };
    }, [onSample]);
    return null;
  }

  return {
    OrientationSource: FakeOrientationSource,
    isActive: () => sampleListeners.size > 0,
    getViewAngles: () => viewAngles,
    setViewAngles,
    watchViewAngles(listener) {
      viewAnglesListeners.add(listener);
      return () => viewAnglesListeners.delete(listener);
    },
    setSensorBias(changes) {
      bias = { ...bias, ...changes };
    },
    emitSamples(sampleCount) {
      for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
        emitSample(SAMPLE_INTERVAL_MS);
      }
    },
    turnTo(changes) {
      setViewAngles(changes);
      emitSample(SETTLING_INTERVAL_MS);
    },
  };
}
