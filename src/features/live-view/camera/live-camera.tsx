import { type Ref, useEffect, useEffectEvent, useState } from 'react';

import type { CameraHandle } from '@/services/camera-preview';
import { useServices } from '@/state/services';

const START_TIMEOUT_MS = 10_000;

interface LiveCameraProps {
  ref: Ref<CameraHandle>;
  /** Called when the camera reports an error, or is not ready within the timeout. */
  onFailure: () => void;
}

export function LiveCamera({ ref, onFailure }: LiveCameraProps) {
  const { CameraPreview } = useServices();
  const [isReady, setIsReady] = useState(false);
  const reportTimeout = useEffectEvent(onFailure);

  useEffect(() => {
    if (isReady) {
      return;
    }
    const timeout = setTimeout(() => reportTimeout(), START_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isReady]);

  return <CameraPreview ref={ref} onReady={() => setIsReady(true)} onError={onFailure} />;
}
