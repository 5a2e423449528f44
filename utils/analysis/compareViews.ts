import type { ViewComparison, ViewResult } from '@/types/views';
import type { Run, RunTrack, RunView, TrackPoint } from '@/types/run';
import { locateObservations } from '@/utils/geometry/locate';
import { type DropView, getViewAngleDeg } from '@/utils/geometry/triangulation';
import { solveTube } from '@/utils/geometry/tube';

import { isOffAxis } from './analysePoints';
import { estimateTimeOffset, locateFromSurface, matchView, triangulateMatchingViews } from './matchViews';
import { calculateMean } from './statistics';
import { fitTerminalVelocity } from './terminalFit';

type ComparedView = DropView & Pick<RunView, 'events'> & { id: string | null };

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
  const axisOffset = triangulateMatchingViews(ownView, otherViews, conditions) ?? undefined;
  const ownPoints = locateFromSurface(ownView, conditions, axisOffset);
  const surfaceZ = solveTube(scaleMarks, conditions)?.surfaceZ ?? 0;

  const views = allViews.map((view): ViewResult => {
    const fitVelocity = (viewPoints: TrackPoint[]): number | null =>
      fitTerminalVelocity(viewPoints, { events: view.events })?.vTerminal ?? null;
    const match = view === ownView ? 'sameDrop' : matchView(ownView, view, conditions);
    const points = view === ownView ? ownPoints : locateFromSurface(view, conditions, axisOffset);
    const timeOffsetMs = view === ownView ? 0 : estimateTimeOffset(points, ownPoints);
    const vTerminal = fitVelocity(points);
    return {
      viewId: view.id,
      match,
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

  const velocities = views.flatMap(({ match, vTerminal }) => (match === 'mismatch' ? [] : (vTerminal ?? [])));
  const meanVTerminal = velocities.length > 0 ? calculateMean(velocities) : null;
  return {
    views,
    meanVTerminal,
    relativeSpread:
      meanVTerminal && velocities.length > 1
        ? (Math.max(...velocities) - Math.min(...velocities)) / meanVTerminal
        : null,
    axisOffset: axisOffset ?? null,
    isOffAxis: axisOffset !== undefined && isOffAxis(Math.hypot(axisOffset.x, axisOffset.y), params),
  };
}
