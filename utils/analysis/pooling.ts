import type { Conditions } from '@/types/parameters';
import type { Run } from '@/types/run';
import type { AnalysedRun, SeriesKind, PoolingErrorCode } from '@/types/series';
import { getLiquidDensity, isBuiltInLiquidId } from '@/utils/physics/liquids';
import { getDiameterRatio } from '@/utils/physics/stokes';

export const SERIES_KINDS: SeriesKind[] = ['repeats', 'diameters', 'temperatures'];

const POOLING_LIMITS = {
  maxTemperatureSpreadK: 1,
  /** Beyond it, 1/η₀ is no longer linear in d/D. */
  maxExtrapolatedRatio: 0.15,
  minDistinctCount: 3,
};

/** Measurements of the same ball, tube or liquid differ by at most this fraction. */
const SAME_VALUE_TOLERANCE = 0.02;
/** Above the thermal expansion of any common liquid. */
const MAX_EXPANSION_PER_K = 0.001;
/** Up to this d/D, Ladenburg's correction is within 2 %, so a change of ball does not bend a temperature curve. */
const MAX_UNBIASED_RATIO = 0.1;

export function isPoolable(run: Run): run is AnalysedRun {
  return run.analysis !== null && run.state !== 'rejected';
}

function getSpread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function isConstant(values: number[], tolerance = SAME_VALUE_TOLERANCE): boolean {
  return getSpread(values) <= tolerance * Math.max(...values);
}

/** How many of `values` lie more than `minGap` apart. */
function countDistinct(values: number[], minGap: number): number {
  const ascending = [...values].sort((first, second) => first - second);
  return ascending.reduce(
    (distinct, value) => (value - distinct[distinct.length - 1] > minGap ? [...distinct, value] : distinct),
    ascending.slice(0, 1),
  ).length;
}

/** Presets of different users have different ids, so a custom liquid is known by its name. */
function getLiquidKey({ params, liquid }: Conditions): string {
  return isBuiltInLiquidId(params.liquidId) ? params.liquidId : liquid.name.trim().toLowerCase();
}

function hasOneLiquid(runs: Conditions[], temperatureSpreadK: number): boolean {
  const densities = runs.map(({ liquid, params }) => getLiquidDensity(liquid, params.tempC));
  return (
    new Set(runs.map(getLiquidKey)).size === 1 &&
    isConstant(densities, SAME_VALUE_TOLERANCE + MAX_EXPANSION_PER_K * temperatureSpreadK)
  );
}

/** Null when `runs` form a series of `kind`. */
export function findPoolingError(kind: SeriesKind, runs: AnalysedRun[]): PoolingErrorCode | null {
  const { maxTemperatureSpreadK, maxExtrapolatedRatio, minDistinctCount } = POOLING_LIMITS;
  if (runs.length < 2) return 'tooFewRuns';
  const temperaturesC = runs.map(({ params }) => params.tempC);
  const ratios = runs.map(({ params }) => getDiameterRatio(params));
  if (!hasOneLiquid(runs, getSpread(temperaturesC))) return 'differentLiquids';

  if (kind === 'temperatures') {
    if (countDistinct(temperaturesC, maxTemperatureSpreadK) < minDistinctCount) return 'tooFewTemperatures';
    return isConstant(ratios) || Math.max(...ratios) <= MAX_UNBIASED_RATIO ? null : 'differentBalls';
  }
  if (getSpread(temperaturesC) > maxTemperatureSpreadK) return 'differentTemperatures';
  if (kind === 'repeats') {
    return isConstant(ratios) && isConstant(runs.map(({ params }) => params.ballDensityKgM3))
      ? null
      : 'differentBalls';
  }
  if (countDistinct(ratios.map(Math.log), SAME_VALUE_TOLERANCE) < minDistinctCount) return 'tooFewDiameters';
  if (Math.max(...ratios) > maxExtrapolatedRatio) return 'ballTooLarge';
  return runs.some(({ analysis }) => analysis.warnings.includes('stokesAssumptionWeak'))
    ? 'reynoldsTooHigh'
    : null;
}

/** The kind that `runs` form, or the one that they come closest to. */
export function suggestSeriesKind(runs: AnalysedRun[]): SeriesKind {
  const errorCodes = SERIES_KINDS.map((kind) => findPoolingError(kind, runs));
  if (errorCodes.includes(null)) return SERIES_KINDS[errorCodes.indexOf(null)];
  return errorCodes.includes('ballTooLarge') || errorCodes.includes('reynoldsTooHigh')
    ? 'diameters'
    : 'repeats';
}
