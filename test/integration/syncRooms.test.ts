import { randomUUID } from 'node:crypto';

import { refreshRun } from '@/app/features/library/refreshThunks';
import {
  attachReference,
  deleteRun,
  loadRun,
  loadRunAttachments,
  loadRunTrack,
  reviewRun,
  submitRunToRoom,
  updateRun,
} from '@/app/features/library/runThunks';
import { pullRuns } from '@/app/features/sync/pullRuns';
import { synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { unwrap } from '@/app/services/api/client';
import { buildReference, buildRun, buildTrack } from '@/test/fakes/runs';
import type { TestPhone } from '@/test/support/TestPhone';

import { loseResponse } from './support/faultProxy';
import { listServerRuns, setUpSyncEnvironment, waitUntilSynced } from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

const video = new Uint8Array(1000).fill(7);
const editedTrack = buildTrack({ velocity: 0.06 });
const editedAnalysis = buildRun({}, editedTrack).analysis;

/** A room with one synced run of the student, whose video waits for Wi-Fi. */
async function openRoomWithRun() {
  const { host, student, roomId } = await environment.openRoom();
  await student.setNetwork('cellular');
  const { id } = await student.recordRun({ run: { roomId }, video });
  await student.dispatch(synchronizeLibrary());
  return { host, student, roomId, run: await host.dispatch(loadRun(id)) };
}

function editMeasurement(phone: TestPhone, runId: string) {
  return phone.dispatch(updateRun({ runId, changes: { analysis: editedAnalysis }, track: editedTrack }));
}

function removeMember(host: TestPhone, member: TestPhone, roomId: string) {
  const params = { path: { roomId, userId: member.connection.userId } };
  return unwrap(host.connection.client.DELETE('/rooms/{roomId}/members/{userId}', { params }));
}

describe('uploading to a room', () => {
  it.each(['paused', 'closed'])('uploads a run after its room has %s', async (roomState) => {
    const { host, student, roomId } = await environment.openRoom();
    await student.setNetwork('offline');
    const { id } = await student.recordRun({ run: { roomId } });
    const { client } = host.connection;
    const params = { path: { roomId } };
    if (roomState === 'paused') await unwrap(client.POST('/rooms/{roomId}/leave', { params }));
    else await unwrap(client.PATCH('/rooms/{roomId}', { params, body: { state: 'closed' } }));

    await student.setNetwork('wifi');

    expect(await listServerRuns(student)).toMatchObject([{ id, roomId }]);
  });

  it('keeps a run that the room refuses as a solo run, and says so', async () => {
    const { host, student, roomId } = await environment.openRoom();
    await student.setNetwork('offline');
    const { id } = await student.recordRun({ run: { roomId } });
    await removeMember(host, student, roomId);

    await student.setNetwork('wifi');

    expect(await student.getRun(id)).toMatchObject({
      roomId: null,
      syncState: 'synced',
      syncNotice: 'becameSolo',
    });
    expect(await listServerRuns(student)).toMatchObject([{ id, roomId: null }]);
  });

  it('clears the self-acceptance of a solo run that is submitted to a room', async () => {
    const { host, student, roomId } = await environment.openRoom();
    const run = await student.recordRun();
    await student.dispatch(reviewRun({ run, decision: 'accepted' }));

    const submitted = await student.dispatch(submitRunToRoom({ runId: run.id, roomId }));

    expect(submitted).toMatchObject({ roomId, state: 'analysed' });
    expect(await listServerRuns(host)).toMatchObject([{ id: run.id, state: 'analysed' }]);
  });
});

describe('reviewing', () => {
  it('refuses an acceptance of a stale revision, and shows the host the newer run', async () => {
    const { host, student, run } = await openRoomWithRun();
    await editMeasurement(student, run.id);
    await student.dispatch(synchronizeLibrary());

    await expect(host.dispatch(reviewRun({ run, decision: 'accepted' }))).rejects.toMatchObject({
      kind: 'conflict',
    });

    expect(await host.getRun(run.id)).toMatchObject({ state: 'analysed', analysis: editedAnalysis });
  });

  it('refuses an acceptance by a participant', async () => {
    const { student, run } = await openRoomWithRun();

    await expect(student.dispatch(reviewRun({ run, decision: 'accepted' }))).rejects.toMatchObject({
      kind: 'forbidden',
    });
  });

  it('brings a rejection with its comment to the student', async () => {
    const { host, student, run } = await openRoomWithRun();
    await host.dispatch(reviewRun({ run, decision: 'rejected', comment: 'Check the diameter' }));

    await student.dispatch(synchronizeLibrary());

    expect(await student.getRun(run.id)).toMatchObject({
      state: 'rejected',
      reviewComment: 'Check the diameter',
    });
  });

  it('resubmits a run that was corrected offline while the host rejected it', async () => {
    const { host, student, run } = await openRoomWithRun();
    await student.setNetwork('offline');
    await editMeasurement(student, run.id);
    await host.dispatch(reviewRun({ run, decision: 'rejected' }));

    await student.setNetwork('wifi');

    expect(await listServerRuns(host)).toMatchObject([{ state: 'analysed', analysis: editedAnalysis }]);
  });

  it('keeps a rejection when only a note is replayed', async () => {
    const { host, student, run } = await openRoomWithRun();
    await student.setNetwork('offline');
    await student.dispatch(updateRun({ runId: run.id, changes: { notes: 'Second try' } }));
    await host.dispatch(reviewRun({ run, decision: 'rejected', comment: 'Bubbles' }));

    await student.setNetwork('wifi');

    expect(await listServerRuns(host)).toMatchObject([
      { state: 'rejected', reviewComment: 'Bubbles', notes: 'Second try' },
    ]);
  });
});

describe('acceptance', () => {
  it('wins over a replayed offline edit, keeps the note, and tells the user', async () => {
    const { host, student, run } = await openRoomWithRun();
    await student.setNetwork('offline');
    await editMeasurement(student, run.id);
    await student.dispatch(updateRun({ runId: run.id, changes: { notes: 'Remeasured' } }));
    await host.dispatch(reviewRun({ run, decision: 'accepted' }));

    await student.setNetwork('wifi');

    const expected = { state: 'accepted', analysis: run.analysis, notes: 'Remeasured' };
    expect(await student.getRun(run.id)).toMatchObject({
      ...expected,
      syncState: 'synced',
      syncNotice: 'editOverruled',
    });
    expect(await student.dispatch(loadRunTrack(run.id))).toEqual(buildTrack());
    expect(await listServerRuns(host)).toMatchObject([expected]);
  });

  it('wins over a replayed offline deletion, keeps the video, and tells the user', async () => {
    const { host, student, run } = await openRoomWithRun();
    await student.setNetwork('offline');
    await student.dispatch(deleteRun(run.id));
    await host.dispatch(reviewRun({ run, decision: 'accepted' }));

    await student.setNetwork('wifi');

    expect(await student.getRun(run.id)).toMatchObject({
      state: 'accepted',
      syncNotice: 'deletionOverruled',
    });
    expect(await listServerRuns(host)).toMatchObject([{ video: { key: expect.any(String) } }]);
  });

  it('raises no notice for an edit that arrived although its response was lost', async () => {
    const { host, student, run } = await openRoomWithRun();
    environment.proxy.inject(/batches\/0/, async (exchange) => {
      void student.setNetwork('offline');
      await loseResponse(exchange);
    });
    await editMeasurement(student, run.id);
    await student.dispatch(synchronizeLibrary());
    await student.dispatch(updateRun({ runId: run.id, changes: { notes: 'Corrected' } }));
    await host.dispatch(refreshRun(run.id));
    await host.dispatch(reviewRun({ run: await host.dispatch(loadRun(run.id)), decision: 'accepted' }));

    await student.setNetwork('wifi');

    expect(await student.getRun(run.id)).toMatchObject({
      state: 'accepted',
      analysis: editedAnalysis,
      notes: 'Corrected',
      syncNotice: null,
    });
  });

  it('freezes the measurement', async () => {
    const { host, student, run } = await openRoomWithRun();
    await host.dispatch(reviewRun({ run, decision: 'accepted' }));
    await student.dispatch(synchronizeLibrary());

    await expect(editMeasurement(student, run.id)).rejects.toMatchObject({ code: 'run_accepted' });
  });

  it('still lets a video and a reference be attached', async () => {
    const { host, student, run } = await openRoomWithRun();
    await host.dispatch(reviewRun({ run, decision: 'accepted' }));
    const reference = buildReference(randomUUID());

    await student.dispatch(attachReference({ runId: run.id, reference }));
    await student.setNetwork('wifi');

    expect(await listServerRuns(host)).toMatchObject([
      { state: 'accepted', video: { key: expect.any(String) } },
    ]);
    expect(await host.dispatch(loadRunAttachments(run.id))).toEqual({ references: [reference], views: [] });
  });
});

describe('removal', () => {
  it('does not let a replayed edit recreate a run that the host deleted', async () => {
    const { host, student, run } = await openRoomWithRun();
    await student.setNetwork('offline');
    await editMeasurement(student, run.id);
    await host.dispatch(deleteRun(run.id));
    await waitUntilSynced(host);

    await student.setNetwork('wifi');

    expect(await listServerRuns(host)).toEqual([]);
    expect(await student.listRunIds()).toEqual([]);
    expect(student.listFiles(run.id)).toEqual([]);
  });

  it('drops the cached runs of a room from which the user was removed', async () => {
    const { host, student, roomId } = await environment.openRoom();
    const { id } = await host.recordRun({ run: { roomId } });
    await waitUntilSynced(host);
    const pullRoom = () => pullRuns(student.connection, { roomId });
    await pullRoom();
    expect(await student.listRunIds()).toEqual([id]);
    await removeMember(host, student, roomId);

    await pullRoom();

    expect(await student.listRunIds()).toEqual([]);
  });
});
