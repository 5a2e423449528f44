import { IDENTITY_POSE } from '@/utils/geometry/pose';
import { ZERO_VECTOR } from '@/utils/geometry/vector';

import { addDepthPatch, MAX_TRIANGLE_COUNT, mergePatches, type MeshPatch } from './scanMesh';

/** Its last vertex belongs to no triangle. */
function createPatch(x: number, triangleCount = 1): MeshPatch {
  return {
    pose: { ...IDENTITY_POSE, position: { x, y: 0, z: 0 } },
    positions: [0, 0, 0, 1, 0, 0, 0, 1, 0, 9, 9, 9],
    indices: Array.from({ length: 3 * triangleCount }, (_, index) => index % 3),
  };
}

test('merging renumbers the vertices and omits unused ones', () => {
  expect(mergePatches([createPatch(0), createPatch(5)], IDENTITY_POSE, ZERO_VECTOR)).toEqual({
    positions: [0, 0, 0, 1, 0, 0, 0, 1, 0, 5, 0, 0, 6, 0, 0, 5, 1, 0],
    indices: [0, 1, 2, 3, 4, 5],
  });
});

test('a scan over the triangle limit keeps the nearest patches', () => {
  const mesh = mergePatches(
    [createPatch(5), createPatch(0, MAX_TRIANGLE_COUNT + 1)],
    IDENTITY_POSE,
    ZERO_VECTOR,
  );
  expect(mesh?.indices).toHaveLength(3 * MAX_TRIANGLE_COUNT);
  expect(mesh?.positions).toEqual([0, 0, 0, 1, 0, 0, 0, 1, 0]);
});

test('a slow sweep collects one patch for each distinct view', () => {
  const sweep = Array.from({ length: 10 }, (_, index) => createPatch(index * 0.07));
  expect(sweep.reduce(addDepthPatch, [])).toEqual([sweep[0], sweep[3], sweep[6], sweep[9]]);
});

test('a much denser patch replaces a sparse one from the same view', () => {
  expect(addDepthPatch([createPatch(0)], createPatch(0, 5))).toEqual([createPatch(0, 5)]);
});
