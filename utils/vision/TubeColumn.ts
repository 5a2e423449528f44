import type { CameraView, Tube, Vector3 } from '@/types/geometry';
import { invertQuaternion, rotateVector } from '@/utils/geometry/quaternion';
import { convertAnchorToLocal } from '@/utils/geometry/tube';
import { getHorizontalDirection, scaleVector, subtractVectors } from '@/utils/geometry/vector';

import type { ColumnExtent, ColumnProjection } from './column';

const MIN_DEPTH_M = 0.02;

/**
 * The column coordinates of a tube. They lie on the plane that touches its near side, where the graduation
 * marks are, so the sharpest texture stays still in them while the phone moves.
 */
export class TubeColumn {
  /** Metres on that plane for one unit of u and of v. */
  readonly uUnitM: number;
  readonly vUnitM: number;
  readonly extent: ColumnExtent;

  constructor(
    readonly tube: Tube,
    ballDiameterM: number,
  ) {
    const { distanceM, outerRadiusM, refractiveIndex } = tube;
    const wallDistanceM = distanceM - outerRadiusM;
    this.uUnitM = (ballDiameterM * refractiveIndex * wallDistanceM) / distanceM;
    this.vUnitM = (ballDiameterM * wallDistanceM) / (wallDistanceM + outerRadiusM / refractiveIndex);
    this.extent = {
      halfWidth: outerRadiusM / this.uUnitM,
      height: (tube.surfaceZ - tube.floorZ) / this.vUnitM,
    };
  }

  /** Null when part of the column is behind the camera. `pose` maps camera to anchor. */
  createProjection({ pose, intrinsics }: CameraView): ColumnProjection | null {
    const { tube } = this;
    const camera = convertAnchorToLocal(tube, pose.position);
    const normal = getHorizontalDirection(camera);
    const origin = { ...scaleVector(normal, tube.outerRadiusM), z: tube.surfaceZ };
    const toCamera = invertQuaternion(pose.orientation);
    const basis = [
      { x: -normal.y * this.uUnitM, y: normal.x * this.uUnitM, z: 0 },
      { x: 0, y: 0, z: -this.vUnitM },
      subtractVectors(origin, camera),
    ].map((vector) => rotateVector(toCamera, vector));
    const createForm = (getCoefficient: (vector: Vector3) => number): [number, number, number] => [
      getCoefficient(basis[0]),
      getCoefficient(basis[1]),
      getCoefficient(basis[2]),
    ];
    const w = createForm(({ z }) => -z);
    const minDepthM = w[2] + Math.min(0, w[1] * this.extent.height) - Math.abs(w[0]) * this.extent.halfWidth;
    if (!(minDepthM > MIN_DEPTH_M)) return null;
    return {
      x: createForm(({ x, z }) => intrinsics.fx * x - intrinsics.cx * z),
      y: createForm(({ y, z }) => -intrinsics.fy * y - intrinsics.cy * z),
      w,
    };
  }
}
