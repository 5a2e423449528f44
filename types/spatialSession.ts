import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { CameraFrame, CameraStill, LumaImage } from './camera';
import type { Pixel, Pose, Rectangle, Size, TriangleMesh, Vector3 } from './geometry';

export interface SpatialCapabilities {
  /** `needsInstall`: the phone supports AR once Google Play Services for AR is installed. */
  availability: 'supported' | 'needsInstall' | 'unsupported';
  hasDepthSensor: boolean;
}

export type SpatialSessionEvent =
  /** A call or backgrounding took the camera; the anchor is no longer trustworthy. */
  | { kind: 'interrupted' }
  | { kind: 'resumed' }
  | { kind: 'recordingFailed'; cause: 'storageFull' | 'encoder' }
  | { kind: 'failed'; message: string };

export interface VideoRecording {
  /** The session's `tMs` at playback position 0. */
  startMs: number;
  durationMs: number;
}

export type Unsubscribe = () => void;

/** The camera and its AR tracking. Pixels and intrinsics refer to the upright image. */
export interface SpatialSession {
  /** Shows the camera image, centred and scaled to fill the view. */
  CameraPreview: ComponentType<ViewProps>;

  getCapabilities(): Promise<SpatialCapabilities>;
  /** Resolves to whether AR is usable afterwards. */
  requestInstall(): Promise<boolean>;

  /** Starts tracking in a new world frame, without an anchor. */
  start(): Promise<void>;
  stop(): Promise<void>;
  /** Delivers every frame once, in order. */
  subscribeToFrames(listener: (frame: CameraFrame) => void): Unsubscribe;
  subscribeToEvents(listener: (event: SpatialSessionEvent) => void): Unsubscribe;
  /** Selects the luma that later frames carry; with null they carry an empty region. */
  setCropRegion(region: Rectangle | null): void;

  /** The world point where the ray through `pixel` meets an upward-facing plane. */
  raycast(pixel: Pixel): Promise<Vector3 | null>;
  /** Replaces the base anchor; `anchorPose` maps anchor to world. */
  setAnchor(anchorPose: Pose): Promise<void>;

  /** Locks focus and exposure where the platform can. */
  setCameraLocked(isLocked: boolean): Promise<void>;
  /** `maxDimensionPx` bounds the longer side; the image is never enlarged. */
  captureStill(maxDimensionPx: number): Promise<CameraStill>;
  /** Decodes a JPEG to luma with the platform's decoder, scaled to `size`. */
  decodeLuma(jpeg: Uint8Array, size: Size): Promise<LumaImage>;
  /** Records an MP4 to `path` of the `FileStore`. */
  startRecording(path: string): Promise<void>;
  /** Null when no frame was recorded. */
  stopRecording(): Promise<VideoRecording | null>;

  /** Requires a depth sensor. */
  setMeshEnabled(isEnabled: boolean): Promise<void>;
  /** The surfaces scanned so far, in the anchor frame, or in the world frame while no anchor is set. */
  getMesh(): Promise<TriangleMesh | null>;
}
