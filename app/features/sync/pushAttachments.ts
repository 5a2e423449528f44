import {
  type AttachmentChange,
  REFUSAL_KINDS,
  type RunRecord,
} from '@/app/features/library/storage/runRecord';
import { unwrap } from '@/app/services/api/client';
import { compressBody } from '@/app/services/api/compressedBody';
import { hasErrorKind } from '@/app/services/api/errors';

import type { Remote } from './remote';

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

/** A refusal is thrown last, so that only refused attachments are pending when the user is told of it. */
export async function pushAttachments(remote: Remote, record: RunRecord): Promise<void> {
  const refusals: unknown[] = [];
  for (const change of record.attachmentChanges) {
    try {
      await pushAttachment(remote, record, change);
    } catch (error) {
      if (!hasErrorKind(error, ...REFUSAL_KINDS)) throw error;
      refusals.push(error);
    }
  }
  if (refusals.length > 0) throw refusals[0];
}
