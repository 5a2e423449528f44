import type { CameraFrame, LumaImage } from '@/types/camera';
import type { DetectorSetup } from '@/types/detector';
import type { CameraView, Pixel, Pose, Size, Tube, Vector3 } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import { projectThroughWall } from '@/utils/geometry/locate';
import { composePoses, IDENTITY_POSE } from '@/utils/geometry/pose';
import { projectPoint } from '@/utils/geometry/projection';
import { createRotation, multiplyQuaternions } from '@/utils/geometry/quaternion';
import { getHorizontalDirection, scaleVector, ZERO_VECTOR } from '@/utils/geometry/vector';
import { createUnknownLiquid } from '@/utils/physics/liquids';

export const SCENE_IMAGE_SIZE: Size = { width: 180, height: 480 };
export const SCENE_CONDITIONS: Conditions = {
  params: {
    liquidId: null,
    tempC: 20,
    ballDiameterMm: 5,
    ballDensityKgM3: 7800,
    cylinderInnerDiameterMm: 40,
    liquidHeightMm: 120,
  },
  liquid: createUnknownLiquid(1260, 20),
};
/** The true tube: the anchor is on its axis. */
export const SCENE_TUBE: Tube = {
  axisOrigin: ZERO_VECTOR,
  floorZ: 0.01,
  surfaceZ: 0.13,
  innerRadiusM: 0.02,
  outerRadiusM: 0.022,
  refractiveIndex: SCENE_CONDITIONS.liquid.refractiveIndex,
  distanceM: 0.3,
  distanceRatio: 1,
};
const BALL_RADIUS_M = 0.0025;
const BACKGROUND_LUMA = 150;

/** A camera that looks at the middle of the column. Its pose maps camera to anchor. */
export function createSceneView({ bearingDeg = 0, distanceM = 0.3, heightM = 0.09 } = {}): CameraView {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  const pitchRad = Math.atan2(0.07 - heightM, distanceM);
  const orientation = multiplyQuaternions(
    createRotation({ x: 0, y: 0, z: 1 }, bearingRad + Math.PI / 2),
    createRotation({ x: 1, y: 0, z: 0 }, Math.PI / 2 + pitchRad),
  );
  return {
    pose: {
      position: { x: distanceM * Math.cos(bearingRad), y: distanceM * Math.sin(bearingRad), z: heightM },
      orientation,
    },
    intrinsics: { fx: 800, fy: 800, cx: 89.5, cy: 239.5 },
  };
}

/** `angleRad` is 0 on the side that faces the camera. */
export function projectSceneWall(view: CameraView, angleRad: number, z: number): Pixel {
  const normal = getHorizontalDirection(view.pose.position);
  const bearingRad = Math.atan2(normal.y, normal.x) + angleRad;
  return projectPoint(view, {
    ...scaleVector({ x: Math.cos(bearingRad), y: Math.sin(bearingRad), z: 0 }, SCENE_TUBE.outerRadiusM),
    z,
  })!;
}

/** Exact scale marks, as seen from `view`. */
export function createSceneSetup(view = createSceneView()): DetectorSetup {
  const topPixel = projectSceneWall(view, 0, SCENE_TUBE.surfaceZ);
  const bottomPixel = projectSceneWall(view, 0, SCENE_TUBE.floorZ);
  return { ...SCENE_CONDITIONS, scaleMarks: { ...view, topPixel, bottomPixel, imageSize: SCENE_IMAGE_SIZE } };
}

export function createUniformLuma({ width, height }: Size, luma = BACKGROUND_LUMA): LumaImage {
  return {
    pixels: new Uint8Array(width * height).fill(luma),
    region: { x: 0, y: 0, width, height },
    offset: 0,
    xStride: 1,
    yStride: width,
  };
}

/** Draws an anti-aliased ellipse. */
export function drawEllipse({ pixels, region }: LumaImage, centre: Pixel, radii: Pixel, luma: number): void {
  const { ceil, floor, max, min, sqrt } = Math;
  for (
    let y = max(0, floor(centre.y - radii.y));
    y <= min(region.height - 1, ceil(centre.y + radii.y));
    y++
  ) {
    for (
      let x = max(0, floor(centre.x - radii.x));
      x <= min(region.width - 1, ceil(centre.x + radii.x));
      x++
    ) {
      const radius = sqrt(((x - centre.x) / radii.x) ** 2 + ((y - centre.y) / radii.y) ** 2);
      const opacity = max(0, min(1, (1 - radius) * radii.y + 0.5));
      pixels[y * region.width + x] += opacity * (luma - pixels[y * region.width + x]) + 0.5;
    }
  }
}

function drawCurve(image: LumaImage, pointCount: number, getPixel: (fraction: number) => Pixel): void {
  for (let index = 0; index <= pointCount; index++)
    drawEllipse(image, getPixel(index / pointCount), { x: 1.2, y: 1.2 }, 80);
}

/** The tube's outline, its two ends and its graduation marks. */
export function renderTube(view: CameraView): LumaImage {
  const image = createUniformLuma(SCENE_IMAGE_SIZE);
  const { floorZ, surfaceZ } = SCENE_TUBE;
  for (const angleRad of [-1.5, 1.5])
    drawCurve(image, 400, (fraction) => projectSceneWall(view, angleRad, floorZ + fraction * 0.14));
  for (const z of [floorZ, surfaceZ])
    drawCurve(image, 160, (fraction) => projectSceneWall(view, 3 * fraction - 1.5, z));
  for (let z = floorZ + 0.007; z < surfaceZ - 0.003; z += 0.007)
    drawCurve(image, 20, (fraction) => projectSceneWall(view, -0.2 - 0.4 * fraction, z));
  return image;
}

export interface SceneBall extends Vector3 {
  luma?: number;
}

/** A copy of `background` with `balls` as they appear through the wall. */
export function renderBalls(background: LumaImage, view: CameraView, balls: SceneBall[]): LumaImage {
  const image = { ...background, pixels: background.pixels.slice() };
  const radiusPx =
    (view.intrinsics.fy * BALL_RADIUS_M) / Math.hypot(view.pose.position.x, view.pose.position.y);
  for (const ball of balls.filter(({ z }) => z < SCENE_TUBE.surfaceZ)) {
    drawEllipse(
      image,
      projectThroughWall(SCENE_TUBE, view, ball)!,
      { x: radiusPx * SCENE_TUBE.refractiveIndex, y: radiusPx },
      ball.luma ?? 40,
    );
  }
  return image;
}

/** The ball's centre when it crosses the surface at `entryMs`, sinks at `speed` m/s and rests on the floor. */
export function getFallingBall(tMs: number, entryMs: number, speed: number): SceneBall {
  return {
    x: 0,
    y: 0,
    z: Math.max(SCENE_TUBE.floorZ + BALL_RADIUS_M, SCENE_TUBE.surfaceZ - (speed * (tMs - entryMs)) / 1000),
  };
}

/** `view.pose` maps camera to anchor, as AR reports it; `anchorPose` places both in a world frame. */
export function createSceneFrame(
  tMs: number,
  luma: LumaImage,
  view: CameraView,
  anchorPose: Pose = IDENTITY_POSE,
): CameraFrame {
  return {
    tMs,
    luma,
    imageSize: SCENE_IMAGE_SIZE,
    intrinsics: view.intrinsics,
    cameraPose: composePoses(anchorPose, view.pose),
    anchorPose,
    trackingState: 'normal',
    lightEstimate: null,
    droppedFrameCount: 0,
  };
}
