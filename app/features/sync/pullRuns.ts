import { writeTrackFile } from '@/app/features/library/runEdits';
import { getPendingWork } from '@/app/features/library/storage/runRecord';
import { getAttachmentsPath } from '@/app/features/library/storage/RunRepository';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, isTombstoneError } from '@/app/services/api/errors';
import { fetchAllRuns, fetchRun, fetchTrack, type RunScope } from '@/app/services/api/runRequests';
import type { RunAttachments, RunTrack } from '@/types/run';

import { hasUnhandledRestore } from './pullChanges';
import type { Remote } from './remote';
import { storeServerRuns } from './serverCopy';

/** Renews the cached copy of a run, or removes it when it is deleted or no longer the user's to read. */
export async function pullRun(remote: Remote, runId: string): Promise<void> {
  const { runs } = remote.library;
  if ((await runs.get(runId))?.serverDetails === null) return;
  try {
    await storeServerRuns(remote.library, [await fetchRun(remote.client, runId)]);
  } catch (error) {
    if (isTombstoneError(error)) await runs.update(runId, () => 'purge');
    if (hasErrorKind(error, 'notFound')) {
      // The phone may hold the last copy of an own run, or of a view that waits on another member's run.
      await runs.update(runId, (record) =>
        record.run.ownerId === remote.userId || getPendingWork(record) ? null : 'evict',
      );
    }
    throw error;
  }
}

/** Caches every run of a room or task, and removes other users' runs that are no longer in it. */
export async function pullRuns(remote: Remote, scope: RunScope): Promise<void> {
  const { library, transferClient, userId } = remote;
  const cached = await library.runs.query(scope);
  const unlistedIds = new Set(cached.filter(({ ownerId }) => ownerId !== userId).map(({ id }) => id));
  const serverRuns = await fetchAllRuns(transferClient, scope);
  await storeServerRuns(library, serverRuns);
  serverRuns.forEach(({ id }) => unlistedIds.delete(id));
  await library.runs.updateMany([...unlistedIds], (record) =>
    record && !getPendingWork(record) ? 'evict' : null,
  );
}

/** Downloads the track of a run whose metadata is cached. */
export async function pullTrack(remote: Remote, runId: string): Promise<RunTrack> {
  const { library } = remote;
  const { trackId, track } = await fetchTrack(remote.transferClient, runId);
  if ((await library.runs.get(runId))?.serverDetails?.trackId !== trackId) await pullRun(remote, runId);
  await library.runs.update(runId, async (record) =>
    record.trackFileName === null && record.serverDetails?.trackId === trackId
      ? { ...record, trackFileName: await writeTrackFile(library, record.directory, track) }
      : null,
  );
  return track;
}

function listAttachmentIds({ references, views }: RunAttachments): string[] {
  return [...references, ...views].map(({ id }) => id);
}

/** Replaces the stored attachments with the server's, except those with a change still to be sent. */
export async function pullAttachments(remote: Remote, runId: string): Promise<void> {
  const { library, transferClient } = remote;
  const before = await library.runs.get(runId);
  if (!before?.serverDetails) return;
  const fetched = await unwrap(
    transferClient.GET('/runs/{runId}/attachments', { params: { path: { runId } } }),
  );
  const fetchedIds = new Set(listAttachmentIds(fetched));
  const storedIds = listAttachmentIds(await library.runs.getAttachments(before));
  // What a restore lost is not deleted: the next pass sends it again.
  if (storedIds.some((id) => !fetchedIds.has(id)) && (await hasUnhandledRestore(remote))) return;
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
