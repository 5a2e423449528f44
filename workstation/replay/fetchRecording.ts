import { range } from 'd3-array';

import { type ApiClient, unwrap } from '@/app/services/api/client';
import { collectTrack, fetchRun, fetchTrack, type ServerRun } from '@/app/services/api/runRequests';
import type { TriangleMesh } from '@/types/geometry';
import type { Run, RunAttachments, RunTrack } from '@/types/run';

import { SERVER_URL } from '../session/session';
import type { RecordingSource } from '../store/viewSlice';

/** Everything that a replay shows. */
export interface Recording extends RunAttachments {
  run: Omit<Run, 'ownerId' | 'revision'>;
  /** `run` with what its review needs; null for a run that a phone sent. */
  archivedRun: ServerRun | null;
  recorderName: string;
  track: RunTrack;
  mesh: TriangleMesh | null;
  videoUri: string | null;
}

async function fetchMesh(client: ApiClient, calibrationId: string): Promise<TriangleMesh | null> {
  const { scanMeshKey: key } = await unwrap(
    client.GET('/calibrations/{calibrationId}', { params: { path: { calibrationId } } }),
  );
  return key
    ? JSON.parse(await unwrap(client.GET('/media/{key}', { params: { path: { key } }, parseAs: 'text' })))
    : null;
}

async function fetchVideoUri(client: ApiClient, key: string): Promise<string> {
  return SERVER_URL + (await unwrap(client.POST('/media/{key}/url', { params: { path: { key } } }))).path;
}

async function fetchArchivedRun(client: ApiClient, runId: string): Promise<Recording> {
  const params = { path: { runId } };
  const run = await fetchRun(client, runId);
  const [{ track }, attachments, mesh, videoUri] = await Promise.all([
    fetchTrack(client, runId),
    unwrap(client.GET('/runs/{runId}/attachments', { params })),
    // The mesh is optional: a run still replays when its calibration cannot be read.
    run.calibrationId ? fetchMesh(client, run.calibrationId).catch(() => null) : null,
    run.video?.key ? fetchVideoUri(client, run.video.key) : null,
  ]);
  return { ...attachments, run, archivedRun: run, recorderName: run.ownerName ?? '', track, mesh, videoUri };
}

async function fetchSentRun(
  client: ApiClient,
  path: { workstationId: string; replayId: string },
): Promise<Recording> {
  const { run, attachments, mesh, batchCount, senderName, videoUrl } = await unwrap(
    client.GET('/workstations/{workstationId}/replays/{replayId}', { params: { path } }),
  );
  const batches = await Promise.all(
    range(batchCount).map((batchIndex) =>
      unwrap(
        client.GET('/workstations/{workstationId}/replays/{replayId}/batches/{batchIndex}', {
          params: { path: { ...path, batchIndex } },
        }),
      ),
    ),
  );
  const videoUri = videoUrl && SERVER_URL + videoUrl.path;
  return {
    ...attachments,
    run,
    archivedRun: null,
    recorderName: senderName,
    track: collectTrack(batches),
    mesh,
    videoUri,
  };
}

export function fetchRecording(client: ApiClient, source: RecordingSource): Promise<Recording> {
  return source.kind === 'archive' ? fetchArchivedRun(client, source.runId) : fetchSentRun(client, source);
}
