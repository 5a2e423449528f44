/** Turns upright test data into what a phone's sensor delivers, independently of utils/camera. */
import type { CameraFrame, LumaImage } from '@/types/camera';
import type { Pose, Size } from '@/types/geometry';
import type { NativeCameraState, NativePose } from '@/types/nativeSpatialSession';
import { multiplyQuaternions } from '@/utils/geometry/quaternion';

export interface SensorPlane {
  bytes: Uint8Array;
  rowStride: number;
}

const ROW_PADDING_BYTES = 192;
const PADDING_VALUE = 0xab;
const SENSOR_TO_UPRIGHT_CAMERA = { x: 0, y: 0, z: -Math.SQRT1_2, w: Math.SQRT1_2 };

export function createBlankPlane({ width, height }: Size): SensorPlane {
  const rowStride = width + ROW_PADDING_BYTES;
  return { bytes: new Uint8Array(rowStride * height).fill(PADDING_VALUE), rowStride };
}

/** Landscape and row-padded: each sensor row is an upright column, from the rightmost to the leftmost. */
export function createSensorPlane({ pixels, region, offset, xStride, yStride }: LumaImage): SensorPlane {
  const { width, height } = region;
  const { bytes, rowStride } = createBlankPlane({ width: height, height: width });
  for (let row = 0; row < width; row++) {
    const columnOffset = offset + (width - 1 - row) * xStride;
    for (let y = 0; y < height; y++) bytes[row * rowStride + y] = pixels[columnOffset + y * yStride];
  }
  return { bytes, rowStride };
}

function flattenPose({ position, orientation }: Pose): NativePose {
  return [position.x, position.y, position.z, orientation.x, orientation.y, orientation.z, orientation.w];
}

export function createSensorCameraState(frame: CameraFrame): NativeCameraState {
  const { fx, fy, cx, cy } = frame.intrinsics;
  const orientation = multiplyQuaternions(frame.cameraPose.orientation, SENSOR_TO_UPRIGHT_CAMERA);
  return {
    timestampMs: frame.tMs,
    intrinsics: [fy, fx, cy, frame.imageSize.width - 1 - cx],
    cameraPose: flattenPose({ position: frame.cameraPose.position, orientation }),
    anchorPose: frame.anchorPose ? flattenPose(frame.anchorPose) : undefined,
    trackingState: frame.trackingState,
  };
}
