import { saveSimulation } from '@/app/features/library/presetThunks';
import type { AppThunk } from '@/app/store/types';

import { dirtyFlagChanged, selectConditions, selectFall, selectIsDirty } from './simulationSlice';

/** Saves the current simulation to the archive; resolves to false when it has no result to save. */
export function archiveSimulation(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    const fall = selectFall(getState());
    if (!fall) return false;

    const resultSummary = { vTerminal: fall.vTerminal, re: fall.reynolds };
    // Cleared before the write, so that leaving the screen meanwhile does not save a duplicate.
    dispatch(dirtyFlagChanged(false));
    try {
      await dispatch(saveSimulation({ ...selectConditions(getState()), resultSummary }));
    } catch (error) {
      dispatch(dirtyFlagChanged(true));
      throw error;
    }
    return true;
  };
}

export function archiveSimulationIfDirty(): AppThunk<boolean> {
  return async (dispatch, getState) => selectIsDirty(getState()) && dispatch(archiveSimulation());
}
