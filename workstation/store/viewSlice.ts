import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServerRun } from '@/app/services/api/runRequests';

export const TABS = ['twin', 'compare', 'classResults', 'video'] as const;
export type Tab = (typeof TABS)[number];

/** A run of the server's archive, or one that a paired phone sent. */
export type RecordingSource =
  { kind: 'archive'; runId: string } | { kind: 'sent'; workstationId: string; replayId: string };

export function getRecordingId(source: RecordingSource): string {
  return source.kind === 'archive' ? source.runId : source.replayId;
}

export type SheetName =
  'openRun' | 'overlayRun' | 'pairing' | 'followRoom' | 'menu' | 'display' | 'shortcuts' | 'rejectRun';

interface ViewState {
  tab: Tab;
  /** Null shows the live twin. */
  source: RecordingSource | null;
  /** The run that can be overlaid on `source`. */
  secondSource: RecordingSource | null;
  /** `builtIn`, `secondRun`, the id of an attached reference, or `none`; null until the user chooses. */
  overlayId: string | null;
  sheet: SheetName | null;
  /** As it was when its sheet opened, so that an edit made meanwhile is not rejected unseen. */
  runToReject: ServerRun | null;
  isSigningOut: boolean;
}

const initialState: ViewState = {
  tab: 'twin',
  source: null,
  secondSource: null,
  overlayId: null,
  sheet: null,
  runToReject: null,
  isSigningOut: false,
};

function showSource(state: ViewState, tab: Tab, source: RecordingSource | null): ViewState {
  return { ...state, tab, source, secondSource: null, overlayId: null, sheet: null };
}

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    tabSelected(state, { payload }: PayloadAction<Tab>) {
      state.tab = payload;
    },
    recordingOpened: (state, { payload }: PayloadAction<RecordingSource>) =>
      showSource(state, state.tab === 'compare' ? 'compare' : 'twin', payload),
    liveOpened: (state) => showSource(state, 'twin', null),
    rejectionStarted(state, { payload }: PayloadAction<ServerRun>) {
      state.runToReject = payload;
      state.sheet = 'rejectRun';
    },
    secondRunChosen(state, { payload }: PayloadAction<RecordingSource>) {
      state.secondSource = payload;
      state.overlayId = 'secondRun';
      state.sheet = null;
    },
    overlayChosen(state, { payload }: PayloadAction<string>) {
      state.overlayId = payload;
    },
    signOutStarted(state) {
      state.isSigningOut = true;
    },
    sheetChanged(state, { payload }: PayloadAction<SheetName | null>) {
      state.sheet = payload;
    },
  },
});

export const {
  tabSelected,
  recordingOpened,
  liveOpened,
  rejectionStarted,
  secondRunChosen,
  overlayChosen,
  signOutStarted,
  sheetChanged,
} = viewSlice.actions;
