import type { KeyEvent } from '@/types/run';

import { calculateCentredSlopes } from './localSlopes';
import { removeOutliers } from './outliers';
import { sampleEvenly } from './sampleEvenly';
import { findMovingRange, type HeightPoint, selectSamples } from './samples';

/** Three times what a chart draws; more samples cost time and do not change the curve. */
export const MAX_CHART_SAMPLE_COUNT = 1200;

export interface VelocitySample {
  tMs: number;
  /** Positive downwards, in m/s. */
  velocity: number;
}

/** Local regression slopes for a chart; empty when the ball never descends. */
export function calculateVelocitySeries(points: HeightPoint[], events: KeyEvent[] = []): VelocitySample[] {
  const { timesS, depthsM } = selectSamples(points, events);
  const samples = removeOutliers({
    timesS: sampleEvenly(timesS, MAX_CHART_SAMPLE_COUNT),
    depthsM: sampleEvenly(depthsM, MAX_CHART_SAMPLE_COUNT),
  });
  const movingRange = findMovingRange(samples);
  if (movingRange === null) return [];
  return calculateCentredSlopes(samples, movingRange).flatMap((velocity, index) =>
    velocity === null ? [] : { tMs: samples.timesS[index] * 1000, velocity },
  );
}
