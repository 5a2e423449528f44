import { type HeightPoint, selectSamples } from './samples';
import { fitLine } from './statistics';
import { MIN_WINDOW_POINT_COUNT, STEADY_TOLERANCE } from './steadyRange';

const MAX_POINT_COUNT = 120;
const MIN_POINT_COUNT = 4;
/** The estimate covers the latest points that span this much travel. */
const AVERAGING_TRAVEL_M = 0.03;

export interface LiveSpeed {
  /** Positive downwards, in m/s. */
  velocity: number;
  isSteady: boolean;
}

/** The current speed of a ball that is being tracked, in bounded time; null until it has four points. */
export function estimateLiveSpeed(points: HeightPoint[]): LiveSpeed | null {
  const { timesS, depthsM } = selectSamples(points.slice(-MAX_POINT_COUNT), []);
  const count = timesS.length;
  if (count < MIN_POINT_COUNT) return null;
  const travelStart = depthsM.findLastIndex((depthM) => depthM < depthsM[count - 1] - AVERAGING_TRAVEL_M);
  const start = Math.max(0, Math.min(travelStart, count - MIN_WINDOW_POINT_COUNT));
  const middle = (start + count) >> 1;
  const fitSlope = (from: number, to: number): number =>
    fitLine(timesS.slice(from, to), depthsM.slice(from, to)).slope;
  const velocity = fitSlope(start, count);
  const speedChange = Math.abs(fitSlope(middle, count) - fitSlope(start, middle));
  return {
    velocity,
    isSteady: count >= MIN_WINDOW_POINT_COUNT && speedChange < 2 * STEADY_TOLERANCE * velocity,
  };
}
