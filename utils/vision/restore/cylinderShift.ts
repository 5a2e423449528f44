import type { Pixel, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { BenchView } from '@/types/restore';
import { intersectPlane, unprojectPixel } from '@/utils/geometry/projection';
import { solveTube } from '@/utils/geometry/tube';
import { addVectors, getHorizontalDirection, scaleVector, ZERO_VECTOR } from '@/utils/geometry/vector';

import { proposeScaleHandles } from '../proposeScaleHandles';
import { applySimilarity, type Similarity } from './benchMatch';

const UP: Vector3 = { x: 0, y: 0, z: 1 };

/** The axis lies one radius behind the near edge of the tube's floor. */
function locateAxis(
  { view }: BenchView,
  bottomPixel: Pixel,
  floorZ: number,
  radiusM: number,
): Vector3 | null {
  const ray = unprojectPixel(view, bottomPixel);
  const nearEdge = intersectPlane(ray, scaleVector(UP, floorZ), UP);
  return nearEdge && addVectors(nearEdge, scaleVector(getHorizontalDirection(ray.direction), radiusM));
}

/** The axis in each view's anchor frame; null unless the tube is detected in both. */
function detectAxes(
  saved: BenchView,
  live: BenchView,
  scale: number,
  conditions: Conditions,
): [Vector3, Vector3] | null {
  const savedHandles = proposeScaleHandles(saved.luma, saved.view, conditions);
  const liveHandles = proposeScaleHandles(live.luma, live.view, conditions);
  const tube = solveTube({ ...saved.view, ...savedHandles, imageSize: saved.luma.region }, conditions);
  if (!tube || !savedHandles.isDetected || !liveHandles.isDetected) return null;
  const savedAxis = locateAxis(saved, savedHandles.bottomPixel, tube.floorZ, tube.outerRadiusM);
  const liveAxis = locateAxis(live, liveHandles.bottomPixel, scale * tube.floorZ, scale * tube.outerRadiusM);
  return savedAxis && liveAxis && [savedAxis, liveAxis];
}

/**
 * How far the cylinder has moved on the bench. It compares the detected tubes, so that a tap on the old
 * position cannot hide a move, and the two taps when a tube is not detected.
 */
export function measureCylinderShift(
  saved: BenchView,
  live: BenchView,
  transform: Similarity,
  conditions: Conditions,
): number {
  const [savedAxis, liveAxis] = detectAxes(saved, live, transform.scale, conditions) ?? [
    ZERO_VECTOR,
    ZERO_VECTOR,
  ];
  const expectedAxis = applySimilarity(transform, savedAxis.x, savedAxis.y);
  return Math.hypot(liveAxis.x - expectedAxis.x, liveAxis.y - expectedAxis.y);
}
