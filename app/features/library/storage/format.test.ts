import { selectAccount } from '@/app/features/account/accountSlice';
import { lastServerRecord } from '@/app/features/account/accountThunks';
import { countLocalData } from '@/app/features/account/adoption';
import { hasSeenGuideRecord } from '@/app/features/guide/hasSeenGuide';
import { selectSettings } from '@/app/features/settings/settingsSlice';
import { measureStorageUsage } from '@/app/features/settings/storageUsage';
import { lastConditionsRecord } from '@/app/features/setup/lastConditions';
import unsyncedFixture from '@/test/fixtures/phoneStorage/version1.json';
import syncedFixture from '@/test/fixtures/phoneStorage/version1Synced.json';
import { REFERENCE_JPEG, TestPhone } from '@/test/support/TestPhone';

import { loadCalibrationMesh, loadReferenceJpeg } from '../calibrationThunks';
import { loadRunTrack, updateRun } from '../runThunks';

interface StorageFixture {
  records: Record<string, unknown>;
  tokens?: Record<string, unknown>;
  jsonFiles: Record<string, unknown>;
  binaryFiles: Record<string, string>;
}

async function openFixture(fixture: StorageFixture = unsyncedFixture) {
  const phone = new TestPhone();
  const { files } = phone.services.fileStore;
  for (const [key, value] of Object.entries(fixture.records))
    phone.keyValueStore.values.set(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(fixture.tokens ?? {}))
    phone.services.tokenStore.tokens.set(key, JSON.stringify(value));
  for (const [path, value] of Object.entries(fixture.jsonFiles))
    files.set(path, Buffer.from(JSON.stringify(value)));
  for (const [path, base64] of Object.entries(fixture.binaryFiles))
    files.set(path, Uint8Array.from(Buffer.from(base64, 'base64')));
  await phone.restart();
  await phone.setNetwork('offline');
  const [runId] = await phone.listRunIds();
  return { phone, runId };
}

describe('unsynced storage of format version 1', () => {
  it('restores the account and the settings', async () => {
    const state = (await openFixture()).phone.store.getState();

    expect(selectAccount(state)).toMatchObject({ email: 'student@example.com' });
    expect(selectSettings(state)).toMatchObject({ viscosityUnit: 'cP' });
  });

  it('opens a run with its track, attachments and calibration', async () => {
    const { phone, runId } = await openFixture();
    const record = (await phone.library.runs.get(runId))!;

    expect(record.run.analysis?.vTerminal).toBeCloseTo(0.05);
    expect((await phone.dispatch(loadRunTrack(runId))).points).toHaveLength(12);
    expect((await phone.library.runs.getAttachments(record)).references).toMatchObject([
      { source: 'solver.csv' },
    ]);
    expect(await phone.dispatch(loadReferenceJpeg(record.run.calibrationId!))).toEqual(REFERENCE_JPEG);
  });

  it('still has its pending uploads and its local-only data', async () => {
    const { phone, runId } = await openFixture();

    expect(await phone.getRun(runId)).toMatchObject({ syncState: 'local', hasPendingVideo: true });
    expect(await phone.library.runs.listPending()).toMatchObject([{ id: runId }]);
    expect(await phone.library.presets.listPending()).toMatchObject([{ item: { name: 'Honey' } }]);
    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 0, otherCount: 1 });
  });
});

describe('synced storage of format version 1', () => {
  const OWN_RUN_CODE = 'A002';
  const DOWNLOADED_RUN_CODE = 'A004';

  async function openRun(displayCode: string) {
    const { phone } = await openFixture(syncedFixture);
    const runs = await phone.library.runs.getRuns(await phone.listRunIds());
    return { phone, run: runs.find((run) => run.displayCode === displayCode)! };
  }

  it('restores the tokens', async () => {
    const { phone } = await openFixture(syncedFixture);

    expect(await phone.connection.tokens.close()).toBe('refresh-token');
  });

  it('restores the remembered values', async () => {
    const { phone } = await openFixture(syncedFixture);

    expect(selectSettings(phone.store.getState())).toMatchObject({
      theme: 'dark',
      language: 'zh',
      videoUploadPolicy: 'manual',
    });
    expect(await phone.dispatch(lastServerRecord.load())).toBe('https://viscope.example.com');
    expect(await phone.dispatch(hasSeenGuideRecord.load())).toBe(true);
    expect(await phone.dispatch(lastConditionsRecord.load())).toMatchObject({
      params: { ballDiameterMm: 5 },
    });
  });

  it('opens an accepted room run with its pending note, video and scan mesh', async () => {
    const { phone, run } = await openRun(OWN_RUN_CODE);

    expect(run).toMatchObject({
      state: 'accepted',
      notes: 'Warm bench',
      syncState: 'local',
      serverDetails: { roomName: 'Bench 4' },
    });
    expect(await measureStorageUsage(phone.library)).toMatchObject({ syncedVideoBytes: 8 });
    expect(await phone.dispatch(loadCalibrationMesh(run.calibrationId!))).toMatchObject({
      indices: [0, 1, 2],
    });
  });

  it('opens another member’s run with its downloaded track and a pending view', async () => {
    const { phone, run } = await openRun(DOWNLOADED_RUN_CODE);
    const record = (await phone.library.runs.get(run.id))!;

    expect((await phone.dispatch(loadRunTrack(run.id))).points).toHaveLength(12);
    expect((await phone.library.runs.getAttachments(record)).views).toMatchObject([
      { id: record.attachmentChanges[0].attachmentId },
    ]);
  });

  it('remembers a deleted run', async () => {
    const { phone } = await openFixture(syncedFixture);
    const [, runId] = Object.keys(syncedFixture.records)
      .find((key) => key.includes('/tombstones/'))!
      .split('/tombstones/');

    expect(await phone.library.runs.isDeleted(runId)).toBe(true);
  });

  it('offers the local-only run for adoption', async () => {
    const { phone } = await openFixture(syncedFixture);

    expect(await phone.dispatch(countLocalData())).toEqual({ runCount: 1, otherCount: 0 });
  });
});

it('never overwrites a record of a newer format', async () => {
  const { phone, runId } = await openFixture();
  const { values } = phone.keyValueStore;
  const key = [...values.keys()].find((candidate) => candidate.endsWith(`/runs/${runId}`))!;
  const newerRecord = JSON.stringify({ version: 2, value: {} });
  values.set(key, newerRecord);
  await phone.restart();

  await expect(phone.dispatch(updateRun({ runId, changes: { notes: 'Edited' } }))).rejects.toMatchObject({
    kind: 'storage',
  });

  expect(values.get(key)).toBe(newerRecord);
});
