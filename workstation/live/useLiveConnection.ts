import { useEffect, useState } from 'react';

import { RealtimeClient } from '@/app/services/realtime/RealtimeClient';

import { useSession, useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { handleMessage } from './handleMessage';
import { connectionChanged, roomUnfollowed } from './liveSlice';

/** Feeds the store from the workstation's own channel and from the followed room. */
export function useLiveConnection(): void {
  const dispatch = useWorkstationDispatch();
  const { account, tokens } = useSession();
  const { deviceId, pairing, followedRoomId } = useWorkstationSelector((state) => state.settings);
  const workstationId = pairing?.workstationId;
  const [client] = useState(
    () =>
      new RealtimeClient({
        serverUrl: account.serverUrl,
        deviceId,
        credentials: { kind: 'account', tokens },
      }),
  );

  useEffect(() => client.subscribe((message) => dispatch(handleMessage(message))), [client, dispatch]);
  useEffect(
    () => client.subscribeToStatus((status) => dispatch(connectionChanged(status))),
    [client, dispatch],
  );

  useEffect(
    () => (workstationId ? client.joinWorkstation(workstationId) : undefined),
    [client, workstationId],
  );

  useEffect(() => {
    if (followedRoomId === null) return;
    const leaveRoom = client.joinRoom(followedRoomId, { receivesPoses: true, receivesFrames: true });
    return () => {
      leaveRoom();
      dispatch(roomUnfollowed());
    };
  }, [client, dispatch, followedRoomId]);
}
