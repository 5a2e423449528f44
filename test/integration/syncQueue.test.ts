import { randomUUID } from 'node:crypto';

import { selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { removeSyncedVideos } from '@/app/features/settings/storageUsage';
import { updateSettings } from '@/app/features/settings/updateSettings';
import { selectUploadProgress } from '@/app/features/sync/syncSlice';
import { pauseVideoUpload, retryRunUpload, synchronizeLibrary } from '@/app/features/sync/syncThunks';
import type { TestPhone } from '@/test/support/TestPhone';

import { cutRequest, returnServerError } from './support/faultProxy';
import {
  createEmail,
  listServerRuns,
  setUpSyncEnvironment,
  waitUntil,
  waitUntilSynced,
} from './support/syncEnvironment';

const environment = setUpSyncEnvironment();

const RUN_UPLOAD = /^PUT \/runs\/[^/]+$/;
const CHUNK_SIZE_BYTES = 2 ** 20;
const video = new Uint8Array(1000).fill(7);

function waitUntilFailed(phone: TestPhone, runId: string) {
  return waitUntil(async () => (await phone.getRun(runId))?.syncState === 'failed');
}

describe('tries', () => {
  it('takes a run from local through uploading to synced', async () => {
    const phone = await environment.openPhone();
    await phone.setNetwork('offline');
    const { id, syncState } = await phone.recordRun();
    const states = [syncState];
    environment.proxy.inject(RUN_UPLOAD, async (exchange) => {
      states.push((await phone.getRun(id))?.syncState ?? 'failed');
      await exchange.relay();
    });

    await phone.setNetwork('wifi');

    expect([...states, (await phone.getRun(id))?.syncState]).toEqual(['local', 'uploading', 'synced']);
  });

  it('leaves a run local after a 5xx, until its backoff ends', async () => {
    const phone = await environment.signIn(environment.createPhone({ getRetryDelayMs: () => 3_600_000 }));
    const rule = environment.proxy.inject(RUN_UPLOAD, returnServerError, { count: Infinity });

    const { id } = await phone.recordRun();
    await phone.connection.syncEngine.push();

    expect(await phone.getRun(id)).toMatchObject({ syncState: 'local', syncProblem: 'server' });
    expect(rule.hitCount).toBe(1);
  });

  it('marks a run failed after five tries, with a backoff between them', async () => {
    const getRetryDelayMs = jest.fn((_tryCount: number) => 0);
    const phone = await environment.signIn(environment.createPhone({ getRetryDelayMs }));
    const rule = environment.proxy.inject(RUN_UPLOAD, returnServerError, { count: Infinity });

    await waitUntilFailed(phone, (await phone.recordRun()).id);
    await phone.connection.syncEngine.push();

    expect(rule.hitCount).toBe(5);
    expect(getRetryDelayMs.mock.calls.flat()).toEqual([1, 2, 3, 4]);
  });

  it.each([
    ['a manual retry', (runId: string) => retryRunUpload(runId, false)],
    ['the next synchronisation that reaches the server', () => synchronizeLibrary()],
  ])('uploads a failed run at %s', async (_description, createThunk) => {
    const phone = await environment.openPhone();
    environment.proxy.inject(RUN_UPLOAD, returnServerError, { count: 5 });
    const { id } = await phone.recordRun();
    await waitUntilFailed(phone, id);

    await phone.dispatch(createThunk(id));

    expect(await phone.getRun(id)).toMatchObject({ syncState: 'synced', syncProblem: null });
  });

  it('uses up no tries while offline', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(RUN_UPLOAD, (exchange) => {
      void phone.setNetwork('offline');
      exchange.disconnect();
    });
    const { id } = await phone.recordRun();

    for (let count = 0; count < 10; count++) await phone.dispatch(synchronizeLibrary());

    expect(await phone.getRun(id)).toMatchObject({ syncState: 'local', syncProblem: null });
    expect(environment.proxy.requestLines.filter((line) => RUN_UPLOAD.test(line))).toHaveLength(1);
  });

  it('does not fail a video that keeps advancing on a lossy link', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(/chunks\/0/, cutRequest, { count: 4 });
    environment.proxy.inject(/chunks\/1/, cutRequest, { count: 4 });

    const { id } = await phone.recordRun({ video: new Uint8Array(CHUNK_SIZE_BYTES + 1) });

    await waitUntilSynced(phone);
    expect(await phone.getRun(id)).toMatchObject({ syncState: 'synced', hasPendingVideo: false });
  });

  it('reports a 403 as a missing permission, and does not repeat the request', async () => {
    const phone = await environment.openPhone();
    const rule = environment.proxy.inject(RUN_UPLOAD, (exchange) => exchange.respond(403), {
      count: Infinity,
    });
    const { id } = await phone.recordRun();
    await waitUntilFailed(phone, id);

    await phone.dispatch(synchronizeLibrary());

    expect(await phone.getRun(id)).toMatchObject({ syncProblem: 'forbidden' });
    expect(rule.hitCount).toBe(1);
  });

  it('uploads the other runs when the server refuses one', async () => {
    const phone = await environment.openPhone();
    await phone.setNetwork('offline');
    const accepted = await phone.recordRun();
    const refused = await phone.recordRun({
      run: { startedAt: '2026-03-03T00:00:00Z', displayCode: 'not a code' },
    });

    await phone.setNetwork('wifi');

    expect(await phone.getRun(refused.id)).toMatchObject({ syncState: 'failed', syncProblem: 'invalid' });
    expect(await listServerRuns(phone)).toMatchObject([{ id: accepted.id }]);
  });

  it('keeps a run when a 410 does not come from the server', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(RUN_UPLOAD, (exchange) => exchange.respond(410));

    const { id } = await phone.recordRun();

    await waitUntilSynced(phone);
    expect(await listServerRuns(phone)).toMatchObject([{ id }]);
  });

  it('uploads a run whose calibration no longer exists', async () => {
    const phone = await environment.openPhone();

    const { id } = await phone.recordRun({ run: { calibrationId: randomUUID() } });

    await waitUntilSynced(phone);
    expect(await listServerRuns(phone)).toMatchObject([{ id, calibrationId: null }]);
  });

  it('uploads a run under a new id when another account holds its own', async () => {
    const other = await environment.openPhone();
    const { id } = await other.recordRun();
    await waitUntilSynced(other);
    const phone = await environment.openPhone();

    await phone.recordRun({ run: { id, notes: 'Warm bench' }, video });

    await waitUntilSynced(phone);
    const [newId] = await phone.listRunIds();
    expect(await listServerRuns(phone)).toMatchObject([
      { id: newId, notes: 'Warm bench', video: { key: expect.any(String) } },
    ]);
  });

  it('keeps a run local while the session is expired, and uploads it after the next sign-in', async () => {
    const email = createEmail();
    const phone = await environment.openPhone(email);
    environment.proxy.inject(/^PUT \/runs|\/auth\/refresh/, (exchange) => exchange.respond(401), {
      count: 2,
    });
    const { id } = await phone.recordRun();
    await phone.connection.syncEngine.push();
    expect(selectIsSessionExpired(phone.store.getState())).toBe(true);
    expect(await phone.getRun(id)).toMatchObject({ syncState: 'local', syncProblem: null });

    await environment.signIn(phone, email);

    expect(await phone.getRun(id)).toMatchObject({ syncState: 'synced' });
  });
});

