import { computeSha256 } from '@/app/services/api/checksum';
import { createApiClient } from '@/app/services/api/client';
import {
  type ChunkSource,
  TRANSFER_TIMEOUT_MS,
  uploadMedia,
  uploadRunVersion,
} from '@/app/services/api/uploadRequests';
import type { NewRun } from '@/types/library';
import type { Run } from '@/types/run';
import { analyseRun } from '@/utils/analysis/analyseRun';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from '@/utils/analysis/instrumentUncertainties';
import { completeRun } from '@/utils/formats/completeRun';

import type { Session } from '../session/session';
import type { AnalysisPlan } from './analysisPlan';
import { runVideoTask, type TaskControl } from './runVideoTask';
import type { TrackedVideo } from './videoTasks';

/** How much of the video is kept before and after the fall. */
const CLIP_MARGIN_MS = 1000;

export interface ImportedRun extends Omit<TrackedVideo, 'events'> {
  /** Without its video, which is cut when the run is saved. */
  fields: NewRun & Pick<Run, 'analysis' | 'leadingResult'>;
  plan: AnalysisPlan;
}

/** A retry with the same value resumes the upload. A cancelled one is deleted, so its ids cannot be used again. */
export interface RunUpload {
  run: Run;
  uploadId: string;
}

export function createImportedRun(
  fileName: string,
  plan: AnalysisPlan,
  { track, events, cameraMotion }: TrackedVideo,
): ImportedRun {
  const fields = {
    ...plan.setup,
    source: 'importedVideo' as const,
    events,
    manualTiming: null,
    window: null,
    instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
    leadingResult: 'ladenburg' as const,
    notes: fileName,
  };
  const { points, analysis } = analyseRun(fields, track);
  const state = analysis ? 'analysed' : 'recorded';
  return { fields: { ...fields, analysis, state }, track: { ...track, points }, cameraMotion, plan };
}

export function createRunUpload({ fields }: ImportedRun, ownerId: string): RunUpload {
  return { run: completeRun(fields, crypto.randomUUID(), ownerId), uploadId: crypto.randomUUID() };
}

/** Uploads the run, and then the part of `file` that shows the fall. Cancelling leaves nothing in the archive. */
export async function saveImportedRun(
  { account, client, tokens }: Session,
  file: File,
  { run, uploadId, track, plan }: ImportedRun & RunUpload,
  { signal, onProgress }: Required<TaskControl>,
): Promise<void> {
  const range = {
    startMs: track.points[0].tMs - CLIP_MARGIN_MS,
    endMs: track.points[track.points.length - 1].tMs + CLIP_MARGIN_MS,
  };
  const { timeScale, setup } = plan;
  const { blob, startMs, endMs } = await runVideoTask('extractClip', { file, range, timeScale }, { signal });
  const video = { key: null, startMs, durationMs: endMs - startMs, imageSize: setup.scaleMarks.imageSize };
  const cameraPath = track.cameraPath.filter(({ tMs }) => tMs >= startMs && tMs < endMs);

  const transferClient = createApiClient({
    baseUrl: account.serverUrl,
    tokens,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const clients = { client, transferClient };
  const version = { uploadId, run: { ...run, video }, track: { ...track, cameraPath } };
  const source: ChunkSource = {
    sizeBytes: blob.size,
    readBytes: async ({ offset, length }) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    computeSha256,
  };
  try {
    await uploadRunVersion(clients, version, () => onProgress(0));
    await uploadMedia(clients, { purpose: 'video', parentId: run.id, contentType: blob.type }, source, {
      shouldPause: () => signal.aborted,
      onChunkSent: onProgress,
    });
  } finally {
    if (signal.aborted) await client.DELETE('/runs/{runId}', { params: { path: { runId: run.id } } });
  }
  signal.throwIfAborted();
}
