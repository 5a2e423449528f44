import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { baseApi } from '@/app/services/api/baseApi';

import { liveSlice } from '../live/liveSlice';
import type { Session } from '../session/session';
import { loadSettings, saveSettings, settingsSlice } from './settingsSlice';
import { viewSlice } from './viewSlice';

const rootReducer = combineSlices(baseApi, liveSlice, settingsSlice, viewSlice);

/** `baseApi` reads its client from `profileContext`. */
interface Dependencies {
  session: Session;
  profileContext: { connection: Session };
}

export type RootState = ReturnType<typeof rootReducer>;
export type WorkstationDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type WorkstationThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;

export function createStore(session: Session): Store<RootState> {
  const extraArgument: Dependencies = { session, profileContext: { connection: session } };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { settings: loadSettings(session.account) },
    // The development checks walk the whole state, which holds tracks and meshes, on every live message.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });

  let savedSettings = store.getState().settings;
  store.subscribe(() => {
    const { settings } = store.getState();
    if (settings !== savedSettings) saveSettings(session.account, settings);
    savedSettings = settings;
  });
  return store;
}
