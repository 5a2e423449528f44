import type { ScaleMarks } from '@/types/calibration';
import type { CameraView, Pixel, Ray, Tube, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { Observation, TrackPoint } from '@/types/run';

import { getPointOnRay, intersectPlane, projectPoint, unprojectPixel } from './projection';
import { refractIntoLiquid } from './refraction';
import { getLocalPose, getLocalView, registerView, solveTube } from './tube';
import {
  addVectors,
  getDotProduct,
  getHorizontalDirection,
  normalizeVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './vector';

const BISECTION_STEP_COUNT = 18;

/** The best estimate of the camera that made `observation`; its pose maps camera to anchor. */
export function getObservationView(tube: Tube, observation: Observation): CameraView {
  return observation.handles ? registerView(tube, observation, observation.handles) : observation;
}

/** The local-frame ray inside the liquid that `pixel` sees. `view.pose` maps camera to anchor. */
export function castRayIntoLiquid(tube: Tube, view: CameraView, pixel: Pixel): Ray | null {
  return refractIntoLiquid(tube, unprojectPixel(getLocalView(tube, view), pixel));
}

/**
 * The local point that `pixel` sees on the vertical plane that faces the camera and contains `planePoint`,
 * by default the axis. Null when the ray misses the liquid. `view.pose` maps camera to anchor.
 */
export function locatePixel(
  tube: Tube,
  view: CameraView,
  pixel: Pixel,
  planePoint = ZERO_VECTOR,
): Vector3 | null {
  const ray = castRayIntoLiquid(tube, view, pixel);
  return (
    ray && intersectPlane(ray, planePoint, getHorizontalDirection(getLocalPose(tube, view.pose).position))
  );
}

/** A detection outside the liquid keeps its time, with confidence 0 and its unrefracted position. */
export function locateObservation(
  tube: Tube,
  observation: Observation,
  planePoint = ZERO_VECTOR,
): TrackPoint {
  const { tMs, pixel, confidence } = observation;
  const view = getObservationView(tube, observation);
  const point = locatePixel(tube, view, pixel, planePoint);
  if (point && Math.hypot(point.x, point.y) <= tube.innerRadiusM) return { tMs, ...point, confidence };

  const ray = unprojectPixel(getLocalView(tube, view), pixel);
  const distance = Math.hypot(ray.origin.x, ray.origin.y) / Math.hypot(ray.direction.x, ray.direction.y);
  return { tMs, ...getPointOnRay(ray, distance), confidence: 0 };
}

/**
 * One point for each observation; none when the scale marks do not describe a column. `axisOffset` is where
 * a second view has located the ball; without it the ball is taken to be as far away as the axis.
 */
export function locateObservations(
  observations: Observation[],
  scaleMarks: ScaleMarks,
  conditions: Conditions,
  axisOffset = ZERO_VECTOR,
): TrackPoint[] {
  const tube = solveTube(scaleMarks, conditions);
  return tube ? observations.map((observation) => locateObservation(tube, observation, axisOffset)) : [];
}

/**
 * The pixel at which a local `point` in the liquid appears through the wall: the inverse of `locatePixel`.
 * Null behind the camera. `view.pose` maps camera to anchor.
 */
export function projectThroughWall(tube: Tube, view: CameraView, point: Vector3): Pixel | null {
  const localView = getLocalView(tube, view);
  const camera = localView.pose.position;
  const normal = getHorizontalDirection(camera);
  const right: Vector3 = { x: -normal.y, y: normal.x, z: 0 };
  const depthOffset = scaleVector(normal, getDotProduct(point, normal));

  // Bisects the lateral aim of the unrefracted ray; its height converges by fixed-point iteration.
  let lowerM = -tube.outerRadiusM * 1.2;
  let upperM = -lowerM;
  let aim = point;
  let aimZ = point.z;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const lateralM = (lowerM + upperM) / 2;
    aim = { ...addVectors(depthOffset, scaleVector(right, lateralM)), z: aimZ };
    const ray = refractIntoLiquid(tube, {
      origin: camera,
      direction: normalizeVector(subtractVectors(aim, camera)),
    });
    const hit = ray && intersectPlane(ray, point, normal);
    const excessM = hit ? getDotProduct(subtractVectors(hit, point), right) : lateralM;
    if (excessM > 0) upperM = lateralM;
    else lowerM = lateralM;
    if (hit) aimZ += point.z - hit.z;
  }
  return projectPoint(localView, aim);
}
