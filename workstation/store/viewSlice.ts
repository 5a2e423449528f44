import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const TABS = ['twin', 'compare', 'classResults', 'video'] as const;
export type Tab = (typeof TABS)[number];

/** A run of the server's archive, or one that a paired phone sent. */
export type RecordingSource =
  { kind: 'archive'; runId: string } | { kind: 'sent'; workstationId: string; replayId: string };

export type SheetName =
  'openRun' | 'overlayRun' | 'pairing' | 'followRoom' | 'menu' | 'display' | 'shortcuts';

interface ViewState {
  tab: Tab;
  /** Null shows the live twin. */
  source: RecordingSource | null;
  /** The run that can be overlaid on `source`. */
  secondSource: RecordingSource | null;
  /** `builtIn`, `secondRun`, the id of an attached reference, or `none`; null until the user chooses. */
  overlayId: string | null;
  sheet: SheetName | null;
  isSigningOut: boolean;
}

const initialState: ViewState = {
  tab: 'twin',
  source: null,
  secondSource: null,
  overlayId: null,
  sheet: null,
  isSigningOut: false,
};

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    tabSelected(state, { payload }: PayloadAction<Tab>) {
      state.tab = payload;
    },
    recordingOpened: (state, { payload }: PayloadAction<RecordingSource>): ViewState => ({
      ...initialState,
      tab: state.tab === 'compare' ? 'compare' : 'twin',
      source: payload,
    }),
    liveOpened: () => initialState,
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
  secondRunChosen,
  overlayChosen,
  signOutStarted,
  sheetChanged,
} = viewSlice.actions;
