import type { DefaultValues } from 'react-hook-form';

import { definePersistedRecord } from '@/app/store/persistedRecord';
import type { AppThunk } from '@/app/store/types';
import type { Conditions } from '@/types/parameters';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { type RunSetup, setupConfirmed } from './benchSlice';

/** Nothing that the user must measure is prefilled: an unnoticed default would scale the result. */
export const FIRST_CONDITIONS: DefaultValues<Conditions> = {
  liquid: BUILT_IN_LIQUIDS.castor_oil,
  params: { liquidId: 'castor_oil', ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel },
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
