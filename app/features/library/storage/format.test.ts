import { selectAccount } from '@/app/features/account/accountSlice';
import { countLocalData } from '@/app/features/account/adoption';
import { selectSettings } from '@/app/features/settings/settingsSlice';
import fixture from '@/test/fixtures/phoneStorage/version1.json';
import { REFERENCE_JPEG, TestPhone } from '@/test/support/TestPhone';

import { loadReferenceJpeg } from '../calibrationThunks';
import { loadRunTrack, updateRun } from '../runThunks';

async function openFixture() {
  const phone = new TestPhone();
  const { files } = phone.services.fileStore;
  for (const [key, value] of Object.entries(fixture.records))
    phone.keyValueStore.values.set(key, JSON.stringify(value));
  for (const [path, value] of Object.entries(fixture.jsonFiles))
    files.set(path, Buffer.from(JSON.stringify(value)));
  for (const [path, base64] of Object.entries(fixture.binaryFiles))
    files.set(path, Uint8Array.from(Buffer.from(base64, 'base64')));
  await phone.restart();
  await phone.setNetwork('offline');
  const [runId] = await phone.listRunIds();
  return { phone, runId };
}

describe('storage of format version 1', () => {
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
