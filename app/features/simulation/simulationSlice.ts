import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { profileChanged } from '@/app/features/account/accountSlice';
import type { FallSimulation } from '@/types/analysis';
import type { Conditions, Liquid } from '@/types/parameters';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { validateConditions } from '@/utils/physics/conditionsSchema';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';
import { simulateFall } from '@/utils/physics/simulation';

import type { ParameterField } from './parameterControls';

const FITTED_DURATION_MS = 5000;

/** A multiple of real time, or `fit` for whatever multiple plays the fall in five seconds. */
export type PlaybackSpeed = number | 'fit';

/** `start` is the acceleration, which is usually a small part of the `whole` fall. */
export type ChartRange = 'start' | 'whole';

interface SimulationState {
  conditions: Conditions;
  pinnedConditions: Conditions | null;
  playbackSpeed: PlaybackSpeed;
  chartRange: ChartRange;
  /** Whether `conditions` changed since they were opened or last saved to the archive. */
  isDirty: boolean;
}

const initialState: SimulationState = {
  conditions: {
    params: {
      liquidId: 'glycerol_100',
      tempC: 20,
      ballDiameterMm: 5,
      ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel,
      cylinderInnerDiameterMm: 40,
      liquidHeightMm: 250,
    },
    liquid: BUILT_IN_LIQUIDS.glycerol_100,
  },
  pinnedConditions: null,
  playbackSpeed: 1,
  chartRange: 'start',
  isDirty: false,
};

/** Shared by the Simulation screen and its AR view. */
export const simulationSlice = createSlice({
  name: 'simulation',
  initialState,
  reducers: {
    simulationOpened: (_state, { payload }: PayloadAction<Conditions>) => ({
      ...initialState,
      conditions: payload,
    }),
    conditionsReplaced(state, { payload }: PayloadAction<Conditions>) {
      state.conditions = payload;
      state.isDirty = true;
    },
    parameterChanged(state, { payload }: PayloadAction<{ field: ParameterField; value: number }>) {
      state.conditions.params[payload.field] = payload.value;
      state.isDirty = true;
    },
    liquidCustomised(state, { payload }: PayloadAction<Partial<Liquid>>) {
      state.conditions.params.liquidId = null;
      Object.assign(state.conditions.liquid, payload, { name: '' });
      state.isDirty = true;
    },
    pinChanged(state, { payload }: PayloadAction<Conditions | null>) {
      state.pinnedConditions = payload;
    },
    playbackSpeedChanged(state, { payload }: PayloadAction<PlaybackSpeed>) {
      state.playbackSpeed = payload;
    },
    chartRangeChanged(state, { payload }: PayloadAction<ChartRange>) {
      state.chartRange = payload;
    },
    dirtyFlagChanged(state, { payload }: PayloadAction<boolean>) {
      state.isDirty = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(profileChanged, () => initialState),
  selectors: {
    selectConditions: (state) => state.conditions,
    selectPinnedConditions: (state) => state.pinnedConditions,
    selectPlaybackSpeed: (state) => state.playbackSpeed,
    selectChartRange: (state) => state.chartRange,
    selectIsDirty: (state) => state.isDirty,
  },
});

export const {
  simulationOpened,
  conditionsReplaced,
  parameterChanged,
  liquidCustomised,
  pinChanged,
  playbackSpeedChanged,
  chartRangeChanged,
  dirtyFlagChanged,
} = simulationSlice.actions;

export const {
  selectConditions,
  selectPinnedConditions,
  selectPlaybackSpeed,
  selectChartRange,
  selectIsDirty,
} = simulationSlice.selectors;

export const selectValidationIssues = createSelector([selectConditions], validateConditions);

/** Null while the conditions are invalid or the liquid's viscosity is unknown. */
export const selectFall = createSelector([selectConditions, selectValidationIssues], (conditions, issues) =>
  issues.length === 0 ? simulateFall(conditions) : null,
);

export const selectPinnedFall = createSelector(
  [selectPinnedConditions],
  (conditions): FallSimulation | null => conditions && simulateFall(conditions),
);

/** Simulated milliseconds per real millisecond. */
export const selectPlaybackRate = createSelector([selectPlaybackSpeed, selectFall], (speed, fall) =>
  speed === 'fit' ? (fall?.durationMs ?? FITTED_DURATION_MS) / FITTED_DURATION_MS : speed,
);
