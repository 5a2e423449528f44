import { z } from 'zod';

import type { InstrumentUncertainties } from '@/types/analysis';

/** A micrometer, callipers, a ruler, nominal densities and a laboratory thermometer. */
export const DEFAULT_INSTRUMENT_UNCERTAINTIES: InstrumentUncertainties = {
  ballDiameterMm: 0.005,
  cylinderInnerDiameterMm: 0.2,
  liquidHeightMm: 0.5,
  ballDensityKgM3: 20,
  liquidDensityKgM3: 2,
  tempC: 0.2,
};

function createUncertaintySchema(max: number): z.ZodNumber {
  return z.number('required').min(0, 'outOfRange').max(max, 'outOfRange');
}

/** The messages are codes of `ConditionsErrorCode`. */
export const instrumentUncertaintiesSchema = z.object({
  ballDiameterMm: createUncertaintySchema(5),
  cylinderInnerDiameterMm: createUncertaintySchema(20),
  liquidHeightMm: createUncertaintySchema(50),
  ballDensityKgM3: createUncertaintySchema(2000),
  liquidDensityKgM3: createUncertaintySchema(500),
  tempC: createUncertaintySchema(10),
});
