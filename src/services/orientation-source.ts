import type { ComponentType } from 'react';

import type { OrientationSample } from '@/domain/orientation/orientation-sample';

export interface OrientationSourceProps {
  /** A worklet. It runs on the UI thread for each sample that is measured after the mount. */
  onSample: (sample: OrientationSample) => void;
  /** Receives false when the first sample is overdue, and true when it arrives. */
  onAvailabilityChange: (isAvailable: boolean) => void;
}

/** Renders nothing. The sensors run while it is mounted, even in the background. */
export type OrientationSourceComponent = ComponentType<OrientationSourceProps>;
