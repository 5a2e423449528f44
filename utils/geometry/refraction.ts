import type { Ray, Tube } from '@/types/geometry';

import { getPointOnRay } from './projection';
import { addVectors, getDotProduct, getHorizontalDirection, scaleVector } from './vector';

/** Borosilicate glass. */
const WALL_REFRACTIVE_INDEX = 1.474;

/**
 * Carries `ray` into the cylinder of `radiusM` about the z axis by Snell's law; `indexRatio` is the outer
 * refractive index over the inner one. Null when the ray misses it or is totally reflected.
 */
function refractIntoCylinder(ray: Ray, radiusM: number, indexRatio: number): Ray | null {
  const { origin, direction } = ray;
  const a = direction.x ** 2 + direction.y ** 2;
  const halfB = origin.x * direction.x + origin.y * direction.y;
  const discriminant = halfB ** 2 - a * (origin.x ** 2 + origin.y ** 2 - radiusM ** 2);
  const distance = (-halfB - Math.sqrt(discriminant)) / a;
  if (!(distance >= 0)) return null;

  const point = getPointOnRay(ray, distance);
  const normal = getHorizontalDirection(point);
  const incidenceCosine = -getDotProduct(direction, normal);
  const squaredCosine = 1 - indexRatio ** 2 * (1 - incidenceCosine ** 2);
  if (squaredCosine < 0) return null;
  return {
    origin: point,
    direction: addVectors(
      scaleVector(direction, indexRatio),
      scaleVector(normal, indexRatio * incidenceCosine - Math.sqrt(squaredCosine)),
    ),
  };
}

/** The continuation of a local-frame `ray` inside the liquid; null when it does not enter the liquid. */
export function refractIntoLiquid(tube: Tube, ray: Ray): Ray | null {
  const wallRay = refractIntoCylinder(ray, tube.outerRadiusM, 1 / WALL_REFRACTIVE_INDEX);
  return (
    wallRay && refractIntoCylinder(wallRay, tube.innerRadiusM, WALL_REFRACTIVE_INDEX / tube.refractiveIndex)
  );
}
