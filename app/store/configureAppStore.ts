import { configureStore } from '@reduxjs/toolkit';

import { storageApi } from '@/app/features/library/storageApi';
import { baseApi } from '@/app/services/api/baseApi';

import { rootReducer } from './rootReducer';
import type { AppStore, Dependencies, PlatformServices } from './types';

export function configureAppStore(services: PlatformServices): AppStore {
  const extraArgument: Dependencies = { ...services, profileContext: null, libraries: new Map() };
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk the whole state on each action, and a track has up to 100,000 points.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, storageApi.middleware),
  });
}
