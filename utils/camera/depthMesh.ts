import type { Intrinsics, Size, TriangleMesh } from '@/types/geometry';

export interface DepthImage extends Size {
  /** Little-endian uint16 millimetres along the optical axis; 0 is unknown. */
  depths: Uint8Array;
  /** In bytes. */
  rowStride: number;
  intrinsics: Intrinsics;
}

const GRID_CELL_COUNT = 32;
const MAX_DEPTH_M = 3;
/** A larger ratio between a triangle's far and near corner marks an object's edge, not a surface. */
const MAX_DEPTH_RATIO = 1.15;

/** Samples the image on a grid and connects neighbours of similar depth, in the camera's frame. */
export function triangulateDepthImage(image: DepthImage): TriangleMesh {
  const { depths, width, height, rowStride, intrinsics } = image;
  const samples = new DataView(depths.buffer, depths.byteOffset, depths.byteLength);
  const stepPx = Math.ceil(Math.max(width, height) / GRID_CELL_COUNT);
  const columnCount = Math.ceil(width / stepPx);
  const positions: number[] = [];
  const indices: number[] = [];

  function addTriangle(...corners: number[]): void {
    const cornerDepthsM = corners.map((corner) => -positions[3 * corner + 2]);
    const nearM = Math.min(...cornerDepthsM);
    const farM = Math.max(...cornerDepthsM);
    if (nearM > 0 && farM <= Math.min(MAX_DEPTH_M, nearM * MAX_DEPTH_RATIO)) indices.push(...corners);
  }

  for (let y = 0; y < height; y += stepPx) {
    for (let x = 0; x < width; x += stepPx) {
      const vertexIndex = positions.length / 3;
      const depthM = samples.getUint16(y * rowStride + 2 * x, true) / 1000;
      positions.push(
        (depthM * (x - intrinsics.cx)) / intrinsics.fx,
        (depthM * (intrinsics.cy - y)) / intrinsics.fy,
        -depthM,
      );
      if (x === 0 || y === 0) continue;
      const aboveIndex = vertexIndex - columnCount;
      addTriangle(aboveIndex - 1, vertexIndex - 1, aboveIndex);
      addTriangle(aboveIndex, vertexIndex - 1, vertexIndex);
    }
  }
  return { positions, indices };
}
