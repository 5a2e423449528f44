import { sum } from 'd3-array';

import { requireLibrary } from '@/app/features/account/profileContext';
import {
  CALIBRATIONS_DIRECTORY,
  DOWNLOADS_DIRECTORY,
  getRunVideoPath,
  RUNS_DIRECTORY,
} from '@/app/features/library/paths';
import { removeVideoFile } from '@/app/features/library/runEdits';
import type { Library } from '@/app/features/library/storage/Library';
import type { AppThunk } from '@/app/store/types';

export interface StorageUsage {
  /** The files of every profile on the phone. */
  usedBytes: number;
  freeBytes: number;
  /** Videos of the current profile that the server also has. */
  syncedVideoBytes: number;
}

async function listSyncedVideoRunIds({ runs }: Library): Promise<string[]> {
  return (await runs.listAll()).filter((summary) => summary.hasSyncedVideoFile).map(({ id }) => id);
}

export async function measureStorageUsage(library: Library): Promise<StorageUsage> {
  const { fileStore } = library.storage;
  const sumSizes = async (paths: string[]): Promise<number> =>
    sum(await Promise.all(paths.map((path) => fileStore.getSize(path))));
  return {
    usedBytes: await sumSizes([RUNS_DIRECTORY, CALIBRATIONS_DIRECTORY, DOWNLOADS_DIRECTORY]),
    freeBytes: await fileStore.getFreeBytes(),
    syncedVideoBytes: await sumSizes((await listSyncedVideoRunIds(library)).map(getRunVideoPath)),
  };
}

export function removeSyncedVideos(): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const library = requireLibrary(dependencies);
    for (const runId of await listSyncedVideoRunIds(library)) {
      await removeVideoFile(library, runId, ({ run }) => Boolean(run.video?.key));
    }
  };
}
