import { continueWithoutAccount } from '@/app/features/account/accountThunks';
import { getJournalPath, getRunVideoPath } from '@/app/features/library/paths';
import { loadRun, loadRunTrack } from '@/app/features/library/runThunks';
import { createConditions } from '@/test/fakes/falls';
import { createFakeDetector, FAKE_CROP_REGION } from '@/test/fakes/detector';
import { createFakeServices } from '@/test/fakes/services';
import { createTestStore } from '@/test/support/testStore';
import { IDENTITY_POSE } from '@/utils/geometry/pose';

import { recoverDrop, saveDrop } from './dropThunks';
import { DropTracker, UPDATE_INTERVAL_MS } from './DropTracker';
import { type RunHeader, RunJournal } from './RunJournal';
import { MAX_RECORDING_MS, MIN_FREE_BYTES, RunRecorder, StorageFullError } from './RunRecorder';

const HEADER: RunHeader = {
  ...createConditions(),
  id: '7c1f0a52-93b4-4e0e-8a55-1d2c3b4a5f60',
  roomId: null,
  calibrationId: null,
  scaleMarks: null,
  startedAt: '2027-01-10T10:00:00.000Z',
};
const VIDEO_PATH = getRunVideoPath(HEADER.id);
const JOURNAL_PATH = getJournalPath('local');

