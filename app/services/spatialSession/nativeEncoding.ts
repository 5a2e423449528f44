import type { CameraFrame } from '@/types/camera';
import type { Intrinsics, Pose, Vector3 } from '@/types/geometry';
import type {
  NativeCameraState,
  NativeIntrinsics,
  NativePose,
  NativeVector,
  SensorFormat,
} from '@/types/nativeSpatialSession';
import {
  convertCameraPoseToUpright,
  convertIntrinsicsToUpright,
  getUprightSize,
} from '@/utils/camera/sensorOrientation';

export type CameraState = Omit<CameraFrame, 'luma' | 'droppedFrameCount'>;

export function encodeVector({ x, y, z }: Vector3): NativeVector {
  return [x, y, z];
}

export function decodeVector([x, y, z]: NativeVector): Vector3 {
  return { x, y, z };
}

export function encodePose({ position, orientation }: Pose): NativePose {
  return [...encodeVector(position), ...encodeVector(orientation), orientation.w];
}

export function decodePose([x, y, z, qx, qy, qz, qw]: NativePose): Pose {
  return { position: { x, y, z }, orientation: { x: qx, y: qy, z: qz, w: qw } };
}

export function decodeIntrinsics([fx, fy, cx, cy]: NativeIntrinsics): Intrinsics {
  return { fx, fy, cx, cy };
}

/** The state for the upright image. */
export function decodeCameraState(format: SensorFormat, camera: NativeCameraState): CameraState {
  return {
    tMs: camera.timestampMs,
    imageSize: getUprightSize(format),
    intrinsics: convertIntrinsicsToUpright(format, decodeIntrinsics(camera.intrinsics)),
    cameraPose: convertCameraPoseToUpright(format, decodePose(camera.cameraPose)),
    anchorPose: camera.anchorPose ? decodePose(camera.anchorPose) : null,
    trackingState: camera.trackingState,
    lightEstimate: camera.lightEstimate ?? null,
  };
}
