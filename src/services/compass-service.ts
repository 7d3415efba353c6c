import type { CompassAccuracy } from '@/domain/orientation/compass-status';

import type { Unsubscribe } from './subscription';

/** The condition of the compass. Its direction comes from the orientation source. */
export interface CompassService {
  hasCompass: () => Promise<boolean>;
  watchAccuracy: (listener: (accuracy: CompassAccuracy) => void) => Unsubscribe;
  /** Reports the magnitude of the field, without the phone's own magnetic bias. */
  watchFieldStrength: (listener: (strengthMicrotesla: number) => void) => Unsubscribe;
}
