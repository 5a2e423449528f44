/** @jest-environment node */
import { createConditions, createFallPoints } from '@/test/fakes/falls';
import { FakeRealtimeEmitter } from '@/test/fakes/realtimeEmitter';
import type { LiveRun, RunStatePayload, ServerMessage } from '@/types/realtime';
import type { RoomDetail } from '@/types/room';

import { reduceLiveRuns } from './liveRuns';
import { RealtimeClient } from './RealtimeClient';
import { RunPublisher } from './RunPublisher';

const SENDER = { userId: 'user-1', deviceId: 'phone', displayName: 'Student 1' };
const STATE: RunStatePayload = {
  runId: 'run-1',
  status: 'tracking',
  conditions: createConditions(),
  scaleMarks: null,
  events: [],
  followedRunId: null,
};
const POINTS = createFallPoints({ pointCount: 1200 });

let emitter: FakeRealtimeEmitter;
let publisher: RunPublisher;

beforeEach(async () => {
  jest.useFakeTimers();
  emitter = new FakeRealtimeEmitter();
  const client = new RealtimeClient({
    serverUrl: 'https://example.com',
    deviceId: SENDER.deviceId,
    credentials: { kind: 'pairing', pairingToken: 'pairing-token', displayName: SENDER.displayName },
    WebSocket: emitter.WebSocket,
  });
  publisher = new RunPublisher(client, 'channel-1');
  await jest.advanceTimersByTimeAsync(10);
});
afterEach(() => jest.useRealTimers());

/** What the server relays of everything that the publisher has sent. */
function listRelayedMessages(): ServerMessage[] {
  return emitter.sockets
    .flatMap(({ sentMessages }) => sentMessages)
    .filter((message) => message.type === 'run:state' || message.type === 'run:points')
    .map((message) => ({ ...message, sender: SENDER }));
}

function receiveMessages(messages = listRelayedMessages()): LiveRun[] {
  return messages.reduce(reduceLiveRuns, []);
}

test('a receiver has every point once after the sender reconnects during a run', async () => {
  publisher.publishState(STATE);
  publisher.publishPoints(POINTS.slice(0, 100));
  emitter.disconnect();
  publisher.publishPoints(POINTS.slice(100, 1100));
  await jest.advanceTimersByTimeAsync(2000);
  publisher.publishPoints(POINTS.slice(1100));
  expect(receiveMessages()).toEqual([{ ...STATE, sender: SENDER, points: POINTS }]);
});

test('a message has at most 500 points', () => {
  publisher.publishState(STATE);
  publisher.publishPoints(POINTS);
  const pointCounts = emitter.sentMessages.flatMap((message) =>
    message.type === 'run:points' ? [message.points.length] : [],
  );
  expect(pointCounts).toEqual([500, 500, 200]);
});

test('an unchanged state is sent once', () => {
  publisher.publishState(STATE);
  publisher.publishState({ ...STATE });
  expect(listRelayedMessages()).toHaveLength(1);
});

test('a new run starts a new track', () => {
  publisher.publishState(STATE);
  publisher.publishPoints(POINTS.slice(0, 20));
  publisher.publishState({ ...STATE, runId: 'run-2' });
  publisher.publishPoints(POINTS.slice(20, 25));
  expect(receiveMessages()).toMatchObject([{ runId: 'run-2', points: POINTS.slice(20, 25) }]);
});

test('closing the publisher leaves the receivers with an idle phone', () => {
  publisher.publishState(STATE);
  publisher.close();
  expect(receiveMessages()).toMatchObject([{ status: 'idle', runId: null }]);
});

test('points of an unknown run, or past the end of the track, are ignored', () => {
  publisher.publishState(STATE);
  publisher.publishPoints(POINTS);
  const [state, firstBatch, , lastBatch] = listRelayedMessages();
  expect(receiveMessages([firstBatch, state, lastBatch])).toMatchObject([{ points: [] }]);
});

test('a run ends when its phone goes offline', () => {
  publisher.publishState(STATE);
  const createRoomState = (onlineDeviceIds: string[]): ServerMessage => ({
    type: 'room:state',
    channelId: 'channel-1',
    isSnapshot: false,
    room: { members: [{ onlineDeviceIds }] } as RoomDetail,
  });
  const runs = receiveMessages();
  expect(reduceLiveRuns(runs, createRoomState([SENDER.deviceId]))).toBe(runs);
  expect(reduceLiveRuns(runs, createRoomState([]))).toEqual([]);
});
