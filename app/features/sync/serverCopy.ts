import { getDownloadDirectory } from '@/app/features/library/paths';
import type { Library } from '@/app/features/library/storage/Library';
import {
  copyGroups,
  type FieldGroup,
  FIELDS_BY_GROUP,
  isReviewed,
  type PendingUpload,
  type RunRecord,
} from '@/app/features/library/storage/runRecord';
import type { ServerRun } from '@/app/services/api/runRequests';
import type { SyncNotice } from '@/types/library';
import type { Run } from '@/types/run';

function splitServerRun(serverRun: ServerRun): Pick<RunRecord, 'run' | 'serverDetails'> {
  const { uploadId, batchCount, pointCount, updatedAt, ...storedFields } = serverRun;
  const { ownerName, roomName, taskId, coAuthors, canReview, canDelete, trackId, ...run } = storedFields;
  return { run, serverDetails: { ownerName, roomName, taskId, coAuthors, canReview, canDelete, trackId } };
}

function isOwnVersion({ upload }: RunRecord, serverRun: ServerRun): boolean {
  return upload?.sentIds.includes(serverRun.uploadId) ?? false;
}

function hasSameTrack(record: RunRecord, serverRun: ServerRun): boolean {
  return isOwnVersion(record, serverRun) || record.serverDetails?.trackId === serverRun.trackId;
}

/** Replaces the record's run with the server's, and drops its pending upload. */
export function applyServerCopy(record: RunRecord, serverRun: ServerRun): RunRecord {
  const { run, serverDetails } = splitServerRun(serverRun);
  return {
    ...record,
    // Attaching a video does not raise the revision, so a response may predate the key.
    run: { ...run, video: record.run.video?.key ? record.run.video : run.video },
    serverDetails,
    trackFileName: hasSameTrack(record, serverRun) ? record.trackFileName : null,
    upload: null,
    notice: record.run.roomId !== null && run.roomId === null ? 'becameSolo' : record.notice,
  };
}

function stringifySorted(value: unknown): string {
  return JSON.stringify(value, (_key, child: unknown) =>
    typeof child === 'object' && child !== null && !Array.isArray(child)
      ? Object.fromEntries(Object.entries(child).sort(([first], [second]) => (first < second ? -1 : 1)))
      : child,
  );
}

function hasSameMeasurement(first: Run, second: Run): boolean {
  return FIELDS_BY_GROUP.measurement.every(
    (field) => stringifySorted(first[field]) === stringifySorted(second[field]),
  );
}

/** Which local changes still apply to the server's run, and what to tell the user about the others. */
function selectReplayedGroups(
  { run }: RunRecord,
  { changedGroups }: PendingUpload,
  serverRun: ServerRun,
): { groups: FieldGroup[]; notice: SyncNotice | null } {
  const groups = changedGroups.filter((group) => group !== 'measurement' && group !== 'review');
  const isSameMeasurement = hasSameMeasurement(run, serverRun);
  const hasEdit = changedGroups.includes('measurement') && !isSameMeasurement;
  const hasDecision = changedGroups.includes('review') && isReviewed(run);

  if (serverRun.state === 'accepted') return { groups, notice: hasEdit ? 'editOverruled' : null };
  if (hasEdit) return { groups: [...groups, 'measurement', 'review'], notice: null };
  if (!hasDecision) return { groups, notice: null };
  // A decision holds only for the result that the user saw, and only while the run is solo.
  return isSameMeasurement && serverRun.roomId === null
    ? { groups: [...groups, 'review'], notice: null }
    : { groups, notice: 'reviewOutdated' };
}

/** Replays the record's unacknowledged changes on top of a newer server copy, as version `uploadId`. */
export function rebaseRecord(record: RunRecord, serverRun: ServerRun, uploadId: string): RunRecord {
  const { upload } = record;
  const copy = applyServerCopy(record, serverRun);
  if (!upload) return copy;

  const { groups, notice } = selectReplayedGroups(record, upload, serverRun);
  const run = copyGroups(copy.run, record.run, groups);
  const nextUpload = { ...upload, id: uploadId, changedGroups: groups, sentIds: [] };
  if (groups.includes('measurement')) {
    // The local parameters belong with the local points, and only the host decides on a room run.
    const state = run.roomId !== null && run.analysis ? 'analysed' : run.state;
    const includesTrack = upload.includesTrack || !hasSameTrack(record, serverRun);
    return {
      ...copy,
      run: { ...run, state },
      trackFileName: record.trackFileName,
      upload: { ...nextUpload, includesTrack },
    };
  }
  const isTrackOverruled = upload.includesTrack && notice === 'editOverruled';
  return {
    ...copy,
    run,
    trackFileName: isTrackOverruled ? null : copy.trackFileName,
    upload: groups.length > 0 ? { ...nextUpload, includesTrack: false } : null,
    notice: notice ?? copy.notice,
  };
}

function createDownloadedRecord(library: Library, serverRun: ServerRun): RunRecord {
  return {
    ...splitServerRun(serverRun),
    directory: `${getDownloadDirectory(library.storage.profileKey)}/runs/${serverRun.id}`,
    trackFileName: null,
    hasVideoFile: false,
    upload: null,
    attachmentChanges: [],
    isDeleted: false,
    failure: null,
    notice: null,
  };
}

/** Caches runs. One with a pending edit or deletion is left alone, because its upload reconciles it. */
export function storeServerRuns(library: Library, serverRuns: ServerRun[]): Promise<void> {
  return library.runs.updateMany(
    serverRuns.map(({ id }) => id),
    (record, index) => {
      const serverRun = serverRuns[index];
      if (!record) return createDownloadedRecord(library, serverRun);
      const isOutdated = serverRun.revision < record.run.revision;
      return record.upload || record.isDeleted || isOutdated ? null : applyServerCopy(record, serverRun);
    },
  );
}
