import { type RefObject, useEffect, useRef, useState } from 'react';

import type { CameraHandle } from '@/services/camera-preview';

export interface Camera {
  handleRef: RefObject<CameraHandle | null>;
  hasFailed: boolean;
  reportFailure: () => void;
  retryStart: () => void;
}

export function useCamera(isActive: boolean): Camera {
  const handleRef = useRef<CameraHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);

  // The user may have left to close the app that held the camera, so each return tries again.
  useEffect(() => () => setHasFailed(false), [isActive]);

  return {
    handleRef,
    hasFailed,
    reportFailure: () => setHasFailed(true),
    retryStart: () => setHasFailed(false),
  };
}
