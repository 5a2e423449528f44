import type { CameraView, Pixel, Size, Vector3 } from './geometry';

/** The two ends of the liquid column in an image, on the tube's near side. */
export interface ScaleHandles {
  /** Near edge of the liquid's surface. */
  topPixel: Pixel;
  /** Near edge of the bottom of the liquid column. */
  bottomPixel: Pixel;
}

/** The scale handles on a frozen frame; `pose` maps camera to anchor. */
export interface ScaleMarks extends CameraView, ScaleHandles {
  imageSize: Size;
}

/** The camera that took the reference image; `pose` maps camera to anchor. */
export interface ReferenceView extends CameraView {
  imageSize: Size;
}

/** Centre and direction are in the world frame of the session that made the calibration. */
export interface BasePlacement {
  centre: Vector3;
  directionUnit: Vector3;
}

export interface Calibration extends BasePlacement {
  id: string;
  /** From 0 to 1. */
  quality: number;
  referenceView: ReferenceView;
  /** Server media keys; null until uploaded. */
  referenceImageKey: string | null;
  scanMeshKey: string | null;
  hasDepth: boolean;
  createdAt: string;
}