function createFixture(detectorOptions?: Parameters<typeof createFakeDetector>[0]) {
  const services = createFakeServices();
  const { spatialSession: session, fileStore } = services;
  const tracker = new DropTracker(session, () => createFakeDetector(detectorOptions));
  const journal = new RunJournal(fileStore, JOURNAL_PATH);
  const recorder = new RunRecorder({ ...services, tracker, journal });
  const abortController = new AbortController();
  session.anchorPose = IDENTITY_POSE;
  tracker.connect();
  session.emitFrame({ tMs: 5000 });

  function recordDrop() {
    const request = { header: HEADER, videoPath: VIDEO_PATH, imageSize: { width: 720, height: 1280 } };
    return recorder.record(request, abortController.signal);
  }
  async function emitFrames(frameCount: number) {
    await jest.advanceTimersByTimeAsync(0);
    for (let index = 0; index < frameCount; index++) session.emitFrame();
    await jest.advanceTimersByTimeAsync(UPDATE_INTERVAL_MS);
  }
  async function openStore() {
    const store = createTestStore({ fileStore });
    await store.dispatch(continueWithoutAccount());
    return store;
  }
  return {
    session,
    fileStore,
    tracker,
    journal,
    recorder,
    abortController,
    recordDrop,
    emitFrames,
    openStore,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('recording', () => {
  test('a drop ends by itself at the bottom, with track and video on one clock', async () => {
    const { recordDrop, emitFrames } = createFixture();
    const outcome = recordDrop();
    await emitFrames(43);
    const { track, events, video } = (await outcome).drop;

    expect(events.map(({ kind }) => kind)).toEqual(['enterLiquid', 'bottom']);
    expect(track.points).toHaveLength(40);
    expect(track.points[0].tMs).toBeCloseTo(4000 / 30);
    expect(video?.startMs).toBe(track.cameraPath[0].tMs);
  });

  test('a drop that is left armed ends at the time limit, with its video', async () => {
    const { recordDrop, emitFrames } = createFixture({ entryFrameCount: Infinity });
    const outcome = recordDrop();
    await emitFrames(10);
    await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

    expect(await outcome).toMatchObject({
      hasTimedOut: true,
      drop: { events: [{ kind: 'stop' }], video: { key: null } },
    });
  });

  test('the camera is locked only during the drop', async () => {
    const { session, recordDrop, emitFrames } = createFixture();
    const outcome = recordDrop();
    await emitFrames(10);
    expect(session.isCameraLocked).toBe(true);
    await emitFrames(33);
    await outcome;
    expect(session.isCameraLocked).toBe(false);
  });

  test('the crop region is requested once while it does not change', async () => {
    const { session, emitFrames } = createFixture();
    expect(session.cropRegion).toEqual(FAKE_CROP_REGION);
    const setCropRegion = jest.spyOn(session, 'setCropRegion');
    await emitFrames(10);
    expect(setCropRegion).not.toHaveBeenCalled();
  });

  test('observers are called outside the frame callback, once for many frames', async () => {
    const { session, recorder, recordDrop, emitFrames } = createFixture();
    void recordDrop();
    await emitFrames(0);
    const listener = jest.fn();
    recorder.subscribeToUpdates(listener);
    for (let index = 0; index < 10; index++) session.emitFrame();
    expect(listener).not.toHaveBeenCalled();
    await emitFrames(0);
    expect(listener.mock.calls).toMatchObject([[{ run: HEADER, status: 'tracking', points: { length: 7 } }]]);
  });

  test('ten minutes armed leave the frames on disk and none in memory', async () => {
    const { tracker, journal, recordDrop, emitFrames } = createFixture({ entryFrameCount: Infinity });
    const getRetainedSize = () =>
      JSON.stringify([tracker, journal], (key, value) =>
        ['session', 'fileStore'].includes(key) ? null : value,
      ).length;
    void recordDrop();
    await emitFrames(300);
    const initialSize = getRetainedSize();
    for (let batch = 1; batch < 60; batch++) await emitFrames(300);

    expect(getRetainedSize()).toBeLessThan(initialSize + 50);
    expect((await journal.read())?.track.cameraPath).toHaveLength(18_000);
  });

  test.each([{ kind: 'interrupted' }, { kind: 'failed', message: 'Camera lost' }] as const)(
    'the $kind event ends the drop and keeps its points',
    async (event) => {
      const { session, recordDrop, emitFrames } = createFixture();
      const outcome = recordDrop();
      await emitFrames(20);
      session.emitEvent(event);
      const { drop, wasInterrupted } = await outcome;
      expect(wasInterrupted).toBe(true);
      expect(drop.track.points).toHaveLength(17);
      expect(drop.events.at(-1)?.kind).toBe('stop');
    },
  );

  test('an abort while the camera is starting releases it', async () => {
    const { session, abortController, recordDrop } = createFixture();
    const outcome = recordDrop();
    abortController.abort();
    await outcome;
    expect(session).toMatchObject({ recordingPath: null, isCameraLocked: false });
  });

  test('too little free space refuses to arm', async () => {
    const { fileStore, tracker, recordDrop } = createFixture();
    fileStore.freeBytes = MIN_FREE_BYTES - 1;
    await expect(recordDrop()).rejects.toBeInstanceOf(StorageFullError);
    expect(tracker.getStatus()).toBe('idle');
  });

  test('storage that fills in mid-fall costs the video but no point', async () => {
    const { session, fileStore, recordDrop, emitFrames } = createFixture();
    const outcome = recordDrop();
    await emitFrames(10);
    fileStore.freeBytes = 0;
    session.emitEvent({ kind: 'recordingFailed', cause: 'storageFull' });
    await emitFrames(33);
    expect(await outcome).toMatchObject({
      videoFailure: 'storageFull',
      drop: { video: null, track: { points: { length: 40 } } },
    });
  });
});

describe('saving', () => {
  test('a finished drop becomes an analysed run, and its journal is removed', async () => {
    const { fileStore, journal, recordDrop, emitFrames, openStore } = createFixture();
    const outcome = recordDrop();
    await emitFrames(43);
    const store = await openStore();
    await store.dispatch(saveDrop((await outcome).drop, journal));

    const run = await store.dispatch(loadRun(HEADER.id));
    expect(run.state).toBe('analysed');
    expect(run.analysis?.vTerminal).toBeCloseTo(0.05);
    expect(await fileStore.getSize(JOURNAL_PATH)).toBeNull();
  });

  test('a failed track is saved with the video and camera path that manual timing needs', async () => {
    const { tracker, journal, recordDrop, emitFrames, openStore } = createFixture({
      entryFrameCount: Infinity,
    });
    const outcome = recordDrop();
    await emitFrames(30);
    tracker.stop();
    const store = await openStore();
    await store.dispatch(saveDrop((await outcome).drop, journal));

    expect(await store.dispatch(loadRun(HEADER.id))).toMatchObject({
      state: 'recorded',
      video: { key: null },
    });
    expect((await store.dispatch(loadRunTrack(HEADER.id))).cameraPath).toHaveLength(30);
  });

  test('a killed app recovers the points so far, past a half-written line', async () => {
    const { fileStore, recordDrop, emitFrames, openStore } = createFixture();
    void recordDrop();
    await emitFrames(23);
    await fileStore.append(JOURNAL_PATH, '\n{"kind":"track","observ');
    await fileStore.write(VIDEO_PATH, 'an MP4 without its index');

    const store = await openStore();
    expect(await store.dispatch(recoverDrop())).toMatchObject({ video: null });
    expect((await store.dispatch(loadRunTrack(HEADER.id))).points).toHaveLength(20);
    expect((await store.dispatch(loadRun(HEADER.id))).events.at(-1)?.kind).toBe('stop');
    expect(await fileStore.getSize(VIDEO_PATH)).toBeNull();
  });

  test('an app that was killed before the ball entered leaves nothing behind', async () => {
    const { fileStore, recordDrop, emitFrames, openStore } = createFixture();
    void recordDrop();
    await emitFrames(2);
    expect(await (await openStore()).dispatch(recoverDrop())).toBeNull();
    expect(await fileStore.getSize(JOURNAL_PATH)).toBeNull();
  });
});
