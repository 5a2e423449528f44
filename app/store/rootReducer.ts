import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from '@/app/features/account/accountSlice';
import { storageApi } from '@/app/features/library/storageApi';
import { settingsSlice } from '@/app/features/settings/settingsSlice';
import { simulationSlice } from '@/app/features/simulation/simulationSlice';
import { syncSlice } from '@/app/features/sync/syncSlice';
import { baseApi } from '@/app/services/api/baseApi';

/** A feature adds its own slice with `createSlice(...).injectInto(rootReducer)`. */
export const rootReducer = combineSlices(
  accountSlice,
  settingsSlice,
  simulationSlice,
  syncSlice,
  baseApi,
  storageApi,
);
