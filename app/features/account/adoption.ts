import { z } from 'zod';

import type { Collection } from '@/app/features/library/storage/Collection';
import type { Library } from '@/app/features/library/storage/Library';
import { requeueCollections, requeueRun } from '@/app/features/sync/lostChanges';
import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk } from '@/app/store/types';
import type { Account } from '@/types/account';

import { type AccountConnection, requireConnection } from './profileContext';
import { openLibrary } from './profileThunks';

const RUN_BATCH_SIZE = 100;

/** The id that the account's email address had before the server lost or deleted that account. */
export const previousUserIdRecord = definePersistedRecord({
  name: 'previousUserId',
  version: 1,
  scope: 'profile',
  schema: z.string(),
});

export interface LocalDataCounts {
  runCount: number;
  /** Presets and simulations. */
  otherCount: number;
}

/** Turns the library of an account that the server no longer has into data that was never uploaded. */
export function requeueLostAccount(previous: Account): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const library = openLibrary(dependencies, previous);
    await requeueCollections(library);
    await library.runs.updateAll((record) => {
      const isComplete = record.run.ownerId === previous.userId && record.trackFileName !== null;
      return isComplete && !record.isDeleted ? requeueRun(library, record) : 'evict';
    });
  };
}

function openAdoptableLibraries(): AppThunk<Library[]> {
  return async (dispatch, _getState, dependencies) => {
    const { serverUrl } = requireConnection(dependencies);
    const userId = await dispatch(previousUserIdRecord.load());
    const accounts = userId === null ? [null] : [null, { serverUrl, userId }];
    return accounts.map((account) => openLibrary(dependencies, account));
  };
}

export function countLocalData(): AppThunk<LocalDataCounts> {
  return async (dispatch) => {
    const counts = { runCount: 0, otherCount: 0 };
    for (const { runs, presets, simulations } of await dispatch(openAdoptableLibraries())) {
      counts.runCount += (await runs.query({})).length;
      counts.otherCount += (await presets.listItems()).length + (await simulations.listItems()).length;
    }
    return counts;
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

/** Each item is copied before it is removed, so an interrupted move can be resumed. */
async function moveLibrary(source: Library, { library: target, userId }: AccountConnection): Promise<void> {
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
}

/** Moves the data that belongs to no account to the active one. */
export function adoptLocalData(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const connection = requireConnection(dependencies);
    for (const source of await dispatch(openAdoptableLibraries())) await moveLibrary(source, connection);
  };
}
