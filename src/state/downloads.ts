import isDeepEqual from 'fast-deep-equal';
import { type Atom, atom, useAtomValue, useStore } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useEffect, useMemo } from 'react';

import { getAreaStatus } from '@/domain/downloads/area-status';
import { type DownloadState, INITIAL_DOWNLOAD_STATE } from '@/domain/downloads/download-state';
import {
  partitionBatchesByConsent,
  type PartitionedBatches,
} from '@/domain/downloads/metered-consent';
import { getRegionOverview, type RegionOverview } from '@/domain/downloads/region-overview';
import { createDownloadManager } from '@/use-cases/downloads/download-manager';

import { dataRevisionAtom, packRegistryAtom } from './packs';
import { databaseAtom, servicesAtom } from './services';
import { isInForegroundAtom, networkStatusAtom } from './session';
import { settingsAtom } from './settings';
import { viewpointAtom } from './viewpoint';

export const downloadManagerAtom = atom((get) => {
  const { packStorage, httpClient, clock, configuration } = get(servicesAtom);
  return createDownloadManager({
    database: get(databaseAtom),
    packRegistry: get(packRegistryAtom),
    packStorage,
    httpClient,
    clock,
    configuration,
  });
});

export const downloadStateAtom = atom(INITIAL_DOWNLOAD_STATE);

export const catalogAtom = atom((get) => get(downloadStateAtom).catalog);

/** Null before the first position, and on the open sea. */
export const currentRegionIdAtom = atom(
  (get) => get(downloadStateAtom).viewArea?.regionIds[0] ?? null,
);

const batchesAtom = atom((get) => partitionBatchesByConsent(get(downloadStateAtom)));

/** The state changes ten times a second in a download, so an equal value must not render again. */
function createStatusAtom<Value>(
  selectValue: (state: DownloadState, batches: PartitionedBatches) => Value,
): Atom<Value> {
  const valueAtom = atom((get) => selectValue(get(downloadStateAtom), get(batchesAtom)));
  return selectAtom(valueAtom, (value) => value, isDeepEqual);
}

/** The state of the data around the viewpoint. */
export const areaStatusAtom = createStatusAtom(getAreaStatus);

export function useRegionOverview(regionId: string): RegionOverview {
  const overviewAtom = useMemo(
    () => createStatusAtom((state, batches) => getRegionOverview(state, regionId, batches)),
    [regionId],
  );
  return useAtomValue(overviewAtom);
}

const viewAtom = atom((get) => ({
  center: get(viewpointAtom),
  rangeM: get(settingsAtom).maxDistanceM,
}));

/** Runs the download manager, which resumes on launch, on reconnect and in the foreground. */
export function useDownloadResumption(): void {
  const store = useStore();
  const manager = useAtomValue(downloadManagerAtom);
  const networkStatus = useAtomValue(networkStatusAtom);
  const isInForeground = useAtomValue(isInForegroundAtom);

  useEffect(() => {
    manager.startDownloads({
      onStateChange: (state) => store.set(downloadStateAtom, state),
      onDataChange: () => store.set(dataRevisionAtom, (revision) => revision + 1),
    });
    return manager.stopDownloads;
  }, [manager, store]);

  useEffect(() => {
    if (networkStatus) {
      manager.setNetworkStatus(networkStatus);
    }
  }, [manager, networkStatus]);

  useEffect(() => {
    if (isInForeground) {
      manager.resumeDownloads();
    }
  }, [manager, isInForeground]);
}

/** Downloads the data around the viewpoint. A position update does not render the caller. */
export function useAutomaticDownloads(): void {
  const store = useStore();

  useEffect(() => {
    function updateView(): void {
      const { center, rangeM } = store.get(viewAtom);
      if (center) {
        store.get(downloadManagerAtom).setView(center, rangeM);
      }
    }
    updateView();
    return store.sub(viewAtom, updateView);
  }, [store]);
}
