import isDeepEqual from 'fast-deep-equal';
import { atom, useAtomValue, useStore } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { useEffect, useMemo } from 'react';

import { getAreaStatus } from '@/domain/downloads/area-status';
import { INITIAL_DOWNLOAD_STATE } from '@/domain/downloads/download-state';
import { getRegionOverview, type RegionOverview } from '@/domain/downloads/region-overview';
import { createDownloadManager } from '@/use-cases/downloads/download-manager';

import { dataRevisionAtom, packRegistryAtom } from './packs';
import { databaseAtom, servicesAtom } from './services';
import { isInForegroundAtom, networkStatusAtom } from './session';
import { maxDistanceAtom } from './settings';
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

/**
 * The state of the data around the viewpoint. Compared by value, because the download state changes
 * many times a second in a transfer.
 */
export const areaStatusAtom = selectAtom(downloadStateAtom, getAreaStatus, isDeepEqual);

export function useRegionOverview(regionId: string): RegionOverview {
  const overviewAtom = useMemo(
    () => selectAtom(downloadStateAtom, (state) => getRegionOverview(state, regionId), isDeepEqual),
    [regionId],
  );
  return useAtomValue(overviewAtom);
}

const viewAtom = atom((get) => ({
  center: get(viewpointAtom),
  rangeM: get(maxDistanceAtom),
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
      manager.retryDownloads();
    }
  }, [manager, isInForeground]);
}

/** Downloads the data around the viewpoint. A position update does not render the caller. */
export function useAutomaticDownloads(): void {
  const store = useStore();

  useEffect(() => {
    function updateView(): void {
      const { center, rangeM } = store.get(viewAtom);
      const manager = store.get(downloadManagerAtom);
      if (center) {
        manager.setView(center, rangeM);
      } else {
        manager.clearView();
      }
    }
    updateView();
    return store.sub(viewAtom, updateView);
  }, [store]);
}
