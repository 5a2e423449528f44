import { randomUUID } from 'node:crypto';

import { loadReferenceJpeg } from '@/app/features/library/calibrationThunks';
import {
  deletePreset,
  deleteSimulation,
  savePreset,
  saveSimulation,
} from '@/app/features/library/presetThunks';
import {
  attachReference,
  deleteRun,
  loadRunAttachments,
  loadRunTrack,
  removeReference,
  reviewRun,
  updateRun,
} from '@/app/features/library/runThunks';
import { storeServerRuns } from '@/app/features/sync/serverCopy';
import { synchronizeLibrary } from '@/app/features/sync/syncThunks';
import { fetchTrack } from '@/app/services/api/runRequests';
import { createConditions } from '@/test/fakes/falls';
import { buildReference, buildRun, buildTrack } from '@/test/fakes/runs';
import { REFERENCE_JPEG, type TestPhone } from '@/test/support/TestPhone';

import { type Fault, loseResponse } from './support/faultProxy';
import {
  createEmail,
  listServerRuns,
  setUpSyncEnvironment,
  waitUntilSynced,
} from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

const editedTrack = buildTrack({ velocity: 0.06 });
const editedAnalysis = buildRun({}, editedTrack).analysis;

/** Two phones of one user, which both have a run that the first recorded. */
async function openTwoPhones() {
  const email = createEmail();
  const first = await environment.openPhone(email);
  const calibrationId = await first.calibrate();
  const { id: runId } = await first.recordRun({ run: { calibrationId }, video: new Uint8Array(100) });
  await first.dispatch(synchronizeLibrary());
  return { first, second: await environment.openPhone(email), runId, calibrationId };
}

async function editMeasurement(phone: TestPhone, runId: string) {
  await phone.dispatch(updateRun({ runId, changes: { analysis: editedAnalysis }, track: editedTrack }));
  await phone.dispatch(synchronizeLibrary());
}

function loseResponseAndNetwork(phone: TestPhone): Fault {
  return (exchange) => {
    void phone.setNetwork('offline');
    return loseResponse(exchange);
  };
}

describe('another device', () => {
  it('gets the run with its video, and keeps its track and reference image for offline use', async () => {
    const { second, runId, calibrationId } = await openTwoPhones();
    const loadFiles = () =>
      Promise.all([second.dispatch(loadRunTrack(runId)), second.dispatch(loadReferenceJpeg(calibrationId))]);
    await loadFiles();
    environment.proxy.inject(/./, (exchange) => exchange.disconnect(), { count: Infinity });

    await second.restart();

    expect(await loadFiles()).toEqual([buildTrack(), REFERENCE_JPEG]);
    expect(await second.getRun(runId)).toMatchObject({
      syncState: 'synced',
      video: { key: expect.any(String) },
    });
  });

  it('replaces its cached track after an edit', async () => {
    const { first, second, runId } = await openTwoPhones();
    await second.dispatch(loadRunTrack(runId));
    await editMeasurement(first, runId);

    await second.dispatch(synchronizeLibrary());

    expect(await second.dispatch(loadRunTrack(runId))).toEqual(editedTrack);
  });

  it('sees a reference come and go', async () => {
    const { first, second, runId } = await openTwoPhones();
    const reference = buildReference(randomUUID());
    await first.dispatch(attachReference({ runId, reference }));
    await waitUntilSynced(first);
    expect((await second.dispatch(loadRunAttachments(runId))).references).toEqual([reference]);

    await first.dispatch(removeReference({ runId, referenceId: reference.id }));
    await waitUntilSynced(first);

    expect((await second.dispatch(loadRunAttachments(runId))).references).toEqual([]);
  });
});

