import { z } from 'zod';

import { Library, type LibraryEvent } from '@/app/features/library/storage/Library';
import { getPendingWork } from '@/app/features/library/storage/runRecord';
import { getChangedTags, storageApi } from '@/app/features/library/storageApi';
import { selectSettings } from '@/app/features/settings/settingsSlice';
import { SyncEngine } from '@/app/features/sync/SyncEngine';
import { selectIsMetered, selectIsOnline, uploadProgressed } from '@/app/features/sync/syncSlice';
import { baseApi } from '@/app/services/api/baseApi';
import { createApiClient } from '@/app/services/api/client';
import { getProfileKey } from '@/app/services/api/profileKey';
import { TokenSession } from '@/app/services/api/tokenSession';
import { TRANSFER_TIMEOUT_MS } from '@/app/services/api/uploadRequests';
import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk, Dependencies, SynchronousThunk } from '@/app/store/types';
import type { Account, Profile } from '@/types/account';

import { deviceIdLoaded, profileChanged, selectIsSessionExpired, sessionExpired } from './accountSlice';
import type { AccountConnection } from './profileContext';

export const profileRecord = definePersistedRecord<Profile>({
  name: 'profile',
  version: 1,
  scope: 'device',
  schema: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('localOnly') }),
    z.object({
      kind: z.literal('signedIn'),
      account: z.object({
        serverUrl: z.string(),
        userId: z.string(),
        email: z.string(),
        displayName: z.string(),
      }),
    }),
  ]),
});

const deviceIdRecord = definePersistedRecord({ name: 'id', version: 1, scope: 'device', schema: z.string() });

/** One instance per profile, because its lock and index cache are only valid when no other one writes. */
export function openLibrary(
  dependencies: Dependencies,
  account: Pick<Account, 'serverUrl' | 'userId'> | null,
): Library {
  const profileKey = getProfileKey(account);
  const library = dependencies.libraries.get(profileKey) ?? new Library(profileKey, dependencies);
  dependencies.libraries.set(profileKey, library);
  return library;
}

function connectAccount(account: Account, library: Library): SynchronousThunk<AccountConnection> {
  return (dispatch, getState, dependencies) => {
    const { serverUrl, userId } = account;
    const isCurrent = (): boolean => dependencies.profileContext?.connection?.tokens === tokens;
    const tokens = new TokenSession(
      dependencies.tokenStore,
      account,
      () => isCurrent() && dispatch(sessionExpired()),
    );
    const remote = {
      library,
      userId,
      client: createApiClient({ baseUrl: serverUrl, tokens }),
      transferClient: createApiClient({ baseUrl: serverUrl, tokens, timeoutMs: TRANSFER_TIMEOUT_MS }),
    };
    const syncEngine = new SyncEngine(remote, {
      canConnect: () => selectIsOnline(getState()) && !selectIsSessionExpired(getState()),
      allowsVideoUpload() {
        const policy = selectSettings(getState()).videoUploadPolicy;
        return policy === 'always' || (policy === 'wifi' && !selectIsMetered(getState()));
      },
      getRetryDelayMs: dependencies.getRetryDelayMs,
      onProgress: (progress) => isCurrent() && dispatch(uploadProgressed(progress)),
      onUnexpectedError: (error) => dependencies.crashReporter.reportError(error),
    });
    return { ...remote, serverUrl, tokens, syncEngine };
  };
}

function hasNewWork(event: LibraryEvent): boolean {
  if (event.kind !== 'runs') return event.hasPendingWork;
  return event.changes.some(
    ({ current }) => current?.failure === null && getPendingWork(current) === 'result',
  );
}

/** Replaces the active profile in memory; null returns to the sign-in screen. */
function activateProfile(profile: Profile | null): SynchronousThunk {
  return (dispatch, _getState, dependencies) => {
    dependencies.profileContext?.unsubscribe();
    void dependencies.profileContext?.connection?.syncEngine.stop();
    dependencies.profileContext = null;

    const account = profile?.kind === 'signedIn' ? profile.account : null;
    if (profile) {
      const library = openLibrary(dependencies, account);
      const connection = account && dispatch(connectAccount(account, library));
      const unsubscribe = library.subscribe((event) => {
        dispatch(storageApi.util.invalidateTags(getChangedTags(event)));
        if (hasNewWork(event)) void connection?.syncEngine.push();
      });
      dependencies.profileContext = { library, connection, unsubscribe };
    }
    dependencies.crashReporter.setUserId(account?.userId ?? null);
    dispatch(profileChanged(profile));
    dispatch(baseApi.util.resetApiState());
    dispatch(storageApi.util.resetApiState());
  };
}

export function switchProfile(profile: Profile | null): AppThunk {
  return async (dispatch) => {
    await dispatch(profile ? profileRecord.save(profile) : profileRecord.remove());
    dispatch(activateProfile(profile));
  };
}

export function restoreProfile(): AppThunk {
  return async (dispatch, _getState, { crypto }) => {
    const [storedDeviceId, profile] = await Promise.all([
      dispatch(deviceIdRecord.load()),
      dispatch(profileRecord.load()),
    ]);
    const deviceId = storedDeviceId ?? crypto.createUuid();
    if (!storedDeviceId) await dispatch(deviceIdRecord.save(deviceId));
    dispatch(deviceIdLoaded(deviceId));
    dispatch(activateProfile(profile));
  };
}
