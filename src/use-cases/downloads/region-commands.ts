import {
  deleteRegionAreas,
  deleteRegionRows,
  readRegions,
  withdrawRegionRequests,
  writeDismissalTimes,
  writeRegionArea,
  writeRegionRequests,
  writeUpdateRequest,
} from '@/database/regions';
import { findRegion, listMissingTileKeys } from '@/domain/downloads/download-state';
import { listAreaTileKeys, type RegionRequest, type TerrainArea } from '@/domain/regions/region';
import { listRegionTileKeys } from '@/domain/regions/region-table';

import type { BackoffTracker } from './backoff-tracker';
import type { DownloadContext } from './download-context';
import { deletePackFile, removeUnusedData } from './remove-unused-data';

/** Each command resolves once the request is stored. The transfers follow, also after a relaunch. */
export interface RegionCommands {
  /** Requests the pack, and all terrain unless the region is too large. */
  downloadRegion: (regionId: string) => Promise<void>;
  /** Requests only the packs. A region's terrain already covers the view across its borders. */
  downloadPacks: (regionIds: string[]) => Promise<void>;
  updateRegion: (regionId: string) => Promise<void>;
  /** Keeps what has arrived, unless the region has no pack yet. */
  cancelDownload: (regionId: string) => Promise<void>;
  deleteRegion: (regionId: string) => Promise<void>;
  addTerrainArea: (regionId: string, area: TerrainArea) => Promise<void>;
  removeTerrainArea: (regionId: string, placeId: number) => Promise<void>;
}

export function createRegionCommands(
  context: DownloadContext,
  backoffTracker: BackoffTracker,
): RegionCommands {
  const { database, clock, getState, updateState } = context;

  async function reloadRegions(): Promise<void> {
    updateState({ regions: await readRegions(database) });
  }

  async function startRequestedTransfers(): Promise<void> {
    await reloadRegions();
    backoffTracker.clearFailures();
  }

  async function setRegionDismissed(regionId: string, isDismissed: boolean): Promise<void> {
    const otherEntries = Object.entries(getState().dismissalTimesMs).filter(
      ([id]) => id !== regionId,
    );
    const dismissalTimesMs = Object.fromEntries(otherEntries);
    if (isDismissed) {
      dismissalTimesMs[regionId] = clock.getTimeMs();
    }
    updateState({ dismissalTimesMs });
    await writeDismissalTimes(database, dismissalTimesMs);
  }

  async function requestRegions(requests: RegionRequest[]): Promise<void> {
    await writeRegionRequests(database, requests);
    for (const { regionId } of requests) {
      await setRegionDismissed(regionId, false);
    }
    await startRequestedTransfers();
  }

  /** Downloads that have failed for lack of space then continue by themselves. */
  async function freeUnusedSpace(): Promise<void> {
    await reloadRegions();
    await removeUnusedData(context);
    backoffTracker.clearFailures();
  }

  async function commitDeletion(regionId: string): Promise<void> {
    await setRegionDismissed(regionId, true);
    await deleteRegionRows(database, regionId);
  }

  async function deleteRegion(regionId: string): Promise<void> {
    try {
      await commitDeletion(regionId);
    } catch (error) {
      // On a full disk, SQLite cannot even log a deletion until the pack file has made room.
      const pack = findRegion(getState(), regionId)?.pack;
      if (!pack) {
        throw error;
      }
      await deletePackFile(context, pack.fileName);
      await commitDeletion(regionId);
    }
    context.reportDataChange();
    await freeUnusedSpace();
  }

  async function cancelDownload(regionId: string): Promise<void> {
    await setRegionDismissed(regionId, true);
    const state = getState();
    const region = findRegion(state, regionId);
    if (!region?.pack) {
      return deleteRegion(regionId);
    }
    const incompleteAreas = region.areas.filter(
      (area) => listMissingTileKeys(state, listAreaTileKeys(area)).length > 0,
    );
    const completeAreas = region.areas.filter((area) => !incompleteAreas.includes(area));
    const areaTileKeys = new Set(completeAreas.flatMap(listAreaTileKeys));
    // The stored tiles of an incomplete area become direct requests, so that cleanup keeps them.
    const retainedTileKeys = region.tileKeys
      .filter((tileKey) => state.storedTileKeys.has(tileKey))
      .filter((tileKey) => region.requestedTileKeys.has(tileKey) || !areaTileKeys.has(tileKey));
    await withdrawRegionRequests(database, {
      regionId,
      placeIds: incompleteAreas.map((area) => area.placeId),
      tileKeys: retainedTileKeys,
    });
    await reloadRegions();
  }

  return {
    downloadRegion: (regionId) =>
      requestRegions([{ regionId, tileKeys: listRegionTileKeys(regionId) ?? [] }]),
    downloadPacks: (regionIds) =>
      requestRegions(regionIds.map((regionId) => ({ regionId, tileKeys: [] }))),
    async updateRegion(regionId) {
      await writeUpdateRequest(database, regionId);
      await startRequestedTransfers();
    },
    cancelDownload,
    deleteRegion,
    async addTerrainArea(regionId, area) {
      await writeRegionArea(database, regionId, area);
      await startRequestedTransfers();
    },
    async removeTerrainArea(regionId, placeId) {
      await deleteRegionAreas(database, regionId, [placeId]);
      await freeUnusedSpace();
    },
  };
}
