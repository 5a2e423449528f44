import type { KeyEvent } from '@/types/run';

import { calculateLocalSlopes } from './localSlopes';
import { removeOutliers } from './outliers';
import { findMovingRange, type HeightPoint, selectSamples } from './samples';

export interface VelocitySample {
  tMs: number;
  /** Positive downwards, in m/s. */
  velocity: number;
}

/** The local slopes to which the 3 % rule applies; empty when the ball never descends. */
export function calculateVelocitySeries(points: HeightPoint[], events: KeyEvent[] = []): VelocitySample[] {
  const samples = removeOutliers(selectSamples(points, events));
  const movingRange = findMovingRange(samples);
  if (movingRange === null) return [];
  return calculateLocalSlopes(samples, movingRange).map((velocity, index) => ({
    tMs: samples.timesS[index] * 1000,
    velocity,
  }));
}
