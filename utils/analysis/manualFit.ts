import type { TerminalFit } from '@/types/analysis';
import type { TrackPoint } from '@/types/run';

import { MIN_WINDOW_TRAVEL_M } from './steadyRange';

/** Standard uncertainty of a position that the user marks on a video frame. */
const MARK_UNCERTAINTY_M = 0.0005;

/** The mean speed between two marked points, in time order; null unless the ball descends between them. */
export function fitManualTiming(start: TrackPoint, end: TrackPoint): TerminalFit | null {
  const travelM = start.z - end.z;
  const durationS = (end.tMs - start.tMs) / 1000;
  if (durationS <= 0 || travelM < MIN_WINDOW_TRAVEL_M) return null;
  return {
    windowStartMs: start.tMs,
    windowEndMs: end.tMs,
    pointCount: 2,
    residualRmsM: 0,
    vTerminal: travelM / durationS,
    standardError: (Math.SQRT2 * MARK_UNCERTAINTY_M) / durationS,
    isSteady: true,
    hasDrift: false,
  };
}
