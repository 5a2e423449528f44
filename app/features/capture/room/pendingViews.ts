import { differenceInDays } from 'date-fns/differenceInDays';

import { selectProfileKey, selectUserId } from '@/app/features/account/accountSlice';
import { getPendingViewsPath } from '@/app/features/library/paths';
import { attachView } from '@/app/features/library/runThunks';
import { toApiError } from '@/app/services/api/errors';
import type { AppThunk, RootState } from '@/app/store/types';
import type { RunView } from '@/types/run';
import type { FileStore } from '@/types/services';

const FORMAT_VERSION = 1;
/** A run that has not reached the server by then was discarded or kept solo. */
const MAX_AGE_DAYS = 7;

/** A further view can be attached only after the recording phone has uploaded its run. */
interface PendingView {
  runId: string;
  view: RunView;
  recordedAt: string;
}

let lastUpdate: Promise<unknown> = Promise.resolve();

function getPath(state: RootState): string {
  return getPendingViewsPath(selectProfileKey(state));
}

async function readPendingViews(fileStore: FileStore, path: string): Promise<PendingView[]> {
  const stored = JSON.parse((await fileStore.readText(path)) ?? 'null');
  return stored?.formatVersion === FORMAT_VERSION ? stored.views : [];
}

/** Updates run one at a time, because each reads and replaces the whole file. */
function updatePendingViews(update: (views: PendingView[]) => PendingView[]): AppThunk {
  return (_dispatch, getState, { fileStore }) => {
    const path = getPath(getState());
    const result = lastUpdate.then(async () => {
      const views = update(await readPendingViews(fileStore, path));
      if (views.length === 0) await fileStore.remove(path);
      else await fileStore.write(path, JSON.stringify({ formatVersion: FORMAT_VERSION, views }));
    });
    lastUpdate = result.catch(() => undefined);
    return result;
  };
}

/** Attaches each stored view whose run exists by now; `runId` restricts the attempt to one run. */
export function attachPendingViews(runId?: string): AppThunk {
  return async (dispatch, getState, { fileStore }) => {
    const pendingViews = await readPendingViews(fileStore, getPath(getState()));
    for (const pending of pendingViews.filter((candidate) => !runId || candidate.runId === runId)) {
      try {
        await dispatch(attachView(pending));
      } catch (error) {
        const isExpired = differenceInDays(new Date(), pending.recordedAt) >= MAX_AGE_DAYS;
        if (toApiError(error).kind !== 'gone' && !isExpired) continue;
      }
      await dispatch(updatePendingViews((views) => views.filter(({ view }) => view.id !== pending.view.id)));
    }
  };
}

/** Resolves once the view is on disk; attaching it goes on in the background. */
export function queueView(runId: string, view: Omit<RunView, 'recordedBy'>): AppThunk {
  return async (dispatch, getState, { crashReporter }) => {
    const recordedBy = selectUserId(getState()) ?? '';
    const pending = { runId, view: { ...view, recordedBy }, recordedAt: new Date().toISOString() };
    await dispatch(updatePendingViews((views) => [...views, pending]));
    dispatch(attachPendingViews(runId)).catch((error: unknown) => crashReporter.reportError(error));
  };
}
