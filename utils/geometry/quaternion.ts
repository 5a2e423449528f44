import type { Quaternion, Vector3 } from '@/types/geometry';

import { addVectors, getCrossProduct, scaleVector } from './vector';

export const IDENTITY_QUATERNION: Quaternion = { x: 0, y: 0, z: 0, w: 1 };

/** The rotation by `angleRad` about the unit vector `axis`. */
export function createRotation(axis: Vector3, angleRad: number): Quaternion {
  return { ...scaleVector(axis, Math.sin(angleRad / 2)), w: Math.cos(angleRad / 2) };
}

/** The rotation that applies `b`, then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export function invertQuaternion({ x, y, z, w }: Quaternion): Quaternion {
  return { x: -x, y: -y, z: -z, w };
}

export function rotateVector(rotation: Quaternion, vector: Vector3): Vector3 {
  const twiceCross = scaleVector(getCrossProduct(rotation, vector), 2);
  return addVectors(
    addVectors(vector, scaleVector(twiceCross, rotation.w)),
    getCrossProduct(rotation, twiceCross),
  );
}
