import type { CameraView, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import type { BenchView } from '@/types/restore';
import { createRotation, rotateVector } from '@/utils/geometry/quaternion';
import { TYPICAL_FOOT_HEIGHT_M, WALL_THICKNESS_M } from '@/utils/geometry/tube';
import { getHorizontalDirection, scaleVector, subtractVectors } from '@/utils/geometry/vector';

import { findSilhouette, type Silhouette } from '../tubeSilhouette';
import { applySimilarity, type Similarity } from './benchMatch';

const UP: Vector3 = { x: 0, y: 0, z: 1 };
/** How far to either side of the anchor the tube is searched for. */
const MAX_LATERAL_OFFSET_M = 0.05;

/** A point on the axis of the tube of `radiusM` that has this silhouette. */
function locateAxis(
  { pose }: CameraView,
  { bearingRad, halfWidthRad }: Silhouette,
  radiusM: number,
): Vector3 {
  const cameraDirection = rotateVector(
    createRotation(UP, -bearingRad),
    getHorizontalDirection(pose.position),
  );
  return subtractVectors(pose.position, scaleVector(cameraDirection, radiusM / Math.sin(halfWidthRad)));
}

/**
 * How far the cylinder has moved on the bench; null unless it is found in both images. The walls give its
 * direction and, by their spacing, its distance, so neither the tap nor the pattern at its foot matters.
 */
export function measureCylinderShift(
  saved: BenchView,
  live: BenchView,
  transform: Similarity,
  { params }: Conditions,
): number | null {
  const column = {
    radiusM: params.cylinderInnerDiameterMm / 2000 + WALL_THICKNESS_M,
    floorZ: TYPICAL_FOOT_HEIGHT_M,
    heightM: params.liquidHeightMm / 1000,
  };
  const [savedSilhouette, liveSilhouette] = [saved, live].map(({ luma, view }) =>
    findSilhouette(luma, view, column, MAX_LATERAL_OFFSET_M),
  );
  if (!savedSilhouette || !liveSilhouette) return null;

  // The wall's thickness is only assumed, so the radius comes from the distance to the saved anchor.
  const { x, y } = saved.view.pose.position;
  const radiusM = Math.hypot(x, y) * Math.sin(savedSilhouette.halfWidthRad);
  const savedAxis = locateAxis(saved.view, savedSilhouette, radiusM);
  const liveAxis = locateAxis(live.view, liveSilhouette, transform.scale * radiusM);
  const expectedAxis = applySimilarity(transform, savedAxis.x, savedAxis.y);
  return Math.hypot(liveAxis.x - expectedAxis.x, liveAxis.y - expectedAxis.y);
}
