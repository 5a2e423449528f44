import type { KeyEvent, TrackPoint } from '@/types/run';

import { calculateQuantile } from './statistics';

export const MIN_CONFIDENCE = 0.5;

/** No track is taken to be more precise than this, so noise-free data have no zero thresholds. */
const MIN_NOISE_M = 1e-6;
/** The 80 % quantile of |x| for a standard normal x. */
const NORMAL_ABSOLUTE_QUANTILE = 1.2816;
const NEIGHBOURHOOD_SIZE = 15;
const OUTLIER_NOISE_MULTIPLE = 6;
const OUTLIER_MEDIAN_DEVIATION_MULTIPLE = 9;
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

/** A standard deviation from absolute residuals, of which a fifth may be outliers. */
export function estimateDeviation(absoluteResidualsM: number[]): number {
  if (absoluteResidualsM.length === 0) return MIN_NOISE_M;
  return Math.max(calculateQuantile(absoluteResidualsM, 0.8) / NORMAL_ABSOLUTE_QUANTILE, MIN_NOISE_M);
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

/** Drops samples that lie far off a median line through their neighbours, such as a false detection. */
export function removeOutliers(samples: Samples): Samples {
  const { timesS, depthsM } = samples;
  const size = Math.min(NEIGHBOURHOOD_SIZE, timesS.length);
  if (size < 5) return samples;
  const noiseLimitM = OUTLIER_NOISE_MULTIPLE * estimateWhiteNoise(samples);
  const stepVelocities = Float64Array.from(
    timesS.slice(1),
    (timeS, index) => (depthsM[index + 1] - depthsM[index]) / (timeS - timesS[index]),
  );
  const offsetsM = new Float64Array(size);
  const middle = size >> 1;

  const isInlier = timesS.map((timeS, index) => {
    const start = Math.max(0, Math.min(index - middle, timesS.length - size));
    const velocity = stepVelocities.slice(start, start + size - 1).sort()[middle];
    for (let step = 0; step < size; step++) {
      offsetsM[step] = depthsM[start + step] - depthsM[index] - velocity * (timesS[start + step] - timeS);
    }
    const medianM = offsetsM.sort()[middle];
    if (Math.abs(medianM) <= noiseLimitM) return true;
    const medianDeviationM = offsetsM.map((offsetM) => Math.abs(offsetM - medianM)).sort()[middle];
    return Math.abs(medianM) <= OUTLIER_MEDIAN_DEVIATION_MULTIPLE * medianDeviationM;
  });
  return {
    timesS: timesS.filter((_, index) => isInlier[index]),
    depthsM: depthsM.filter((_, index) => isInlier[index]),
  };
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
