/** Queues again what a server had acknowledged, and lost when it was restored from a backup. */
import { getCalibrationDirectory } from '@/app/features/library/paths';
import type { Collection } from '@/app/features/library/storage/Collection';
import type { Library } from '@/app/features/library/storage/Library';
import {
  type FieldGroup,
  getHighestRevision,
  isReviewed,
  markAttachmentsChanged,
  markChanged,
  type RunRecord,
} from '@/app/features/library/storage/runRecord';
import type { ServerRun } from '@/app/services/api/runRequests';
import type { Run } from '@/types/run';

import type { Remote } from './remote';
import { rebaseRecord } from './serverCopy';

/** No server copy is older, so any of them replaces a record with this revision. */
const FIRST_REVISION = 1;

function setVideoKey(run: Run, key: string | null): Run {
  return { ...run, video: run.video && { ...run.video, key } };
}

/** The owner cannot send the decision of a room's host. */
function hasHostReview(run: Run): boolean {
  return run.roomId !== null && isReviewed(run);
}

/** The record as it would be if the server had never had the run. It must have its track file. */
function markUnsent(record: RunRecord, uploadId: string): RunRecord {
  const run = { ...setVideoKey(record.run, null), revision: 0 };
  const change = {
    id: uploadId,
    changedGroups: [],
    includesTrack: true,
    lostRevision: getHighestRevision(record),
  };
  if (!hasHostReview(run)) return markChanged({ ...record, serverDetails: null }, run, change);
  return markChanged(
    { ...record, serverDetails: null, notice: 'reviewLost' },
    { ...run, state: 'analysed', reviewComment: null },
    change,
  );
}

/** Replays every field of the record on top of a server copy that lacks its latest version. */
export function replayLostVersions(record: RunRecord, serverRun: ServerRun, uploadId: string): RunRecord {
  const { run, trackFileName, serverDetails } = record;
  const changedGroups: FieldGroup[] = ['notes', 'leadingResult'];
  if (trackFileName !== null || serverDetails?.trackId === serverRun.trackId)
    changedGroups.push('measurement');
  if (run.roomId === null) changedGroups.push('review');
  const changed = markChanged(record, run, {
    id: uploadId,
    changedGroups,
    includesTrack: false,
    lostRevision: getHighestRevision(record),
  });
  const rebased = rebaseRecord(changed, serverRun, uploadId);
  return hasHostReview(run) && !isReviewed(rebased.run) ? { ...rebased, notice: 'reviewLost' } : rebased;
}

/** Leaves out other members' views, which the server would credit to `userId`, and their runs' references. */
async function requeueAttachments(
  library: Library,
  record: RunRecord,
  userId: string | null,
): Promise<RunRecord> {
  const { references, views } = await library.runs.getAttachments(record);
  const ownViews = views.filter(({ recordedBy }) => recordedBy === userId);
  const ownReferences = record.run.ownerId === userId ? references : [];
  const attachmentIds = [...ownReferences, ...ownViews].map(({ id }) => id);
  return markAttachmentsChanged(record, attachmentIds, library.crypto.createUuid());
}

export function requeueRun(library: Library, record: RunRecord): Promise<RunRecord> {
  return requeueAttachments(library, markUnsent(record, library.crypto.createUuid()), record.run.ownerId);
}

async function requeueItems<Item extends { id: string }>(collection: Collection<Item>): Promise<void> {
  for (const { id } of await collection.listItems()) {
    await collection.update(id, (entry) => entry && { ...entry, pending: entry.pending ?? 'upload' });
  }
}

/** Resolves to false for a calibration that this phone did not make, and so cannot send. */
export async function requeueCalibration({ calibrations }: Library, calibrationId: string): Promise<boolean> {
  const item = (await calibrations.get(calibrationId))?.item;
  if (item?.directory !== getCalibrationDirectory(calibrationId)) return false;
  await calibrations.put({
    item: { ...item, isUploaded: false, referenceImageKey: null, scanMeshKey: null },
    pending: 'upload',
  });
  return true;
}

/** Sending an item that the server still has changes nothing there, so none is compared first. */
export async function requeueCollections(library: Library): Promise<void> {
  await requeueItems(library.presets);
  await requeueItems(library.simulations);
  for (const { id, isUploaded } of await library.calibrations.listItems()) {
    if (isUploaded) await requeueCalibration(library, id);
  }
}

/** A host's review of the backup's version can give the server's copy the revision of a lost version. */
function hasLostVersion(run: Run, serverRun: ServerRun): boolean {
  if (serverRun.revision !== run.revision) return serverRun.revision < run.revision;
  return hasHostReview(serverRun) && serverRun.state !== run.state;
}

async function reconcileRun(
  { library, userId }: Remote,
  record: RunRecord,
  serverRun: ServerRun | undefined,
): Promise<RunRecord> {
  const { run } = record;
  if (record.isDeleted || run.revision === 0) return record;
  if (!serverRun) {
    if (run.ownerId === userId && record.trackFileName !== null) return requeueRun(library, record);
    return requeueAttachments(library, { ...record, run: { ...run, revision: FIRST_REVISION } }, userId);
  }
  const current = await requeueAttachments(
    library,
    {
      ...record,
      run: setVideoKey(run, serverRun.video?.key ?? null),
    },
    userId,
  );
  return hasLostVersion(run, serverRun)
    ? replayLostVersions(current, serverRun, library.crypto.createUuid())
    : current;
}

/** `serverRuns` are all the runs that the user owns on the restored server. */
export async function requeueLostChanges(remote: Remote, serverRuns: ServerRun[]): Promise<void> {
  const { library } = remote;
  const serverRunsById = new Map(serverRuns.map((serverRun) => [serverRun.id, serverRun]));
  await requeueCollections(library);
  await library.runs.updateAll((record) => reconcileRun(remote, record, serverRunsById.get(record.run.id)));
}
