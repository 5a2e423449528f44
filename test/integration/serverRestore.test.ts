import { randomUUID } from 'node:crypto';

import { adoptLocalData, countLocalData } from '@/app/features/account/adoption';
import { savePreset } from '@/app/features/library/presetThunks';
import {
  attachReference,
  attachView,
  deleteRun,
  loadRun,
  loadRunAttachments,
  loadRunTrack,
  reviewRun,
  updateRun,
} from '@/app/features/library/runThunks';
import { synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { unwrap } from '@/app/services/api/client';
import { fetchRun, fetchTrack } from '@/app/services/api/runRequests';
import { createConditions } from '@/test/fakes/falls';
import { buildReference, buildRun, buildTrack, buildView } from '@/test/fakes/runs';
import type { TestPhone } from '@/test/support/TestPhone';

import { backUpDatabase, runFinishRestoreCommand } from './support/databaseBackup';
import { createEmail, listServerRuns, setUpSyncEnvironment } from './support/syncEnvironment';

// A job's transaction could deadlock with a restore, for which these tests do not stop the server.
const environment = setUpSyncEnvironment({ JOB_INTERVAL_SECONDS: '3600' });

const video = new Uint8Array(100).fill(7);
const editedTrack = buildTrack({ velocity: 0.06 });
const editedAnalysis = buildRun({}, editedTrack).analysis;

async function recordSyncedRun(phone: TestPhone, options?: Parameters<TestPhone['recordRun']>[0]) {
  const { id } = await phone.recordRun(options);
  await phone.dispatch(synchronizeLibrary());
  return id;
}

async function editMeasurement(phone: TestPhone, runId: string) {
  await phone.dispatch(updateRun({ runId, changes: { analysis: editedAnalysis }, track: editedTrack }));
  await phone.dispatch(synchronizeLibrary());
}

async function deleteSyncedRun(phone: TestPhone, runId: string) {
  await phone.dispatch(deleteRun(runId));
  await phone.dispatch(synchronizeLibrary());
}

async function acceptRun(host: TestPhone, runId: string) {
  await host.dispatch(reviewRun({ run: await host.dispatch(loadRun(runId)), decision: 'accepted' }));
}

async function openTwoPhones() {
  const email = createEmail();
  return [await environment.openPhone(email), await environment.openPhone(email)];
}

it('passes a lost run on to a second phone after the finish-restore command', async () => {
  const [first, second] = await openTwoPhones();
  const restoreDatabase = backUpDatabase(environment.server);
  const runId = await recordSyncedRun(first);
  restoreDatabase(runFinishRestoreCommand);

  for (const phone of [first, second]) await phone.dispatch(synchronizeLibrary());

  expect(await second.listRunIds()).toEqual([runId]);
});

it('resends a lost run with its track, reference result, video and calibration', async () => {
  const phone = await environment.openPhone();
  const restoreDatabase = backUpDatabase(environment.server);
  const calibrationId = await phone.calibrate();
  const attachments = { references: [buildReference(randomUUID())], views: [] };
  const runId = await recordSyncedRun(phone, { run: { calibrationId }, video, attachments });
  restoreDatabase();

  await phone.dispatch(synchronizeLibrary());

  const { client } = phone.connection;
  const params = { path: { runId, calibrationId } };
  expect(await fetchRun(client, runId)).toMatchObject({ calibrationId, video: { key: expect.any(String) } });
  expect((await fetchTrack(client, runId)).track).toEqual(buildTrack());
  expect(await unwrap(client.GET('/runs/{runId}/attachments', { params }))).toEqual(attachments);
  expect(await unwrap(client.GET('/calibrations/{calibrationId}', { params }))).toMatchObject({
    referenceImageKey: expect.any(String),
  });
});

it('leaves a run alone that the backup has', async () => {
  const phone = await environment.openPhone();
  await recordSyncedRun(phone, { video });
  const expected = await listServerRuns(phone);
  backUpDatabase(environment.server)();

  await phone.dispatch(synchronizeLibrary());

  expect(await listServerRuns(phone)).toEqual(expected);
});

it('resends a lost video', async () => {
  const phone = await environment.openPhone();
  await phone.setNetwork('cellular');
  await recordSyncedRun(phone, { video });
  const restoreDatabase = backUpDatabase(environment.server);
  await phone.setNetwork('wifi');
  restoreDatabase();

  await phone.dispatch(synchronizeLibrary());

  expect(await listServerRuns(phone)).toMatchObject([{ video: { key: expect.any(String) } }]);
});

it.each([
  ['no other change', ''],
  ['a pending note', 'Warm bench'],
])('resends a lost correction of a run with %s', async (_description, notes) => {
  const phone = await environment.openPhone();
  const runId = await recordSyncedRun(phone);
  const restoreDatabase = backUpDatabase(environment.server);
  await editMeasurement(phone, runId);
  await phone.setNetwork('offline');
  await phone.dispatch(updateRun({ runId, changes: { notes } }));
  restoreDatabase();

  await phone.setNetwork('wifi');

  expect(await listServerRuns(phone)).toMatchObject([{ analysis: editedAnalysis, notes }]);
  expect((await fetchTrack(phone.connection.client, runId)).track).toEqual(editedTrack);
});

it('keeps the lost calibration of a run that was recorded during the outage', async () => {
  const phone = await environment.openPhone();
  const restoreDatabase = backUpDatabase(environment.server);
  const calibrationId = await phone.calibrate();
  await recordSyncedRun(phone, { run: { calibrationId } });
  await phone.setNetwork('offline');
  const { id } = await phone.recordRun({ run: { calibrationId } });
  restoreDatabase();

  await phone.setNetwork('wifi');

  expect(await fetchRun(phone.connection.client, id)).toMatchObject({ calibrationId });
});

it("resends a lost view of another member's run", async () => {
  const { host, student, roomId } = await environment.openRoom();
  const runId = await recordSyncedRun(host, { run: { roomId } });
  const restoreDatabase = backUpDatabase(environment.server);
  const view = buildView(randomUUID(), student.connection.userId);
  await student.dispatch(attachView({ runId, view }));
  await student.dispatch(synchronizeLibrary());
  restoreDatabase();

  await student.dispatch(synchronizeLibrary());

  const params = { path: { runId } };
  const { views } = await unwrap(host.connection.client.GET('/runs/{runId}/attachments', { params }));
  expect(views).toMatchObject([{ id: view.id }]);
});

it('resends a lost correction although the host has rejected the older version since', async () => {
  const { host, student, roomId } = await environment.openRoom();
  const runId = await recordSyncedRun(student, { run: { roomId } });
  const restoreDatabase = backUpDatabase(environment.server);
  await editMeasurement(student, runId);
  restoreDatabase();
  await host.dispatch(reviewRun({ run: await host.dispatch(loadRun(runId)), decision: 'rejected' }));

  await student.dispatch(synchronizeLibrary());

  expect(await listServerRuns(host)).toMatchObject([{ analysis: editedAnalysis, state: 'analysed' }]);
});

it.each([
  ['the run', 'latest'],
  ['the edits', 'latest'],
  ['the edits', 'outdated'],
])('keeps the latest edit if the backup lacks %s and the %s phone connects first', async (lost, first) => {
  const [latest, outdated] = await openTwoPhones();
  const restoreWithoutRun = backUpDatabase(environment.server);
  const runId = await recordSyncedRun(latest);
  const restoreDatabase = lost === 'the run' ? restoreWithoutRun : backUpDatabase(environment.server);
  await editMeasurement(latest, runId);
  await latest.dispatch(updateRun({ runId, changes: { notes: 'Outdated' } }));
  for (const phone of [latest, outdated]) await phone.dispatch(synchronizeLibrary());
  await latest.dispatch(updateRun({ runId, changes: { notes: 'Latest' } }));
  await latest.dispatch(synchronizeLibrary());
  restoreDatabase();

  for (const phone of first === 'latest' ? [latest, outdated] : [outdated, latest])
    await phone.dispatch(synchronizeLibrary());

  expect(await listServerRuns(latest)).toMatchObject([{ notes: 'Latest' }]);
});

it('resends a lost reference result of a run that is opened before the next pass', async () => {
  const phone = await environment.openPhone();
  const runId = await recordSyncedRun(phone);
  const restoreDatabase = backUpDatabase(environment.server);
  const reference = buildReference(randomUUID());
  await phone.dispatch(attachReference({ runId, reference }));
  await phone.dispatch(synchronizeLibrary());
  restoreDatabase();

  await phone.dispatch(loadRunAttachments(runId));
  await phone.dispatch(synchronizeLibrary());

  const params = { path: { runId } };
  const { references } = await unwrap(phone.connection.client.GET('/runs/{runId}/attachments', { params }));
  expect(references).toEqual([reference]);
});

it('resends a lost preset', async () => {
  const phone = await environment.openPhone();
  const restoreDatabase = backUpDatabase(environment.server);
  await phone.dispatch(savePreset({ name: 'Honey', ...createConditions() }));
  await phone.dispatch(synchronizeLibrary());
  restoreDatabase();

  await phone.dispatch(synchronizeLibrary());

  expect((await unwrap(phone.connection.client.GET('/presets'))).items).toMatchObject([{ name: 'Honey' }]);
});

it('returns an accepted room run for review, and tells the user', async () => {
  const { host, student, roomId } = await environment.openRoom();
  const restoreDatabase = backUpDatabase(environment.server);
  const runId = await recordSyncedRun(student, { run: { roomId } });
  await acceptRun(host, runId);
  await student.dispatch(synchronizeLibrary());
  restoreDatabase();

  await student.dispatch(synchronizeLibrary());

  expect(await listServerRuns(host)).toMatchObject([{ id: runId, roomId, state: 'analysed' }]);
  expect(await student.getRun(runId)).toMatchObject({ syncState: 'synced', syncNotice: 'reviewLost' });
});

it('lets the host accept a run again whose acceptance was lost', async () => {
  const { host, student, roomId } = await environment.openRoom();
  const runId = await recordSyncedRun(student, { run: { roomId } });
  const restoreDatabase = backUpDatabase(environment.server);
  await acceptRun(host, runId);
  restoreDatabase();
  await host.dispatch(synchronizeLibrary());

  await acceptRun(host, runId);

  expect(await listServerRuns(student)).toMatchObject([{ state: 'accepted' }]);
});

describe('a deleted run', () => {
  it('is not resent by a phone that missed a deletion which the backup has', async () => {
    const [first, second] = await openTwoPhones();
    const runId = await recordSyncedRun(first);
    await second.dispatch(synchronizeLibrary());
    await deleteSyncedRun(second, runId);
    backUpDatabase(environment.server)();

    await first.dispatch(synchronizeLibrary());

    expect([await listServerRuns(first), await first.listRunIds()]).toEqual([[], []]);
  });

  it('is deleted again when the backup brings it back', async () => {
    const phone = await environment.openPhone();
    const runId = await recordSyncedRun(phone);
    const restoreDatabase = backUpDatabase(environment.server);
    await deleteSyncedRun(phone, runId);
    restoreDatabase();

    await phone.dispatch(synchronizeLibrary());

    expect([await listServerRuns(phone), await phone.listRunIds()]).toEqual([[], []]);
  });

  it('is deleted again when another phone resends it', async () => {
    const [first, second] = await openTwoPhones();
    const restoreDatabase = backUpDatabase(environment.server);
    const runId = await recordSyncedRun(first);
    await second.dispatch(synchronizeLibrary());
    await deleteSyncedRun(second, runId);
    restoreDatabase();

    for (const phone of [second, first, second, first]) await phone.dispatch(synchronizeLibrary());

    expect([await listServerRuns(first), await first.listRunIds()]).toEqual([[], []]);
  });
});

describe('an account that is newer than the backup', () => {
  async function loseAccountAndSignIn() {
    const restoreDatabase = backUpDatabase(environment.server);
    const email = createEmail();
    const phone = await environment.openPhone(email);
    const runId = await recordSyncedRun(phone, { video });
    restoreDatabase();
    await environment.signIn(phone, email);
    return { phone, runId };
  }

  it('hands its runs to the new account with the same address, once the user confirms', async () => {
    const { phone, runId } = await loseAccountAndSignIn();
    expect(await listServerRuns(phone)).toEqual([]);

    await phone.dispatch(adoptLocalData());
    await phone.dispatch(synchronizeLibrary());

    expect(await listServerRuns(phone)).toMatchObject([{ id: runId, video: { key: expect.any(String) } }]);
    expect(await phone.dispatch(loadRunTrack(runId))).toEqual(buildTrack());
  });

  it('offers its runs to no other account', async () => {
    const { phone } = await loseAccountAndSignIn();

    await environment.signIn(phone);

    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 0, otherCount: 0 });
  });
});