describe('videos', () => {
  it('sends every result before any video', async () => {
    const phone = await environment.openPhone();
    await phone.setNetwork('offline');
    for (let count = 0; count < 3; count++) await phone.recordRun({ video });

    await phone.setNetwork('wifi');

    const lines = environment.proxy.requestLines;
    expect(lines.findLastIndex((line) => line.includes('/batches/'))).toBeLessThan(
      lines.indexOf('POST /media'),
    );
  });

  it('interrupts a video between two chunks for a new result', async () => {
    const phone = await environment.openPhone();
    environment.proxy.inject(/chunks\/0/, async (exchange) => {
      await phone.recordRun();
      await exchange.relay();
    });

    await phone.recordRun({ video: new Uint8Array(CHUNK_SIZE_BYTES + 1) });

    await waitUntilSynced(phone);
    const transfers = environment.proxy.requestLines.flatMap(
      (line) => line.match(/(batches|chunks)\/\d/)?.[0] ?? [],
    );
    expect(transfers).toEqual(['batches/0', 'chunks/0', 'batches/0', 'chunks/1']);
  });

  it('holds a paused video until the user asks for it', async () => {
    const phone = await environment.openPhone();
    const id = randomUUID();
    environment.proxy.inject(/chunks\/0/, (exchange) => {
      phone.dispatch(pauseVideoUpload(id));
      return exchange.relay();
    });
    await phone.recordRun({ run: { id }, video: new Uint8Array(CHUNK_SIZE_BYTES + 1) });
    await phone.dispatch(synchronizeLibrary());
    expect(await phone.getRun(id)).toMatchObject({ hasPendingVideo: true });

    await phone.dispatch(retryRunUpload(id, true));

    expect(await phone.getRun(id)).toMatchObject({ hasPendingVideo: false });
  });

  it('reports the progress of a video', async () => {
    const phone = await environment.openPhone();
    const fractions = new Set<number>();
    phone.store.subscribe(() => {
      const progress = selectUploadProgress(phone.store.getState());
      if (progress?.stage === 'video') fractions.add(progress.fraction);
    });

    await phone.recordRun({ video: new Uint8Array(CHUNK_SIZE_BYTES + 1) });

    await waitUntilSynced(phone);
    expect([...fractions]).toEqual([0, 0.5, 1]);
  });

  it('holds a video on mobile data until Wi-Fi, while its result goes up', async () => {
    const phone = await environment.openPhone();
    await phone.setNetwork('cellular');
    const { id } = await phone.recordRun({ video });
    await phone.dispatch(synchronizeLibrary());
    expect(await phone.getRun(id)).toMatchObject({ syncState: 'synced', hasPendingVideo: true });

    await phone.setNetwork('wifi');

    expect(await phone.getRun(id)).toMatchObject({ hasPendingVideo: false });
  });

  it('holds a video under the manual policy until the user asks', async () => {
    const phone = await environment.openPhone();
    await phone.dispatch(updateSettings({ videoUploadPolicy: 'manual' }));
    const { id } = await phone.recordRun({ video });
    await phone.dispatch(synchronizeLibrary());
    expect(await phone.getRun(id)).toMatchObject({ hasPendingVideo: true });

    await phone.dispatch(retryRunUpload(id, true));

    expect(await phone.getRun(id)).toMatchObject({ hasPendingVideo: false });
  });

  it('removes only the videos that the server has', async () => {
    const phone = await environment.openPhone();
    const synced = await phone.recordRun({ video });
    await waitUntilSynced(phone);
    await phone.setNetwork('cellular');
    const deferred = await phone.recordRun({ video });
    await phone.dispatch(synchronizeLibrary());

    await phone.dispatch(removeSyncedVideos());

    const hasVideo = (runId: string) => phone.listFiles(runId).some((path) => path.endsWith('.mp4'));
    expect([hasVideo(synced.id), hasVideo(deferred.id)]).toEqual([false, true]);
  });
});
