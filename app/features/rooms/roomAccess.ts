import type { ConnectionStatus } from '@/types/realtime';
import type { RecordingBlock, RoomAccess, RoomDetail } from '@/types/room';

interface Device {
  userId: string | null;
  deviceId: string;
  status: ConnectionStatus;
}

function findRecordingBlock(
  room: RoomDetail,
  status: ConnectionStatus,
  isAligned: boolean,
): RecordingBlock | null {
  if (room.recordingBlock === 'observer') return 'observer';
  // Without a connection the room's other reasons may be out of date.
  if (status !== 'connected') return 'reconnecting';
  return room.recordingBlock ?? (isAligned ? null : 'notAligned');
}

export function getRoomAccess(room: RoomDetail, { userId, deviceId, status }: Device): RoomAccess {
  const restoreState =
    room.restoreStates.find((state) => state.user.id === userId && state.deviceId === deviceId) ?? null;
  return {
    status,
    restoreState,
    recordingBlock: findRecordingBlock(room, status, restoreState?.isAligned ?? false),
  };
}
