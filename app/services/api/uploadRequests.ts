import type { components } from '@/types/api';
import type { Run, RunTrack } from '@/types/run';

import { type ApiClient, unwrap } from './client';
import { compressBody } from './compressedBody';
import { RequestError } from './errors';
import { countBatches, type ServerRun, sliceBatch } from './runRequests';

type MediaUpload = components['schemas']['MediaUpload'];
type MediaUploadStatus = components['schemas']['MediaUploadStatus'];

/** For one track batch or media chunk on a slow link. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface UploadClients {
  client: ApiClient;
  /** Has `TRANSFER_TIMEOUT_MS`. */
  transferClient: ApiClient;
}

export interface ChunkSource {
  sizeBytes: number;
  readBytes(range: { offset: number; length: number }): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export interface ChunkControl {
  /** Checked before each chunk. */
  shouldPause(): boolean;
  onChunkSent(fraction: number): void | Promise<void>;
}

interface RunVersion {
  uploadId: string;
  run: Run;
  track: RunTrack | null;
  minRevision?: number;
}

interface Chunk {
  chunkIndex: number;
  sha256: string;
  /** The request options that carry the chunk's bytes. */
  options: { headers: Record<string, string>; body: string; bodySerializer(): Uint8Array };
}

/** Idempotent for one `uploadId`. A null `track` keeps the track that the server has. */
export async function uploadRunVersion(
  { client, transferClient }: UploadClients,
  { uploadId, run, track, minRevision }: RunVersion,
  onProgress: (fraction: number) => void,
): Promise<ServerRun> {
  const path = { runId: run.id, uploadId };
  const batchCount = track && countBatches(track);
  let status = await unwrap(
    client.PUT('/runs/{runId}', { params: { path }, body: { uploadId, run, batchCount, minRevision } }),
  );
  if (track && batchCount) {
    for (const batchIndex of status.missingBatchIndexes) {
      onProgress(1 - status.missingBatchIndexes.length / batchCount);
      status = await unwrap(
        transferClient.PUT('/runs/{runId}/uploads/{uploadId}/batches/{batchIndex}', {
          params: { path: { ...path, batchIndex } },
          ...(await compressBody(sliceBatch(track, batchIndex))),
        }),
      );
    }
  }
  if (!status.run)
    throw new RequestError('server', `Upload "${uploadId}" is incomplete after its last batch`);
  return status.run;
}

/** Sends the chunks that `initialStatus` lists as missing. Resolves to false when paused. */
export async function sendMissingChunks(
  initialStatus: MediaUploadStatus,
  source: ChunkSource,
  control: ChunkControl,
  putChunk: (chunk: Chunk) => Promise<MediaUploadStatus>,
): Promise<boolean> {
  const { key, chunkSizeBytes, missingChunkIndexes } = initialStatus;
  const chunkCount = Math.ceil(source.sizeBytes / chunkSizeBytes);
  let status = initialStatus;
  for (const chunkIndex of missingChunkIndexes) {
    if (control.shouldPause()) return false;
    const offset = chunkIndex * chunkSizeBytes;
    const bytes = await source.readBytes({
      offset,
      length: Math.min(chunkSizeBytes, source.sizeBytes - offset),
    });
    status = await putChunk({
      chunkIndex,
      sha256: await source.computeSha256(bytes),
      options: {
        headers: { 'Content-Type': 'application/octet-stream' },
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => bytes,
      },
    });
    await control.onChunkSent(1 - status.missingChunkIndexes.length / chunkCount);
  }
  if (!status.isComplete)
    throw new RequestError('server', `Media "${key}" is incomplete after its last chunk`);
  return true;
}

/** Starts or resumes an upload. Resolves to the media key, or to null when paused. */
export async function uploadMedia(
  { client, transferClient }: UploadClients,
  media: Omit<MediaUpload, 'sizeBytes'>,
  source: ChunkSource,
  control: ChunkControl,
): Promise<string | null> {
  const status = await unwrap(client.POST('/media', { body: { ...media, sizeBytes: source.sizeBytes } }));
  const { key } = status;
  const isComplete = await sendMissingChunks(status, source, control, ({ chunkIndex, sha256, options }) =>
    unwrap(
      transferClient.PUT('/media/{key}/chunks/{chunkIndex}', {
        params: { path: { key, chunkIndex }, query: { sha256 } },
        ...options,
      }),
    ),
  );
  return isComplete ? key : null;
}
