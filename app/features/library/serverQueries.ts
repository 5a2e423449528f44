import { type AccountConnection, requireConnection } from '@/app/features/account/profileContext';
import { pullAttachments, pullRun, pullRuns } from '@/app/features/sync/pullRuns';
import { baseApi } from '@/app/services/api/baseApi';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind } from '@/app/services/api/errors';
import type { RunScope } from '@/app/services/api/runRequests';
import { createQueryFunction, type QueryFunction } from '@/app/store/createQueryFunction';
import type { TriangleMesh } from '@/types/geometry';
import type { RunTrack } from '@/types/run';

import { loadCalibrationMesh, loadReferenceImage } from './calibrationThunks';
import { loadRun, loadRunTrack } from './runThunks';

function createPullFunction<Argument>(
  pull: (connection: AccountConnection, argument: Argument) => Promise<void>,
): QueryFunction<Argument, null> {
  return createQueryFunction((argument: Argument) => async (_dispatch, _getState, { profileContext }) => {
    if (profileContext?.connection) await pull(profileContext.connection, argument);
    return null;
  });
}

async function pullListedRuns(connection: AccountConnection, runIds: string[]): Promise<void> {
  const storedIds = new Set((await connection.library.runs.getRuns(runIds)).map(({ id }) => id));
  for (const runId of runIds.filter((id) => !storedIds.has(id))) {
    await pullRun(connection, runId).catch((error: unknown) => {
      if (!hasErrorKind(error, 'gone', 'notFound')) throw error;
    });
  }
}

/** Requests that fill the library. The screens read their results through `storageQueries`. */
export const serverQueries = baseApi.injectEndpoints({
  endpoints: (build) => ({
    pullRun: build.query<null, string>({
      queryFn: createQueryFunction((runId: string) => async (dispatch, _getState, { profileContext }) => {
        const connection = profileContext?.connection;
        if (connection) await pullRun(connection, runId);
        await dispatch(loadRun(runId));
        return null;
      }),
    }),
    pullRuns: build.query<null, RunScope | { runIds: string[] }>({
      queryFn: createPullFunction((connection, source: RunScope | { runIds: string[] }) =>
        'runIds' in source ? pullListedRuns(connection, source.runIds) : pullRuns(connection, source),
      ),
    }),
    pullAttachments: build.query<null, string>({ queryFn: createPullFunction(pullAttachments) }),
    pullTrack: build.query<RunTrack, string>({
      // Frozen for the same reason as in `readTrack`.
      queryFn: createQueryFunction(
        (runId: string) => async (dispatch) => Object.freeze(await dispatch(loadRunTrack(runId))),
      ),
      keepUnusedDataFor: 0,
      structuralSharing: false,
    }),
    createMediaUrl: build.query<string, string>({
      queryFn: createQueryFunction((key: string) => async (_dispatch, _getState, dependencies) => {
        const { client, serverUrl } = requireConnection(dependencies);
        return (
          serverUrl + (await unwrap(client.POST('/media/{key}/url', { params: { path: { key } } }))).path
        );
      }),
      keepUnusedDataFor: 0,
    }),
    loadCalibrationMesh: build.query<TriangleMesh | null, string>({
      queryFn: createQueryFunction(loadCalibrationMesh),
      structuralSharing: false,
    }),
    loadReferenceImageUri: build.query<string, string>({
      queryFn: createQueryFunction(
        (calibrationId: string) =>
          async (dispatch, _getState, { fileStore }) =>
            fileStore.getUri(await dispatch(loadReferenceImage(calibrationId))),
      ),
    }),
  }),
});
