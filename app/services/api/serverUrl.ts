export type ServerUrlProblem = 'invalid' | 'insecure';

/** Normalises a typed address, so that one server always has one profile key. The scheme defaults to HTTPS. */
export function parseServerUrl(
  text: string,
  allowsCleartext: boolean,
): { url: string } | { problem: ServerUrlProblem } {
  const address = text.trim();
  let url: URL;
  try {
    url = new URL(address.includes('://') ? address : `https://${address}`);
  } catch {
    return { problem: 'invalid' };
  }
  if (!['https:', 'http:'].includes(url.protocol) || url.username || /\s/.test(address))
    return { problem: 'invalid' };
  if (url.protocol === 'http:' && !allowsCleartext) return { problem: 'insecure' };
  return { url: url.origin + url.pathname.replace(/\/+$/, '') };
}
