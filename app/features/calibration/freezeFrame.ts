import { createJpegUri } from '@/app/components/camera/jpegUri';
import type { ReferenceView, ScaleMarks } from '@/types/calibration';
import type { CameraStill } from '@/types/camera';
import type { Conditions } from '@/types/parameters';
import type { SpatialSession } from '@/types/spatialSession';
import { getCameraPoseInAnchor } from '@/utils/geometry/pose';
import { proposeScaleHandles } from '@/utils/vision/proposeScaleHandles';

/** Above any AR camera format, so that the handles are set at full resolution. */
const MAX_STILL_DIMENSION_PX = 4096;

export interface FrozenFrame {
  uri: string;
  scaleMarks: ScaleMarks;
  /** False when the proposed handles are only AR's estimate. */
  isDetected: boolean;
}

/** The still's camera in the anchor frame; null when the anchor was not tracked. */
export function getStillView({ pose, anchorPose, intrinsics, imageSize }: CameraStill): ReferenceView | null {
  return anchorPose && { pose: getCameraPoseInAnchor(pose, anchorPose), intrinsics, imageSize };
}

/** Takes a still and proposes its scale handles. Null when the anchor was not tracked. */
export async function freezeFrame(
  session: SpatialSession,
  conditions: Conditions,
): Promise<FrozenFrame | null> {
  const still = await session.captureStill(MAX_STILL_DIMENSION_PX);
  const view = getStillView(still);
  if (!view) return null;
  const luma = await session.decodeLuma(still.jpeg, still.imageSize);
  const { topPixel, bottomPixel, isDetected } = proposeScaleHandles(luma, view, conditions);
  return { uri: createJpegUri(still.jpeg), scaleMarks: { ...view, topPixel, bottomPixel }, isDetected };
}
