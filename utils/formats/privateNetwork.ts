// The patterns are matched against `URL.hostname`, which has already normalised every spelling of an IP address.
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const PRIVATE_HOST_PATTERNS = [
  /^10(\.\d+){3}$/,
  /^(172\.(1[6-9]|2\d|3[01])|192\.168|169\.254)(\.\d+){2}$/,
  // IPv6 unique local and link-local addresses.
  /^\[(f[cd][\da-f]{2}|fe[89ab][\da-f]):.*\]$/,
  // A name without a domain, or one of multicast DNS.
  /^[a-z][\w-]*$|\.local$/,
];

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}

/** An account token opens all of a user's data, so it never crosses a network unencrypted. */
export function isSafeForAccountToken(url: string): boolean {
  return new URL(url).protocol === 'https:' || isLoopbackUrl(url);
}

/** A pairing token can send but read nothing, so plain HTTP on a private network may carry it. */
export function isSafeForPairingToken(url: string): boolean {
  const { hostname } = new URL(url);
  return isSafeForAccountToken(url) || PRIVATE_HOST_PATTERNS.some((pattern) => pattern.test(hostname));
}
