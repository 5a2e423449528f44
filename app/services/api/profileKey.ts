import type { Account } from '@/types/account';

/**
 * The namespace of a profile's tokens, records and files; `account` is null for the local-only profile.
 * The result is a valid path segment, and the escaping is injective, so two servers never share one.
 */
export function getProfileKey(account: Pick<Account, 'serverUrl' | 'userId'> | null): string {
  if (!account) return 'local';
  return `${account.userId}@${account.serverUrl}`.replace(
    /[^A-Za-z0-9.-]/g,
    (character) => `_${character.charCodeAt(0).toString(16)}_`,
  );
}
