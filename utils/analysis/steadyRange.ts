import { type IndexRange, type Samples, sliceSamples } from './samples';
import { calculateMean, fitCurvature } from './statistics';

export const MIN_WINDOW_POINT_COUNT = 10;
export const MIN_WINDOW_TRAVEL_M = 0.005;
export const STEADY_TOLERANCE = 0.03;

/** Spans start and end on the boundaries of this many blocks, which bounds the quadratic search. */
const MAX_BLOCK_COUNT = 200;
/** A ball counts as accelerating when its acceleration, over the time it has fallen, adds this share of its speed. */
const MAX_RELATIVE_SPEED_GAIN = 0.1;
const SIGNIFICANT_ERROR_MULTIPLE = 3;

interface Block extends IndexRange {
  min: number;
  max: number;
  sum: number;
}

function isWithinTolerance(min: number, max: number, mean: number): boolean {
  return min > (1 - STEADY_TOLERANCE) * mean && max < (1 + STEADY_TOLERANCE) * mean;
}

export function isSteady(velocities: number[]): boolean {
  const mean = calculateMean(velocities);
  return velocities.every((velocity) => isWithinTolerance(velocity, velocity, mean));
}

export function hasMinimumSize({ depthsM }: Samples, { start, end }: IndexRange): boolean {
  return end - start + 1 >= MIN_WINDOW_POINT_COUNT && depthsM[end] - depthsM[start] >= MIN_WINDOW_TRAVEL_M;
}

/** Blocks are sized by the moving samples, so that a long rest does not coarsen the search. */
function splitIntoBlocks(velocities: number[], movingRange: IndexRange): Block[] {
  const movingCount = movingRange.end - movingRange.start + 1;
  const blockSize = Math.ceil(movingCount / MAX_BLOCK_COUNT);
  const lastIndex = Math.min(velocities.length - 1, movingRange.end + movingCount);
  const blocks: Block[] = [];
  for (let start = Math.max(0, movingRange.start - movingCount); start <= lastIndex; start += blockSize) {
    const values = velocities.slice(start, start + blockSize);
    const sum = calculateMean(values) * values.length;
    blocks.push({
      start,
      end: start + values.length - 1,
      min: Math.min(...values),
      max: Math.max(...values),
      sum,
    });
  }
  return blocks;
}

/** The span of longest duration whose `velocities` stay within the tolerance of their mean. */
export function findLongestSteadyRange(
  samples: Samples,
  velocities: number[],
  movingRange: IndexRange,
): IndexRange | null {
  const blocks = splitIntoBlocks(velocities, movingRange);
  let longest: IndexRange | null = null;
  let longestDurationS = 0;
  for (let firstBlockIndex = 0; firstBlockIndex < blocks.length; firstBlockIndex++) {
    const { start } = blocks[firstBlockIndex];
    if (samples.timesS[samples.timesS.length - 1] - samples.timesS[start] <= longestDurationS) break;
    let [min, max, sum] = [Infinity, -Infinity, 0];
    for (let lastBlockIndex = firstBlockIndex; lastBlockIndex < blocks.length; lastBlockIndex++) {
      const block = blocks[lastBlockIndex];
      min = Math.min(min, block.min);
      max = Math.max(max, block.max);
      sum += block.sum;
      if (!isWithinTolerance(min, max, (min + max) / 2)) break;
      const durationS = samples.timesS[block.end] - samples.timesS[start];
      if (durationS <= longestDurationS || !isWithinTolerance(min, max, sum / (block.end - start + 1)))
        continue;
      if (!hasMinimumSize(samples, { start, end: block.end })) continue;
      longest = { start, end: block.end };
      longestDurationS = durationS;
    }
  }
  return longest;
}

/** The acceleration over `range` in m/s², with its standard error. */
function fitAcceleration(samples: Samples, range: IndexRange): { curvature: number; error: number } {
  const { timesS, depthsM } = sliceSamples(samples, range);
  return fitCurvature(timesS, depthsM);
}

/** The acceleration over `range` in m/s²; 0 when the noise could explain it. */
export function getSignificantAcceleration(samples: Samples, range: IndexRange): number {
  const { curvature, error } = fitAcceleration(samples, range);
  return Math.abs(curvature) > SIGNIFICANT_ERROR_MULTIPLE * error ? curvature : 0;
}

/** Whether the ball gains speed both over `fallRange` as a whole and at its end, where it has `velocity`. */
export function isAcceleratingThroughout(samples: Samples, fallRange: IndexRange, velocity: number): boolean {
  const { start, end } = fallRange;
  const maxAcceleration =
    (MAX_RELATIVE_SPEED_GAIN * velocity) / (samples.timesS[end] - samples.timesS[start]);
  if (getSignificantAcceleration(samples, fallRange) <= maxAcceleration) return false;

  // The end is the last quarter, or as much more as the noise requires.
  for (
    let length = Math.max(MIN_WINDOW_POINT_COUNT, (end - start) >> 2);
    length < end - start;
    length = Math.ceil(1.25 * length)
  ) {
    const { curvature, error } = fitAcceleration(samples, { start: end - length, end });
    const isDecisive =
      SIGNIFICANT_ERROR_MULTIPLE * error < Math.max(maxAcceleration, Math.abs(curvature - maxAcceleration));
    if (isDecisive) return curvature > maxAcceleration;
  }
  return true;
}
