import { z } from 'zod';

import type { Conditions } from '@/types/parameters';

import { getLiquidDensity } from './liquids';

/** The `message` of every issue that these schemas report; the screens translate it. */
export type ConditionsErrorCode =
  | 'required'
  | 'mustBePositive'
  | 'outOfRange'
  | 'tempOutOfRange'
  | 'ballWillNotSink'
  | 'ballTooLarge'
  | 'liquidTooShallow'
  | 'nameTooLong';

export const CONDITION_LIMITS = {
  minTempC: 0,
  maxTempC: 80,
  maxBallDiameterMm: 100,
  maxCylinderInnerDiameterMm: 1000,
  maxLiquidHeightMm: 5000,
  maxDensityKgM3: 25_000,
  maxViscosityPaS: 100_000,
  maxTempCoeff: 30_000,
  maxThermalExpansionPerK: 0.01,
  maxRefractiveIndex: 2,
  maxNameLength: 80,
} as const;

function createPositiveSchema(max: number): z.ZodNumber {
  return z.number('required').positive('mustBePositive').max(max, 'outOfRange');
}

function createRangeSchema(min: number, max: number, code: ConditionsErrorCode = 'outOfRange'): z.ZodNumber {
  return z.number('required').min(min, code).max(max, code);
}

const temperatureSchema = createRangeSchema(
  CONDITION_LIMITS.minTempC,
  CONDITION_LIMITS.maxTempC,
  'tempOutOfRange',
);

export const liquidSchema = z.object({
  name: z.string().max(CONDITION_LIMITS.maxNameLength, 'nameTooLong'),
  densityKgM3: createPositiveSchema(CONDITION_LIMITS.maxDensityKgM3),
  viscosityPaS: createPositiveSchema(CONDITION_LIMITS.maxViscosityPaS).nullable(),
  tempCoeff: createRangeSchema(0, CONDITION_LIMITS.maxTempCoeff).nullable(),
  refTempC: temperatureSchema,
  thermalExpansionPerK: createRangeSchema(0, CONDITION_LIMITS.maxThermalExpansionPerK),
  refractiveIndex: createRangeSchema(1, CONDITION_LIMITS.maxRefractiveIndex),
});

const runParametersSchema = z.object({
  liquidId: z.string().nullable(),
  tempC: temperatureSchema,
  ballDiameterMm: createPositiveSchema(CONDITION_LIMITS.maxBallDiameterMm),
  ballDensityKgM3: createPositiveSchema(CONDITION_LIMITS.maxDensityKgM3),
  cylinderInnerDiameterMm: createPositiveSchema(CONDITION_LIMITS.maxCylinderInnerDiameterMm),
  liquidHeightMm: createPositiveSchema(CONDITION_LIMITS.maxLiquidHeightMm),
});

export const conditionsSchema = z
  .object({ params: runParametersSchema, liquid: liquidSchema })
  .superRefine(({ params, liquid }, context) => {
    const addIssue = (field: keyof typeof params, code: ConditionsErrorCode): void =>
      context.addIssue({ code: 'custom', path: ['params', field], message: code });
    if (params.ballDensityKgM3 <= getLiquidDensity(liquid, params.tempC))
      addIssue('ballDensityKgM3', 'ballWillNotSink');
    if (params.ballDiameterMm >= params.cylinderInnerDiameterMm) addIssue('ballDiameterMm', 'ballTooLarge');
    if (params.liquidHeightMm <= params.ballDiameterMm) addIssue('liquidHeightMm', 'liquidTooShallow');
  });

/** Empty for valid conditions. `path` is dotted, such as `params.tempC`. */
export function validateConditions(conditions: Conditions): { path: string; code: ConditionsErrorCode }[] {
  const issues = conditionsSchema.safeParse(conditions).error?.issues ?? [];
  return issues.map((issue) => ({ path: issue.path.join('.'), code: issue.message as ConditionsErrorCode }));
}
