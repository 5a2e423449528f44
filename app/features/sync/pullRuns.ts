import { writeTrackFile } from '@/app/features/library/runEdits';
import { getPendingWork } from '@/app/features/library/storage/runRecord';
import { getAttachmentsPath } from '@/app/features/library/storage/RunRepository';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, RequestError } from '@/app/services/api/errors';
import type { RunTrack } from '@/types/run';

import type { Remote } from './remote';
import { type ServerRun, storeServerRuns } from './serverCopy';

const PAGE_SIZE = 200;

export type RunScope = { roomId: string } | { taskId: string };

export function fetchServerRun({ client }: Remote, runId: string): Promise<ServerRun> {
  return unwrap(client.GET('/runs/{runId}', { params: { path: { runId } } }));
}

/** Renews the cached copy of a run, or removes it when it is deleted or no longer the user's to read. */
export async function pullRun(remote: Remote, runId: string, userId: string): Promise<void> {
  const { runs } = remote.library;
  if ((await runs.get(runId))?.serverDetails === null) return;
  try {
    await storeServerRuns(remote.library, [await fetchServerRun(remote, runId)]);
  } catch (error) {
    if (hasErrorKind(error, 'gone')) await runs.update(runId, () => 'purge');
    // The phone may hold the last copy of an own run, so only a tombstone removes one.
    if (hasErrorKind(error, 'notFound'))
      await runs.update(runId, ({ run }) => (run.ownerId === userId ? null : 'evict'));
    throw error;
  }
}

/** Caches every run of a room or task, and removes other users' runs that are no longer in it. */
export async function pullRuns(remote: Remote, scope: RunScope, userId: string): Promise<void> {
  const { library, transferClient } = remote;
  const cached = await library.runs.query(scope);
  const unlistedIds = new Set(cached.filter(({ ownerId }) => ownerId !== userId).map(({ id }) => id));
  let cursor: string | undefined;
  do {
    const query = { ...scope, cursor, limit: PAGE_SIZE };
    const page = await unwrap(transferClient.GET('/runs', { params: { query } }));
    await storeServerRuns(library, page.items);
    page.items.forEach(({ id }) => unlistedIds.delete(id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  await library.runs.updateMany([...unlistedIds], (record) =>
    record && !getPendingWork(record) ? 'evict' : null,
  );
}

async function fetchTrack(
  { transferClient }: Remote,
  runId: string,
): Promise<{ trackId: string; track: RunTrack }> {
  const fetchBatch = (batchIndex: number) =>
    unwrap(transferClient.GET('/runs/{runId}/track', { params: { path: { runId }, query: { batchIndex } } }));
  const batches = [await fetchBatch(0)];
  const [{ trackId, batchCount }] = batches;
  while (batches.length < batchCount) batches.push(await fetchBatch(batches.length));
  if (batches.some((batch) => batch.trackId !== trackId)) {
    throw new RequestError('conflict', `The track of run "${runId}" changed during its download`);
  }
  const track = {
    points: batches.flatMap((batch) => batch.points),
    observations: batches.flatMap((batch) => batch.observations),
    cameraPath: batches.flatMap((batch) => batch.cameraPath),
  };
  return { trackId, track };
}

/** Downloads the track of a run whose metadata is cached. */
export async function pullTrack(remote: Remote, runId: string, userId: string): Promise<RunTrack> {
  const { library } = remote;
  const { trackId, track } = await fetchTrack(remote, runId);
  if ((await library.runs.get(runId))?.serverDetails?.trackId !== trackId)
    await pullRun(remote, runId, userId);
  await library.runs.update(runId, async (record) =>
    record.trackFileName === null && record.serverDetails?.trackId === trackId
      ? { ...record, trackFileName: await writeTrackFile(library, record.directory, track) }
      : null,
  );
  return track;
}

/** Replaces the stored attachments with the server's, except those with a change still to be sent. */
export async function pullAttachments({ library, transferClient }: Remote, runId: string): Promise<void> {
  const before = await library.runs.get(runId);
  if (!before?.serverDetails) return;
  const fetched = await unwrap(
    transferClient.GET('/runs/{runId}/attachments', { params: { path: { runId } } }),
  );
  await library.runs.update(runId, async (record) => {
    const stored = await library.runs.getAttachments(record);
    const changedIds = new Set(
      [...before.attachmentChanges, ...record.attachmentChanges].map(({ attachmentId }) => attachmentId),
    );
    const merge = <Item extends { id: string }>(fetchedItems: Item[], storedItems: Item[]): Item[] => [
      ...fetchedItems.filter(({ id }) => !changedIds.has(id)),
      ...storedItems.filter(({ id }) => changedIds.has(id)),
    ];
    await library.storage.writeFile(getAttachmentsPath(record), {
      references: merge(fetched.references, stored.references),
      views: merge(fetched.views, stored.views),
    });
    return null;
  });
  library.runs.notifyChanged([runId]);
}
