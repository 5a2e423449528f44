/** @jest-environment node */
import { RequestError } from '@/app/services/api/errors';
import { FAKE_HEARTBEAT_INTERVAL_MS, FakeRealtimeEmitter } from '@/test/fakes/realtimeEmitter';

import { type Credentials, RealtimeClient } from './RealtimeClient';

const MAX_BACKOFF_MS = 10_000;

let emitter: FakeRealtimeEmitter;
let tokens: { getAccessToken: jest.Mock; renewAccessToken: jest.Mock };

beforeEach(() => {
  jest.useFakeTimers();
  emitter = new FakeRealtimeEmitter();
  tokens = {
    getAccessToken: jest.fn().mockResolvedValue('access-token'),
    renewAccessToken: jest.fn().mockResolvedValue('renewed-token'),
  };
});
afterEach(() => jest.useRealTimers());

function createClient(credentials: Credentials = { kind: 'account', tokens }) {
  return new RealtimeClient({
    serverUrl: 'https://example.com/lab',
    deviceId: 'phone',
    credentials,
    WebSocket: emitter.WebSocket,
  });
}

function advanceTime(durationMs = 10) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function connectClient() {
  const client = createClient();
  const leaveRoom = client.joinRoom('room-1');
  await advanceTime();
  return { client, leaveRoom };
}

function createJoinMessage(channelId: string, receivesPoses = false) {
  return { type: 'room:join', channelId, receivesPoses, receivesFrames: false };
}

describe('authentication', () => {
  test('the token is the first message and no part of the URL', async () => {
    const { client } = await connectClient();
    expect(emitter.sockets.map(({ url }) => url)).toEqual(['wss://example.com/lab/realtime']);
    expect(emitter.sentMessages).toEqual([
      { type: 'auth', token: 'access-token', deviceId: 'phone' },
      createJoinMessage('room-1'),
    ]);
    expect(client.getStatus()).toBe('connected');
  });

  test('a refused account token is renewed', async () => {
    emitter.refusedTokens.add('access-token');
    const { client } = await connectClient();
    await advanceTime(MAX_BACKOFF_MS);
    expect(emitter.sentMessages[0]).toMatchObject({ token: 'renewed-token' });
    expect(client.getStatus()).toBe('connected');
  });

  test('the client stops when the renewed token is refused too', async () => {
    emitter.refusedTokens.add('access-token').add('renewed-token');
    const { client } = await connectClient();
    await advanceTime(10 * MAX_BACKOFF_MS);
    expect(client.getStatus()).toBe('unauthorized');
    expect(emitter.sockets).toHaveLength(2);
  });

  test('the client stops when the session has expired', async () => {
    tokens.getAccessToken.mockRejectedValue(new RequestError('unauthorized', 'Expired'));
    const { client } = await connectClient();
    await advanceTime(10 * MAX_BACKOFF_MS);
    expect(client.getStatus()).toBe('unauthorized');
    expect(tokens.getAccessToken).toHaveBeenCalledTimes(1);
  });

  test('a token that cannot be fetched offline is fetched again', async () => {
    tokens.getAccessToken.mockRejectedValueOnce(new RequestError('offline', 'No network'));
    const { client } = await connectClient();
    expect(client.getStatus()).toBe('reconnecting');
    await advanceTime(MAX_BACKOFF_MS);
    expect(client.getStatus()).toBe('connected');
  });

  test('a pairing token connects without a channel, and is given up once revoked', async () => {
    const client = createClient({ kind: 'pairing', pairingToken: 'pairing-token', displayName: 'Phone' });
    await advanceTime();
    expect(emitter.sentMessages).toEqual([
      { type: 'auth:pairing', pairingToken: 'pairing-token', displayName: 'Phone', deviceId: 'phone' },
    ]);
    emitter.disconnect(4401);
    await advanceTime(MAX_BACKOFF_MS);
    expect(client.getStatus()).toBe('unauthorized');
    expect(emitter.sockets).toHaveLength(1);
  });
});

