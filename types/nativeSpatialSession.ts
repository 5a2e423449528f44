/**
 * The contract of modules/spatial-session. Pixels, intrinsics and camera poses are in the sensor's
 * orientation; app/services/spatialSession turns them upright. A field without a value is absent.
 */
import type { TrackingState } from './camera';
import type { SpatialCapabilities, VideoRecording } from './spatialSession';

/** Translation in metres, then a unit quaternion. */
export type NativePose = [x: number, y: number, z: number, qx: number, qy: number, qz: number, qw: number];
export type NativeVector = [x: number, y: number, z: number];
export type NativeIntrinsics = [fx: number, fy: number, cx: number, cy: number];
export type NativeCrop = [x: number, y: number, width: number, height: number];

export interface SensorFormat {
  width: number;
  height: number;
  /** Clockwise rotation that turns the sensor's image upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
}

export interface NativeCameraState {
  /** Sensor timestamp, relative to the first frame after `start`. */
  timestampMs: number;
  intrinsics: NativeIntrinsics;
  cameraPose: NativePose;
  anchorPose?: NativePose;
  trackingState: TrackingState;
  lightEstimate?: number;
}

export interface NativeFrame {
  /** Counts from 0 after `start`, including the frames that an overflow discarded. */
  sequenceNumber: number;
  crop: NativeCrop;
  /** Bytes from one row of the crop to the next: the camera buffer's own padded stride. */
  rowStride: number;
  camera: NativeCameraState;
}

export interface NativeStill {
  /** Upright. */
  jpeg: Uint8Array;
  camera: NativeCameraState;
}

export interface NativeVideoSettings {
  uri: string;
  /** Upright size in pixels. */
  width: number;
  height: number;
  bitsPerSecond: number;
  keyFrameIntervalSeconds: number;
}

export interface NativeMeshAnchor {
  pose: NativePose;
  /** Little-endian float32 triples in the frame of `pose`. */
  vertices: Uint8Array;
  /** Little-endian uint32 triples. */
  indices: Uint8Array;
}

export interface NativeDepthMap {
  /** Little-endian uint16 millimetres along the optical axis; 0 is unknown. */
  depths: Uint8Array;
  width: number;
  height: number;
  rowStride: number;
  /** In pixels of the depth map. */
  intrinsics: NativeIntrinsics;
  cameraPose: NativePose;
}

export interface NativeFailure {
  message: string;
}

export interface NativeEvents {
  /** The module has removed the anchor and ended any recording, which `stopRecording` still returns. */
  onInterrupted(): void;
  onResumed(): void;
  /** The module has discarded the recorder. */
  onRecordingFailed(failure: NativeFailure): void;
  onFailed(failure: NativeFailure): void;
}

export interface NativeFunctions {
  getCapabilities(): Promise<SpatialCapabilities>;
  /** Android only. */
  requestInstall?(): Promise<boolean>;

  /** Restarts tracking with an empty crop. A full buffer discards its oldest frame. */
  start(bufferFrameCapacity: number): Promise<SensorFormat>;
  stop(): Promise<void>;
  setCrop(x: number, y: number, width: number, height: number): void;
  /** Removes the oldest buffered frame and copies its luma to the start of `pixels`. */
  readFrame(pixels: Uint8Array): NativeFrame | null | undefined;

  /** Intersects a world ray with the detected horizontal planes. */
  raycast(origin: NativeVector, direction: NativeVector): Promise<NativeVector | null | undefined>;
  setAnchor(pose: NativePose): Promise<void>;
  /** iOS only: ARCore has no focus or exposure lock. */
  setCameraLocked?(isLocked: boolean): Promise<void>;

  /** `width` and `height` are the upright size; `quality` is from 0 to 1. */
  captureStill(width: number, height: number, quality: number): Promise<NativeStill>;
  /** Resolves to `width * height` bytes, row by row. */
  decodeLuma(jpeg: Uint8Array, width: number, height: number): Promise<Uint8Array>;
  startRecording(settings: NativeVideoSettings): Promise<void>;
  stopRecording(): Promise<VideoRecording | null | undefined>;

  setMeshEnabled(isEnabled: boolean): Promise<void>;
  /** iOS only. */
  getMeshAnchors?(): Promise<NativeMeshAnchor[]>;
  /** Android only: ARCore has no mesh. */
  getDepthMap?(): Promise<NativeDepthMap | null | undefined>;
}

export interface NativeSpatialSession extends NativeFunctions {
  addListener<Name extends keyof NativeEvents>(name: Name, listener: NativeEvents[Name]): { remove(): void };
}
