import type { ScaleMarks } from '@/types/calibration';
import type { Ray, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { Observation } from '@/types/run';

import { castRayIntoLiquid, getObservationView } from './locate';
import { getMedian } from './scalar';
import { solveTube } from './tube';
import { addVectors, getAngleRad, getDotProduct, getHorizontalDirection, ZERO_VECTOR } from './vector';

/** Closer views, and views this close to facing each other, cannot tell the ball's depth. */
const MIN_VIEW_SEPARATION_DEG = 30;
const MIN_RAY_COUNT = 5;

/** One phone's record of a drop. All views of a drop share the anchor. */
export interface DropView {
  scaleMarks: ScaleMarks;
  observations: Observation[];
}

/** The horizontal line p · normal = distanceM, on which one view sees the ball. */
interface SightLine {
  normal: Vector3;
  distanceM: number;
  /** From the axis towards the camera. */
  bearing: Vector3;
}

function getMeanDirection(vectors: Vector3[]): Vector3 {
  return getHorizontalDirection(vectors.reduce(addVectors, ZERO_VECTOR));
}

function getBearing({ scaleMarks, observations }: DropView): Vector3 {
  return getMeanDirection(
    (observations.length > 0 ? observations : [scaleMarks]).map(({ pose }) => pose.position),
  );
}

/** The angle between two cameras around the tube, from 0 to 180. */
export function getViewAngleDeg(a: DropView, b: DropView): number {
  return (getAngleRad(getBearing(a), getBearing(b)) * 180) / Math.PI;
}

function findSightLine(view: DropView, conditions: Conditions): SightLine | null {
  const tube = solveTube(view.scaleMarks, conditions);
  if (!tube) return null;
  const rays = view.observations
    .map((observation) => castRayIntoLiquid(tube, getObservationView(tube, observation), observation.pixel))
    .filter((ray): ray is Ray => ray !== null);
  if (rays.length < MIN_RAY_COUNT) return null;
  const normals = rays.map(({ direction }) =>
    getHorizontalDirection({ x: -direction.y, y: direction.x, z: 0 }),
  );
  return {
    normal: getMeanDirection(normals),
    distanceM: getMedian(rays.map(({ origin }, index) => getDotProduct(origin, normals[index]))),
    bearing: getBearing(view),
  };
}

/**
 * The ball's horizontal offset from the axis in the local frame: the least-squares crossing of each view's
 * refracted line of sight. The ball falls vertically, so no clocks are compared. Null without two views that
 * are far enough apart, or when their lines cross outside the tube.
 */
export function triangulateAxisOffset(views: DropView[], conditions: Conditions): Vector3 | null {
  if (views.length < 2) return null;
  const lines = views.flatMap((view) => findSightLine(view, conditions) ?? []);
  const maxCosine = Math.cos((MIN_VIEW_SEPARATION_DEG * Math.PI) / 180);
  if (!lines.some((a) => lines.some((b) => Math.abs(getDotProduct(a.bearing, b.bearing)) <= maxCosine)))
    return null;

  const sumOverLines = (getTerm: (line: SightLine) => number): number =>
    lines.reduce((sum, line) => sum + getTerm(line), 0);
  const xx = sumOverLines(({ normal }) => normal.x * normal.x);
  const xy = sumOverLines(({ normal }) => normal.x * normal.y);
  const yy = sumOverLines(({ normal }) => normal.y * normal.y);
  const xDistance = sumOverLines(({ normal, distanceM }) => normal.x * distanceM);
  const yDistance = sumOverLines(({ normal, distanceM }) => normal.y * distanceM);
  const determinant = xx * yy - xy * xy;
  const x = (yy * xDistance - xy * yDistance) / determinant;
  const y = (xx * yDistance - xy * xDistance) / determinant;
  return Math.hypot(x, y) <= conditions.params.cylinderInnerDiameterMm / 2000 ? { x, y, z: 0 } : null;
}
