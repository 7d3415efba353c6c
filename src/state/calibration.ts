import { atom } from 'jotai';

import { NO_FOCAL_CORRECTION } from '@/domain/calibration/alignment-gestures';
import { type Calibration, NO_CALIBRATION } from '@/domain/calibration/calibration';
import { isCalibrationExpired } from '@/domain/calibration/calibration-record';
import {
  saveCalibration,
  type StoredCalibration,
} from '@/use-cases/calibration/calibration-storage';

import { databaseAtom, servicesAtom } from './services';
import { isInForegroundAtom } from './session';
import { viewpointAtom } from './viewpoint';

/** Set from the database at launch. Its record may have expired. */
export const storedCalibrationAtom = atom<StoredCalibration>({
  record: null,
  focalCorrection: NO_FOCAL_CORRECTION,
});

/** True while the calibration in memory differs from the stored one because a write failed. */
export const hasCalibrationSaveFailedAtom = atom(false);

const validRecordAtom = atom((get) => {
  // The clock is not reactive. It is read at each fix, and on each return from the background.
  get(isInForegroundAtom);
  const { record } = get(storedCalibrationAtom);
  const position = get(viewpointAtom);
  if (!record || !position) {
    return null;
  }
  const timeMs = get(servicesAtom).clock.getTimeMs();
  return isCalibrationExpired(record, { timeMs, position }) ? null : record;
});

export const calibrationAtom = atom((get) => get(validRecordAtom)?.calibration ?? NO_CALIBRATION);
export const isCalibratedAtom = atom((get) => get(validRecordAtom) !== null);
export const focalCorrectionAtom = atom((get) => get(storedCalibrationAtom).focalCorrection);

const updateStoredCalibrationAtom = atom(null, (get, set, changes: Partial<StoredCalibration>) => {
  const storedCalibration = { ...get(storedCalibrationAtom), ...changes };
  set(storedCalibrationAtom, storedCalibration);
  saveCalibration(get(databaseAtom), storedCalibration).then(
    () => set(hasCalibrationSaveFailedAtom, false),
    () => set(hasCalibrationSaveFailedAtom, true),
  );
});

/** Does nothing without a viewpoint, since no landmark or skyline can then have been aligned. */
export const setCalibrationAtom = atom(null, (get, set, calibration: Calibration) => {
  const viewpoint = get(viewpointAtom);
  if (!viewpoint) {
    return;
  }
  const position = { latitude: viewpoint.latitude, longitude: viewpoint.longitude };
  const createdAtMs = get(servicesAtom).clock.getTimeMs();
  set(updateStoredCalibrationAtom, { record: { calibration, createdAtMs, position } });
});

/** Clears the heading and pitch offsets, and keeps the focal correction. */
export const resetCalibrationAtom = atom(null, (_get, set) => {
  set(updateStoredCalibrationAtom, { record: null });
});

export const setFocalCorrectionAtom = atom(null, (_get, set, focalCorrection: number) => {
  set(updateStoredCalibrationAtom, { focalCorrection });
});
