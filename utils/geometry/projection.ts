import type { CameraView, Intrinsics, Pixel, Ray, Size, Vector3 } from '@/types/geometry';

import { invertQuaternion, rotateVector } from './quaternion';
import { addVectors, getDotProduct, normalizeVector, scaleVector, subtractVectors } from './vector';

/** The pixel of `point`, given in the parent frame of `view.pose`; null behind the camera. */
export function projectPoint({ pose, intrinsics }: CameraView, point: Vector3): Pixel | null {
  const { x, y, z } = rotateVector(invertQuaternion(pose.orientation), subtractVectors(point, pose.position));
  if (z >= 0) return null;
  return { x: intrinsics.cx - (intrinsics.fx * x) / z, y: intrinsics.cy + (intrinsics.fy * y) / z };
}

/** The ray through `pixel`, in the parent frame of `view.pose`. */
export function unprojectPixel({ pose, intrinsics }: CameraView, pixel: Pixel): Ray {
  const direction = normalizeVector({
    x: (pixel.x - intrinsics.cx) / intrinsics.fx,
    y: (intrinsics.cy - pixel.y) / intrinsics.fy,
    z: -1,
  });
  return { origin: pose.position, direction: rotateVector(pose.orientation, direction) };
}

export function getPointOnRay(ray: Ray, distance: number): Vector3 {
  return addVectors(ray.origin, scaleVector(ray.direction, distance));
}

/** Null when the ray is parallel to the plane or points away from it. */
export function intersectPlane(ray: Ray, planePoint: Vector3, planeNormal: Vector3): Vector3 | null {
  const distance =
    getDotProduct(subtractVectors(planePoint, ray.origin), planeNormal) /
    getDotProduct(ray.direction, planeNormal);
  return Number.isFinite(distance) && distance >= 0 ? getPointOnRay(ray, distance) : null;
}

/** The intrinsics of the same image after resizing it from `sourceSize` to `targetSize`. */
export function scaleIntrinsics(intrinsics: Intrinsics, sourceSize: Size, targetSize: Size): Intrinsics {
  const { x: cx, y: cy } = scalePixel({ x: intrinsics.cx, y: intrinsics.cy }, sourceSize, targetSize);
  return {
    fx: (intrinsics.fx * targetSize.width) / sourceSize.width,
    fy: (intrinsics.fy * targetSize.height) / sourceSize.height,
    cx,
    cy,
  };
}

/** The position of `pixel` after resizing its image from `sourceSize` to `targetSize`. */
export function scalePixel(pixel: Pixel, sourceSize: Size, targetSize: Size): Pixel {
  return {
    x: ((pixel.x + 0.5) * targetSize.width) / sourceSize.width - 0.5,
    y: ((pixel.y + 0.5) * targetSize.height) / sourceSize.height - 0.5,
  };
}
