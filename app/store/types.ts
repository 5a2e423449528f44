import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ProfileContext } from '@/app/features/account/profileContext';
import type { Library } from '@/app/features/library/storage/Library';
import type { Services } from '@/types/services';
import type { CryptoProvider, KeyValueStore } from '@/types/storage';

import type { rootReducer } from './rootReducer';

export interface PlatformServices extends Services {
  keyValueStore: KeyValueStore;
  crypto: CryptoProvider;
  /** The backoff after the given number of failed tries of an upload. */
  getRetryDelayMs(tryCount: number): number;
}

/** The extra argument of every thunk. */
export interface Dependencies extends PlatformServices {
  /** Replaced whenever the profile changes; null on the sign-in screen. */
  profileContext: ProfileContext | null;
  /** The libraries opened so far, by profile key. */
  libraries: Map<string, Library>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Promise<Result>, RootState, Dependencies, UnknownAction>;
export type SynchronousThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
