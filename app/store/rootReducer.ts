import { combineSlices } from '@reduxjs/toolkit';

import { accountSlice } from '@/app/features/account/accountSlice';
import { storageApi } from '@/app/features/library/storageApi';
import { settingsSlice } from '@/app/features/settings/settingsSlice';
import { benchSlice } from '@/app/features/setup/benchSlice';
import { simulationSlice } from '@/app/features/simulation/simulationSlice';
import { syncSlice } from '@/app/features/sync/syncSlice';
import { baseApi } from '@/app/services/api/baseApi';

export const rootReducer = combineSlices(
  accountSlice,
  benchSlice,
  settingsSlice,
  simulationSlice,
  syncSlice,
  baseApi,
  storageApi,
);
