import type { ReferenceValues } from '@/types/analysis';
import type { KeyEvent, TrackPoint } from '@/types/run';

import { MIN_CONFIDENCE } from './samples';

type Trajectory = ReferenceValues['trajectory'];

function interpolateHeight(trajectory: Trajectory, tMs: number): number {
  const index = trajectory.findIndex((sample) => sample.tMs >= tMs);
  if (index <= 0) return trajectory[index === 0 ? 0 : trajectory.length - 1].z;
  const [before, after] = [trajectory[index - 1], trajectory[index]];
  return before.z + ((after.z - before.z) * (tMs - before.tMs)) / (after.tMs - before.tMs);
}

/** The confident points from entry on, with time counted from entry. A run without that event enters at its first point. */
export function getMeasuredTrajectory(points: TrackPoint[], events: KeyEvent[]): Trajectory {
  const confidentPoints = points.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const entryMs = events.find(({ kind }) => kind === 'enterLiquid')?.tMs ?? confidentPoints[0]?.tMs;
  return confidentPoints.filter(({ tMs }) => tMs >= entryMs).map(({ tMs, z }) => ({ tMs: tMs - entryMs, z }));
}

/** Shifts a reference's heights to meet the first measured point, since each has its own origin of height. */
export function alignAtEntry(reference: Trajectory, measured: Trajectory): Trajectory {
  if (reference.length === 0 || measured.length === 0) return reference;
  const offsetM = measured[0].z - interpolateHeight(reference, measured[0].tMs);
  return reference.map(({ tMs, z }) => ({ tMs, z: z + offsetM }));
}

export function truncateTrajectory(trajectory: Trajectory, endMs: number): Trajectory {
  const samples = trajectory.filter(({ tMs }) => tMs < endMs);
  return samples.length === trajectory.length
    ? samples
    : [...samples, { tMs: endMs, z: interpolateHeight(trajectory, endMs) }];
}
