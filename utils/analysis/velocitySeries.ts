import type { KeyEvent } from '@/types/run';

import { calculateCentredSlopes } from './localSlopes';
import { removeOutliers } from './outliers';
import { findMovingRange, type HeightPoint, selectSamples } from './samples';

export interface VelocitySample {
  tMs: number;
  /** Positive downwards, in m/s. */
  velocity: number;
}

/** Local regression slopes for a chart; empty when the ball never descends. */
export function calculateVelocitySeries(points: HeightPoint[], events: KeyEvent[] = []): VelocitySample[] {
  const samples = removeOutliers(selectSamples(points, events));
  const movingRange = findMovingRange(samples);
  if (movingRange === null) return [];
  return calculateCentredSlopes(samples, movingRange).flatMap((velocity, index) =>
    velocity === null ? [] : { tMs: samples.timesS[index] * 1000, velocity },
  );
}