describe('channels', () => {
  test('an account has a socket only while a channel is joined', async () => {
    const client = createClient();
    await advanceTime();
    expect(emitter.sockets).toHaveLength(0);
    const leaveRoom = client.joinRoom('room-1');
    await advanceTime();
    leaveRoom();
    await advanceTime(10 * MAX_BACKOFF_MS);
    expect(emitter.openSockets).toHaveLength(0);
    expect(client.getStatus()).toBe('idle');
  });

  test('poses arrive for as long as any subscriber of the room asks for them', async () => {
    const { client } = await connectClient();
    const leaveWithPoses = client.joinRoom('room-1', { receivesPoses: true });
    client.joinRoom('room-1');
    expect(emitter.sentMessages.at(-1)).toEqual(createJoinMessage('room-1', true));
    leaveWithPoses();
    expect(emitter.sentMessages.at(-1)).toEqual(createJoinMessage('room-1', false));
  });

  test('a room is left with its last subscriber', async () => {
    const { client, leaveRoom } = await connectClient();
    client.joinRoom('room-2');
    const leaveAgain = client.joinRoom('room-1');
    leaveRoom();
    expect(emitter.sentMessages.at(-1)?.type).toBe('room:join');
    leaveAgain();
    expect(emitter.sentMessages.at(-1)).toEqual({ type: 'room:leave', channelId: 'room-1' });
  });

  test('a listener gets messages until it unsubscribes', async () => {
    const { client } = await connectClient();
    const listener = jest.fn();
    const unsubscribe = client.subscribe(listener);
    const message = { type: 'host:left', channelId: 'room-1', reason: 'hostLeft' } as const;
    emitter.emit(message);
    unsubscribe();
    emitter.emit(message);
    expect(listener.mock.calls).toEqual([[message]]);
  });
});

describe('reconnecting', () => {
  test('the channels are restored, and messages from the gap are dropped', async () => {
    const { client } = await connectClient();
    const statuses: string[] = [];
    client.subscribeToStatus((status) => statuses.push(status));
    emitter.isReachable = false;
    emitter.disconnect();
    client.joinWorkstation('workstation-1');
    expect(client.send({ type: 'pong' })).toBe(false);
    await advanceTime(3 * MAX_BACKOFF_MS);

    emitter.isReachable = true;
    await advanceTime(MAX_BACKOFF_MS + 10);
    expect(statuses).toEqual(['reconnecting', 'connected']);
    expect(emitter.sentMessages.slice(1)).toEqual([
      createJoinMessage('room-1'),
      { type: 'workstation:join', channelId: 'workstation-1' },
    ]);
  });

  test('pings are answered, and keep the socket', async () => {
    await connectClient();
    for (let pingCount = 0; pingCount < 5; pingCount++) {
      await advanceTime(FAKE_HEARTBEAT_INTERVAL_MS);
      emitter.emit({ type: 'ping' });
    }
    expect(emitter.sentMessages.filter(({ type }) => type === 'pong')).toHaveLength(5);
    expect(emitter.sockets).toHaveLength(1);
  });

  test('a socket that is silent for three heartbeats is replaced', async () => {
    await connectClient();
    await advanceTime(3 * FAKE_HEARTBEAT_INTERVAL_MS + 10);
    expect(emitter.sockets).toHaveLength(2);
    expect(emitter.openSockets).toEqual([emitter.sockets[1]]);
  });

  test('resuming the app replaces the socket only when a heartbeat is overdue', async () => {
    const { client } = await connectClient();
    client.verifyConnection();
    expect(client.getStatus()).toBe('connected');
    jest.setSystemTime(Date.now() + 2 * FAKE_HEARTBEAT_INTERVAL_MS);
    client.verifyConnection();
    expect(client.getStatus()).toBe('reconnecting');
  });

  test('reconnect skips the backoff', async () => {
    emitter.isReachable = false;
    const { client } = await connectClient();
    await advanceTime(10 * MAX_BACKOFF_MS);
    emitter.isReachable = true;
    client.reconnect();
    await advanceTime();
    expect(client.getStatus()).toBe('connected');
    await advanceTime(MAX_BACKOFF_MS);
    expect(emitter.openSockets).toHaveLength(1);
  });
});
