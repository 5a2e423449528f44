import { z } from 'zod';

import { type ApiClient, createApiClient, unwrap } from '@/app/services/api/client';
import { saveTokens, TokenSession } from '@/app/services/api/tokenSession';
import type { Account } from '@/types/account';
import { isSafeForAccountToken } from '@/utils/formats/privateNetwork';

import { browserTokenStore, readRecord, removeRecords, writeRecord } from './browserStorage';

/** The server that serves this page, unless the build names another. */
export const SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

/** The server's address as phones reach it, where the build knows one. */
export const NETWORK_SERVER_URL = process.env.EXPO_PUBLIC_NETWORK_SERVER_URL ?? SERVER_URL;

/** The page counts as much as the API: a script that was altered in transit could read the tokens. */
export const IS_SIGN_IN_ALLOWED = [window.location.href, SERVER_URL].every(isSafeForAccountToken);

const ACCOUNT_KEY = 'account';
const accountSchema = z.object({
  serverUrl: z.literal(SERVER_URL),
  userId: z.string(),
  email: z.string(),
  displayName: z.string(),
});
const anonymousClient = createApiClient({ baseUrl: SERVER_URL });

export interface Session {
  account: Account;
  client: ApiClient;
  tokens: TokenSession;
  signOut(): Promise<void>;
}

/** The account that this browser is signed in to. Where sign-in is refused, stored tokens are erased unsent. */
export function restoreAccount(): Account | null {
  if (!IS_SIGN_IN_ALLOWED) {
    removeRecords(ACCOUNT_KEY, 'tokens.');
    return null;
  }
  return readRecord(ACCOUNT_KEY, accountSchema);
}

export async function requestSignInCode(email: string, language: 'en' | 'zh'): Promise<void> {
  await unwrap(anonymousClient.POST('/auth/code', { body: { email, language } }));
}

export async function verifySignInCode(email: string, code: string): Promise<Account> {
  const { user, ...tokens } = await unwrap(anonymousClient.POST('/auth/verify', { body: { email, code } }));
  const account = {
    serverUrl: SERVER_URL,
    userId: user.id,
    email: user.email,
    displayName: user.displayName,
  };
  await saveTokens(browserTokenStore, account, tokens);
  writeRecord(ACCOUNT_KEY, account);
  return account;
}

/** `onEnded` is called on sign-out, and when the server no longer accepts the refresh token. */
export function createSession(account: Account, onEnded: () => void): Session {
  function endSession(): void {
    writeRecord(ACCOUNT_KEY, null);
    onEnded();
  }

  const tokens = new TokenSession(browserTokenStore, account, endSession);
  return {
    account,
    tokens,
    client: createApiClient({ baseUrl: SERVER_URL, tokens }),
    async signOut() {
      const refreshToken = await tokens.close();
      endSession();
      // Signing out must work without a connection; the only copy of the tokens is gone by now.
      if (refreshToken)
        await anonymousClient.POST('/auth/sign-out', { body: { refreshToken } }).catch(() => null);
    },
  };
}
