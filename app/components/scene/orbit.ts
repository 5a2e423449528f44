import { MathUtils } from 'three';

import type { Quaternion, Size, Vector3 } from '@/types/geometry';
import {
  createRotation,
  invertQuaternion,
  multiplyQuaternions,
  rotateVector,
} from '@/utils/geometry/quaternion';
import { addVectors, subtractVectors } from '@/utils/geometry/vector';

import type { SceneCamera } from './sceneCamera';
import { type Apparatus, getAxisTips } from './sceneModel';

const FOCAL_LENGTH_PER_HEIGHT = 1.8;
/** Fraction of the view that the framed objects fill at zoom 1. */
const FILL_RATIO = 0.88;
const PHONE_MARGIN_M = 0.04;
const DEFAULT_AZIMUTH_RAD = 0.6;
/** Turns the view away from the first phone, which then appears beside the cylinder and behind it. */
const PHONE_AZIMUTH_OFFSETS_RAD = { narrow: 2.65, wide: 2 };
/** Where the cylinder stands across the view when every phone is on its left. */
const OFF_CENTRE_AXIS_RATIO = 0.64;
const DEFAULT_ELEVATION_RAD = 0.36;
const ELEVATION_LIMITS_RAD = { min: 0.02, max: 1.45 };
const ZOOM_LIMITS = { min: 0.3, max: 4 };

/** The user's change to the default view. */
export interface Orbit {
  azimuthRad: number;
  elevationRad: number;
  zoom: number;
}

export const DEFAULT_ORBIT: Orbit = { azimuthRad: 0, elevationRad: DEFAULT_ELEVATION_RAD, zoom: 1 };

/** Adds the angles of `change` and multiplies by its zoom; the camera stays above the bench. */
export function moveOrbit(
  orbit: Orbit,
  { azimuthRad = 0, elevationRad = 0, zoom = 1 }: Partial<Orbit>,
): Orbit {
  return {
    azimuthRad: orbit.azimuthRad + azimuthRad,
    elevationRad: MathUtils.clamp(
      orbit.elevationRad + elevationRad,
      ELEVATION_LIMITS_RAD.min,
      ELEVATION_LIMITS_RAD.max,
    ),
    zoom: MathUtils.clamp(orbit.zoom * zoom, ZOOM_LIMITS.min, ZOOM_LIMITS.max),
  };
}

function createOrientation(azimuthRad: number, elevationRad: number): Quaternion {
  return multiplyQuaternions(
    createRotation({ x: 0, y: 0, z: 1 }, azimuthRad + Math.PI / 2),
    createRotation({ x: 1, y: 0, z: 0 }, Math.PI / 2 - elevationRad),
  );
}

/** A camera around the tube's axis; with `DEFAULT_ORBIT` it shows the whole cylinder and every phone. */
export function createOrbitCamera(
  apparatus: Apparatus,
  phonePositions: readonly Vector3[],
  orbit: Orbit,
  size: Size,
): SceneCamera {
  const [firstPhone] = phonePositions;
  const needsWideAngle = size.width > size.height || phonePositions.length > 1;
  const phoneOffsetRad = PHONE_AZIMUTH_OFFSETS_RAD[needsWideAngle ? 'wide' : 'narrow'];
  const azimuthRad = firstPhone
    ? Math.atan2(firstPhone.y, firstPhone.x) + phoneOffsetRad
    : DEFAULT_AZIMUTH_RAD;
  const focalLength = FOCAL_LENGTH_PER_HEIGHT * size.height;
  const target = { x: 0, y: 0, z: apparatus.rimZ / 2 };
  const toCameraAxes = invertQuaternion(createOrientation(azimuthRad, DEFAULT_ELEVATION_RAD));

  const getOffset = (point: Vector3): Vector3 => rotateVector(toCameraAxes, subtractVectors(point, target));
  const arePhonesLeft = firstPhone && phonePositions.every((position) => getOffset(position).x < 0);
  const cx = size.width * (arePhonesLeft ? OFF_CENTRE_AXIS_RATIO : 0.5);
  const cy = size.height / 2;

  const getFittingDistanceM = (point: Vector3, marginXM: number, marginYM: number): number => {
    const { x, y, z } = getOffset(point);
    const extent = Math.max(
      (marginXM - x) / cx,
      (marginXM + x) / (size.width - cx),
      (Math.abs(y) + marginYM) / cy,
    );
    return z + (focalLength * extent) / FILL_RATIO;
  };
  const distanceM = Math.max(
    getFittingDistanceM({ x: 0, y: 0, z: 0 }, apparatus.footRadiusM, apparatus.footRadiusM / 2),
    getFittingDistanceM(getAxisTips(apparatus).z, 0, 0),
    ...phonePositions.map((position) => getFittingDistanceM(position, PHONE_MARGIN_M, PHONE_MARGIN_M)),
  );

  const orientation = createOrientation(azimuthRad + orbit.azimuthRad, orbit.elevationRad);
  const offset = rotateVector(orientation, { x: 0, y: 0, z: distanceM / orbit.zoom });
  return {
    pose: { position: addVectors(target, offset), orientation },
    intrinsics: { fx: focalLength, fy: focalLength, cx, cy },
    size,
  };
}
