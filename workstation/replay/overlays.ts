import type { ReferenceValues } from '@/types/analysis';
import type { KeyEvent, TrackPoint } from '@/types/run';
import type { ComparedValues } from '@/utils/analysis/comparison';
import { alignAtEntry, getMeasuredTrajectory } from '@/utils/analysis/trajectory';
import { MIN_CONFIDENCE } from '@/utils/analysis/samples';

import type { Recording } from './fetchRecording';

/** A run in the form of a reference; null for a run without a result. */
export function convertRunToReference({ run, track }: Recording): ComparedValues | null {
  if (!run.analysis) return null;
  const { vTerminal, viscosityPaS, dragCorrectedViscosityPaS, reynolds } = run.analysis;
  return {
    vTerminal,
    viscosityPaS,
    dragCorrectedViscosityPaS,
    reynolds,
    trajectory: getMeasuredTrajectory(track.points, run.events),
  };
}

/** `trajectory` on the tube's axis and on the run's clock, so that both balls start together. */
export function createOverlayPoints(
  trajectory: ReferenceValues['trajectory'],
  points: TrackPoint[],
  events: KeyEvent[],
): TrackPoint[] {
  const measured = getMeasuredTrajectory(points, events);
  const lastPoint = points.findLast(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const lastMeasured = measured.at(-1);
  if (!lastPoint || !lastMeasured) return [];
  const entryMs = lastPoint.tMs - lastMeasured.tMs;
  return alignAtEntry(trajectory, measured).map(({ tMs, z }) => ({
    tMs: entryMs + tMs,
    x: 0,
    y: 0,
    z,
    confidence: 1,
  }));
}
