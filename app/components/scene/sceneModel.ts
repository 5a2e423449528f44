import { tickStep } from 'd3-array';

import type { CameraView, TriangleMesh, Vector3 } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';

const DEFAULT_FOOT_HEIGHT_M = 0.012;
const HEADROOM_RATIO = 0.14;

/** Dimensions of the cylinder and the ball; heights are in the local frame. */
export interface Apparatus {
  innerRadiusM: number;
  footRadiusM: number;
  ballRadiusM: number;
  /** Bottom of the liquid column. */
  floorZ: number;
  surfaceZ: number;
  rimZ: number;
}

export interface ScenePhone {
  id: string;
  label: string;
  view: CameraView;
}

export interface SceneTrajectory {
  positions: readonly Vector3[];
  /** Number of leading `positions` that the ball has passed. */
  visibleCount: number;
}

/** Everything that the scene draws, in the local frame. */
export interface SceneModel {
  apparatus: Apparatus;
  ball: Vector3 | null;
  trajectory: SceneTrajectory;
  /** Earlier positions of the ball at equal time intervals. */
  strobePositions: readonly Vector3[];
  overlay?: { label: string; position: Vector3 };
  phones?: readonly ScenePhone[];
  phonePath?: readonly Vector3[];
  /** `origin` is the position of the mesh's frame. */
  scan?: { mesh: TriangleMesh; origin: Vector3 };
  showsAxes?: boolean;
}

export function createApparatus(params: RunParameters, floorZ = DEFAULT_FOOT_HEIGHT_M): Apparatus {
  const innerRadiusM = params.cylinderInnerDiameterMm / 2000;
  const liquidHeightM = params.liquidHeightMm / 1000;
  return {
    innerRadiusM,
    footRadiusM: 1.5 * innerRadiusM + 0.015,
    ballRadiusM: params.ballDiameterMm / 2000,
    floorZ,
    surfaceZ: floorZ + liquidHeightM,
    rimZ: floorZ + liquidHeightM * (1 + HEADROOM_RATIO),
  };
}

function getAxisLengthM(apparatus: Apparatus): number {
  return apparatus.footRadiusM + 0.18 * apparatus.rimZ;
}

/** End points of the drawn local axes; the z axis runs through the tube and ends above its rim. */
export function getAxisTips(apparatus: Apparatus): Record<'x' | 'y' | 'z', Vector3> {
  const lengthM = getAxisLengthM(apparatus);
  return {
    x: { x: lengthM, y: 0, z: 0 },
    y: { x: 0, y: lengthM, z: 0 },
    z: { x: 0, y: 0, z: 1.1 * apparatus.rimZ },
  };
}

export function getGraduationSpacingM({ floorZ, surfaceZ }: Apparatus): number {
  return tickStep(0, surfaceZ - floorZ, 5);
}
