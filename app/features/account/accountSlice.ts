import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getProfileKey } from '@/app/services/api/profileKey';
import type { Account, Profile } from '@/types/account';

interface AccountState {
  /** Null until the user signs in or chooses to continue without an account. */
  profile: Profile | null;
  deviceId: string;
  /** The server refuses the stored tokens, so only a new sign-in code restores access. */
  isSessionExpired: boolean;
}

const initialState: AccountState = { profile: null, deviceId: '', isSessionExpired: false };

function getAccount({ profile }: AccountState): Account | null {
  return profile?.kind === 'signedIn' ? profile.account : null;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    deviceIdLoaded(state, action: PayloadAction<string>) {
      state.deviceId = action.payload;
    },
    profileChanged(state, action: PayloadAction<Profile | null>) {
      state.profile = action.payload;
      state.isSessionExpired = false;
    },
    accountUpdated(state, action: PayloadAction<Account>) {
      state.profile = { kind: 'signedIn', account: action.payload };
    },
    sessionExpired(state) {
      state.isSessionExpired = true;
    },
  },
  selectors: {
    selectHasProfile: (state) => state.profile !== null,
    selectAccount: getAccount,
    selectUserId: (state) => getAccount(state)?.userId ?? null,
    selectProfileKey: (state) => getProfileKey(getAccount(state)),
    selectDeviceId: (state) => state.deviceId,
    selectIsSessionExpired: (state) => state.isSessionExpired,
  },
});

export const { deviceIdLoaded, profileChanged, accountUpdated, sessionExpired } = accountSlice.actions;
export const {
  selectHasProfile,
  selectAccount,
  selectUserId,
  selectProfileKey,
  selectDeviceId,
  selectIsSessionExpired,
} = accountSlice.selectors;
