import type { ScaleHandles } from '@/types/calibration';
import type { LumaImage } from '@/types/camera';
import type { CameraView } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import { TYPICAL_FOOT_HEIGHT_M, WALL_THICKNESS_M } from '@/utils/geometry/tube';

import { findColumnEnds } from './columnEnds';
import { createWallProjector } from './tubeWall';

/**
 * Standard deviations of the foot's height, of the tap across the view, and of the column's height as a
 * fraction. The last is wide, so that the handles find the true ends even when the height is mistyped.
 */
const FOOT_HEIGHT_UNCERTAINTY_M = 0.006;
const TAP_UNCERTAINTY_M = 0.003;
const HEIGHT_UNCERTAINTY = 0.08;

export interface ScaleHandleProposal extends ScaleHandles {
  /** False when the handles are only AR's estimate. */
  isDetected: boolean;
}

/** Proposes both handles for a tube that stands on the anchor. `view.pose` maps camera to anchor. */
export function proposeScaleHandles(
  luma: LumaImage,
  view: CameraView,
  { params }: Conditions,
): ScaleHandleProposal {
  const radiusM = params.cylinderInnerDiameterMm / 2000 + WALL_THICKNESS_M;
  const heightM = params.liquidHeightMm / 1000;
  const ends = findColumnEnds(luma, view, {
    radiusM,
    heightM,
    floorZ: TYPICAL_FOOT_HEIGHT_M,
    floorUncertaintyM: FOOT_HEIGHT_UNCERTAINTY_M,
    heightUncertaintyM: HEIGHT_UNCERTAINTY * heightM,
    lateralUncertaintyM: TAP_UNCERTAINTY_M,
  });
  const { lateralM, floorZ, surfaceZ } = ends ?? {
    lateralM: 0,
    floorZ: TYPICAL_FOOT_HEIGHT_M,
    surfaceZ: TYPICAL_FOOT_HEIGHT_M + heightM,
  };
  const projectWall = createWallProjector(view, radiusM, lateralM);
  return {
    topPixel: projectWall(0, surfaceZ),
    bottomPixel: projectWall(0, floorZ),
    isDetected: ends !== null,
  };
}
