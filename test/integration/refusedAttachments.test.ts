import { randomUUID } from 'node:crypto';

import { refreshRun } from '@/app/features/library/refreshThunks';
import { attachReference, attachView, loadRun, loadRunAttachments } from '@/app/features/library/runThunks';
import { discardRefusedAttachments, synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { unwrap } from '@/app/services/api/client';
import { buildReference, buildView } from '@/test/fakes/runs';

import { returnServerError } from './support/faultProxy';
import { listServerRuns, setUpSyncEnvironment, waitUntilSynced } from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

/** The student's view of the host's run arrives after the student was removed from the room. */
async function sendViewAfterRemoval() {
  const { host, student, roomId } = await environment.openRoom();
  const { id: runId } = await host.recordRun({ run: { roomId } });
  await waitUntilSynced(host);
  await student.dispatch(loadRun(runId));
  await student.setNetwork('offline');
  const { userId } = student.connection;
  await student.dispatch(attachView({ runId, view: buildView(randomUUID(), userId) }));
  await unwrap(
    host.connection.client.DELETE('/rooms/{roomId}/members/{userId}', {
      params: { path: { roomId, userId } },
    }),
  );
  await student.setNetwork('wifi');
  return { student, runId };
}

/** An own run with a video, a reference result that the server refuses, and a valid one after it. */
async function sendInvalidReference() {
  const phone = await environment.openPhone();
  await phone.setNetwork('offline');
  const { id: runId } = await phone.recordRun({ video: new Uint8Array(100) });
  const validReference = buildReference(randomUUID());
  await phone.dispatch(attachReference({ runId, reference: buildReference('not-a-uuid') }));
  await phone.dispatch(attachReference({ runId, reference: validReference }));
  await phone.setNetwork('wifi');
  return { phone, runId, validReference };
}

it('keeps a refused view, and reports it', async () => {
  const { student, runId } = await sendViewAfterRemoval();

  expect(await student.getRun(runId)).toMatchObject({ hasRefusedAttachment: true });
  expect((await student.dispatch(loadRunAttachments(runId))).views).toHaveLength(1);
});

it('keeps a refused view when its run, which the user may no longer read, is refreshed', async () => {
  const { student, runId } = await sendViewAfterRemoval();

  await student.dispatch(refreshRun(runId));

  expect((await student.dispatch(loadRunAttachments(runId))).views).toHaveLength(1);
});

it('removes a run that the user may no longer read once its view is discarded', async () => {
  const { student, runId } = await sendViewAfterRemoval();
  await student.dispatch(discardRefusedAttachments(runId));

  await student.dispatch(refreshRun(runId));

  expect(await student.getRun(runId)).toBeUndefined();
});

it('has nothing pending once a refused view is discarded', async () => {
  const { student, runId } = await sendViewAfterRemoval();

  await student.dispatch(discardRefusedAttachments(runId));

  expect(await student.library.runs.countPending()).toBe(0);
  expect((await student.dispatch(loadRunAttachments(runId))).views).toEqual([]);
});

it('discards only the attachment that was refused', async () => {
  const { phone, runId, validReference } = await sendInvalidReference();

  await phone.dispatch(discardRefusedAttachments(runId));

  expect((await phone.dispatch(loadRunAttachments(runId))).references).toEqual([validReference]);
});

it('uploads the video that waited behind a discarded attachment', async () => {
  const { phone, runId } = await sendInvalidReference();

  await phone.dispatch(discardRefusedAttachments(runId));

  await waitUntilSynced(phone);
  expect(await listServerRuns(phone)).toMatchObject([{ video: { key: expect.any(String) } }]);
});

it('does not take an outage for a refusal', async () => {
  const phone = await environment.openPhone();
  environment.proxy.inject(/references/, returnServerError, { count: Infinity });
  const attachments = { references: [buildReference(randomUUID())], views: [] };
  const { id } = await phone.recordRun({ attachments });

  await phone.dispatch(synchronizeLibrary());

  expect(await phone.getRun(id)).toMatchObject({ syncProblem: 'server', hasRefusedAttachment: false });
});
