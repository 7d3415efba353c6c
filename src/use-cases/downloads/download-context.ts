import type { AppDatabase } from '@/database/app-database';
import type { DownloadState } from '@/domain/downloads/download-state';
import type { Clock } from '@/services/clock';
import type { Configuration } from '@/services/configuration';
import type { HttpClient } from '@/services/http-client';
import type { PackStorage } from '@/services/pack-storage';

import type { PackRegistry } from '../packs/pack-registry';

export interface DownloadTiming {
  /** A transfer fails when no byte arrives for this long. A slow one that progresses does not. */
  stallTimeoutMs: number;
  /** Doubles with each consecutive failure. */
  firstRetryDelayMs: number;
}

export const DEFAULT_DOWNLOAD_TIMING: DownloadTiming = {
  stallTimeoutMs: 15_000,
  firstRetryDelayMs: 1000,
};

export interface DownloadDependencies {
  database: AppDatabase;
  packRegistry: PackRegistry;
  packStorage: PackStorage;
  httpClient: HttpClient;
  clock: Pick<Clock, 'getTimeMs'>;
  configuration: Pick<Configuration, 'packsUrl' | 'terrainUrl'>;
  timing?: DownloadTiming;
}

/** What the parts of the download manager share. */
export interface DownloadContext extends Required<DownloadDependencies> {
  getState: () => DownloadState;
  updateState: (changes: Partial<DownloadState>) => void;
  /** Announces that packs or tiles have been stored or deleted. */
  reportDataChange: () => void;
}
