import { saveCalibration } from '@/app/features/library/calibrationThunks';
import type { AppThunk } from '@/app/store/types';
import type { Calibration } from '@/types/calibration';
import { getBasePlacement } from '@/utils/geometry/pose';

import { getStillView } from './freezeFrame';

export const REFERENCE_IMAGE_DIMENSION_PX = 1280;

/** Takes the reference image and stores the calibration. Null when the anchor was not tracked. */
export function captureCalibration(options: {
  quality: number;
  hasMesh: boolean;
}): AppThunk<Calibration | null> {
  return async (dispatch, _getState, { spatialSession, crypto }) => {
    const still = await spatialSession.captureStill(REFERENCE_IMAGE_DIMENSION_PX);
    const referenceView = getStillView(still);
    if (!referenceView || !still.anchorPose) return null;

    const calibration: Calibration = {
      ...getBasePlacement(still.anchorPose),
      id: crypto.createUuid(),
      quality: options.quality,
      referenceView,
      referenceImageKey: null,
      scanMeshKey: null,
      hasDepth: (await spatialSession.getCapabilities()).hasDepthSensor,
      createdAt: new Date().toISOString(),
    };
    const mesh = options.hasMesh ? await spatialSession.getMesh() : null;
    await dispatch(saveCalibration({ calibration, referenceJpeg: still.jpeg, mesh }));
    return calibration;
  };
}
