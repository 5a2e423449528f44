import { refreshRun } from '@/app/features/library/refreshThunks';
import type { SynchronousThunk } from '@/app/store/types';
import type { ServerMessage } from '@/types/realtime';

import { roomsApi, storeRoom } from './roomsApi';

/** Keeps the cache current. Stream messages pass without touching the store. */
export function applyServerMessage(message: ServerMessage): SynchronousThunk {
  return (dispatch) => {
    const { invalidateTags } = roomsApi.util;
    if (message.type === 'room:state') {
      dispatch(storeRoom(message.room));
      if (message.isSnapshot) dispatch(invalidateTags(['ReviewQueue']));
    }
    if (message.type === 'run:changed') {
      void dispatch(refreshRun(message.runId));
      dispatch(invalidateTags(['ReviewQueue', 'RoomList', 'Task']));
    }
    if (message.type === 'member:join') dispatch(invalidateTags(['Task']));
    if (message.type === 'error:role' && message.refusedType === 'room:join') {
      dispatch(invalidateTags(['RoomList', { type: 'Room', id: message.channelId }]));
    }
  };
}
