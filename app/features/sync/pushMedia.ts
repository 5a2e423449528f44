import { getRunVideoPath } from '@/app/features/library/paths';
import { unwrap } from '@/app/services/api/client';
import { RequestError } from '@/app/services/api/errors';

import type { Remote } from './remote';

interface MediaFile {
  purpose: 'video' | 'referenceImage' | 'scanMesh';
  /** The run of a video, or the calibration of an image or mesh. */
  parentId: string;
  path: string;
}

export interface ChunkControl {
  /** Checked before each chunk. */
  shouldPause(): boolean;
  onChunkSent(fraction: number): void | Promise<void>;
}

const CONTENT_TYPES = {
  video: 'video/mp4',
  referenceImage: 'image/jpeg',
  scanMesh: 'application/json',
} as const;

/** Sends the chunks that the server lacks. Resolves to the media key, or to null when paused. */
export async function pushMedia(
  remote: Remote,
  file: MediaFile,
  control: ChunkControl,
): Promise<string | null> {
  const { purpose, parentId, path } = file;
  const { fileStore } = remote.library.storage;
  const sizeBytes = await fileStore.getSize(path);
  if (!sizeBytes) throw new RequestError('storage', `File "${path}" is missing or empty`);

  const body = { purpose, parentId, sizeBytes, contentType: CONTENT_TYPES[purpose] };
  let status = await unwrap(remote.client.POST('/media', { body }));
  const { key, chunkSizeBytes } = status;
  const chunkCount = Math.ceil(sizeBytes / chunkSizeBytes);
  for (const chunkIndex of status.missingChunkIndexes) {
    if (control.shouldPause()) return null;
    const offset = chunkIndex * chunkSizeBytes;
    const chunk = await fileStore.readBytes(path, {
      offset,
      length: Math.min(chunkSizeBytes, sizeBytes - offset),
    });
    const sha256 = await remote.library.crypto.computeSha256(chunk);
    status = await unwrap(
      remote.transferClient.PUT('/media/{key}/chunks/{chunkIndex}', {
        params: { path: { key, chunkIndex }, query: { sha256 } },
        headers: { 'Content-Type': 'application/octet-stream' },
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => chunk,
      }),
    );
    await control.onChunkSent(1 - status.missingChunkIndexes.length / chunkCount);
  }
  if (!status.isComplete)
    throw new RequestError('server', `Media "${key}" is incomplete after its last chunk`);
  return key;
}

export async function pushRunVideo(remote: Remote, runId: string, control: ChunkControl): Promise<void> {
  const key = await pushMedia(
    remote,
    { purpose: 'video', parentId: runId, path: getRunVideoPath(runId) },
    control,
  );
  if (key === null) return;
  await remote.library.runs.update(runId, (record) => {
    const { video } = record.run;
    return video && { ...record, run: { ...record.run, video: { ...video, key } } };
  });
}
