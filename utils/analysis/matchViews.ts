import type { Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { TrackPoint } from '@/types/run';
import type { ViewMatch } from '@/types/views';
import { locateObservation } from '@/utils/geometry/locate';
import { getMedian } from '@/utils/geometry/scalar';
import { type DropView, triangulateAxisOffset } from '@/utils/geometry/triangulation';
import { solveTube } from '@/utils/geometry/tube';

import { MIN_CONFIDENCE } from './samples';

const MIN_CROSSING_COUNT = 5;
/** Of the time that the ball takes between two heights. Two scales that are set with care differ by about 1 %. */
const MAX_TRANSIT_DIFFERENCE = 0.05;
/** Without a triangulated offset, the ball's unknown depth scales each view's heights too. */
const MAX_UNCORRECTED_TRANSIT_DIFFERENCE = 0.15;

/** The ball passes one height at `tMs` of one view, and at `tMs + offsetMs` of the other. */
interface Crossing {
  tMs: number;
  offsetMs: number;
}

/** The confident points of a view, with z measured from the surface, which all views mark alike. */
export function locateFromSurface(
  view: DropView,
  conditions: Conditions,
  axisOffset?: Vector3,
): TrackPoint[] {
  const tube = solveTube(view.scaleMarks, conditions);
  if (!tube) return [];
  return view.observations
    .map((observation) => locateObservation(tube, observation, axisOffset))
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map((point) => ({ ...point, z: point.z - tube.surfaceZ }));
}

/** One crossing for each of `points` whose height the ball passes in `reference`. */
function findCrossings(points: TrackPoint[], reference: TrackPoint[]): Crossing[] {
  const crossings: Crossing[] = [];
  let index = 0;
  for (const { tMs, z } of points) {
    while (index + 1 < reference.length && reference[index + 1].z >= z) index++;
    const above = reference[index];
    const below = reference[index + 1];
    if (!below || above.z < z) continue;
    const referenceMs = above.tMs + ((below.tMs - above.tMs) * (above.z - z)) / (above.z - below.z);
    crossings.push({ tMs, offsetMs: referenceMs - tMs });
  }
  return crossings;
}

/** What to add to the times of `points` so that the ball passes each height when it does in `reference`. */
export function estimateTimeOffset(points: TrackPoint[], reference: TrackPoint[]): number | null {
  const offsetsMs = findCrossings(points, reference).map(({ offsetMs }) => offsetMs);
  return offsetsMs.length > 0 ? getMedian(offsetsMs) : null;
}

/** Two views of one drop have the same time offset at every height, whatever their clocks read. */
export function matchView(ownView: DropView, view: DropView, conditions: Conditions): ViewMatch {
  const axisOffset = triangulateAxisOffset([ownView, view], conditions) ?? undefined;
  const crossings = findCrossings(
    locateFromSurface(view, conditions, axisOffset),
    locateFromSurface(ownView, conditions, axisOffset),
  );
  if (crossings.length < MIN_CROSSING_COUNT) return 'unknown';

  const transitDifferences = crossings
    .slice(crossings.length >> 1)
    .map((later, index) => (later.offsetMs - crossings[index].offsetMs) / (later.tMs - crossings[index].tMs));
  const maxDifference = axisOffset ? MAX_TRANSIT_DIFFERENCE : MAX_UNCORRECTED_TRANSIT_DIFFERENCE;
  return Math.abs(getMedian(transitDifferences)) <= maxDifference ? 'sameDrop' : 'mismatch';
}

/** The ball's offset from the axis, from `ownView` and those of `otherViews` that show the same drop. */
export function triangulateMatchingViews(
  ownView: DropView,
  otherViews: DropView[],
  conditions: Conditions,
): Vector3 | null {
  const matchingViews = otherViews.filter((view) => matchView(ownView, view, conditions) === 'sameDrop');
  return triangulateAxisOffset([ownView, ...matchingViews], conditions);
}
