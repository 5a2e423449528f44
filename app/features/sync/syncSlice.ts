import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { profileChanged } from '@/app/features/account/accountSlice';

export interface Connectivity {
  isOnline: boolean;
  /** Mobile data, or a Wi-Fi network that the system marks as metered. */
  isMetered: boolean;
}

export interface UploadProgress {
  runId: string;
  stage: 'result' | 'video';
  /** From 0 to 1. */
  fraction: number;
}

interface SyncSliceState extends Connectivity {
  progress: UploadProgress | null;
}

const initialState: SyncSliceState = { isOnline: true, isMetered: true, progress: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged: (state, action: PayloadAction<Connectivity>) => ({ ...state, ...action.payload }),
    uploadProgressed(state, action: PayloadAction<UploadProgress | null>) {
      state.progress = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(profileChanged, (state) => ({ ...state, progress: null }));
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsMetered: (state) => state.isMetered,
    selectUploadProgress: (state) => state.progress,
  },
});

export const { connectivityChanged, uploadProgressed } = syncSlice.actions;
export const { selectIsOnline, selectIsMetered, selectUploadProgress } = syncSlice.selectors;
