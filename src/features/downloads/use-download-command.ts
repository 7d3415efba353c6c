import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { downloadManagerAtom } from '@/state/downloads';

/** Returns the download manager, and tracks whether the last command given to it failed. */
export function useDownloadCommand() {
  const manager = useAtomValue(downloadManagerAtom);
  const [hasCommandFailed, setHasCommandFailed] = useState(false);

  function trackCommand(command: Promise<void>): void {
    setHasCommandFailed(false);
    command.catch(() => setHasCommandFailed(true));
  }

  return { manager, trackCommand, hasCommandFailed };
}
