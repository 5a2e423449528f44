import type { ViewComparison, ViewResult } from '@/types/views';
import type { Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { Run, RunTrack, RunView, TrackPoint } from '@/types/run';
import { locateObservation, locateObservations } from '@/utils/geometry/locate';
import { getMedian } from '@/utils/geometry/scalar';
import { type DropView, getViewAngleDeg, triangulateAxisOffset } from '@/utils/geometry/triangulation';
import { solveTube } from '@/utils/geometry/tube';

import { MAX_AXIS_DISTANCE_FRACTION } from './analysePoints';
import { MIN_CONFIDENCE } from './samples';
import { calculateMean } from './statistics';
import { fitTerminalVelocity } from './terminalFit';

type ComparedView = DropView & Pick<RunView, 'events'> & { id: string | null };

/** The confident points of a view, with z measured from the surface, which all views mark alike. */
function locateFromSurface(view: DropView, conditions: Conditions, axisOffset?: Vector3): TrackPoint[] {
  const tube = solveTube(view.scaleMarks, conditions);
  if (!tube) return [];
  return view.observations
    .map((observation) => locateObservation(tube, observation, axisOffset))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map((point) => ({ ...point, z: point.z - tube.surfaceZ }));
}

/** What to add to the times of `points` so that the ball passes each height when it does in `reference`. */
function estimateTimeOffset(points: TrackPoint[], reference: TrackPoint[]): number | null {
  const offsetsMs: number[] = [];
  let index = 0;
  for (const { tMs, z } of points) {
    while (index + 1 < reference.length && reference[index + 1].z >= z) index++;
    const above = reference[index];
    const below = reference[index + 1];
    if (!below || above.z < z) continue;
    offsetsMs.push(above.tMs + ((below.tMs - above.tMs) * (above.z - z)) / (above.z - below.z) - tMs);
  }
  return offsetsMs.length > 0 ? getMedian(offsetsMs) : null;
}

/**
 * Each view's velocity, their agreement and the triangulated offset. Every view gets its own automatic
 * window, so that the velocities are independent. Null for a run without scale marks or further views.
 */
export function compareViews(
  { scaleMarks, events, params, liquid }: Pick<Run, 'scaleMarks' | 'events' | 'params' | 'liquid'>,
  { observations }: Pick<RunTrack, 'observations'>,
  otherViews: RunView[],
): ViewComparison | null {
  if (!scaleMarks || otherViews.length === 0) return null;
  const conditions = { params, liquid };
  const ownView: ComparedView = { id: null, scaleMarks, observations, events };
  const allViews = [ownView, ...otherViews];
  const axisOffset = triangulateAxisOffset(allViews, conditions) ?? undefined;
  const ownPoints = locateFromSurface(ownView, conditions, axisOffset);
  const surfaceZ = solveTube(scaleMarks, conditions)?.surfaceZ ?? 0;

  const views = allViews.map((view): ViewResult => {
    const fitVelocity = (viewPoints: TrackPoint[]): number | null =>
      fitTerminalVelocity(viewPoints, { events: view.events })?.vTerminal ?? null;
    const points = view === ownView ? ownPoints : locateFromSurface(view, conditions, axisOffset);
    const timeOffsetMs = view === ownView ? 0 : estimateTimeOffset(points, ownPoints);
    const vTerminal = fitVelocity(points);
    return {
      viewId: view.id,
      angleDeg: getViewAngleDeg(ownView, view),
      vTerminal,
      singleViewVTerminal: axisOffset
        ? fitVelocity(locateObservations(view.observations, view.scaleMarks, conditions))
        : vTerminal,
      timeOffsetMs,
      points:
        timeOffsetMs === null
          ? []
          : points.map((point) => ({ ...point, tMs: point.tMs + timeOffsetMs, z: point.z + surfaceZ })),
    };
  });

  const velocities = views.flatMap(({ vTerminal }) => vTerminal ?? []);
  const meanVTerminal = velocities.length > 0 ? calculateMean(velocities) : null;
  return {
    views,
    meanVTerminal,
    relativeSpread:
      meanVTerminal && velocities.length > 1
        ? (Math.max(...velocities) - Math.min(...velocities)) / meanVTerminal
        : null,
    axisOffset: axisOffset ?? null,
    isOffAxis:
      axisOffset !== undefined &&
      Math.hypot(axisOffset.x, axisOffset.y) >
        (MAX_AXIS_DISTANCE_FRACTION * params.cylinderInnerDiameterMm) / 2000,
  };
}
