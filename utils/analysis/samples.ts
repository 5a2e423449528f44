import type { KeyEvent, TrackPoint } from '@/types/run';

import { calculateQuantile } from './statistics';

export const MIN_CONFIDENCE = 0.5;

/** No track is taken to be more precise than this, so noise-free data have no zero thresholds. */
const MIN_NOISE_M = 1e-6;
/** The median of |x| for a standard normal x. */
const NORMAL_ABSOLUTE_MEDIAN = 0.6745;
/** The share of the travel at each end that may be rest or noise. */
const MOVING_MARGIN_FRACTION = 0.02;

export type HeightPoint = Pick<TrackPoint, 'tMs' | 'z' | 'confidence'>;

/** A fall as parallel arrays. Times increase strictly, and depth increases downwards. */
export interface Samples {
  timesS: number[];
  depthsM: number[];
}

/** Both ends are inclusive. */
export interface IndexRange {
  start: number;
  end: number;
}

export function sliceSamples({ timesS, depthsM }: Samples, { start, end }: IndexRange): Samples {
  return { timesS: timesS.slice(start, end + 1), depthsM: depthsM.slice(start, end + 1) };
}

/** The confident points between entry and bottom. `points` are in time order. */
export function selectSamples(points: HeightPoint[], events: KeyEvent[]): Samples {
  const entryMs = events.find((event) => event.kind === 'enterLiquid')?.tMs ?? -Infinity;
  const bottomMs = events.find((event) => event.kind === 'bottom')?.tMs ?? Infinity;
  const samples: Samples = { timesS: [], depthsM: [] };
  let previousMs = -Infinity;
  for (const { tMs, z, confidence } of points) {
    if (
      confidence < MIN_CONFIDENCE ||
      tMs < entryMs ||
      tMs > bottomMs ||
      tMs <= previousMs ||
      !Number.isFinite(z)
    )
      continue;
    samples.timesS.push(tMs / 1000);
    samples.depthsM.push(-z);
    previousMs = tMs;
  }
  return samples;
}

/** A standard deviation from absolute residuals, some of which may be outliers. */
export function estimateDeviation(absoluteResidualsM: number[]): number {
  if (absoluteResidualsM.length === 0) return MIN_NOISE_M;
  return Math.max(calculateQuantile(absoluteResidualsM, 0.5) / NORMAL_ABSOLUTE_MEDIAN, MIN_NOISE_M);
}

/** Position noise in metres, from how far each sample lies off the line through its two neighbours. */
export function estimateWhiteNoise({ timesS, depthsM }: Samples): number {
  const residualsM: number[] = [];
  for (let index = 1; index < timesS.length - 1; index++) {
    const weight = (timesS[index] - timesS[index - 1]) / (timesS[index + 1] - timesS[index - 1]);
    const expectedM = depthsM[index - 1] + weight * (depthsM[index + 1] - depthsM[index - 1]);
    residualsM.push(Math.abs(depthsM[index] - expectedM) / Math.sqrt(1 + weight ** 2 + (1 - weight) ** 2));
  }
  return estimateDeviation(residualsM);
}

/** The largest descent, without the rest before the release and on the floor; null without a descent. */
export function findMovingRange({ depthsM }: Samples): IndexRange | null {
  let [shallowest, start, end] = [0, 0, 0];
  depthsM.forEach((depthM, index) => {
    if (depthM < depthsM[shallowest]) shallowest = index;
    if (depthM - depthsM[shallowest] > depthsM[end] - depthsM[start]) [start, end] = [shallowest, index];
  });
  if (start === end) return null;
  const marginM = MOVING_MARGIN_FRACTION * (depthsM[end] - depthsM[start]);
  const [topM, bottomM] = [depthsM[start] + marginM, depthsM[end] - marginM];
  end = depthsM.findIndex((depthM, index) => index > start && depthM >= bottomM);
  start = depthsM.findLastIndex((depthM, index) => index < end && depthM <= topM);
  return { start, end };
}
