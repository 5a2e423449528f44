import type { AnalysisWarning } from '@/types/analysis';
import type { Conditions, RunParameters } from '@/types/parameters';

import { getLiquidDensity } from './liquids';

export const GRAVITY_M_S2 = 9.81;
export const LADENBURG_COEFFICIENT = 2.4;

const MAX_STOKES_REYNOLDS = 1;
const MAX_SMALL_DIAMETER_RATIO = 0.2;

/** d/D. */
export function getDiameterRatio(params: RunParameters): number {
  return params.ballDiameterMm / params.cylinderInnerDiameterMm;
}

/** Ladenburg's k = 1 + 2.4·d/D. */
export function calculateWallCorrection(params: RunParameters): number {
  return 1 + LADENBURG_COEFFICIENT * getDiameterRatio(params);
}

/** (ρs − ρf)·g·d²/18 in Pa·m. At terminal velocity it equals η·v times the drag factor. */
export function calculateStokesProduct({ params, liquid }: Conditions): number {
  const densityDifference = params.ballDensityKgM3 - getLiquidDensity(liquid, params.tempC);
  return (densityDifference * GRAVITY_M_S2 * (params.ballDiameterMm / 1000) ** 2) / 18;
}

/** Stokes' law with Ladenburg's correction, in Pa·s, for a `velocity` in m/s. */
export function calculateViscosity(conditions: Conditions, velocity: number): number {
  return calculateStokesProduct(conditions) / (velocity * calculateWallCorrection(conditions.params));
}

/** The inverse of `calculateViscosity`, in m/s. */
export function calculateTerminalVelocity(conditions: Conditions, viscosityPaS: number): number {
  return calculateStokesProduct(conditions) / (viscosityPaS * calculateWallCorrection(conditions.params));
}

/** Re = ρf·v·d/η. */
export function calculateReynolds(
  { params, liquid }: Conditions,
  velocity: number,
  viscosityPaS: number,
): number {
  return (getLiquidDensity(liquid, params.tempC) * velocity * (params.ballDiameterMm / 1000)) / viscosityPaS;
}

export function getModelWarnings(params: RunParameters, reynolds: number): AnalysisWarning[] {
  const warnings: AnalysisWarning[] = [];
  if (reynolds > MAX_STOKES_REYNOLDS) warnings.push('stokesAssumptionWeak');
  if (getDiameterRatio(params) > MAX_SMALL_DIAMETER_RATIO) warnings.push('wallEffectLarge');
  return warnings;
}
