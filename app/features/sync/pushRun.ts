import type { AttachmentChange, PendingUpload, RunRecord } from '@/app/features/library/storage/runRecord';
import { unwrap } from '@/app/services/api/client';
import { compressBody } from '@/app/services/api/compressedBody';
import { hasErrorKind, RequestError, toApiError } from '@/app/services/api/errors';
import { fetchRun } from '@/app/services/api/runRequests';
import { uploadRunVersion } from '@/app/services/api/uploadRequests';
import type { Run, RunTrack } from '@/types/run';

import { pushCalibration } from './pushCalibration';
import type { ProgressListener, Remote } from './remote';
import { rebaseRecord, applyServerCopy } from './serverCopy';

/** Bounds the rounds in which edits on this phone or elsewhere keep overtaking the upload. */
const MAX_ROUND_COUNT = 10;

async function pushVersion(
  remote: Remote,
  run: Run,
  upload: PendingUpload,
  track: RunTrack | null,
  onProgress: ProgressListener,
): Promise<void> {
  const { runs, crypto } = remote.library;
  if (upload.includesTrack && !track) throw new RequestError('storage', `Run "${run.id}" has no track file`);
  if (run.calibrationId && run.revision === 0) await pushCalibration(remote, run.calibrationId);
  await runs.update(
    run.id,
    (record) =>
      record.upload && {
        ...record,
        upload: { ...record.upload, sentIds: [...new Set([...record.upload.sentIds, upload.id])] },
      },
  );

  try {
    const version = { uploadId: upload.id, run, track: upload.includesTrack ? track : null };
    const serverRun = await uploadRunVersion(remote, version, onProgress);
    await runs.update(run.id, (record) =>
      record.upload?.id === upload.id
        ? applyServerCopy(record, serverRun)
        : rebaseRecord(record, serverRun, crypto.createUuid()),
    );
  } catch (error) {
    const { kind, field } = toApiError(error);
    if (kind === 'conflict') {
      const serverRun = await fetchRun(remote.client, run.id);
      await runs.update(run.id, (record) => rebaseRecord(record, serverRun, crypto.createUuid()));
    } else if (field === 'run.calibrationId') {
      // Neither this phone nor the server has the calibration. The run's own scale marks locate its points.
      await runs.update(run.id, (record) => ({ ...record, run: { ...record.run, calibrationId: null } }));
    } else {
      throw error;
    }
  }
}

async function pushDeletion(remote: Remote, { run, upload }: RunRecord): Promise<void> {
  const { runs } = remote.library;
  try {
    const params = { path: { runId: run.id }, query: { revision: run.revision } };
    await unwrap(remote.client.DELETE('/runs/{runId}', { params }));
  } catch (error) {
    if (!hasErrorKind(error, 'conflict', 'forbidden', 'notFound')) throw error;
    if (!hasErrorKind(error, 'notFound')) {
      const serverRun = await fetchRun(remote.client, run.id);
      const isOwnAcceptance =
        serverRun.canDelete && run.state === 'accepted' && upload?.sentIds.includes(serverRun.uploadId);
      return runs.update(run.id, (record) => {
        const copy = rebaseRecord(record, serverRun, remote.library.crypto.createUuid());
        return isOwnAcceptance ? copy : { ...copy, isDeleted: false, notice: 'deletionOverruled' };
      });
    }
  }
  await runs.update(run.id, () => 'purge');
}

async function pushAttachment(remote: Remote, record: RunRecord, change: AttachmentChange): Promise<void> {
  const { library, transferClient } = remote;
  const { references, views } = await library.runs.getAttachments(record);
  const { attachmentId } = change;
  const runId = record.run.id;
  const reference = references.find(({ id }) => id === attachmentId);
  const view = views.find(({ id }) => id === attachmentId);
  const params = { path: { runId, referenceId: attachmentId, viewId: attachmentId } };

  if (view) {
    await unwrap(
      transferClient.PUT('/runs/{runId}/views/{viewId}', { params, ...(await compressBody(view)) }),
    );
  } else if (reference) {
    await unwrap(
      transferClient.PUT('/runs/{runId}/references/{referenceId}', {
        params,
        ...(await compressBody(reference)),
      }),
    );
  } else {
    await unwrap(transferClient.DELETE('/runs/{runId}/references/{referenceId}', { params }));
  }
  await library.runs.update(runId, (current) => ({
    ...current,
    attachmentChanges: current.attachmentChanges.filter(
      (other) => other.attachmentId !== attachmentId || other.changeId !== change.changeId,
    ),
  }));
}

/** Sends everything but the video. Each step is idempotent, so a failure at any point can be retried. */
export async function pushRunResult(
  remote: Remote,
  runId: string,
  onProgress: ProgressListener,
): Promise<void> {
  for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
    const { record, track } = await remote.library.runs.getWithTrack(runId);
    if (record?.isDeleted) {
      await pushDeletion(remote, record);
    } else if (record?.upload) {
      await pushVersion(remote, record.run, record.upload, track, onProgress);
    } else if (record?.attachmentChanges.length) {
      for (const change of record.attachmentChanges) await pushAttachment(remote, record, change);
    } else {
      return;
    }
  }
  throw new RequestError('conflict', `Run "${runId}" still changes after ${MAX_ROUND_COUNT} upload rounds`);
}
