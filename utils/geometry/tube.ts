import type { ScaleHandles, ScaleMarks } from '@/types/calibration';
import type { CameraView, Pose, Tube, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';

import { clamp } from './scalar';
import { unprojectPixel } from './projection';
import { addVectors, getHorizontalDirection, scaleVector, subtractVectors } from './vector';

/** Typical of laboratory cylinders. An error of 1 mm changes the velocity by about 0.1 %. */
export const WALL_THICKNESS_M = 0.002;

/** The height of the floor above the bench, where nothing measures it. */
export const TYPICAL_FOOT_HEIGHT_M = 0.01;

/** Beyond this disagreement, the tap or the marks are wrong and the ratio no longer measures AR's error. */
const MAX_DISTANCE_RATIO = 1.25;

function getElevationTangent(direction: Vector3): number {
  return direction.z / Math.hypot(direction.x, direction.y);
}

/**
 * The camera relative to the centre of the floor, on the axes of the anchor frame. The two handles lie on
 * one vertical line, `heightM` apart, so the elevations of their rays fix the distance. Null when the top
 * handle is not above the bottom one.
 */
function locateCamera(
  view: CameraView,
  handles: ScaleHandles,
  heightM: number,
  outerRadiusM: number,
): Vector3 | null {
  const top = unprojectPixel(view, handles.topPixel).direction;
  const bottom = unprojectPixel(view, handles.bottomPixel).direction;
  const wallDistanceM = heightM / (getElevationTangent(top) - getElevationTangent(bottom));
  if (!(wallDistanceM > 0 && Number.isFinite(wallDistanceM))) return null;
  const heading = getHorizontalDirection(
    addVectors(getHorizontalDirection(top), getHorizontalDirection(bottom)),
  );
  return {
    ...scaleVector(heading, -wallDistanceM - outerRadiusM),
    z: -wallDistanceM * getElevationTangent(bottom),
  };
}

/** Locates the liquid column. Null when the top handle is not above the bottom one. */
export function solveTube(scaleMarks: ScaleMarks, { params, liquid }: Conditions): Tube | null {
  const heightM = params.liquidHeightMm / 1000;
  const innerRadiusM = params.cylinderInnerDiameterMm / 2000;
  const outerRadiusM = innerRadiusM + WALL_THICKNESS_M;
  const offset = locateCamera(scaleMarks, scaleMarks, heightM, outerRadiusM);
  if (!offset) return null;

  const camera = scaleMarks.pose.position;
  const distanceM = Math.hypot(offset.x, offset.y);
  const distanceRatio = Math.hypot(camera.x, camera.y) / distanceM;
  // The tap's ray is accurate and its length is not, so the bench lies on that ray at the marks' distance.
  const cameraHeightM = camera.z / clamp(distanceRatio, 1 / MAX_DISTANCE_RATIO, MAX_DISTANCE_RATIO);
  const floorZ = cameraHeightM - offset.z;
  return {
    axisOrigin: subtractVectors(camera, { ...offset, z: cameraHeightM }),
    floorZ,
    surfaceZ: floorZ + heightM,
    innerRadiusM,
    outerRadiusM,
    refractiveIndex: liquid.refractiveIndex,
    distanceM,
    distanceRatio,
  };
}

/** `view`, moved to where `handles` in its image say the camera is. `view.pose` maps camera to anchor. */
export function registerView(tube: Tube, view: CameraView, handles: ScaleHandles): CameraView {
  const offset = locateCamera(view, handles, tube.surfaceZ - tube.floorZ, tube.outerRadiusM);
  if (!offset) return view;
  const position = convertLocalToAnchor(tube, { ...offset, z: tube.floorZ + offset.z });
  return { pose: { position, orientation: view.pose.orientation }, intrinsics: view.intrinsics };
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

export function getLocalView(tube: Tube, view: CameraView): CameraView {
  return { pose: getLocalPose(tube, view.pose), intrinsics: view.intrinsics };
}
