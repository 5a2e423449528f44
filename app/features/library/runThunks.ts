import { selectUserId } from '@/app/features/account/accountSlice';
import {
  type AccountConnection,
  requireConnection,
  requireLibrary,
} from '@/app/features/account/profileContext';
import { pullAttachments, pullRun, pullTrack } from '@/app/features/sync/pullRuns';
import { storeServerRuns } from '@/app/features/sync/serverCopy';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, RequestError } from '@/app/services/api/errors';
import type { ServerRun } from '@/app/services/api/runRequests';
import type { AppThunk } from '@/app/store/types';
import type { ReferenceResult } from '@/types/analysis';
import type { LibraryRun } from '@/types/library';
import type { Run, RunAttachments, RunTrack, RunView } from '@/types/run';

import {
  type RunDraft,
  storeAttachmentChange,
  storeDeletion,
  storeNewRun,
  storeRunChanges,
  storeSoloReview,
} from './runEdits';
import type { Library } from './storage/Library';

async function readRun(library: Library, runId: string): Promise<LibraryRun> {
  const [run] = await library.runs.getRuns([runId]);
  if (!run) throw new RequestError('notFound', `Run "${runId}" is not stored`);
  return run;
}

export function createRun(draft: RunDraft): AppThunk<LibraryRun> {
  return async (_dispatch, getState, dependencies) => {
    const library = requireLibrary(dependencies);
    return readRun(library, await storeNewRun(library, draft, selectUserId(getState())));
  };
}

/** Stores the editable fields of `changes` that differ; `track` replaces the stored track. */
export function updateRun(edit: {
  runId: string;
  changes: Partial<Run>;
  track?: RunTrack;
}): AppThunk<LibraryRun> {
  return async (_dispatch, _getState, dependencies) => {
    const library = requireLibrary(dependencies);
    await storeRunChanges(library, edit.runId, edit.changes, edit.track);
    return readRun(library, edit.runId);
  };
}

export function deleteRun(runId: string): AppThunk {
  return async (_dispatch, _getState, dependencies) => storeDeletion(requireLibrary(dependencies), runId);
}

/** The stored run; one that the phone has never seen is fetched. */
export function loadRun(runId: string): AppThunk<LibraryRun> {
  return async (_dispatch, _getState, dependencies) => {
    const library = requireLibrary(dependencies);
    const connection = dependencies.profileContext?.connection;
    if (connection && !(await library.runs.get(runId))) await pullRun(connection, runId);
    return readRun(library, runId);
  };
}

export function loadRunTrack(runId: string): AppThunk<RunTrack> {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(loadRun(runId));
    const { track } = await requireLibrary(dependencies).runs.getWithTrack(runId);
    if (track) return track;
    return pullTrack(requireConnection(dependencies), runId);
  };
}

/** The server's attachments when it can be reached, and otherwise the stored ones. */
export function loadRunAttachments(runId: string): AppThunk<RunAttachments> {
  return async (dispatch, _getState, dependencies) => {
    const { runs } = requireLibrary(dependencies);
    const connection = dependencies.profileContext?.connection;
    await dispatch(loadRun(runId));
    if (connection) await pullAttachments(connection, runId).catch(() => undefined);
    const record = await runs.get(runId);
    if (!record) throw new RequestError('gone', `Run "${runId}" is not stored`);
    return runs.getAttachments(record);
  };
}

/** Sends pending edits and then `request`. After a conflict the newer run is cached for the user to see. */
async function changeRunOnServer(
  connection: AccountConnection,
  displayedRun: Pick<Run, 'id' | 'revision'>,
  request: (revision: number) => Promise<ServerRun>,
): Promise<LibraryRun> {
  const { library, syncEngine } = connection;
  const hasPendingEdit = Boolean((await library.runs.get(displayedRun.id))?.upload);
  await syncEngine.pushResult(displayedRun.id);
  const { revision } = hasPendingEdit ? await readRun(library, displayedRun.id) : displayedRun;
  try {
    await storeServerRuns(library, [await request(revision)]);
  } catch (error) {
    if (hasErrorKind(error, 'conflict', 'gone')) await pullRun(connection, displayedRun.id);
    throw error;
  }
  return readRun(library, displayedRun.id);
}

interface RunReview {
  /** The revision that the user is looking at. */
  run: Pick<Run, 'id' | 'revision'>;
  decision: 'accepted' | 'rejected';
  comment?: string;
}

/** Works offline for a solo run. */
export function reviewRun({ run, decision, comment }: RunReview): AppThunk<LibraryRun> {
  return async (_dispatch, _getState, dependencies) => {
    const library = requireLibrary(dependencies);
    if ((await library.runs.get(run.id))?.run.roomId === null) {
      await storeSoloReview(library, run.id, { state: decision, reviewComment: comment || null });
      return readRun(library, run.id);
    }
    const connection = requireConnection(dependencies);
    const params = { path: { runId: run.id } };
    return changeRunOnServer(connection, run, (revision) =>
      unwrap(
        connection.client.POST('/runs/{runId}/review', {
          params,
          body: { decision, revision, comment: comment || null },
        }),
      ),
    );
  };
}

export function submitRunToRoom({ runId, roomId }: { runId: string; roomId: string }): AppThunk<LibraryRun> {
  return async (_dispatch, _getState, dependencies) => {
    const connection = requireConnection(dependencies);
    const params = { path: { runId } };
    return changeRunOnServer(connection, await readRun(connection.library, runId), (revision) =>
      unwrap(connection.client.POST('/runs/{runId}/submit', { params, body: { roomId, revision } })),
    );
  };
}

function replaceById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ id }) => id !== item.id), item];
}

export function attachReference({
  runId,
  reference,
}: {
  runId: string;
  reference: ReferenceResult;
}): AppThunk {
  return async (_dispatch, _getState, dependencies) =>
    storeAttachmentChange(requireLibrary(dependencies), runId, reference.id, (stored) => ({
      ...stored,
      references: replaceById(stored.references, reference),
    }));
}

export function removeReference({ runId, referenceId }: { runId: string; referenceId: string }): AppThunk {
  return async (_dispatch, _getState, dependencies) =>
    storeAttachmentChange(requireLibrary(dependencies), runId, referenceId, (stored) => ({
      ...stored,
      references: stored.references.filter(({ id }) => id !== referenceId),
    }));
}

export function attachView({ runId, view }: { runId: string; view: RunView }): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    await dispatch(loadRun(runId));
    await storeAttachmentChange(requireLibrary(dependencies), runId, view.id, (stored) => ({
      ...stored,
      views: replaceById(stored.views, view),
    }));
  };
}
