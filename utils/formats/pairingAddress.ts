export interface PairingAddress {
  /** Base URL of the relaying server, without a trailing slash. */
  serverUrl: string;
  pairingToken: string;
}

const ADDRESS_PATTERN = /^(https?:\/\/[^\s#?@]+?)\/*#pair=([\w-]{1,100})$/i;

/** The token is in the fragment, which a browser that opens the address never sends to a server. */
export function formatPairingAddress({ serverUrl, pairingToken }: PairingAddress): string {
  return `${serverUrl}/#pair=${pairingToken}`;
}

/** Null for text that `formatPairingAddress` cannot have produced. */
export function parsePairingAddress(text: string): PairingAddress | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  return match && { serverUrl: match[1], pairingToken: match[2] };
}
