import type { Collection } from '@/app/features/library/storage/Collection';
import type { AppThunk } from '@/app/store/types';

import { requireConnection } from './profileContext';
import { openLibrary } from './profileThunks';

const RUN_BATCH_SIZE = 100;

export interface LocalDataCounts {
  runCount: number;
  /** Presets and simulations. */
  otherCount: number;
}

export function countLocalData(): AppThunk<LocalDataCounts> {
  return async (_dispatch, _getState, dependencies) => {
    const { runs, presets, simulations } = openLibrary(dependencies, null);
    const otherCount = (await presets.listItems()).length + (await simulations.listItems()).length;
    return { runCount: (await runs.query({})).length, otherCount };
  };
}

async function moveCollection<Item extends { id: string }>(
  source: Collection<Item>,
  target: Collection<Item>,
): Promise<void> {
  for (const entry of await source.listEntries()) {
    await target.update(entry.item.id, (existing) => existing ?? entry);
    await source.update(entry.item.id, () => null);
  }
}

/** Moves the local-only data to the account. Each item is copied before it is removed, so it can be resumed. */
export function adoptLocalData(): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { library: target, userId } = requireConnection(dependencies);
    const source = openLibrary(dependencies, null);
    await moveCollection(source.calibrations, target.calibrations);
    await moveCollection(source.presets, target.presets);
    await moveCollection(source.simulations, target.simulations);

    const runIds = (await source.runs.listAll()).map(({ id }) => id);
    for (let start = 0; start < runIds.length; start += RUN_BATCH_SIZE) {
      const batchIds = runIds.slice(start, start + RUN_BATCH_SIZE);
      const records = await Promise.all(batchIds.map((runId) => source.runs.get(runId)));
      await target.runs.updateMany(batchIds, (existing, index) => {
        const record = records[index];
        return existing ?? (record && { ...record, run: { ...record.run, ownerId: userId } });
      });
      await source.runs.updateMany(batchIds, (record) => record && 'detach');
    }
  };
}
