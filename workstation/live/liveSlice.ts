import {
  createSelector,
  createSlice,
  original,
  type PayloadAction,
  prepareAutoBatched,
} from '@reduxjs/toolkit';

import { reduceLiveRuns } from '@/app/services/realtime/liveRuns';
import type { components } from '@/types/api';
import type { CameraSample } from '@/types/camera';
import type { TriangleMesh } from '@/types/geometry';
import type { ConnectionStatus, LiveRun, ServerMessage } from '@/types/realtime';

type Schemas = components['schemas'];

/** What one phone has streamed. A phone that is both paired and in the followed room has one stream. */
export interface PhoneStream {
  deviceId: string;
  displayName: string;
  /** The latest run, which stays after the phone is idle again; the idle set-up before its first. */
  run: LiveRun | null;
  camera: CameraSample | null;
  jpegBase64: string | null;
  mesh: TriangleMesh | null;
}

export interface LiveState {
  isReconnecting: boolean;
  workstation: Schemas['WorkstationDetail'] | null;
  room: Schemas['RoomDetail'] | null;
  /** The server refused the room that was followed last. */
  isRoomRefused: boolean;
  streams: PhoneStream[];
  /** The phone whose drop the twin shows. */
  shownDeviceId: string | null;
}

const initialState: LiveState = {
  isReconnecting: false,
  workstation: null,
  room: null,
  isRoomRefused: false,
  streams: [],
  shownDeviceId: null,
};

function getOrCreateStream(state: LiveState, { deviceId, displayName }: Schemas['Sender']): PhoneStream {
  if (!state.streams.some((stream) => stream.deviceId === deviceId)) {
    state.streams.push({ deviceId, displayName, run: null, camera: null, jpegBase64: null, mesh: null });
  }
  return state.streams[state.streams.findIndex((stream) => stream.deviceId === deviceId)];
}

function getOnlineDeviceIds({ workstation, room }: Pick<LiveState, 'workstation' | 'room'>): string[] {
  return [
    ...(workstation?.phones.map(({ deviceId }) => deviceId) ?? []),
    ...(room?.members.flatMap(({ onlineDeviceIds }) => onlineDeviceIds) ?? []),
  ];
}

function isMidFall(state: LiveState, deviceId: string | null): boolean {
  const run = state.streams.find((stream) => stream.deviceId === deviceId)?.run;
  const isRecording = run?.followedRunId === null && (run.status === 'tracking' || run.status === 'lost');
  return isRecording && getOnlineDeviceIds(state).includes(run.sender.deviceId);
}

function applyRunMessage(state: LiveState, message: Schemas['RunStateEvent' | 'RunPointsEvent']): void {
  const stream = getOrCreateStream(state, message.sender);
  const previous = stream.run && original(stream.run);
  if (message.runId === null && previous?.points.length) {
    stream.run = { ...previous, status: 'done' };
    return;
  }

  const run = reduceLiveRuns(previous ? [previous] : [], message).at(-1);
  if (!run) return;
  const isNewDrop = run.runId !== null && run.runId !== previous?.runId && run.followedRunId === null;
  if (state.shownDeviceId === null || (isNewDrop && !isMidFall(state, state.shownDeviceId))) {
    state.shownDeviceId = stream.deviceId;
  }
  stream.run = run;
}

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<ConnectionStatus>) {
      state.isReconnecting = payload === 'reconnecting';
    },
    phoneChosen(state, { payload }: PayloadAction<string>) {
      state.shownDeviceId = payload;
    },
    roomRefused(state) {
      state.isRoomRefused = true;
    },
    roomUnfollowed(state) {
      state.room = null;
      const pairedIds = getOnlineDeviceIds(state);
      state.streams = state.streams.filter(({ deviceId }) => pairedIds.includes(deviceId));
      if (!pairedIds.includes(state.shownDeviceId ?? ''))
        state.shownDeviceId = state.streams.at(0)?.deviceId ?? null;
    },
    // Batched to one render for each animation frame. A render for each message falls behind on a slow PC.
    messageReceived: {
      prepare: prepareAutoBatched<ServerMessage>(),
      reducer(state, { payload: message }: PayloadAction<ServerMessage>) {
        switch (message.type) {
          case 'workstation:state':
            state.workstation = message.workstation;
            break;
          case 'room:state':
            state.room = message.room;
            state.isRoomRefused = false;
            break;
          case 'run:state':
          case 'run:points':
            applyRunMessage(state, message);
            break;
          case 'pose':
            getOrCreateStream(state, message.sender).camera = message;
            break;
          case 'frame':
            getOrCreateStream(state, message.sender).jpegBase64 = message.jpegBase64;
            break;
          case 'mesh':
            getOrCreateStream(state, message.sender).mesh = message.mesh;
            break;
        }
      },
    },
  },
  selectors: {
    /** Why no drop can be expected now. */
    selectLiveObstacle({ isReconnecting, isRoomRefused, room }) {
      if (isReconnecting) return 'offline';
      if (isRoomRefused) return 'roomRefused';
      if (room?.state === 'closed') return 'roomClosed';
      return room?.pauseReason ? 'roomPaused' : null;
    },
    selectShownStream: (state) => state.streams.find(({ deviceId }) => deviceId === state.shownDeviceId),
    /** The phones that have streamed and are still connected. */
    selectOnlineStreams: createSelector(
      [
        (state: LiveState) => state.streams,
        (state: LiveState) => state.workstation,
        (state: LiveState) => state.room,
      ],
      (streams, workstation, room) => {
        const onlineIds = getOnlineDeviceIds({ workstation, room });
        return streams.filter(({ deviceId }) => onlineIds.includes(deviceId));
      },
    ),
  },
});

export const { connectionChanged, phoneChosen, roomRefused, roomUnfollowed, messageReceived } =
  liveSlice.actions;
export const { selectLiveObstacle, selectShownStream, selectOnlineStreams } = liveSlice.selectors;
