import { encodeBase64 } from '@/app/components/camera/jpegUri';
import { selectDeviceId } from '@/app/features/account/accountSlice';
import { REFERENCE_IMAGE_DIMENSION_PX } from '@/app/features/calibration/captureCalibration';
import { loadReferenceJpeg } from '@/app/features/library/calibrationThunks';
import { roomsApi, storeRoom } from '@/app/features/rooms/roomsApi';
import type { AppThunk } from '@/app/store/types';
import type { ReferenceView } from '@/types/calibration';
import type { Pose } from '@/types/geometry';
import type { RestoreOutcome } from '@/types/restore';
import type { SharedAnchor } from '@/types/room';
import { composePoses, createAnchorPose, getCameraPoseInAnchor, invertPose } from '@/utils/geometry/pose';
import { restoreCalibration } from '@/utils/vision/restore/restoreCalibration';

/** The server's limit for the picture that the host reviews. */
const MAX_IMAGE_BASE64_LENGTH = 512 * 1024;

export interface RestoreAttempt {
  outcome: RestoreOutcome;
  liveJpeg: Uint8Array;
  /** The live picture's camera, relative to the restored anchor. */
  liveView: ReferenceView;
  /** Restored anchor to tapped anchor. */
  anchorOffset: Pose;
}

/** Compares the camera's view of the tapped base with the room's reference image. Null when it is not tracked. */
export function matchReference(
  { calibration, conditions }: SharedAnchor,
  onProgress: (fraction: number) => void,
): AppThunk<RestoreAttempt | null> {
  return async (dispatch, _getState, { spatialSession }) => {
    const still = await spatialSession.captureStill(REFERENCE_IMAGE_DIMENSION_PX);
    const { jpeg, pose, intrinsics, imageSize, anchorPose: tappedPose } = still;
    if (!tappedPose) return null;

    const { referenceView } = calibration;
    const referenceJpeg = await dispatch(loadReferenceJpeg(calibration.id));
    const outcome = await restoreCalibration(
      {
        reference: {
          luma: await spatialSession.decodeLuma(referenceJpeg, referenceView.imageSize),
          view: referenceView,
        },
        live: {
          luma: await spatialSession.decodeLuma(jpeg, imageSize),
          view: { pose, intrinsics },
          tappedCentre: tappedPose.position,
        },
        conditions,
      },
      (fraction) => {
        onProgress(fraction);
        // A timer, unlike a microtask, lets the screen draw and the camera deliver its frames.
        return new Promise((resolve) => setTimeout(resolve));
      },
    );

    const restoredPose = createAnchorPose(outcome.placement);
    return {
      outcome,
      liveJpeg: jpeg,
      liveView: { pose: getCameraPoseInAnchor(pose, restoredPose), intrinsics, imageSize },
      anchorOffset: composePoses(invertPose(tappedPose), restoredPose),
    };
  };
}

interface RestoreReport {
  roomId: string;
  calibrationId: string;
  attempt: RestoreAttempt;
  /** The user has aligned the phone by hand since the attempt. */
  isRecalibrated: boolean;
}

/** Stores this phone's restore state, which replaces its previous one. */
export function reportRestore({ attempt, ...report }: RestoreReport): AppThunk {
  return async (dispatch, getState) => {
    const { result, confidence, reasons } = attempt.outcome;
    const image = result === 'needsReview' && !report.isRecalibrated ? encodeBase64(attempt.liveJpeg) : null;
    const request = roomsApi.endpoints.reportRestore.initiate({
      ...report,
      deviceId: selectDeviceId(getState()),
      result,
      confidence,
      reasons,
      liveImageBase64: image && image.length <= MAX_IMAGE_BASE64_LENGTH ? image : null,
    });
    dispatch(storeRoom(await dispatch(request).unwrap()));
  };
}
