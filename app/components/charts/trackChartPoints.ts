import type { ChartPoint } from '@/types/chart';
import type { KeyEvent, TrackPoint } from '@/types/run';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { MIN_CONFIDENCE } from '@/utils/analysis/samples';
import { calculateVelocitySeries, MAX_CHART_SAMPLE_COUNT } from '@/utils/analysis/velocitySeries';

export type TrackQuantity = 'velocity' | 'height';

/** x is in seconds from `originMs`, and y is the SI value times `factor`. */
export function getTrackChartPoints(
  quantity: TrackQuantity,
  { points, events }: { points: TrackPoint[]; events: KeyEvent[] },
  { originMs, factor }: { originMs: number; factor: number },
): ChartPoint[] {
  const createPoint = (tMs: number, value: number): ChartPoint => ({
    x: (tMs - originMs) / 1000,
    y: value * factor,
  });
  if (quantity === 'velocity') {
    return calculateVelocitySeries(points, events).map(({ tMs, velocity }) => createPoint(tMs, velocity));
  }
  const confidentPoints = points.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  return sampleEvenly(confidentPoints, MAX_CHART_SAMPLE_COUNT).map(({ tMs, z }) => createPoint(tMs, z));
}
