/**
 * The server's base URL from a typed address. A bare host takes the scheme and the port of `serverUrl`.
 * Null for text that is not an HTTP address.
 */
export function parseNetworkAddress(text: string, serverUrl: string): string | null {
  const { protocol, port } = new URL(serverUrl);
  const address = text.trim();
  const hasScheme = address.includes('://');
  const candidate = hasScheme ? address : `${protocol}//${address}`;
  if (/\s/.test(address) || !URL.canParse(candidate)) return null;

  const url = new URL(candidate);
  if (!hasScheme && url.port === '') url.port = port;
  return ['http:', 'https:'].includes(url.protocol) ? url.origin : null;
}
