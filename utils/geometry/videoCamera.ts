import type { ScaleHandles, ScaleMarks } from '@/types/calibration';
import type { CameraFrame, LumaImage } from '@/types/camera';
import type { CameraView, Pixel, Quaternion, Size, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';

import { IDENTITY_POSE } from './pose';
import { unprojectPixel } from './projection';
import { createRotation, multiplyQuaternions, rotateVector } from './quaternion';
import { TYPICAL_FOOT_HEIGHT_M, WALL_THICKNESS_M } from './tube';
import { getAngleRad, getCrossProduct, getDotProduct, normalizeVector, subtractVectors } from './vector';

/** Focal lengths as multiples of the image's longer side, from a wide action camera to a long zoom. */
const MIN_FOCAL_RATIO = 0.25;
const MAX_FOCAL_RATIO = 50;

/** What the user marks on one frame of a video file, and measures at the bench. */
export interface VideoMarks extends ScaleHandles {
  imageSize: Size;
  /** The tube's outer left and right edges, at about the same height. */
  leftWallPixel: Pixel;
  rightWallPixel: Pixel;
  /** Horizontal, from the lens to the tube's axis. */
  cameraDistanceMm: number;
  /** Of the lens, above the bench. */
  cameraHeightMm: number;
}

/** `implausibleCamera`: no ordinary lens sees these handles from this distance and height. */
export type VideoCameraError = 'handlesReversed' | 'wallsReversed' | 'cameraInsideTube' | 'implausibleCamera';

export interface VideoCamera {
  /** Its pose is the fixed camera's, with the anchor on the axis. */
  scaleMarks: ScaleMarks;
  /** Positive when the camera looks up. */
  pitchDeg: number;
  /** From the marked walls. Far from the entered diameter, it reveals a wrong height or handle. */
  measuredOuterDiameterMm: number;
}

/** Moves both handles sideways, so that the line through them passes midway between the walls. */
function centreHandles({ topPixel, bottomPixel, leftWallPixel, rightWallPixel }: VideoMarks): ScaleHandles {
  const fraction = ((leftWallPixel.y + rightWallPixel.y) / 2 - topPixel.y) / (bottomPixel.y - topPixel.y);
  const shiftPx =
    (leftWallPixel.x + rightWallPixel.x) / 2 - (topPixel.x + (bottomPixel.x - topPixel.x) * fraction);
  return {
    topPixel: { ...topPixel, x: topPixel.x + shiftPx },
    bottomPixel: { ...bottomPixel, x: bottomPixel.x + shiftPx },
  };
}

/** The focal length at which two pixels subtend `angleRad`: a quadratic in its square. NaN when none does. */
function solveFocalLength({ topPixel, bottomPixel }: ScaleHandles, centre: Pixel, angleRad: number): number {
  const [top, bottom] = [topPixel, bottomPixel].map(({ x, y }) => ({
    x: x - centre.x,
    y: y - centre.y,
    z: 0,
  }));
  const product = getDotProduct(top, bottom);
  const [squaredTop, squaredBottom] = [getDotProduct(top, top), getDotProduct(bottom, bottom)];
  const squaredCosine = Math.cos(angleRad) ** 2;
  const a = 1 - squaredCosine;
  const halfB = product - (squaredCosine * (squaredTop + squaredBottom)) / 2;
  const c = product ** 2 - squaredCosine * squaredTop * squaredBottom;
  return Math.sqrt((-halfB + Math.sign(Math.cos(angleRad)) * Math.sqrt(halfB ** 2 - a * c)) / a);
}

/** The rotation that takes the first source direction to the first target, and the second into the targets' plane. */
function alignDirections(sources: Vector3[], targets: Vector3[]): Quaternion {
  const swing = createRotation(
    normalizeVector(getCrossProduct(sources[0], targets[0])),
    getAngleRad(sources[0], targets[0]),
  );
  const sourceNormal = rotateVector(swing, getCrossProduct(sources[0], sources[1]));
  const targetNormal = getCrossProduct(targets[0], targets[1]);
  const twistRad = Math.atan2(
    getDotProduct(getCrossProduct(sourceNormal, targetNormal), targets[0]),
    getDotProduct(sourceNormal, targetNormal),
  );
  return multiplyQuaternions(createRotation(targets[0], twistRad), swing);
}

function measureOuterDiameterMm(
  view: CameraView,
  { leftWallPixel, rightWallPixel, cameraDistanceMm }: VideoMarks,
): number {
  const [left, right] = [leftWallPixel, rightWallPixel].map((pixel) => ({
    ...unprojectPixel(view, pixel).direction,
    z: 0,
  }));
  return 2 * cameraDistanceMm * Math.sin(getAngleRad(left, right) / 2);
}

/**
 * Reconstructs the camera of a video file, with square pixels and a central principal point. Its position
 * gives the angle that the column subtends, which fixes the focal length; the handles then fix its orientation.
 */
export function solveVideoCamera(
  marks: VideoMarks,
  { params }: Conditions,
): VideoCamera | { error: VideoCameraError } {
  const { imageSize } = marks;
  const outerRadiusM = params.cylinderInnerDiameterMm / 2000 + WALL_THICKNESS_M;
  const position = { x: marks.cameraDistanceMm / 1000, y: 0, z: marks.cameraHeightMm / 1000 };
  if (!(marks.topPixel.y < marks.bottomPixel.y)) return { error: 'handlesReversed' };
  if (!(marks.leftWallPixel.x < marks.rightWallPixel.x)) return { error: 'wallsReversed' };
  if (!(position.x > outerRadiusM)) return { error: 'cameraInsideTube' };

  const handles = centreHandles(marks);
  const targets = [TYPICAL_FOOT_HEIGHT_M + params.liquidHeightMm / 1000, TYPICAL_FOOT_HEIGHT_M].map((z) =>
    normalizeVector(subtractVectors({ x: outerRadiusM, y: 0, z }, position)),
  );
  const centre = { x: (imageSize.width - 1) / 2, y: (imageSize.height - 1) / 2 };
  const focalLengthPx = solveFocalLength(handles, centre, getAngleRad(targets[0], targets[1]));
  const focalRatio = focalLengthPx / Math.max(imageSize.width, imageSize.height);
  if (!(focalRatio >= MIN_FOCAL_RATIO && focalRatio <= MAX_FOCAL_RATIO))
    return { error: 'implausibleCamera' };

  const intrinsics = { fx: focalLengthPx, fy: focalLengthPx, cx: centre.x, cy: centre.y };
  const sources = [handles.topPixel, handles.bottomPixel].map(
    (pixel) => unprojectPixel({ pose: IDENTITY_POSE, intrinsics }, pixel).direction,
  );
  const view = { pose: { position, orientation: alignDirections(sources, targets) }, intrinsics };
  return {
    scaleMarks: { ...view, ...handles, imageSize },
    pitchDeg: (Math.asin(unprojectPixel(view, centre).direction.z) * 180) / Math.PI,
    measuredOuterDiameterMm: measureOuterDiameterMm(view, marks),
  };
}

/** A frame of the fixed camera from `solveVideoCamera`. `tMs` is real time, so slowed-down video is rescaled first. */
export function createVideoFrame(
  { pose, intrinsics, imageSize }: ScaleMarks,
  tMs: number,
  luma: LumaImage,
): CameraFrame {
  return {
    tMs,
    luma,
    imageSize,
    intrinsics,
    cameraPose: pose,
    anchorPose: IDENTITY_POSE,
    trackingState: 'normal',
    lightEstimate: null,
    droppedFrameCount: 0,
  };
}
