import { requireLibrary } from '@/app/features/account/profileContext';
import { sendRevocations } from '@/app/features/account/revocationQueue';
import { removeRefusedAttachments } from '@/app/features/library/runEdits';
import { baseApi } from '@/app/services/api/baseApi';
import type { AppThunk, SynchronousThunk } from '@/app/store/types';
import type { SyncNotice } from '@/types/library';
import type { Run } from '@/types/run';

import { type Connectivity, connectivityChanged, selectIsOnline } from './syncSlice';

/** Resolves when nothing more can be sent or fetched now. It never rejects. */
export function synchronizeLibrary(): AppThunk {
  return async (_dispatch, getState, { profileContext, tokenStore, crashReporter }) => {
    await Promise.all([
      profileContext?.connection?.syncEngine.synchronize(),
      selectIsOnline(getState()) &&
        sendRevocations(tokenStore).catch((error: unknown) => crashReporter.reportError(error)),
    ]);
  };
}

export function updateConnectivity(connectivity: Connectivity): AppThunk {
  return async (dispatch, getState) => {
    const wasOnline = selectIsOnline(getState());
    dispatch(connectivityChanged(connectivity));
    if (connectivity.isOnline && !wasOnline) dispatch(baseApi.internalActions.onOnline());
    await dispatch(synchronizeLibrary());
  };
}

/** Uploads a run now; `includesVideo` overrides the video upload policy. */
export function retryRunUpload(runId: string, includesVideo: boolean): AppThunk {
  return async (_dispatch, _getState, { profileContext }) => {
    await profileContext?.connection?.syncEngine.retryRuns([runId], includesVideo);
  };
}

/** Uploads everything now, whatever the video upload policy. */
export function retryAllUploads(): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const syncEngine = dependencies.profileContext?.connection?.syncEngine;
    const runIds = (await requireLibrary(dependencies).runs.listPending()).map(({ id }) => id);
    await syncEngine?.retryRuns(runIds, true);
  };
}

export function pauseVideoUpload(runId: string): SynchronousThunk {
  return (_dispatch, _getState, { profileContext }) =>
    profileContext?.connection?.syncEngine.pauseVideo(runId);
}

export function discardRefusedAttachments(runId: string): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await removeRefusedAttachments(requireLibrary(dependencies), runId);
    // The run's video has been waiting behind them.
    void dispatch(synchronizeLibrary());
  };
}

export function dismissSyncNotice(runId: string): AppThunk {
  return (_dispatch, _getState, dependencies) =>
    requireLibrary(dependencies).runs.update(runId, (record) => ({ ...record, notice: null }));
}

/** Returns the function that ends the subscription, which covers the current profile only. */
export function subscribeToSyncNotices(
  listener: (notice: SyncNotice, run: Run) => void,
): SynchronousThunk<(() => void) | undefined> {
  return (_dispatch, _getState, { profileContext }) =>
    profileContext?.library.subscribe((event) => {
      if (event.kind !== 'runs') return;
      for (const { previous, current } of event.changes) {
        if (current?.notice && current.notice !== previous?.notice) listener(current.notice, current.run);
      }
    });
}
