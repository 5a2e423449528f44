import type { Vector3 } from './geometry';
import type { TrackPoint } from './run';

/** How a view's track fits the run's own; `unknown` when they share too few heights to tell. */
export type ViewMatch = 'sameDrop' | 'mismatch' | 'unknown';

export interface ViewResult {
  /** Null for the run's own view. */
  viewId: string | null;
  /** Only `sameDrop` is triangulated, and `mismatch` is left out of the mean and the spread too. */
  match: ViewMatch;
  /** From the run's own camera, around the tube. */
  angleDeg: number;
  /** Corrected for the triangulated offset when there is one; null means "Insufficient steady data". */
  vTerminal: number | null;
  /** What this view gives by itself. */
  singleViewVTerminal: number | null;
  /** Add it to the view's times to get the run's; null when the tracks share no height. */
  timeOffsetMs: number | null;
  /** The confident points, on the run's clock and in its local frame. */
  points: TrackPoint[];
}

/** One drop as several phones saw it. */
export interface ViewComparison {
  /** The run's own view first. */
  views: ViewResult[];
  meanVTerminal: number | null;
  /** The range of the views' velocities over their mean; null with fewer than two velocities. */
  relativeSpread: number | null;
  /** The ball's horizontal offset from the axis; null when the views are too close to triangulate it. */
  axisOffset: Vector3 | null;
  /** Whether that offset is beyond half the tube's radius. */
  isOffAxis: boolean;
}
