import type { PositionFix } from '@/domain/position/position';

import type { Unsubscribe } from './subscription';

export interface PositionListener {
  /** A viewer who stands still may receive no fix after the first. */
  onFix: (fix: PositionFix) => void;
  /** The watch failed to start or has ended; no fix follows. */
  onError: (error: Error) => void;
}

export interface LocationService {
  watchPosition: (listener: PositionListener) => Unsubscribe;
}
