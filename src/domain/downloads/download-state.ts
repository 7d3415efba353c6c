import type { Catalog } from '@camera-place-labeler/contracts/catalog';

import type { ViewArea } from './view-area';
import type { Region } from '../regions/region';

/** Tasks that share a cause of failure back off together. Each region's pack has its own scope. */
export type FailureScope = 'storage' | 'catalog' | 'terrain' | `pack:${string}`;

/** A pack's file name, or a tile's key. */
export type TransferKey = string | number;

export interface Failure {
  reason: 'transfer' | 'noSpace';
  error: unknown;
  /** Consecutive failed attempts. */
  attemptCount: number;
  /** True during the backoff delay, and after the last automatic attempt. */
  isBlocking: boolean;
}

/** Everything that decides what to download next and what to show. It is replaced, never mutated. */
export interface DownloadState {
  isLoaded: boolean;
  regions: readonly Region[];
  storedTileKeys: ReadonlySet<number>;
  /** When the user deleted a region or canceled its download, by region id. */
  dismissalTimesMs: Readonly<Record<string, number>>;
  catalog: Catalog | null;

  /** False for a cached catalog, whose pack files the host may have replaced. */
  isCatalogCurrent: boolean;
  isCatalogRequested: boolean;
  connection: 'unknown' | 'offline' | 'metered' | 'unmetered';
  viewArea: ViewArea | null;
  failures: Readonly<Partial<Record<FailureScope, Failure>>>;
  /** The tiles that got 403 or 404. A proxy can answer so too, so this is never stored. */
  refusedTileKeys: ReadonlySet<number>;
  tileFailureCounts: ReadonlyMap<number, number>;
  /** One entry for each running pack transfer, by file name. */
  receivedPackBytes: ReadonlyMap<string, number>;
  /** The transfers that the user has allowed on a metered connection. */
  approvedTransferKeys: ReadonlySet<TransferKey>;
  /** Bytes transferred on a metered connection without approval since the last approval. */
  unapprovedMeteredBytes: number;
}

export const INITIAL_DOWNLOAD_STATE: DownloadState = {
  isLoaded: false,
  regions: [],
  storedTileKeys: new Set(),
  dismissalTimesMs: {},
  catalog: null,
  isCatalogCurrent: false,
  isCatalogRequested: false,
  connection: 'unknown',
  viewArea: null,
  failures: {},
  refusedTileKeys: new Set(),
  tileFailureCounts: new Map(),
  receivedPackBytes: new Map(),
  approvedTransferKeys: new Set(),
  unapprovedMeteredBytes: 0,
};

export function findRegion(state: DownloadState, regionId: string): Region | undefined {
  return state.regions.find((region) => region.id === regionId);
}

export function isRegionDismissed(state: DownloadState, regionId: string): boolean {
  return regionId in state.dismissalTimesMs;
}

export function isOnline({ connection }: DownloadState): boolean {
  return connection === 'metered' || connection === 'unmetered';
}

/** Returns the tiles of `tileKeys` that are neither stored nor refused. */
export function listMissingTileKeys(state: DownloadState, tileKeys: readonly number[]): number[] {
  const { storedTileKeys, refusedTileKeys } = state;
  return tileKeys.filter((key) => !storedTileKeys.has(key) && !refusedTileKeys.has(key));
}
