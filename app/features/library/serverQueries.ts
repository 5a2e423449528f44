import { type AccountConnection, requireConnection } from '@/app/features/account/profileContext';
import { pullAttachments, pullRun, pullRuns } from '@/app/features/sync/pullRuns';
import { baseApi } from '@/app/services/api/baseApi';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind } from '@/app/services/api/errors';
import type { RunScope } from '@/app/services/api/runRequests';
import { fromThunk, type QueryFunction } from '@/app/store/fromThunk';
import type { TriangleMesh } from '@/types/geometry';
import type { RunTrack } from '@/types/run';

import { loadCalibrationMesh, loadReferenceImage } from './calibrationThunks';
import { loadRun, loadRunTrack } from './runThunks';

function fromPull<Argument>(
  pull: (connection: AccountConnection, argument: Argument) => Promise<void>,
): QueryFunction<Argument, null> {
  return fromThunk((argument: Argument) => async (_dispatch, _getState, { profileContext }) => {
    if (profileContext?.connection) await pull(profileContext.connection, argument);
    return null;
  });
}

async function pullListedRuns(connection: AccountConnection, runIds: string[]): Promise<void> {
  const storedIds = new Set((await connection.library.runs.getRuns(runIds)).map(({ id }) => id));
  for (const runId of runIds.filter((id) => !storedIds.has(id))) {
    await pullRun(connection, runId, connection.userId).catch((error: unknown) => {
      if (!hasErrorKind(error, 'gone', 'notFound')) throw error;
    });
  }
}

/** Requests that fill the library. The screens read their results through `storageQueries`. */
export const serverQueries = baseApi.injectEndpoints({
  endpoints: (build) => ({
    pullRun: build.query<null, string>({
      queryFn: fromThunk((runId: string) => async (dispatch, _getState, { profileContext }) => {
        const connection = profileContext?.connection;
        if (connection) await pullRun(connection, runId, connection.userId);
        await dispatch(loadRun(runId));
        return null;
      }),
    }),
    pullRuns: build.query<null, RunScope | { runIds: string[] }>({
      queryFn: fromPull((connection, source: RunScope | { runIds: string[] }) =>
        'runIds' in source
          ? pullListedRuns(connection, source.runIds)
          : pullRuns(connection, source, connection.userId),
      ),
    }),
    pullAttachments: build.query<null, string>({ queryFn: fromPull(pullAttachments) }),
    pullTrack: build.query<RunTrack, string>({
      queryFn: fromThunk(loadRunTrack),
      keepUnusedDataFor: 0,
      structuralSharing: false,
    }),
    createMediaUrl: build.query<string, string>({
      queryFn: fromThunk((key: string) => async (_dispatch, _getState, dependencies) => {
        const { client, serverUrl } = requireConnection(dependencies);
        return (
          serverUrl + (await unwrap(client.POST('/media/{key}/url', { params: { path: { key } } }))).path
        );
      }),
      keepUnusedDataFor: 0,
    }),
    loadCalibrationMesh: build.query<TriangleMesh | null, string>({
      queryFn: fromThunk(loadCalibrationMesh),
      structuralSharing: false,
    }),
    loadReferenceImageUri: build.query<string, string>({
      queryFn: fromThunk(
        (calibrationId: string) =>
          async (dispatch, _getState, { fileStore }) =>
            fileStore.getUri(await dispatch(loadReferenceImage(calibrationId))),
      ),
    }),
  }),
});
