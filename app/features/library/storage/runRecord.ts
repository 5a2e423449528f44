import type { ApiErrorKind } from '@/types/apiError';
import type { LibraryRun, ServerRunDetails, SyncNotice } from '@/types/library';
import type { Run, SyncState } from '@/types/run';

export const MAX_TRY_COUNT = 5;
export const REFUSAL_KINDS: ApiErrorKind[] = ['forbidden', 'notFound', 'conflict', 'tooLarge', 'invalid'];

/** Fields that change together, and that are replayed together on top of a newer server copy. */
export const FIELDS_BY_GROUP = {
  measurement: [
    'params',
    'liquid',
    'source',
    'scaleMarks',
    'events',
    'manualTiming',
    'window',
    'instrumentUncertainties',
    'analysis',
    'parameterEdits',
    'endedAt',
  ],
  review: ['state', 'reviewComment'],
  notes: ['notes'],
  leadingResult: ['leadingResult'],
} as const satisfies Record<string, readonly (keyof Run)[]>;

export type FieldGroup = keyof typeof FIELDS_BY_GROUP;

/** Local changes that the server has not acknowledged. */
export interface PendingUpload {
  /** Identifies this version of the run; every retry reuses it. */
  id: string;
  changedGroups: FieldGroup[];
  includesTrack: boolean;
  /** Versions that were sent and may have been committed although no response arrived. */
  sentIds: string[];
  /** The revision that the run had before a server restore lost it. */
  lostRevision?: number;
}

/** The attachment is sent when the run's attachments file has it, and deleted otherwise. */
export interface AttachmentChange {
  attachmentId: string;
  /** Distinguishes two changes to one attachment. */
  changeId: string;
}

export interface SyncFailure {
  kind: ApiErrorKind;
  /** Consecutive failed tries; a refusal that a retry cannot change counts as `MAX_TRY_COUNT`. */
  tryCount: number;
}

/** The stored metadata of a run. */
export interface RunRecord {
  run: Run;
  serverDetails: ServerRunDetails | null;
  /** Holds the run's files. */
  directory: string;
  /** Each version of the track has its own file, so replacing it is atomic with the record. */
  trackFileName: string | null;
  hasVideoFile: boolean;
  upload: PendingUpload | null;
  attachmentChanges: AttachmentChange[];
  /** Hidden from the user, and kept until the server confirms the deletion. */
  isDeleted: boolean;
  failure: SyncFailure | null;
  notice: SyncNotice | null;
}

/** Results go up before any video. */
export type PendingWork = 'result' | 'video';

export function hasPendingVideo({ hasVideoFile, run }: RunRecord): boolean {
  return hasVideoFile && run.video?.key === null;
}

export function getPendingWork(record: RunRecord): PendingWork | null {
  if (record.isDeleted || record.upload || record.attachmentChanges.length > 0) return 'result';
  return hasPendingVideo(record) ? 'video' : null;
}

/** The highest revision that a server has acknowledged, including one that it has lost since. */
export function getHighestRevision({ run, upload }: Pick<RunRecord, 'run' | 'upload'>): number {
  return Math.max(run.revision, upload?.lostRevision ?? 0);
}

export function isReviewed({ state }: Pick<Run, 'state'>): boolean {
  return state === 'accepted' || state === 'rejected';
}

export function hasFailed({ failure }: RunRecord): boolean {
  return failure !== null && failure.tryCount >= MAX_TRY_COUNT;
}

/** The server has the run itself, and answered an attachment with a refusal rather than an outage. */
export function hasRefusedAttachment({ upload, attachmentChanges, failure }: RunRecord): boolean {
  return (
    upload === null &&
    attachmentChanges.length > 0 &&
    failure !== null &&
    REFUSAL_KINDS.includes(failure.kind)
  );
}

function getSyncState(record: RunRecord, isUploading: boolean): SyncState {
  const pendingWork = getPendingWork(record);
  if (pendingWork === null) return 'synced';
  if (isUploading) return 'uploading';
  if (hasFailed(record)) return 'failed';
  return pendingWork === 'result' ? 'local' : 'synced';
}

export function toLibraryRun(record: RunRecord, isUploading: boolean): LibraryRun {
  return {
    ...record.run,
    syncState: getSyncState(record, isUploading),
    syncProblem: record.failure?.kind ?? null,
    syncNotice: record.notice,
    hasPendingVideo: hasPendingVideo(record),
    hasRefusedAttachment: hasRefusedAttachment(record),
    serverDetails: record.serverDetails,
  };
}

export function copyGroups(target: Run, source: Partial<Run>, groups: FieldGroup[]): Run {
  const fields = groups.flatMap((group) => FIELDS_BY_GROUP[group]).filter((field) => field in source);
  return { ...target, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}

/** Stores `run` as a new local version that the next upload sends. */
export function markChanged(record: RunRecord, run: Run, change: Omit<PendingUpload, 'sentIds'>): RunRecord {
  const { upload } = record;
  return {
    ...record,
    run,
    failure: null,
    upload: {
      id: change.id,
      changedGroups: [...new Set([...(upload?.changedGroups ?? []), ...change.changedGroups])],
      includesTrack: change.includesTrack || (upload?.includesTrack ?? false),
      sentIds: upload?.sentIds ?? [],
      lostRevision: change.lostRevision ?? upload?.lostRevision,
    },
  };
}

/** Queues the attachments, in place of any earlier change to them. */
export function markAttachmentsChanged(
  record: RunRecord,
  attachmentIds: string[],
  changeId: string,
): RunRecord {
  const attachmentChanges = [
    ...record.attachmentChanges.filter(({ attachmentId }) => !attachmentIds.includes(attachmentId)),
    ...attachmentIds.map((attachmentId) => ({ attachmentId, changeId })),
  ];
  return { ...record, attachmentChanges, failure: null };
}
