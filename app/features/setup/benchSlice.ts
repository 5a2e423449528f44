import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { profileChanged } from '@/app/features/account/accountSlice';
import type { ScaleMarks } from '@/types/calibration';
import type { TrackingState } from '@/types/camera';
import type { Conditions } from '@/types/parameters';

export interface RunSetup {
  conditions: Conditions;
  roomId: string | null;
}

/** This phone's view of a calibration. It is located only while the camera still holds `anchorId`. */
export interface CalibratedBase {
  calibrationId: string;
  anchorId: string;
  /** The room that it was calibrated or restored for. */
  roomId: string | null;
  scaleMarks: ScaleMarks;
  /** At the moment that the scale marks were set. */
  trackingState: TrackingState;
}

/** Not persisted: an anchor does not outlive the app. */
interface BenchState {
  /** Values that the set-up form opens with, in place of the remembered ones. */
  draft: Conditions | null;
  setup: RunSetup | null;
  isTemperatureConfirmed: boolean;
  base: CalibratedBase | null;
}

const initialState: BenchState = { draft: null, setup: null, isTemperatureConfirmed: false, base: null };

/** Whether scale marks that were set for `a` still hold for `b`. Ball and temperature may differ. */
export function isSameColumn(a: Conditions, b: Conditions): boolean {
  return (
    a.params.liquidId === b.params.liquidId &&
    a.params.liquidHeightMm === b.params.liquidHeightMm &&
    a.params.cylinderInnerDiameterMm === b.params.cylinderInnerDiameterMm
  );
}

function applySetup(state: BenchState, setup: RunSetup): void {
  if (!state.setup || !isSameColumn(state.setup.conditions, setup.conditions)) state.base = null;
  state.setup = setup;
  state.draft = null;
}

export const benchSlice = createSlice({
  name: 'bench',
  initialState,
  reducers: {
    draftSet(state, action: PayloadAction<Conditions | null>) {
      state.draft = action.payload;
    },
    setupConfirmed(state, action: PayloadAction<RunSetup>) {
      applySetup(state, action.payload);
      state.isTemperatureConfirmed = true;
    },
    setupRepeated(state, action: PayloadAction<RunSetup>) {
      applySetup(state, action.payload);
      state.isTemperatureConfirmed = false;
    },
    baseCalibrated(state, action: PayloadAction<CalibratedBase>) {
      state.base = action.payload;
    },
    /** `setup` is null for an observer, who has no drop of their own to repeat. */
    baseRestored(state, action: PayloadAction<{ base: CalibratedBase; setup: RunSetup | null }>) {
      const { base, setup } = action.payload;
      if (state.setup?.roomId !== base.roomId) state.isTemperatureConfirmed = false;
      state.setup = setup;
      state.base = base;
    },
    setupMadeSolo(state) {
      if (state.setup) state.setup.roomId = null;
    },
    dropSaved(state) {
      state.isTemperatureConfirmed = false;
    },
  },
  extraReducers: (builder) => builder.addCase(profileChanged, () => initialState),
  selectors: { selectBench: (state) => state },
});

export const {
  draftSet,
  setupConfirmed,
  setupRepeated,
  baseCalibrated,
  baseRestored,
  setupMadeSolo,
  dropSaved,
} = benchSlice.actions;
export const { selectBench } = benchSlice.selectors;
