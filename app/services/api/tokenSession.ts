import { jwtDecode } from 'jwt-decode';

import type { Account } from '@/types/account';
import type { TokenStore } from '@/types/services';

import { createApiClient, type TokenSource, unwrap } from './client';
import { hasErrorKind, RequestError } from './errors';
import { getProfileKey } from './profileKey';

export interface Tokens {
  token: string;
  refreshToken: string;
}

const RENEWAL_MARGIN_MS = 60_000;

function getTokenKey(account: Account): string {
  return `tokens.${getProfileKey(account)}`;
}

export function saveTokens(tokenStore: TokenStore, account: Account, tokens: Tokens): Promise<void> {
  return tokenStore.set(getTokenKey(account), JSON.stringify(tokens));
}

/** The tokens of one account. A request that holds this session can never use another account's. */
export class TokenSession implements TokenSource {
  private tokens: Tokens | null = null;
  private renewal: Promise<string> | null = null;
  private isClosed = false;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly account: Account,
    private readonly onExpired: () => void,
  ) {}

  async getAccessToken(): Promise<string> {
    const { token } = await this.loadTokens();
    const expiresAtMs = (jwtDecode(token).exp ?? 0) * 1000;
    return expiresAtMs - Date.now() > RENEWAL_MARGIN_MS ? token : this.renewAccessToken();
  }

  /** Concurrent callers share one request. */
  renewAccessToken(): Promise<string> {
    this.renewal ??= this.requestToken().finally(() => {
      this.renewal = null;
    });
    return this.renewal;
  }

  /** Removes the tokens from the phone, and resolves to the refresh token for revocation. */
  async close(): Promise<string | null> {
    const tokens = this.tokens ?? (await this.readTokens());
    await this.tokenStore.remove(getTokenKey(this.account));
    this.isClosed = true;
    return tokens?.refreshToken ?? null;
  }

  private async readTokens(): Promise<Tokens | null> {
    return JSON.parse((await this.tokenStore.get(getTokenKey(this.account))) ?? 'null');
  }

  private async loadTokens(): Promise<Tokens> {
    if (this.isClosed) throw new RequestError('signedOut', 'The token session is closed');
    this.tokens ??= await this.readTokens();
    if (this.tokens) return this.tokens;
    // A backup restored to another phone has the records but not the keychain.
    this.onExpired();
    throw new RequestError('unauthorized', 'The token store has no tokens for the account');
  }

  private async requestToken(): Promise<string> {
    const { refreshToken } = await this.loadTokens();
    const client = createApiClient({ baseUrl: this.account.serverUrl });
    try {
      const { token } = await unwrap(client.POST('/auth/refresh', { body: { refreshToken } }));
      // Kept in memory only: a write that raced with sign-out would restore the removed tokens.
      this.tokens = { token, refreshToken };
      return token;
    } catch (error) {
      if (hasErrorKind(error, 'unauthorized') && !this.isClosed) this.onExpired();
      throw error;
    }
  }
}
