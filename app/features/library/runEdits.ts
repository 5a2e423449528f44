import { RequestError } from '@/app/services/api/errors';
import type { NewRun } from '@/types/library';
import type { Run, RunAttachments, RunTrack } from '@/types/run';
import { completeRun } from '@/utils/formats/completeRun';

import { getRunDirectory, getRunVideoPath } from './paths';
import type { Library } from './storage/Library';
import {
  type AttachmentChange,
  copyGroups,
  type FieldGroup,
  FIELDS_BY_GROUP,
  hasRefusedAttachment,
  markAttachmentsChanged,
  markChanged,
  type RunRecord,
} from './storage/runRecord';
import { getAttachmentsPath } from './storage/RunRepository';

const EMPTY_TRACK: RunTrack = { observations: [], points: [], cameraPath: [] };

const EDITABLE_GROUPS: FieldGroup[] = ['measurement', 'notes', 'leadingResult'];

export interface RunDraft {
  run: NewRun;
  track?: RunTrack;
  attachments?: RunAttachments;
}

/** Resolves to the file's name, for the record that will point to it. */
export async function writeTrackFile(library: Library, directory: string, track: RunTrack): Promise<string> {
  const fileName = `track-${library.crypto.createUuid()}.json`;
  await library.storage.writeFile(`${directory}/${fileName}`, track);
  return fileName;
}

function listAttachmentChanges({ references, views }: RunAttachments, changeId: string): AttachmentChange[] {
  return [...references, ...views].map(({ id }) => ({ attachmentId: id, changeId }));
}

/** Resolves to the run's id. Storing an id twice keeps the first run. */
export async function storeNewRun(
  library: Library,
  draft: RunDraft,
  ownerId: string | null,
): Promise<string> {
  const { createUuid } = library.crypto;
  const { track = EMPTY_TRACK, attachments } = draft;
  const run = completeRun(draft.run, draft.run.id ?? createUuid(), ownerId);
  await library.runs.updateMany([run.id], async (existing) => {
    if (existing) return null;
    const directory = getRunDirectory(run.id);
    const videoSizeBytes = run.video && (await library.storage.fileStore.getSize(getRunVideoPath(run.id)));
    const record: RunRecord = {
      run: { ...run, video: run.video && videoSizeBytes ? { ...run.video, key: null } : null },
      serverDetails: null,
      directory,
      trackFileName: await writeTrackFile(library, directory, track),
      hasVideoFile: Boolean(videoSizeBytes),
      upload: { id: createUuid(), changedGroups: [], includesTrack: true, sentIds: [] },
      attachmentChanges: attachments ? listAttachmentChanges(attachments, createUuid()) : [],
      isDeleted: false,
      failure: null,
      notice: null,
    };
    if (attachments) await library.storage.writeFile(getAttachmentsPath(record), attachments);
    return record;
  });
  return run.id;
}

/** Stores a run that was never uploaded under a new id, and removes it under `runId`. */
export async function reassignRunId(library: Library, runId: string): Promise<void> {
  const { runs, storage, crypto } = library;
  const { record, track } = await runs.getWithTrack(runId);
  if (!record || record.isDeleted || !track) return;
  const run = { ...record.run, id: crypto.createUuid() };
  if (await storage.fileStore.getSize(getRunVideoPath(runId))) {
    await storage.fileStore.move(getRunVideoPath(runId), getRunVideoPath(run.id));
  }
  await storeNewRun(library, { run, track, attachments: await runs.getAttachments(record) }, run.ownerId);
  await runs.update(runId, () => 'evict');
}

function findChangedGroups(run: Run, changes: Partial<Run>): FieldGroup[] {
  return EDITABLE_GROUPS.filter((group) =>
    FIELDS_BY_GROUP[group].some(
      (field) => field in changes && JSON.stringify(changes[field]) !== JSON.stringify(run[field]),
    ),
  );
}

/** Applies the editable fields of `changes`. A changed measurement returns the run for review. */
export function storeRunChanges(
  library: Library,
  runId: string,
  changes: Partial<Run>,
  track?: RunTrack,
): Promise<void> {
  return library.runs.edit(runId, async (record) => {
    const changedGroups = findChangedGroups(record.run, changes);
    if (track) changedGroups.push('measurement');
    if (changedGroups.length === 0) return null;

    let run = copyGroups(record.run, changes, changedGroups);
    if (changedGroups.includes('measurement')) {
      if (record.run.state === 'accepted') {
        throw new RequestError('conflict', `Run "${runId}" is accepted`, { code: 'run_accepted' });
      }
      run = { ...run, state: run.analysis ? 'analysed' : 'recorded', reviewComment: null };
      changedGroups.push('review');
    }
    const trackFileName = track
      ? await writeTrackFile(library, record.directory, track)
      : record.trackFileName;
    const change = { id: library.crypto.createUuid(), changedGroups, includesTrack: track !== undefined };
    return markChanged({ ...record, trackFileName }, run, change);
  });
}

export function storeSoloReview(
  library: Library,
  runId: string,
  review: Pick<Run, 'state' | 'reviewComment'>,
): Promise<void> {
  return library.runs.edit(runId, (record) => {
    if (!record.run.analysis || record.run.state === 'accepted') {
      throw new RequestError('invalid', `Run "${runId}" cannot be reviewed in state "${record.run.state}"`);
    }
    const uploadId = library.crypto.createUuid();
    return markChanged(
      record,
      { ...record.run, ...review },
      { id: uploadId, changedGroups: ['review'], includesTrack: false },
    );
  });
}

export function storeAttachmentChange(
  library: Library,
  runId: string,
  attachmentId: string,
  update: (attachments: RunAttachments) => RunAttachments,
): Promise<void> {
  return library.runs.edit(runId, async (record) => {
    await library.storage.writeFile(
      getAttachmentsPath(record),
      update(await library.runs.getAttachments(record)),
    );
    return markAttachmentsChanged(record, [attachmentId], library.crypto.createUuid());
  });
}

/** Removes the attachments that the server refused. One that it refused to delete returns at the next pull. */
export function removeRefusedAttachments(library: Library, runId: string): Promise<void> {
  return library.runs.edit(runId, async (record) => {
    if (!hasRefusedAttachment(record)) return null;
    const refusedIds = new Set(record.attachmentChanges.map(({ attachmentId }) => attachmentId));
    const { references, views } = await library.runs.getAttachments(record);
    await library.storage.writeFile(getAttachmentsPath(record), {
      references: references.filter(({ id }) => !refusedIds.has(id)),
      views: views.filter(({ id }) => !refusedIds.has(id)),
    });
    return { ...record, attachmentChanges: [], failure: null };
  });
}

/** A run of an account is hidden at once and removed when the server confirms. */
export async function storeDeletion(library: Library, runId: string): Promise<void> {
  await library.runs.edit(runId, (record) =>
    record.run.ownerId === null ? 'purge' : { ...record, isDeleted: true, failure: null },
  );
  // A host's acceptance overrules the deletion of a room run, which then still needs its only video.
  await removeVideoFile(library, runId, ({ run }) => run.roomId === null || Boolean(run.video?.key));
}

export function removeVideoFile(
  library: Library,
  runId: string,
  isRemovable: (record: RunRecord) => boolean,
): Promise<void> {
  return library.runs.update(runId, async (record) => {
    if (!record.hasVideoFile || !isRemovable(record)) return null;
    await library.storage.fileStore.remove(getRunVideoPath(runId));
    return { ...record, hasVideoFile: false };
  });
}
