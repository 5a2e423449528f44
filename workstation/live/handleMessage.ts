import type { ServerMessage } from '@/types/realtime';

import { serverApi } from '../store/serverApi';
import { settingsChanged } from '../store/settingsSlice';
import type { WorkstationThunk } from '../store/store';
import { liveOpened, recordingOpened } from '../store/viewSlice';
import { messageReceived, roomRefused } from './liveSlice';

type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

/** Opens a run that has just been sent, and reloads one whose video has arrived since. */
function followReplays({ workstation }: MessageOf<'workstation:state'>): WorkstationThunk {
  return (dispatch, getState) => {
    const previous = getState().live.workstation;
    if (previous?.id !== workstation.id) return;

    for (const { id, hasVideo } of workstation.replays.toReversed()) {
      const known = previous.replays.find((replay) => replay.id === id);
      if (!known) {
        dispatch(recordingOpened({ kind: 'sent', workstationId: workstation.id, replayId: id }));
      } else if (hasVideo && !known.hasVideo) {
        dispatch(serverApi.util.invalidateTags([{ type: 'Recording', id }]));
      }
    }
  };
}

/** A phone that sent a run and then arms again returns the twin to live; a run that the user opened stays. */
function followArming({ status }: MessageOf<'run:state'>): WorkstationThunk {
  return (dispatch, getState) => {
    const { tab, source, sheet } = getState().view;
    if (status === 'armed' && tab === 'twin' && source?.kind === 'sent' && sheet === null)
      dispatch(liveOpened());
  };
}

/** Forgets a room that the user may no longer see, or a workstation that was deleted. */
function forgetChannel({ channelId }: MessageOf<'error:role'>): WorkstationThunk {
  return (dispatch, getState) => {
    const { pairing, followedRoomId } = getState().settings;
    if (channelId === followedRoomId) {
      dispatch(settingsChanged({ followedRoomId: null }));
      dispatch(roomRefused());
    }
    if (channelId === pairing?.workstationId) dispatch(settingsChanged({ pairing: null }));
  };
}

export function handleMessage(message: ServerMessage): WorkstationThunk {
  return (dispatch) => {
    if (message.type === 'workstation:state') dispatch(followReplays(message));
    if (message.type === 'run:state') dispatch(followArming(message));
    if (message.type === 'error:role') dispatch(forgetChannel(message));
    if (message.type === 'run:changed')
      dispatch(serverApi.util.invalidateTags(['Run', { type: 'Recording', id: message.runId }]));
    dispatch(messageReceived(message));
  };
}
