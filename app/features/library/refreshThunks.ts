import { pullAttachments, pullRun } from '@/app/features/sync/pullRuns';
import type { AppThunk } from '@/app/store/types';

/** Renews the cached run after a notification. It never rejects: the next notification or visit tries again. */
export function refreshRun(runId: string): AppThunk {
  return async (_dispatch, _getState, { profileContext }) => {
    const connection = profileContext?.connection;
    if (!connection) return;
    await pullRun(connection, runId)
      .then(() => pullAttachments(connection, runId))
      .catch(() => undefined);
  };
}
