import { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import { FakeRealtimeEmitter } from '@/test/fakes/realtimeEmitter';
import { createFakeSpatialSession } from '@/test/fakes/spatialSession';

import { FRAME_INTERVAL_MS, MAX_UNACKNOWLEDGED_FRAME_COUNT, streamFrames } from './streamFrames';

const CHANNEL_ID = 'channel';

async function startStream() {
  const emitter = new FakeRealtimeEmitter();
  const client = new RealtimeClient({
    serverUrl: 'http://localhost',
    deviceId: 'phone',
    credentials: { kind: 'pairing', pairingToken: 'token', displayName: '' },
    WebSocket: emitter.WebSocket,
  });
  await jest.advanceTimersByTimeAsync(10);
  const session = createFakeSpatialSession();
  const stop = streamFrames(session, client, CHANNEL_ID);
  const countFrames = () => emitter.sentMessages.filter(({ type }) => type === 'frame').length;
  return { emitter, session, stop, countFrames };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends ten frames a second while the server acknowledges them', async () => {
  const { emitter, countFrames } = await startStream();
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += FRAME_INTERVAL_MS) {
    await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    emitter.emit({ type: 'frame:received', channelId: CHANNEL_ID });
  }
  expect(countFrames()).toBe(10);
});

test('drops frames while the uplink is stalled', async () => {
  const { countFrames } = await startStream();
  await jest.advanceTimersByTimeAsync(5000);
  expect(countFrames()).toBe(MAX_UNACKNOWLEDGED_FRAME_COUNT);
});

test('resumes after a reconnect that lost the acknowledgements', async () => {
  const { emitter, countFrames } = await startStream();
  await jest.advanceTimersByTimeAsync(1000);
  emitter.disconnect();
  await jest.advanceTimersByTimeAsync(5000);
  expect(emitter.sockets).toHaveLength(2);
  expect(countFrames()).toBe(MAX_UNACKNOWLEDGED_FRAME_COUNT);
});

test('requests no further still while one is being encoded', async () => {
  const { session } = await startStream();
  const captureStill = jest.spyOn(session, 'captureStill').mockReturnValue(new Promise(() => {}));
  await jest.advanceTimersByTimeAsync(1000);
  expect(captureStill).toHaveBeenCalledTimes(1);
});

test('continues after a still fails', async () => {
  const { session, countFrames } = await startStream();
  jest.spyOn(session, 'captureStill').mockRejectedValueOnce(new Error('interrupted'));
  await jest.advanceTimersByTimeAsync(2 * FRAME_INTERVAL_MS);
  expect(countFrames()).toBe(1);
});

test('sends nothing after it is stopped', async () => {
  const { stop, countFrames } = await startStream();
  stop();
  await jest.advanceTimersByTimeAsync(1000);
  expect(countFrames()).toBe(0);
});
