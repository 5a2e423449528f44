import { sum } from 'd3-array';

import type { FileStore } from '@/types/services';

import { getScenario } from '../scenario';

export const FILE_CACHE_NAME = 'viscope.files';
const FREE_BYTES = 8e9;

function openCache(): Promise<Cache> {
  return caches.open(FILE_CACHE_NAME);
}

async function findBlob(path: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${path}`);
  return response ? response.blob() : null;
}

async function readBlob(path: string): Promise<Blob> {
  const blob = await findBlob(path);
  if (blob === null) {
    throw new Error(`File does not exist: path=${path}`);
  }
  return blob;
}

async function writeBlob(path: string, parts: BlobPart[]): Promise<void> {
  if (getScenario().isStorageFull) {
    throw new Error(`No space left on device: path=${path}`);
  }
  await (await openCache()).put(`/${path}`, new Response(new Blob(parts)));
}

/** The file at `path`, or every file under it. */
async function listPaths(path: string): Promise<string[]> {
  const requests = await (await openCache()).keys();
  return requests
    .map((request) => new URL(request.url).pathname.slice(1))
    .filter((filePath) => filePath === path || filePath.startsWith(`${path}/`));
}

async function removePath(path: string): Promise<void> {
  const cache = await openCache();
  await Promise.all((await listPaths(path)).map((filePath) => cache.delete(`/${filePath}`)));
}

/** Files in the browser's Cache Storage, so that they survive a reload as a phone's survive a restart. */
export const previewFileStore: FileStore = {
  readText: async (path) => (await findBlob(path))?.text() ?? null,
  readBytes: async (path, range) => {
    const blob = await readBlob(path);
    const part = range ? blob.slice(range.offset, range.offset + range.length) : blob;
    return new Uint8Array(await part.arrayBuffer());
  },
  write: (path, content) => writeBlob(path, [content as BlobPart]),
  append: async (path, text) => {
    await navigator.locks.request(path, async () => writeBlob(path, [(await findBlob(path)) ?? '', text]));
  },
  move: async (sourcePath, destinationPath) => {
    await writeBlob(destinationPath, [await readBlob(sourcePath)]);
    await removePath(sourcePath);
  },
  remove: removePath,
  getSize: async (path) => {
    const blobs = await Promise.all((await listPaths(path)).map(readBlob));
    return blobs.length === 0 ? null : sum(blobs, (blob) => blob.size);
  },
  getFreeBytes: async () => (getScenario().isStorageFull ? 0 : FREE_BYTES),
  getUri: async (path) => URL.createObjectURL(await readBlob(path)),
};
