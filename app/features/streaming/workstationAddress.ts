import { z } from 'zod';

import { parseServerUrl, type ServerUrlProblem } from '@/app/services/api/serverUrl';
import { type PairingAddress, parsePairingAddress } from '@/utils/formats/pairingAddress';
import { isSafeForPairingToken } from '@/utils/formats/privateNetwork';

export function parseWorkstationAddress(text: string): PairingAddress | { problem: ServerUrlProblem } {
  const address = parsePairingAddress(text);
  if (!address) return { problem: 'invalid' };
  const server = parseServerUrl(address.serverUrl, true);
  if ('problem' in server) return server;

  return isSafeForPairingToken(server.url) ? { ...address, serverUrl: server.url } : { problem: 'insecure' };
}

/** The messages are codes of `ServerUrlProblem`. */
export const workstationAddressSchema = z.string().transform((text, context) => {
  const result = parseWorkstationAddress(text);
  if (!('problem' in result)) return result;
  context.addIssue({ code: 'custom', message: result.problem });
  return z.NEVER;
});
