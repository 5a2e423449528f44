import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { buildRun, buildTrack } from '@/test/fakes/runs';
import { TestPhone } from '@/test/support/TestPhone';

import { createRun, deleteRun, loadRunTrack, reviewRun, updateRun } from './runThunks';

const editedTrack = buildTrack({ velocity: 0.06 });
const editedAnalysis = buildRun({}, editedTrack).analysis;

async function openPhone() {
  const phone = new TestPhone();
  await phone.dispatch(continueWithoutAccount());
  return phone;
}

/** Kills the app after each possible number of writes of `change`, and checks the restarted phone. */
async function forEachInterruption(
  change: (phone: TestPhone, runId: string) => Promise<unknown>,
  check: (phone: TestPhone, runId: string) => Promise<void>,
) {
  let isInterrupted = true;
  for (let writeCount = 0; isInterrupted; writeCount++) {
    const phone = await openPhone();
    const { id } = await phone.recordRun();
    phone.keyValueStore.remainingWriteCount = writeCount;
    isInterrupted = await change(phone, id).then(
      () => false,
      () => true,
    );
    await phone.restart();
    await check(phone, id);
  }
}

it('keeps a run and its track across a restart', async () => {
  const phone = await openPhone();
  const run = await phone.recordRun({ video: new Uint8Array(10) });

  await phone.restart();

  expect(await phone.getRun(run.id)).toEqual(run);
  expect(await phone.dispatch(loadRunTrack(run.id))).toEqual(buildTrack());
});

it('keeps the first run when its id is created again', async () => {
  const phone = await openPhone();
  const run = await phone.recordRun();

  const repeated = await phone.dispatch(createRun({ run: { ...run, notes: 'Recovered again' } }));

  expect(repeated).toEqual(run);
});

it('stores a run without a video when the recording left no file', async () => {
  const phone = await openPhone();
  const video = { key: null, startMs: 0, durationMs: 10, imageSize: { width: 720, height: 1280 } };

  expect(await phone.recordRun({ run: { video } })).toMatchObject({ video: null, hasPendingVideo: false });
});

it('returns a rejected run for review when its measurement changes', async () => {
  const phone = await openPhone();
  const run = await phone.recordRun();
  await phone.dispatch(reviewRun({ run, decision: 'rejected', comment: 'Bubbles' }));

  const edited = await phone.dispatch(updateRun({ runId: run.id, changes: { analysis: editedAnalysis } }));

  expect(edited).toMatchObject({ state: 'analysed', reviewComment: null });
});

it('refuses to accept a run without a result', async () => {
  const phone = await openPhone();
  const run = await phone.recordRun({ track: buildTrack({ pointCount: 6 }) });

  await expect(phone.dispatch(reviewRun({ run, decision: 'accepted' }))).rejects.toMatchObject({
    kind: 'invalid',
  });
});

it('applies concurrent edits of different fields', async () => {
  const phone = await openPhone();
  const { id: runId } = await phone.recordRun();
  const changes = [{ notes: 'Warm bench' }, { leadingResult: 'dragCorrected' as const }];

  await Promise.all(changes.map((change) => phone.dispatch(updateRun({ runId, changes: change }))));

  expect(await phone.getRun(runId)).toMatchObject({ ...changes[0], ...changes[1] });
});

it('reports a full disk, and keeps the run as it was', async () => {
  const phone = await openPhone();
  const run = await phone.recordRun();
  phone.services.fileStore.freeBytes = 0;

  const edit = phone.dispatch(
    updateRun({ runId: run.id, changes: { analysis: editedAnalysis }, track: editedTrack }),
  );

  await expect(edit).rejects.toMatchObject({ kind: 'storage' });
  expect(await phone.getRun(run.id)).toEqual(run);
  expect(await phone.dispatch(loadRunTrack(run.id))).toEqual(buildTrack());
});

it('removes the replaced track file, and every file with the run', async () => {
  const phone = await openPhone();
  const { id: runId } = await phone.recordRun({ video: new Uint8Array(10) });
  await phone.dispatch(updateRun({ runId, changes: {}, track: editedTrack }));
  expect(phone.listFiles(runId)).toHaveLength(2);

  await phone.dispatch(deleteRun(runId));

  expect([phone.listFiles(runId), await phone.listRunIds()]).toEqual([[], []]);
});

describe('when the app is killed after any write', () => {
  it('lists a new run exactly if it was stored', () =>
    forEachInterruption(
      (phone) => phone.recordRun({ run: { startedAt: '2026-04-01T09:00:00Z' } }),
      async (phone) => {
        const recordCount = [...phone.keyValueStore.values.keys()].filter((key) =>
          key.includes('/runs/'),
        ).length;
        expect(await phone.listRunIds()).toHaveLength(recordCount);
        expect(await phone.library.runs.countPending()).toBe(recordCount);
      },
    ));

  it('keeps the analysis, the track and the index of an edited run together', () =>
    forEachInterruption(
      (phone, runId) =>
        phone.dispatch(updateRun({ runId, changes: { analysis: editedAnalysis }, track: editedTrack })),
      async (phone, runId) => {
        const { analysis } = buildRun({}, await phone.dispatch(loadRunTrack(runId)));
        expect(await phone.getRun(runId)).toMatchObject({ analysis });
        expect(await phone.library.runs.query({})).toMatchObject([{ viscosityPaS: analysis?.viscosityPaS }]);
      },
    ));

  it('leaves a deleted run either whole or gone', () =>
    forEachInterruption(
      (phone, runId) => phone.dispatch(deleteRun(runId)),
      async (phone, runId) => {
        const isListed = (await phone.listRunIds()).includes(runId);
        expect(phone.listFiles(runId)).toHaveLength(isListed ? 1 : 0);
      },
    ));
});
