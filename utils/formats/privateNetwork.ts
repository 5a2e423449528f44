/** Matched against `URL.hostname`, which has already normalised every spelling of an IP address. */
const PRIVATE_HOST_PATTERNS = [
  /^(10|127)(\.\d+){3}$/,
  /^(172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)(\.\d+){2}$/,
  // IPv6 loopback, unique local and link-local addresses.
  /^\[(::1|(f[cd][\da-f]{2}|fe[89ab][\da-f]):.*)\]$/,
  // A name without a domain, or one of multicast DNS.
  /^[a-z][\w-]*$|\.local$/,
];

/** Plain HTTP carries a token in the clear, so it is allowed only to localhost or a private network. */
export function isSafeForTokens(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || PRIVATE_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}