describe('offline edits', () => {
  it('merges a note from one device with a correction from the other', async () => {
    const { first, second, runId } = await openTwoPhones();
    await second.setNetwork('offline');
    await second.dispatch(updateRun({ runId, changes: { notes: 'Warm bench' } }));
    await editMeasurement(first, runId);

    await second.setNetwork('wifi');

    expect(await listServerRuns(first)).toMatchObject([{ notes: 'Warm bench', analysis: editedAnalysis }]);
  });

  it('sends the points along with an analysis that replaces another device’s correction', async () => {
    const { first, second, runId } = await openTwoPhones();
    await first.setNetwork('offline');
    const window = { startMs: 100, endMs: 900 };
    await first.dispatch(updateRun({ runId, changes: { window, analysis: buildRun({ window }).analysis } }));
    await editMeasurement(second, runId);

    await first.setNetwork('wifi');

    expect(await listServerRuns(first)).toMatchObject([{ window }]);
    expect((await fetchTrack(first.connection.client, runId)).track).toEqual(buildTrack());
  });

  it('uploads an edit made after a first upload whose response was lost', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(/batches\/0/, loseResponseAndNetwork(phone));
    const { id } = await phone.recordRun();
    await phone.dispatch(synchronizeLibrary());
    await editMeasurement(phone, id);

    await phone.setNetwork('wifi');

    expect(await listServerRuns(phone)).toMatchObject([{ id, revision: 2, analysis: editedAnalysis }]);
    expect((await fetchTrack(phone.connection.client, id)).track).toEqual(editedTrack);
  });

  it('uploads an edit made while the previous version is in flight', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(/batches\/0/, async (exchange) => {
      const [runId] = await phone.listRunIds();
      await phone.dispatch(updateRun({ runId, changes: { notes: 'Typed meanwhile' } }));
      await exchange.relay();
    });

    await phone.recordRun();

    await waitUntilSynced(phone);
    expect(await listServerRuns(phone)).toMatchObject([{ notes: 'Typed meanwhile', pointCount: 40 }]);
  });

  it('replays the acceptance of a solo run', async () => {
    const { first, runId } = await openTwoPhones();
    await first.setNetwork('offline');
    await first.dispatch(reviewRun({ run: { id: runId, revision: 1 }, decision: 'accepted' }));

    await first.setNetwork('wifi');

    expect(await listServerRuns(first)).toMatchObject([{ state: 'accepted' }]);
  });

  it('drops an offline acceptance of a result that has changed since, and tells the user', async () => {
    const { first, second, runId } = await openTwoPhones();
    await first.setNetwork('offline');
    await first.dispatch(reviewRun({ run: { id: runId, revision: 1 }, decision: 'accepted' }));
    await editMeasurement(second, runId);

    await first.setNetwork('wifi');

    expect(await first.getRun(runId)).toMatchObject({
      state: 'analysed',
      analysis: editedAnalysis,
      syncNotice: 'reviewOutdated',
    });
  });
});

describe('deletion', () => {
  it('is replayed after a restart, reaches the other device, and leaves the calibration', async () => {
    const { first, second, runId, calibrationId } = await openTwoPhones();
    await first.setNetwork('offline');
    await first.dispatch(deleteRun(runId));
    await first.restart();

    await first.setNetwork('wifi');
    await second.dispatch(synchronizeLibrary());

    expect([await listServerRuns(first), await second.listRunIds(), first.listFiles(runId)]).toEqual([
      [],
      [],
      [],
    ]);
    expect(await second.dispatch(loadReferenceJpeg(calibrationId))).toEqual(REFERENCE_JPEG);
  });

  it('removes a run whose upload arrived although its response was lost', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(/batches\/0/, loseResponseAndNetwork(phone));
    const { id } = await phone.recordRun();
    await phone.dispatch(synchronizeLibrary());
    await phone.dispatch(deleteRun(id));

    await phone.setNetwork('wifi');

    expect([await listServerRuns(phone), await phone.listRunIds()]).toEqual([[], []]);
  });

  it('is not overruled by the user’s own acceptance whose response was lost', async () => {
    const { first, runId } = await openTwoPhones();
    environment.proxy.inject(/^PUT \/runs/, loseResponseAndNetwork(first));
    await first.dispatch(reviewRun({ run: { id: runId, revision: 1 }, decision: 'accepted' }));
    await first.dispatch(synchronizeLibrary());
    await first.dispatch(deleteRun(runId));

    await first.setNetwork('wifi');

    expect([await listServerRuns(first), await first.listRunIds()]).toEqual([[], []]);
  });

  it('is not undone by a response that was fetched before it', async () => {
    const { first, runId } = await openTwoPhones();
    const staleRuns = await listServerRuns(first);
    await first.dispatch(deleteRun(runId));
    await waitUntilSynced(first);

    await storeServerRuns(first.library, staleRuns);

    expect(await first.listRunIds()).toEqual([]);
  });
});

describe('presets and simulations', () => {
  const conditions = createConditions();
  const listItems = ({ library }: TestPhone) =>
    Promise.all([library.presets.listItems(), library.simulations.listItems()]);

  async function saveOnFirstPhone() {
    const { first, second } = await openTwoPhones();
    const preset = await first.dispatch(savePreset({ name: 'Honey', ...conditions }));
    const simulation = await first.dispatch(
      saveSimulation({ ...conditions, resultSummary: { vTerminal: 0.05, re: 0.2 } }),
    );
    await first.dispatch(synchronizeLibrary());
    await second.dispatch(synchronizeLibrary());
    return { first, second, preset, simulation };
  }

  it('reach the other device', async () => {
    const { second, preset, simulation } = await saveOnFirstPhone();

    expect(await listItems(second)).toMatchObject([[preset], [simulation]]);
  });

  it('stay deleted when the other device replays an edit', async () => {
    const { first, second, preset, simulation } = await saveOnFirstPhone();
    await second.setNetwork('offline');
    await second.dispatch(savePreset({ ...preset, name: 'Renamed' }));
    await first.dispatch(deletePreset(preset.id));
    await first.dispatch(deleteSimulation(simulation.id));
    await first.dispatch(synchronizeLibrary());

    await second.setNetwork('wifi');

    expect([await listItems(first), await listItems(second)].flat(2)).toEqual([]);
  });
});
