import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import { useArSupport } from '@/app/components/camera/useArSupport';
import { selectDeviceId, selectUserId } from '@/app/features/account/accountSlice';
import type { Loadable } from '@/app/features/library/hooks';
import { subscribeToLiveRuns } from '@/app/services/realtime/liveRuns';
import { useAppSelector } from '@/app/store/hooks';
import type { LiveRun, ServerMessage, StreamOptions } from '@/types/realtime';
import type { RoomAccess, RoomDetail } from '@/types/room';

import { useConnectionStatus, useRealtimeClient } from './RealtimeProvider';
import { getRoomAccess } from './roomAccess';
import { roomsApi } from './roomsApi';
import { toLoadable } from './toLoadable';

type RoomId = string | null | undefined;

/** Kept current by realtime events. After a removal, `error.kind` is `notFound`. A null id skips. */
export function useRoom(roomId: RoomId): Loadable<RoomDetail> {
  const client = useRealtimeClient();
  const room = toLoadable(roomsApi.useGetRoomQuery(roomId ?? skipToken));
  // Following the data renews the subscription, which the server ends at a removal, on readmission.
  const joinedRoomId = room.data?.id;
  useEffect(() => (joinedRoomId ? client?.joinRoom(joinedRoomId) : undefined), [client, joinedRoomId]);
  return room;
}

export function useRoomAccess(room: RoomDetail): RoomAccess {
  const userId = useAppSelector(selectUserId);
  const deviceId = useAppSelector(selectDeviceId);
  return getRoomAccess(room, { userId, deviceId, status: useConnectionStatus() });
}

/** False on a phone without AR, and for an admin who is not a member. */
export function useCanUseCamera(room: RoomDetail): boolean {
  return useArSupport() !== false && room.myRole !== null;
}

/** Calls `listener` with each message of the room, without rendering. */
export function useRoomMessages(
  roomId: RoomId,
  listener: (message: ServerMessage) => void,
  { receivesPoses, receivesFrames }: StreamOptions = {},
): void {
  const client = useRealtimeClient();
  const handleMessage = useEffectEvent(listener);
  useEffect(() => {
    if (!client || !roomId) return;
    const unsubscribe = client.subscribe((message) => {
      if ('channelId' in message && message.channelId === roomId) handleMessage(message);
    });
    const leaveRoom = client.joinRoom(roomId, { receivesPoses, receivesFrames });
    return () => {
      unsubscribe();
      leaveRoom();
    };
  }, [client, roomId, receivesPoses, receivesFrames]);
}

/** Calls `listener` with the other phones' runs whenever one changes, without rendering. */
export function useLiveRuns(roomId: RoomId, listener: (runs: LiveRun[]) => void): void {
  const client = useRealtimeClient();
  const handleRuns = useEffectEvent(listener);
  useEffect(() => {
    if (!client || !roomId) return;
    const unsubscribe = subscribeToLiveRuns(client, roomId, (runs) => handleRuns(runs));
    const leaveRoom = client.joinRoom(roomId);
    return () => {
      unsubscribe();
      leaveRoom();
    };
  }, [client, roomId]);
}
