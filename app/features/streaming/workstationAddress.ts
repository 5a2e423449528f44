import { z } from 'zod';

import { parseServerUrl, type ServerUrlProblem } from '@/app/services/api/serverUrl';
import { type PairingAddress, parsePairingAddress } from '@/utils/formats/pairingAddress';

/** Matched against `URL.hostname`, which has already normalised every spelling of an IP address. */
const PRIVATE_HOST_PATTERNS = [
  /^(10|127)(\.\d+){3}$/,
  /^(172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)(\.\d+){2}$/,
  // IPv6 loopback, unique local and link-local addresses.
  /^\[(::1|(f[cd][\da-f]{2}|fe[89ab][\da-f]):.*)\]$/,
  // A name without a domain, or one of multicast DNS.
  /^[a-z][\w-]*$|\.local$/,
];

/** Plain HTTP is allowed only to a host on a private network, because the token travels in the clear. */
export function parseWorkstationAddress(text: string): PairingAddress | { problem: ServerUrlProblem } {
  const address = parsePairingAddress(text);
  if (!address) return { problem: 'invalid' };
  const server = parseServerUrl(address.serverUrl, true);
  if ('problem' in server) return server;

  const { protocol, hostname } = new URL(server.url);
  const isAllowed = protocol === 'https:' || PRIVATE_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
  return isAllowed ? { ...address, serverUrl: server.url } : { problem: 'insecure' };
}

/** The messages are codes of `ServerUrlProblem`. */
export const workstationAddressSchema = z.string().transform((text, context) => {
  const result = parseWorkstationAddress(text);
  if (!('problem' in result)) return result;
  context.addIssue({ code: 'custom', message: result.problem });
  return z.NEVER;
});
