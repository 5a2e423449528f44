import { bisector, range, tickStep } from 'd3-array';

import type { Vector3 } from '@/types/geometry';
import { addVectors, scaleVector, subtractVectors } from '@/utils/geometry/vector';

import type { SceneModel } from './sceneModel';

const STROBE_COUNT = 8;

export interface TimedPosition extends Vector3 {
  tMs: number;
}

const timeBisector = bisector((sample: { tMs: number }) => sample.tMs);

/** The number of `samples`, which are in time order, at or before `tMs`. */
export function countSamplesUntil(samples: readonly { tMs: number }[], tMs: number): number {
  return timeBisector.right(samples, tMs);
}

/** The last sample at or before `tMs`, or else the first; undefined without samples. */
export function findSampleAt<Sample extends { tMs: number }>(
  samples: readonly Sample[],
  tMs: number,
): Sample | undefined {
  return samples.at(Math.max(countSamplesUntil(samples, tMs) - 1, 0));
}

/** Linear interpolation that holds the first and the last position; null without `positions`. */
export function interpolatePosition(positions: readonly TimedPosition[], tMs: number): Vector3 | null {
  const previous = findSampleAt(positions, tMs);
  const next = positions.at(countSamplesUntil(positions, tMs));
  if (!previous) return null;
  if (!next || next === previous) return previous;
  const fraction = (tMs - previous.tMs) / (next.tMs - previous.tMs);
  return addVectors(previous, scaleVector(subtractVectors(next, previous), fraction));
}

/** The ball at `cursorMs` on the path through `positions`, and what it has left behind. */
export function getFallAt(
  positions: readonly TimedPosition[],
  cursorMs: number,
): Pick<SceneModel, 'ball' | 'trajectory' | 'strobePositions'> {
  const startMs = positions.at(0)?.tMs ?? 0;
  const endMs = positions.at(-1)?.tMs ?? 0;
  const strobeTimesMs =
    endMs > startMs ? range(startMs, Math.min(cursorMs, endMs), tickStep(startMs, endMs, STROBE_COUNT)) : [];
  return {
    ball: interpolatePosition(positions, cursorMs),
    trajectory: { positions, visibleCount: countSamplesUntil(positions, cursorMs) },
    strobePositions: strobeTimesMs.flatMap((tMs) => interpolatePosition(positions, tMs) ?? []),
  };
}
