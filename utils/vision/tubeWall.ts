import type { LumaImage } from '@/types/camera';
import type { CameraView, Pixel } from '@/types/geometry';
import { invertQuaternion, rotateVector } from '@/utils/geometry/quaternion';
import { getHorizontalDirection, scaleVector } from '@/utils/geometry/vector';

import { sampleLuma } from './luma';

/** A straight line between two projected points is accurate over this many steps of a profile. */
const KNOT_SPACING = 48;

/** The pixel of a point on the outer wall. `angleRad` is 0 on the side that faces the camera. */
export type ProjectWall = (angleRad: number, z: number) => Pixel;

/** Heights at which a profile is sampled. */
export interface HeightRange {
  minZ: number;
  stepM: number;
  stepCount: number;
}

/** For a tube whose axis passes `lateralM` to the camera's right of the origin of the frame of `view.pose`. */
export function createWallProjector(
  { pose, intrinsics }: CameraView,
  radiusM: number,
  lateralM: number,
): ProjectWall {
  const normal = getHorizontalDirection(pose.position);
  const toCamera = invertQuaternion(pose.orientation);
  const [origin, near, right, up] = [
    scaleVector(pose.position, -1),
    normal,
    { x: -normal.y, y: normal.x, z: 0 },
    { x: 0, y: 0, z: 1 },
  ].map((vector) => rotateVector(toCamera, vector));
  return (angleRad, z) => {
    const nearM = radiusM * Math.cos(angleRad);
    const rightM = radiusM * Math.sin(angleRad) + lateralM;
    const depthM = Math.max(1e-3, -(origin.z + near.z * nearM + right.z * rightM + up.z * z));
    return {
      x: intrinsics.cx + (intrinsics.fx * (origin.x + near.x * nearM + right.x * rightM + up.x * z)) / depthM,
      y: intrinsics.cy - (intrinsics.fy * (origin.y + near.y * nearM + right.y * rightM + up.y * z)) / depthM,
    };
  };
}

/** `count` angles that are spread evenly over the near arc. */
export function createArcAngles(count: number, halfAngleRad: number): number[] {
  return Array.from({ length: count }, (_, index) => ((2 * index + 1) / count - 1) * halfAngleRad);
}

/** The mean luma over `anglesRad` at each height of the range. */
export function sampleArcProfile(
  luma: LumaImage,
  projectWall: ProjectWall,
  anglesRad: number[],
  { minZ, stepM, stepCount }: HeightRange,
): Float32Array {
  const profile = new Float32Array(stepCount);
  const weight = 1 / anglesRad.length;
  for (const angleRad of anglesRad) {
    for (let knot = 0; knot < stepCount; knot += KNOT_SPACING) {
      const knotEnd = Math.min(stepCount, knot + KNOT_SPACING);
      let { x, y } = projectWall(angleRad, minZ + knot * stepM);
      const end = projectWall(angleRad, minZ + knotEnd * stepM);
      const xStep = (end.x - x) / (knotEnd - knot);
      const yStep = (end.y - y) / (knotEnd - knot);
      for (let step = knot; step < knotEnd; step++, x += xStep, y += yStep)
        profile[step] += weight * sampleLuma(luma, x, y);
    }
  }
  return profile;
}

/** The position of a peak between its two neighbours, from -0.5 to 0.5, by a parabola. */
export function interpolatePeak(previous: number, peak: number, next: number): number {
  return (next - previous) / (2 * (2 * peak - previous - next)) || 0;
}
