import { type DepthImage, triangulateDepthImage } from './depthMesh';

function createDepthImage(getDepthMm: (x: number, y: number) => number): DepthImage {
  const [width, height, rowStride] = [160, 90, 384];
  const depths = Buffer.alloc(rowStride * height, 0xff);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) depths.writeUInt16LE(getDepthMm(x, y), y * rowStride + 2 * x);
  }
  return { depths, width, height, rowStride, intrinsics: { fx: 100, fy: 200, cx: 80, cy: 45 } };
}

test('a wall becomes a full grid, with its top-left vertex up and to the left', () => {
  const { positions, indices } = triangulateDepthImage(createDepthImage(() => 1000));
  expect(positions.slice(0, 3)).toEqual([-0.8, 0.225, -1]);
  expect(indices).toHaveLength(31 * 17 * 2 * 3);
});

test('no triangle spans the edge of an object', () => {
  const { indices } = triangulateDepthImage(createDepthImage((x) => (x < 80 ? 500 : 1500)));
  expect(indices).toHaveLength(30 * 17 * 2 * 3);
});

test.each([
  ['unknown', 0],
  ['distant', 5000],
])('%s depth yields no triangle', (_name, depthMm) => {
  expect(triangulateDepthImage(createDepthImage(() => depthMm)).indices).toEqual([]);
});
