/**
 * Coordinate frames, all right-handed and in metres:
 * - world: the AR session's frame, +y up, with an arbitrary origin and heading.
 * - anchor: origin at the tapped base centre, +z up, +x along the direction line.
 * - local: the anchor frame moved onto the tube's axis, as the scale marks locate it.
 * - camera: looks along -z, with +x right and +y up in the upright image.
 */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

/** Rigid transform from a child frame to its parent frame. */
export interface Pose {
  position: Vector3;
  orientation: Quaternion;
}

/** Position in the upright image; (0, 0) is the centre of the top-left pixel. */
export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Pixel, Size {}

/** Pinhole model of the upright image, in pixels: u = cx + fx·x/(-z), v = cy - fy·y/(-z). */
export interface Intrinsics {
  fx: number;
  fy: number;
  cx: number;
  cy: number;
}

/** A camera at one instant. The type that holds it names the frame of `pose`. */
export interface CameraView {
  pose: Pose;
  intrinsics: Intrinsics;
}

export interface TriangleMesh {
  /** Consecutive x, y, z triples in the anchor frame. */
  positions: number[];
  /** Consecutive triples of vertex indexes. */
  indices: number[];
}

export interface Ray {
  origin: Vector3;
  /** Unit vector. */
  direction: Vector3;
}

/** The liquid column as the scale marks locate it. Heights are in the local frame. */
export interface Tube {
  /** Origin of the local frame in the anchor frame: on the axis, at the bench. */
  axisOrigin: Vector3;
  floorZ: number;
  surfaceZ: number;
  innerRadiusM: number;
  outerRadiusM: number;
  refractiveIndex: number;
  /** Horizontal distance from the marks' camera to the axis, by the marks. */
  distanceM: number;
  /** AR's distance to the tapped base centre divided by `distanceM`; 1 when they agree. */
  distanceRatio: number;
}
