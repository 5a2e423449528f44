import getStudentQuantile from '@stdlib/stats-base-dists-t-quantile';

import type { Estimate } from '@/types/series';
import { convertToKelvin, getInverseTemperatureOffset } from '@/utils/physics/liquids';

import { calculateMean, calculateSampleDeviation, expandUncertainty, fitLine } from './statistics';

const GAS_CONSTANT_J_MOL_K = 8.314462618;
const OUTLIER_SIGNIFICANCE = 0.05;

/** `sharedUncertainty` is relative. It is common to all runs, so it does not shrink with their number. */
function createEstimate(
  value: number,
  standardError: number,
  degreesOfFreedom: number,
  sharedUncertainty = 0,
): Estimate {
  return {
    value,
    standardError,
    halfWidth: expandUncertainty(standardError, degreesOfFreedom, sharedUncertainty * value),
  };
}

/** The mean of at least two values. */
export function averageRepeats(values: number[], sharedUncertainty: number): Estimate {
  const standardError = calculateSampleDeviation(values) / Math.sqrt(values.length);
  return createEstimate(calculateMean(values), standardError, values.length - 1, sharedUncertainty);
}

/** The values that Grubbs' two-sided test rejects, applied until it rejects none. */
export function findOutliers(values: number[]): number[] {
  const count = values.length;
  if (count < 3) return [];
  const mean = calculateMean(values);
  const farthest = values.reduce((best, value) =>
    Math.abs(value - mean) > Math.abs(best - mean) ? value : best,
  );
  const quantile = getStudentQuantile(1 - OUTLIER_SIGNIFICANCE / (2 * count), count - 2);
  const criticalValue = ((count - 1) / Math.sqrt(count)) * (quantile / Math.sqrt(count - 2 + quantile ** 2));
  if (Math.abs(farthest - mean) <= criticalValue * calculateSampleDeviation(values)) return [];
  return [farthest, ...findOutliers(values.filter((value) => value !== farthest))];
}

export interface Extrapolation {
  viscosityPaS: Estimate;
  /** c in 1/η₀ = (1 − c·d/D)/η; theory gives 2.10. */
  wallCoefficient: Estimate;
}

/** Regresses 1/η₀ on d/D, because the reciprocal of the drag factor is nearly linear in it. */
export function extrapolateToZeroRatio(
  diameterRatios: number[],
  uncorrectedViscositiesPaS: number[],
  sharedUncertainty: number,
): Extrapolation {
  const { slope, intercept, slopeError, interceptError } = fitLine(
    diameterRatios,
    uncorrectedViscositiesPaS.map((value) => 1 / value),
  );
  const coefficient = -slope / intercept;
  const covariance = -calculateMean(diameterRatios) * slopeError ** 2;
  const coefficientError =
    Math.sqrt(slopeError ** 2 + (coefficient * interceptError) ** 2 + 2 * coefficient * covariance) /
    intercept;
  const degreesOfFreedom = diameterRatios.length - 2;
  return {
    viscosityPaS: createEstimate(
      1 / intercept,
      interceptError / intercept ** 2,
      degreesOfFreedom,
      sharedUncertainty,
    ),
    wallCoefficient: createEstimate(coefficient, coefficientError, degreesOfFreedom),
  };
}

export interface ArrheniusFit {
  refTempC: number;
  /** At `refTempC`. */
  viscosityPaS: Estimate;
  /** B, in kelvin. */
  tempCoeff: Estimate;
  activationEnergyJMol: number;
  /** Of ln η, one for each run; a curved pattern means that a single B does not describe the liquid. */
  residuals: number[];
}

/** Regresses ln η on 1/T − 1/Tref. A thermometer that is off by `tempUncertaintyK` shifts the whole curve. */
export function fitArrhenius(
  temperaturesC: number[],
  viscositiesPaS: number[],
  refTempC: number,
  sharedUncertainty: number,
  tempUncertaintyK = 0,
): ArrheniusFit {
  const offsets = temperaturesC.map((tempC) => getInverseTemperatureOffset(tempC, refTempC));
  const { slope, intercept, slopeError, interceptError, residuals } = fitLine(
    offsets,
    viscositiesPaS.map(Math.log),
  );
  const viscosityPaS = Math.exp(intercept);
  const degreesOfFreedom = offsets.length - 2;
  const thermometerUncertainty = (slope * tempUncertaintyK) / convertToKelvin(refTempC) ** 2;
  return {
    refTempC,
    viscosityPaS: createEstimate(
      viscosityPaS,
      viscosityPaS * interceptError,
      degreesOfFreedom,
      Math.hypot(sharedUncertainty, thermometerUncertainty),
    ),
    tempCoeff: createEstimate(slope, slopeError, degreesOfFreedom),
    activationEnergyJMol: slope * GAS_CONSTANT_J_MOL_K,
    residuals,
  };
}
