import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import { selectAccount, selectDeviceId, selectIsSessionExpired } from '@/app/features/account/accountSlice';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import type { TokenSource } from '@/app/services/api/client';
import { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { SynchronousThunk } from '@/app/store/types';
import type { ConnectionStatus } from '@/types/realtime';

import { applyServerMessage } from './applyServerMessage';
import { selectBackgroundRooms } from './backgroundRooms';
import { roomsApi } from './roomsApi';

const ROOM_LIST_RETRY_MS = 15_000;

const RealtimeContext = createContext<RealtimeClient | null>(null);

/** The account's client; null in local-only mode and after the session has expired. */
export function useRealtimeClient(): RealtimeClient | null {
  return useContext(RealtimeContext);
}

export function useConnectionStatus(): ConnectionStatus {
  const client = useRealtimeClient();
  return useSyncExternalStore(
    client?.subscribeToStatus ?? subscribeToNothing,
    () => client?.getStatus() ?? 'unauthorized',
  );
}

function subscribeToNothing(): () => void {
  return () => {};
}

function getTokenSource(): SynchronousThunk<TokenSource | undefined> {
  return (_dispatch, _getState, { profileContext }) => profileContext?.connection?.tokens;
}

function useAccountClient(): RealtimeClient | null {
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector(selectAccount)?.serverUrl;
  const deviceId = useAppSelector(selectDeviceId);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const tokens = isSessionExpired ? undefined : dispatch(getTokenSource());
  return useMemo(
    () =>
      serverUrl && tokens
        ? new RealtimeClient({ serverUrl, deviceId, credentials: { kind: 'account', tokens } })
        : null,
    [serverUrl, deviceId, tokens],
  );
}

/** Holds the account's socket, which stays open in the background for as long as the system allows. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactElement {
  const client = useAccountClient();
  return (
    <RealtimeContext value={client}>
      {client && <RealtimeTasks client={client} />}
      {children}
    </RealtimeContext>
  );
}

/** Keeps the socket connected, the user's rooms joined, and the cache current. */
function RealtimeTasks({ client }: { client: RealtimeClient }): ReactElement[] {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { currentData: rooms, isError, refetch } = roomsApi.useListRoomsQuery();

  useEffect(() => client.subscribe((message) => dispatch(applyServerMessage(message))), [client, dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') client.verifyConnection();
    });
    return () => subscription.remove();
  }, [client]);

  // A socket does not notice by itself that its network has gone.
  useEffect(() => client.reconnect(), [client, isOnline]);

  useEffect(() => {
    if (!isError) return;
    const interval = setInterval(refetch, ROOM_LIST_RETRY_MS);
    return () => clearInterval(interval);
  }, [isError, refetch]);

  return selectBackgroundRooms(rooms ?? []).map(({ id }) => (
    <RoomSubscription key={id} client={client} roomId={id} />
  ));
}

function RoomSubscription({ client, roomId }: { client: RealtimeClient; roomId: string }): null {
  useEffect(() => client.joinRoom(roomId), [client, roomId]);
  return null;
}
