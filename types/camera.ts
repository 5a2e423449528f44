import type { CameraView, Intrinsics, Pose, Rectangle, Size } from './geometry';

/**
 * A crop of the luma plane, addressed in upright image coordinates whatever the buffer's layout:
 * the sample at (x, y) is `pixels[offset + (x - region.x) * xStride + (y - region.y) * yStride]`.
 * Either stride may be negative.
 */
export interface LumaImage {
  pixels: Uint8Array;
  region: Rectangle;
  offset: number;
  xStride: number;
  yStride: number;
}

export type TrackingState =
  | 'normal'
  | 'initializing'
  | 'excessiveMotion'
  | 'insufficientFeatures'
  | 'insufficientLight'
  | 'relocalizing'
  | 'unavailable';

/** One camera frame. `luma.pixels` is reused for the next frame, so listeners copy what they keep. */
export interface CameraFrame {
  /** Sensor timestamp on the session's clock, with fractional milliseconds. */
  tMs: number;
  luma: LumaImage;
  /** Size of the whole upright image. */
  imageSize: Size;
  intrinsics: Intrinsics;
  /** Camera to world. */
  cameraPose: Pose;
  /** Anchor to world in this frame; null while no anchor is set or tracked. */
  anchorPose: Pose | null;
  trackingState: TrackingState;
  /** Ambient light relative to neutral lighting, which is 1; null when not estimated. */
  lightEstimate: number | null;
  /** Frames lost to a buffer overflow since the previous delivered frame. */
  droppedFrameCount: number;
}

/** A JPEG of one frame. `intrinsics` match `imageSize`, and `pose` maps camera to world. */
export interface CameraStill extends CameraView {
  tMs: number;
  jpeg: Uint8Array;
  imageSize: Size;
  anchorPose: Pose | null;
}

/** The camera at one frame of a run; `pose` maps camera to anchor. */
export interface CameraSample extends CameraView {
  tMs: number;
}
