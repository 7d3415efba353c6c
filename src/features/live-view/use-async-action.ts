import { useState } from 'react';

export interface AsyncAction {
  status: 'idle' | 'pending' | 'failed';
  startAction: () => void;
  dismissFailure: () => void;
}

/** Tracks an operation that a button starts and whose failure a banner reports. */
export function useAsyncAction(runAction: () => Promise<void>): AsyncAction {
  const [status, setStatus] = useState<AsyncAction['status']>('idle');

  function startAction() {
    setStatus('pending');
    runAction().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return { status, startAction, dismissFailure: () => setStatus('idle') };
}
