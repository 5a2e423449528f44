import type { ScaleMarks } from '@/types/calibration';
import type { Pose, Tube, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';

import { clamp } from './scalar';
import { unprojectPixel } from './projection';
import { addVectors, getHorizontalDirection, scaleVector, subtractVectors } from './vector';

/** Typical of laboratory cylinders. An error of 1 mm changes the velocity by about 0.1 %. */
export const WALL_THICKNESS_M = 0.002;

/** Beyond this disagreement, the tap or the marks are wrong and the ratio no longer measures AR's error. */
const MAX_DISTANCE_RATIO = 1.25;

function getElevationTangent(direction: Vector3): number {
  return direction.z / Math.hypot(direction.x, direction.y);
}

/**
 * Locates the liquid column. The two handles lie on one vertical line, `liquidHeightMm` apart, so the
 * elevations of their rays fix the distance. Null when the top handle is not above the bottom one.
 */
export function solveTube(scaleMarks: ScaleMarks, { params, liquid }: Conditions): Tube | null {
  const camera = scaleMarks.pose.position;
  const top = unprojectPixel(scaleMarks, scaleMarks.topPixel).direction;
  const bottom = unprojectPixel(scaleMarks, scaleMarks.bottomPixel).direction;
  const heightM = params.liquidHeightMm / 1000;
  const markDistanceM = heightM / (getElevationTangent(top) - getElevationTangent(bottom));
  if (!(markDistanceM > 0 && Number.isFinite(markDistanceM))) return null;

  const innerRadiusM = params.cylinderInnerDiameterMm / 2000;
  const outerRadiusM = innerRadiusM + WALL_THICKNESS_M;
  const distanceM = markDistanceM + outerRadiusM;
  const heading = getHorizontalDirection(
    addVectors(getHorizontalDirection(top), getHorizontalDirection(bottom)),
  );
  const distanceRatio = Math.hypot(camera.x, camera.y) / distanceM;
  // The tap's ray is accurate and its length is not, so the bench lies on that ray at the marks' distance.
  const cameraHeightM = camera.z / clamp(distanceRatio, 1 / MAX_DISTANCE_RATIO, MAX_DISTANCE_RATIO);
  const floorZ = cameraHeightM + markDistanceM * getElevationTangent(bottom);
  return {
    axisOrigin: { ...addVectors(camera, scaleVector(heading, distanceM)), z: camera.z - cameraHeightM },
    floorZ,
    surfaceZ: floorZ + heightM,
    innerRadiusM,
    outerRadiusM,
    refractiveIndex: liquid.refractiveIndex,
    distanceM,
    distanceRatio,
  };
}

export function convertAnchorToLocal(tube: Tube, point: Vector3): Vector3 {
  return subtractVectors(point, tube.axisOrigin);
}

export function convertLocalToAnchor(tube: Tube, point: Vector3): Vector3 {
  return addVectors(point, tube.axisOrigin);
}

/** Camera to local, from camera to anchor. */
export function getLocalPose(tube: Tube, pose: Pose): Pose {
  return { position: convertAnchorToLocal(tube, pose.position), orientation: pose.orientation };
}
