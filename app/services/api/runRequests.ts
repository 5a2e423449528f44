import type { components } from '@/types/api';
import type { RunTrack } from '@/types/run';

import { type ApiClient, unwrap } from './client';
import { RequestError } from './errors';

export type ServerRun = components['schemas']['RunDetail'];
export type RunScope = { roomId: string } | { taskId: string };

/** Elements of each track array in one request, as the server requires. */
const BATCH_SIZE = 2000;
const PAGE_SIZE = 200;

export function countBatches({ points, observations, cameraPath }: RunTrack): number {
  return Math.ceil(Math.max(points.length, observations.length, cameraPath.length) / BATCH_SIZE);
}

export function sliceBatch({ points, observations, cameraPath }: RunTrack, batchIndex: number): RunTrack {
  const range = [batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE];
  return {
    points: points.slice(...range),
    observations: observations.slice(...range),
    cameraPath: cameraPath.slice(...range),
  };
}

export function collectTrack(batches: RunTrack[]): RunTrack {
  return {
    points: batches.flatMap((batch) => batch.points),
    observations: batches.flatMap((batch) => batch.observations),
    cameraPath: batches.flatMap((batch) => batch.cameraPath),
  };
}

export function fetchRun(client: ApiClient, runId: string): Promise<ServerRun> {
  return unwrap(client.GET('/runs/{runId}', { params: { path: { runId } } }));
}

/** Newest first. */
export async function fetchAllRuns(client: ApiClient, scope: RunScope): Promise<ServerRun[]> {
  const runs: ServerRun[] = [];
  let cursor: string | undefined;
  do {
    const page = await unwrap(
      client.GET('/runs', { params: { query: { ...scope, cursor, limit: PAGE_SIZE } } }),
    );
    runs.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return runs;
}

export async function fetchTrack(
  client: ApiClient,
  runId: string,
): Promise<{ trackId: string; track: RunTrack }> {
  const fetchBatch = (batchIndex: number): Promise<components['schemas']['RunTrackPage']> =>
    unwrap(client.GET('/runs/{runId}/track', { params: { path: { runId }, query: { batchIndex } } }));
  const batches = [await fetchBatch(0)];
  const [{ trackId, batchCount }] = batches;
  while (batches.length < batchCount) batches.push(await fetchBatch(batches.length));
  if (batches.some((batch) => batch.trackId !== trackId)) {
    throw new RequestError('conflict', `The track of run "${runId}" changed during its download`);
  }
  return { trackId, track: collectTrack(batches) };
}
