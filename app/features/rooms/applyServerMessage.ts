import { refreshRun } from '@/app/features/library/refreshThunks';
import type { SynchronousThunk } from '@/app/store/types';
import type { ServerMessage } from '@/types/realtime';

import { roomsApi, storeRoom } from './roomsApi';

/** Keeps the cache current. Stream messages pass without touching the store. */
export function applyServerMessage(message: ServerMessage): SynchronousThunk {
  return (dispatch) => {
    const { invalidateTags } = roomsApi.util;
    switch (message.type) {
      case 'room:state':
        dispatch(storeRoom(message.room));
        if (message.isSnapshot) dispatch(invalidateTags(['ReviewQueue', 'Task']));
        break;
      case 'run:changed':
        void dispatch(refreshRun(message.runId));
        dispatch(invalidateTags(['ReviewQueue', 'Task']));
        break;
      case 'member:join':
      case 'member:leave':
        dispatch(invalidateTags(['Organization', 'Task']));
        break;
      case 'error:role':
        if (message.refusedType === 'room:join') {
          dispatch(invalidateTags(['RoomList', { type: 'Room', id: message.channelId }]));
        }
        break;
    }
  };
}
