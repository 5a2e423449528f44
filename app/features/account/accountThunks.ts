import { z } from 'zod';

import { listProfilePaths } from '@/app/features/library/paths';
import { createApiClient, unwrap } from '@/app/services/api/client';
import { RequestError } from '@/app/services/api/errors';
import { parseServerUrl } from '@/app/services/api/serverUrl';
import { saveTokens } from '@/app/services/api/tokenSession';
import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk } from '@/app/store/types';
import type { Account, SignInTarget } from '@/types/account';
import type { TokenStore } from '@/types/services';

import { accountUpdated, selectAccount } from './accountSlice';
import { previousUserIdRecord, requeueLostAccount } from './adoption';
import { type AccountConnection, requireConnection } from './profileContext';
import { profileRecord, switchProfile } from './profileThunks';
import { queueRevocation, sendRevocations } from './revocationQueue';

/** Offered at the next sign-in, which matters on a phone that a class shares. */
export const lastServerRecord = definePersistedRecord({
  name: 'lastServer',
  version: 1,
  scope: 'device',
  schema: z.string(),
});

async function closeSession(tokenStore: TokenStore, { tokens, serverUrl }: AccountConnection): Promise<void> {
  const refreshToken = await tokens.close();
  if (refreshToken) await queueRevocation(tokenStore, { serverUrl, refreshToken });
}

export function continueWithoutAccount(): AppThunk {
  return switchProfile({ kind: 'localOnly' });
}

export function requestSignInCode({ serverUrl, email }: SignInTarget, locale: string): AppThunk {
  return async () => {
    const language = locale === 'zh' ? 'zh' : 'en';
    await unwrap(createApiClient({ baseUrl: serverUrl }).POST('/auth/code', { body: { email, language } }));
  };
}

export function verifySignInCode({ serverUrl, email }: SignInTarget, code: string): AppThunk<Account> {
  return async (dispatch, getState, { tokenStore, server, profileContext }) => {
    if ('problem' in parseServerUrl(serverUrl, server.allowsCleartext)) {
      throw new RequestError('invalid', `serverUrl "${serverUrl}" must be an HTTPS address`);
    }
    const client = createApiClient({ baseUrl: serverUrl });
    const { token, refreshToken, user } = await unwrap(
      client.POST('/auth/verify', { body: { email, code } }),
    );
    const account = { serverUrl, userId: user.id, email: user.email, displayName: user.displayName };
    const previous = selectAccount(getState());
    const isReplacement =
      previous?.serverUrl === serverUrl && previous.email === user.email && previous.userId !== user.id;
    if (profileContext?.connection) await closeSession(tokenStore, profileContext.connection);
    if (isReplacement) await dispatch(requeueLostAccount(previous));
    await dispatch(lastServerRecord.save(serverUrl));
    await saveTokens(tokenStore, account, { token, refreshToken });
    await dispatch(switchProfile({ kind: 'signedIn', account }));
    if (isReplacement) await dispatch(previousUserIdRecord.save(previous.userId));
    return account;
  };
}

export function updateDisplayName(displayName: string): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const user = await unwrap(
      requireConnection(dependencies).client.PATCH('/users/me', { body: { displayName } }),
    );
    const current = selectAccount(getState());
    if (current?.userId !== user.id) return;
    const account = { ...current, displayName: user.displayName };
    await dispatch(profileRecord.save({ kind: 'signedIn', account }));
    dispatch(accountUpdated(account));
  };
}

/** A valid access token, for connections that the API client does not make. */
export function getAccessToken(): AppThunk<string> {
  return async (_dispatch, _getState, dependencies) =>
    requireConnection(dependencies).tokens.getAccessToken();
}

/** Keeps the account's library on the phone, so its unsynced runs upload at the next sign-in. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const connection = requireConnection(dependencies);
    await dispatch(switchProfile(null));
    await closeSession(dependencies.tokenStore, connection);
    await sendRevocations(dependencies.tokenStore);
  };
}

export function exportAccount(): AppThunk {
  return async (_dispatch, _getState, dependencies) => {
    const { tokens, serverUrl } = requireConnection(dependencies);
    // A renewal reports a missing connection or an expired session before the download starts.
    const headers = { Authorization: `Bearer ${await tokens.renewAccessToken()}` };
    const url = `${serverUrl}/users/me/export`;
    await dependencies.documentExchange.shareDownload({
      name: 'viscope-export.zip',
      mimeType: 'application/zip',
      url,
      headers,
    });
  };
}

/** Deletes the account on the server, and then everything that the phone holds of it. */
export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const { transferClient, tokens, syncEngine, library } = requireConnection(dependencies);
    const { storage, runs, calibrations } = library;
    await unwrap(transferClient.DELETE('/users/me'));
    await dispatch(switchProfile(null));
    await tokens.close();
    await syncEngine.stop();
    await runs.updateAll(() => 'evict');
    for (const { directory } of await calibrations.listItems()) await storage.fileStore.remove(directory);
    for (const path of listProfilePaths(storage.profileKey)) await storage.fileStore.remove(path);
    await storage.removeAll();
    dependencies.libraries.delete(storage.profileKey);
  };
}
