import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk } from '@/app/store/types';
import type { Conditions } from '@/types/parameters';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { type RunSetup, setupConfirmed } from './benchSlice';

/** A common teaching set-up, with a fall of about four seconds. */
export const DEFAULT_CONDITIONS: Conditions = {
  liquid: BUILT_IN_LIQUIDS.castor_oil,
  params: {
    liquidId: 'castor_oil',
    tempC: 20,
    ballDiameterMm: 4.5,
    ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel,
    cylinderInnerDiameterMm: 40,
    liquidHeightMm: 250,
  },
};

export const lastConditionsRecord = definePersistedRecord<Conditions>({
  name: 'lastConditions',
  version: 1,
  scope: 'profile',
  schema: conditionsSchema,
});

/** A failure to remember the values does not stop the run, which keeps its own copy. */
export function confirmSetup(setup: RunSetup): AppThunk {
  return async (dispatch, _getState, { crashReporter }) => {
    dispatch(setupConfirmed(setup));
    await dispatch(lastConditionsRecord.save(setup.conditions)).catch((error: unknown) =>
      crashReporter.reportError(error),
    );
  };
}
