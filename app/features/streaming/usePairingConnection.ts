import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { selectAccount, selectDeviceId } from '@/app/features/account/accountSlice';
import { RealtimeClient } from '@/app/services/realtime/RealtimeClient';
import { useAppSelector } from '@/app/store/hooks';

import type { WorkstationStatus } from './pairingRequests';
import { useWorkstationAddress } from './useWorkstationAddress';

interface PairingConnection {
  /** Both are null until the server has accepted the token. */
  client: RealtimeClient | null;
  channelId: string | null;
  /** Null while this phone is not paired, and during the first attempt. */
  status: WorkstationStatus | null;
}

const NO_CONNECTION: PairingConnection = { client: null, channelId: null, status: null };

/** Keeps a socket to the paired workstation's server while the caller is mounted. */
export function usePairingConnection(): PairingConnection {
  const address = useWorkstationAddress();
  const deviceId = useAppSelector(selectDeviceId);
  const displayName = useAppSelector(selectAccount)?.displayName ?? '';
  const [connection, setConnection] = useState(NO_CONNECTION);

  useEffect(() => {
    if (!address) return;
    const { serverUrl, pairingToken } = address;
    const client = new RealtimeClient({
      serverUrl,
      deviceId,
      credentials: { kind: 'pairing', pairingToken, displayName },
    });
    client.subscribe((message) => {
      if (message.type !== 'pairing:state') return;
      const status = message.pairing.isWorkstationConnected ? 'connected' : 'closed';
      setConnection({ client, channelId: message.channelId, status });
    });
    client.subscribeToStatus((status) => {
      if (status === 'reconnecting') setConnection((current) => ({ ...current, status: 'unreachable' }));
      if (status === 'unauthorized') setConnection({ ...NO_CONNECTION, status: 'revoked' });
      if (status === 'idle') setConnection(NO_CONNECTION);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') client.verifyConnection();
    });
    return () => {
      appStateSubscription.remove();
      client.close();
    };
  }, [address, deviceId, displayName]);

  return connection;
}
