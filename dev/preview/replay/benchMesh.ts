import type { TriangleMesh, Vector3 } from '@/types/geometry';

const CELL_COUNT = 16;
const CELL_SIZE_M = 0.035;

/** A square grid on the horizontal plane through `centre`, as world-frame vertices and triangles. */
export function createBenchMesh(centre: Vector3): { vertices: Vector3[] } & Pick<TriangleMesh, 'indices'> {
  const vertices: Vector3[] = [];
  const indices: number[] = [];
  const rowLength = CELL_COUNT + 1;
  for (let row = 0; row < rowLength; row++) {
    for (let column = 0; column < rowLength; column++) {
      vertices.push({
        x: centre.x + (column - CELL_COUNT / 2) * CELL_SIZE_M,
        y: centre.y,
        z: centre.z + (row - CELL_COUNT / 2) * CELL_SIZE_M,
      });
      if (row === CELL_COUNT || column === CELL_COUNT) continue;
      const index = row * rowLength + column;
      indices.push(index, index + rowLength, index + 1, index + 1, index + rowLength, index + rowLength + 1);
    }
  }
  return { vertices, indices };
}
