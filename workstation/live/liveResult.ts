import type { Conditions } from '@/types/parameters';
import type { LiveRun } from '@/types/realtime';
import type { TrackPoint } from '@/types/run';
import { estimateLiveSpeed } from '@/utils/analysis/liveSpeed';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';
import { solveDragCorrectedViscosity } from '@/utils/physics/dragBalance';
import { calculateReynolds, calculateViscosity } from '@/utils/physics/stokes';

export interface RunningEstimate {
  velocity: number;
  viscosityPaS: number;
  /** Undefined outside the drag table. */
  dragCorrectedViscosityPaS: number | undefined;
  reynolds: number;
}

/** The result that the ball's current speed would give; null until it is seen falling. */
export function estimateRunningResult(conditions: Conditions, points: TrackPoint[]): RunningEstimate | null {
  const velocity = estimateLiveSpeed(points)?.velocity ?? 0;
  if (velocity <= 0) return null;
  const viscosityPaS = calculateViscosity(conditions, velocity);
  return {
    velocity,
    viscosityPaS,
    dragCorrectedViscosityPaS: solveDragCorrectedViscosity(conditions, velocity)?.viscosityPaS,
    reynolds: calculateReynolds(conditions, velocity, viscosityPaS),
  };
}

/** The terminal velocity of a finished run, or else the current speed. */
export function measureSpeed({ status, points, events }: LiveRun): number | undefined {
  return status === 'done'
    ? fitTerminalVelocity(points, { events })?.vTerminal
    : estimateLiveSpeed(points)?.velocity;
}
