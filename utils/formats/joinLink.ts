import type { JoinTarget } from '@/types/room';

const JOIN_CODE_PATTERN = /^[A-Z0-9]{6}$/;
const MAX_LINK_LENGTH = 2000;

/** Accepts any letter case, spaces, hyphens, and the full-width forms of Chinese keyboards. */
export function parseJoinCode(text: string): string | null {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
  return JOIN_CODE_PATTERN.test(code) ? code : null;
}

export function createJoinLink(code: string, serverUrl: string): string {
  return `viscope://join?${new URLSearchParams({ code, server: serverUrl })}`;
}

/** Finds a join link in `text`, which may be a whole invitation. The caller validates `serverUrl`. */
export function parseJoinLink(text: string): JoinTarget | null {
  const query = /viscope:\/\/join\/?\?([^\s#]+)/i.exec(text.slice(0, MAX_LINK_LENGTH))?.[1];
  const parameters = new URLSearchParams(query);
  const code = parseJoinCode(parameters.get('code') ?? '');
  return code === null ? null : { code, serverUrl: parameters.get('server') };
}
