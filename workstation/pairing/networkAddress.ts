import { isLoopbackUrl, isSafeForPairingToken } from '@/utils/formats/privateNetwork';

export type NetworkAddressProblem = 'invalid' | 'loopback' | 'insecure';

/**
 * The server's base URL from a typed address, if a phone can pair with it. A bare host takes the scheme and
 * the port of `serverUrl`.
 */
export function parseNetworkAddress(
  text: string,
  serverUrl: string,
): { url: string } | { problem: NetworkAddressProblem } {
  const { protocol, port } = new URL(serverUrl);
  const address = text.trim();
  const hasScheme = address.includes('://');
  const candidate = hasScheme ? address : `${protocol}//${address}`;
  if (/\s/.test(address) || !URL.canParse(candidate)) return { problem: 'invalid' };

  const url = new URL(candidate);
  // `URL` completes an unfinished IPv4 address: 192.168.1 becomes 192.168.0.1.
  const isHostRewritten = !candidate.toLowerCase().includes(url.hostname);
  if (isHostRewritten || !['http:', 'https:'].includes(url.protocol)) return { problem: 'invalid' };
  if (!hasScheme && url.port === '') url.port = port;
  if (isLoopbackUrl(url.origin)) return { problem: 'loopback' };
  return isSafeForPairingToken(url.origin) ? { url: url.origin } : { problem: 'insecure' };
}
