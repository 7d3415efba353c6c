import type { PermissionService, PermissionStatus } from '@/services/permission-service';

interface FakePermissionOptions {
  status?: PermissionStatus;
  /** The status after the user has answered the system prompts. */
  promptResult?: PermissionStatus;
}

export interface FakePermissionService extends PermissionService {
  /** Simulates a change in the system settings. */
  setStatus: (status: PermissionStatus) => void;
  setPromptResult: (status: PermissionStatus) => void;
  getPromptCount: () => number;
  /** Returns the status that was passed to each call of `openSystemSettings`. */
  getOpenedSettings: () => PermissionStatus[];
}

export function createFakePermissionService(
  options: FakePermissionOptions = {},
): FakePermissionService {
  const openedSettings: PermissionStatus[] = [];
  let currentStatus = options.status ?? 'undetermined';
  let promptResult = options.promptResult ?? 'granted';
  let promptCount = 0;

  return {
    getStatus: () => Promise.resolve(currentStatus),
    requestPermissions() {
      promptCount += 1;
      currentStatus = promptResult;
      return Promise.resolve(currentStatus);
    },
    openSystemSettings(status) {
      openedSettings.push(status);
      return Promise.resolve();
    },
    setStatus(status) {
      currentStatus = status;
    },
    setPromptResult(status) {
      promptResult = status;
    },
    getPromptCount: () => promptCount,
    getOpenedSettings: () => [...openedSettings],
  };
}
