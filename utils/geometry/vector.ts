import type { Vector3 } from '@/types/geometry';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function getDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function getLength(vector: Vector3): number {
  return Math.sqrt(getDotProduct(vector, vector));
}

export function getDistance(a: Vector3, b: Vector3): number {
  return getLength(subtractVectors(a, b));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getLength(vector));
}

/** The unit vector along the x and y components, for frames with +z up. */
export function getHorizontalDirection(vector: Vector3): Vector3 {
  return normalizeVector({ x: vector.x, y: vector.y, z: 0 });
}

/** The angle between two vectors, from 0 to π. */
export function getAngleRad(a: Vector3, b: Vector3): number {
  return Math.atan2(getLength(getCrossProduct(a, b)), getDotProduct(a, b));
}
