import { type ApiClient, createApiClient, unwrap } from '@/app/services/api/client';
import { hasErrorKind, RequestError } from '@/app/services/api/errors';
import type { PairingAddress } from '@/utils/formats/pairingAddress';

/** `closed`: the server answers, but no workstation page is connected to it. */
export type WorkstationStatus = 'connected' | 'closed' | 'unreachable' | 'revoked';

/** A wrong address on a LAN often gives no answer at all. */
const STATUS_TIMEOUT_MS = 8000;

export function createPairingClient(
  { serverUrl, pairingToken }: PairingAddress,
  timeoutMs: number,
): ApiClient {
  const tokens = {
    getAccessToken: async () => pairingToken,
    renewAccessToken: () => Promise.reject(new RequestError('unauthorized', 'pairingToken is revoked')),
  };
  return createApiClient({ baseUrl: serverUrl, tokens, timeoutMs });
}

export async function fetchWorkstationStatus(address: PairingAddress): Promise<WorkstationStatus> {
  try {
    const pairing = await unwrap(createPairingClient(address, STATUS_TIMEOUT_MS).GET('/pairing'));
    return pairing.isWorkstationConnected ? 'connected' : 'closed';
  } catch (error) {
    return hasErrorKind(error, 'unauthorized') ? 'revoked' : 'unreachable';
  }
}
