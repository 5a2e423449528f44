import { reassignRunId } from '@/app/features/library/runEdits';
import {
  getHighestRevision,
  type PendingUpload,
  type RunRecord,
} from '@/app/features/library/storage/runRecord';
import { unwrap } from '@/app/services/api/client';
import { hasErrorKind, RequestError, toApiError } from '@/app/services/api/errors';
import { fetchRun } from '@/app/services/api/runRequests';
import { uploadRunVersion } from '@/app/services/api/uploadRequests';
import type { Run, RunTrack } from '@/types/run';

import { replayLostVersions, requeueCalibration } from './lostChanges';
import { pushAttachments } from './pushAttachments';
import { pushCalibration } from './pushCalibration';
import type { ProgressListener, Remote } from './remote';
import { applyServerCopy, rebaseRecord } from './serverCopy';

/** Bounds the rounds in which edits on this phone or elsewhere keep overtaking the upload. */
const MAX_ROUND_COUNT = 10;

/** A server lacks a calibration that it once acknowledged when it was restored from a backup. */
async function resendOrUnlinkCalibration(remote: Remote, { id, calibrationId }: Run): Promise<void> {
  const { library } = remote;
  if (calibrationId && (await requeueCalibration(library, calibrationId))) {
    return pushCalibration(remote, calibrationId);
  }
  // Neither this phone nor the server has the calibration. The run's own scale marks locate its points.
  await library.runs.update(id, (record) => ({ ...record, run: { ...record.run, calibrationId: null } }));
}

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

  const minRevision = getHighestRevision({ run, upload });
  try {
    const version = { uploadId: upload.id, run, track: upload.includesTrack ? track : null, minRevision };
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
      const rebase = serverRun.revision < minRevision ? replayLostVersions : rebaseRecord;
      await runs.update(run.id, (record) => rebase(record, serverRun, crypto.createUuid()));
    } else if (field === 'runId' && run.revision === 0) {
      // Another account holds the id.
      await reassignRunId(remote.library, run.id);
    } else if (field === 'run.calibrationId') {
      await resendOrUnlinkCalibration(remote, run);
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
      await pushAttachments(remote, record);
    } else {
      return;
    }
  }
  throw new RequestError('conflict', `Run "${runId}" still changes after ${MAX_ROUND_COUNT} upload rounds`);
}
