import { createConditions, createFallPoints } from '@/test/fakes/falls';
import type { RunStatePayload, ServerMessage } from '@/types/realtime';

import { liveSlice, messageReceived, selectOnlineStreams, selectShownStream } from './liveSlice';

const CHANNEL_ID = 'workstation-1';
const POINTS = createFallPoints({ pointCount: 6 });

function createEnvelope(deviceId: string) {
  return { channelId: CHANNEL_ID, sender: { deviceId, userId: null, displayName: deviceId } };
}

function createState(deviceId: string, state: Partial<RunStatePayload> = {}): ServerMessage {
  return {
    ...createEnvelope(deviceId),
    type: 'run:state',
    runId: `run-${deviceId}`,
    status: 'tracking',
    conditions: createConditions(),
    scaleMarks: null,
    events: [],
    followedRunId: null,
    ...state,
  };
}

function createPoints(deviceId: string, startIndex: number, endIndex: number): ServerMessage {
  const points = POINTS.slice(startIndex, endIndex);
  return { ...createEnvelope(deviceId), type: 'run:points', runId: `run-${deviceId}`, startIndex, points };
}

function createPresence(...deviceIds: string[]): ServerMessage {
  const phones = deviceIds.map((deviceId) => ({ deviceId, displayName: deviceId }));
  const workstation = { id: CHANNEL_ID, name: '', tokenIssuedAt: '', phones, replays: [] };
  return { type: 'workstation:state', channelId: CHANNEL_ID, isSnapshot: false, workstation };
}

function receiveMessages(...messages: ServerMessage[]) {
  const actions = [createPresence('a', 'b'), ...messages].map((message) => messageReceived(message));
  return { live: actions.reduce(liveSlice.reducer, liveSlice.getInitialState()) };
}

describe('the live twin', () => {
  it('holds each point once when a phone repeats its run', () => {
    const state = receiveMessages(
      createState('a'),
      createPoints('a', 0, 4),
      createState('a'),
      createPoints('a', 0, 6),
    );

    expect(selectShownStream(state)?.run?.points).toEqual(POINTS);
  });

  it('keeps a finished fall after its phone becomes idle and disconnects', () => {
    const state = receiveMessages(
      createState('a'),
      createPoints('a', 0, 6),
      createState('a', { runId: null, status: 'idle' }),
      createPresence('b'),
    );

    expect(selectShownStream(state)?.run).toMatchObject({ status: 'done', points: POINTS });
    expect(selectOnlineStreams(state)).toEqual([]);
  });

  it('starts an empty track for the next run of the same phone', () => {
    const state = receiveMessages(
      createState('a'),
      createPoints('a', 0, 6),
      createState('a', { runId: 'next' }),
    );

    expect(selectShownStream(state)?.run?.points).toEqual([]);
  });

  it('turns to the phone that arms next', () => {
    const state = receiveMessages(
      createState('a', { status: 'done' }),
      createState('b', { status: 'armed' }),
    );

    expect(selectShownStream(state)?.deviceId).toBe('b');
  });

  it('stays with a fall in progress when another phone arms', () => {
    const state = receiveMessages(createState('a'), createState('b', { status: 'armed' }));

    expect(selectShownStream(state)?.deviceId).toBe('a');
  });

  it('shows the recording phone rather than the one that follows its drop', () => {
    const state = receiveMessages(createState('b', { followedRunId: 'run-a' }), createState('a'));

    expect(selectShownStream(state)?.deviceId).toBe('a');
  });
});
