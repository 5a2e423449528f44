import { getRunVideoPath } from '@/app/features/library/paths';
import { RequestError } from '@/app/services/api/errors';
import { type ChunkControl, type ChunkSource, uploadMedia } from '@/app/services/api/uploadRequests';

import type { Remote } from './remote';

interface MediaFile {
  purpose: 'video' | 'referenceImage' | 'scanMesh';
  /** The run of a video, or the calibration of an image or mesh. */
  parentId: string;
  path: string;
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

  const source: ChunkSource = {
    sizeBytes,
    readBytes: (range) => fileStore.readBytes(path, range),
    computeSha256: remote.library.crypto.computeSha256,
  };
  return uploadMedia(remote, { purpose, parentId, contentType: CONTENT_TYPES[purpose] }, source, control);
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
