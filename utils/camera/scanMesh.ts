import type { Pose, TriangleMesh, Vector3 } from '@/types/geometry';
import { composePoses, invertPose, transformPoint } from '@/utils/geometry/pose';
import { rotateVector } from '@/utils/geometry/quaternion';
import { getAngleRad, getDistance } from '@/utils/geometry/vector';

/** A part of the scan. `pose` maps its vertices to the world. */
export interface MeshPatch {
  pose: Pose;
  positions: ArrayLike<number>;
  indices: ArrayLike<number>;
}

/** Bounds the time to draw the scan and the size of its upload. */
export const MAX_TRIANGLE_COUNT = 20_000;
const MAX_DEPTH_PATCH_COUNT = 12;
const SAME_VIEW_DISTANCE_M = 0.2;
const SAME_VIEW_ANGLE_RAD = (25 * Math.PI) / 180;
const FORWARD: Vector3 = { x: 0, y: 0, z: -1 };

function isSameView(a: Pose, b: Pose): boolean {
  const angleRad = getAngleRad(rotateVector(a.orientation, FORWARD), rotateVector(b.orientation, FORWARD));
  return getDistance(a.position, b.position) < SAME_VIEW_DISTANCE_M && angleRad < SAME_VIEW_ANGLE_RAD;
}

/**
 * Adds a patch whose pose is its camera's. One taken from an earlier patch's view is dropped:
 * replacing the earlier one would let a slow pan erase the scan behind it.
 */
export function addDepthPatch(patches: MeshPatch[], patch: MeshPatch): MeshPatch[] {
  const sameViewPatch = patches.find(({ pose }) => isSameView(pose, patch.pose));
  // Depth fills in over the first seconds, so a patch with far more triangles does replace it.
  if (patch.indices.length <= 2 * (sameViewPatch?.indices.length ?? 0)) return patches;
  return [...patches.filter((other) => other !== sameViewPatch), patch].slice(-MAX_DEPTH_PATCH_COUNT);
}

function appendPatch(mesh: TriangleMesh, { positions, indices }: MeshPatch, patchToTarget: Pose): void {
  const indexCount = Math.min(indices.length, 3 * MAX_TRIANGLE_COUNT - mesh.indices.length);
  const mergedIndices = new Int32Array(positions.length / 3).fill(-1);
  for (let cornerIndex = 0; cornerIndex < indexCount; cornerIndex++) {
    const vertexIndex = indices[cornerIndex];
    if (mergedIndices[vertexIndex] < 0) {
      mergedIndices[vertexIndex] = mesh.positions.length / 3;
      const offset = 3 * vertexIndex;
      const vertex = { x: positions[offset], y: positions[offset + 1], z: positions[offset + 2] };
      const { x, y, z } = transformPoint(patchToTarget, vertex);
      mesh.positions.push(roundToMillimetre(x), roundToMillimetre(y), roundToMillimetre(z));
    }
    mesh.indices.push(mergedIndices[vertexIndex]);
  }
}

function roundToMillimetre(lengthM: number): number {
  return Math.round(lengthM * 1000) / 1000;
}

/**
 * Joins the patches in the frame that `targetPose` maps to the world, keeping those nearest to
 * `worldFocus` when they exceed `MAX_TRIANGLE_COUNT`. Null without a triangle.
 */
export function mergePatches(
  patches: MeshPatch[],
  targetPose: Pose,
  worldFocus: Vector3,
): TriangleMesh | null {
  const mesh: TriangleMesh = { positions: [], indices: [] };
  const worldToTarget = invertPose(targetPose);
  const getFocusDistance = ({ pose }: MeshPatch): number => getDistance(pose.position, worldFocus);
  for (const patch of [...patches].sort((a, b) => getFocusDistance(a) - getFocusDistance(b))) {
    appendPatch(mesh, patch, composePoses(worldToTarget, patch.pose));
  }
  return mesh.indices.length === 0 ? null : mesh;
}
