import type { TerminalFit, TimeWindow } from '@/types/analysis';
import type { KeyEvent } from '@/types/run';

import { calculateLocalSlopes } from './localSlopes';
import { removeOutliers } from './outliers';
import {
  findMovingRange,
  type HeightPoint,
  type IndexRange,
  type Samples,
  selectSamples,
  sliceSamples,
} from './samples';
import { calculateMean, fitLine, sumInQuadrature } from './statistics';
import {
  findLongestSteadyRange,
  getSignificantAcceleration,
  hasMinimumSize,
  isAcceleratingThroughout,
  isSteady,
  MIN_WINDOW_POINT_COUNT,
} from './steadyRange';

const ERROR_BLOCK_COUNT = 8;
export const FIT_DEGREES_OF_FREEDOM = ERROR_BLOCK_COUNT - 2;

/** A change of speed across the window, as a fraction of the speed, above which a warning is added. */
const MAX_RELATIVE_DRIFT = 0.025;
/** Below this ratio of travel to residual, the slope is noise and no fall. */
const MIN_TRAVEL_TO_RESIDUAL_RATIO = 10;
/** Absorbs the rounding of times between milliseconds and seconds. */
const TIME_TOLERANCE_MS = 1e-6;

export interface TerminalFitOptions {
  events?: KeyEvent[];
  /** The user's window; without one, the longest steady span is used. */
  window?: TimeWindow | null;
}

function findWindowRange(samples: Samples, { startMs, endMs }: TimeWindow): IndexRange | null {
  const start = samples.timesS.findIndex((timeS) => timeS * 1000 >= startMs - TIME_TOLERANCE_MS);
  const end = samples.timesS.findLastIndex((timeS) => timeS * 1000 <= endMs + TIME_TOLERANCE_MS);
  return start >= 0 && hasMinimumSize(samples, { start, end }) ? { start, end } : null;
}

/** The slope's standard error from block means, which stays valid when the residuals are correlated. */
function estimateBlockSlopeError({ timesS, depthsM }: Samples): number {
  const getBlockStart = (block: number): number => Math.round((block * timesS.length) / ERROR_BLOCK_COUNT);
  const averageBlocks = (values: number[]): number[] =>
    Array.from({ length: ERROR_BLOCK_COUNT }, (_, block) =>
      calculateMean(values.slice(getBlockStart(block), getBlockStart(block + 1))),
    );
  return fitLine(averageBlocks(timesS), averageBlocks(depthsM)).slopeError;
}

/** The slope of z(t) over the terminal window; null means "Insufficient steady data". */
export function fitTerminalVelocity(
  points: HeightPoint[],
  { events = [], window = null }: TerminalFitOptions = {},
): TerminalFit | null {
  const samples = removeOutliers(selectSamples(points, events));
  const movingRange = findMovingRange(samples);
  if (movingRange === null || samples.timesS.length < MIN_WINDOW_POINT_COUNT) return null;

  const velocities = calculateLocalSlopes(samples, movingRange);
  const range = window
    ? findWindowRange(samples, window)
    : findLongestSteadyRange(samples, velocities, movingRange);
  if (range === null) return null;

  const windowSamples = sliceSamples(samples, range);
  const { slope, slopeError, residuals } = fitLine(windowSamples.timesS, windowSamples.depthsM);
  const [startS, endS] = [samples.timesS[range.start], samples.timesS[range.end]];
  const residualRmsM = sumInQuadrature(residuals) / Math.sqrt(residuals.length);
  if (slope * (endS - startS) <= MIN_TRAVEL_TO_RESIDUAL_RATIO * residualRmsM) return null;

  const fallRange = { start: Math.min(movingRange.start, range.start), end: range.end };
  const isAccelerating = isAcceleratingThroughout(samples, fallRange, slope);
  if (isAccelerating && !window) return null;

  const speedChange = Math.abs(getSignificantAcceleration(samples, range)) * (endS - startS);
  return {
    windowStartMs: startS * 1000,
    windowEndMs: endS * 1000,
    pointCount: residuals.length,
    residualRmsM,
    vTerminal: slope,
    // A speed that drifts is taken as uniformly distributed over its range.
    standardError: Math.max(slopeError, estimateBlockSlopeError(windowSamples), speedChange / Math.sqrt(12)),
    isSteady: !isAccelerating && isSteady(velocities.slice(range.start, range.end + 1)),
    hasDrift: speedChange > MAX_RELATIVE_DRIFT * slope,
  };
}
