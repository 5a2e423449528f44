import type { LumaImage } from '@/types/camera';
import type { SensorFormat } from '@/types/nativeSpatialSession';
import { projectPoint } from '@/utils/geometry/projection';
import { createRotation } from '@/utils/geometry/quaternion';

import {
  convertCameraPoseToUpright,
  convertIntrinsicsToUpright,
  convertRegionToSensor,
  createUprightLuma,
} from './sensorOrientation';

/** A 3 × 2 sensor image with two bytes of padding after its first row. */
const SENSOR_PIXELS = Uint8Array.of(1, 2, 3, 0, 0, 4, 5, 6);
const ROW_STRIDE = 5;

function readRows({ pixels, region, offset, xStride, yStride }: LumaImage) {
  return Array.from({ length: region.height }, (_row, y) =>
    Array.from({ length: region.width }, (_column, x) => pixels[offset + x * xStride + y * yStride]).join(''),
  );
}

test.each([
  [0, ['123', '456']],
  [90, ['41', '52', '63']],
  [180, ['654', '321']],
  [270, ['36', '25', '14']],
] as const)('strides turn a padded image by %d°', (rotationDegrees, expectedRows) => {
  const format = { width: 3, height: 2, rotationDegrees };
  const luma = createUprightLuma(format, SENSOR_PIXELS, { x: 0, y: 0, width: 3, height: 2 }, ROW_STRIDE);
  expect(readRows(luma)).toEqual(expectedRows);
});

describe.each([
  [0, (u: number, v: number) => [u, v]],
  [90, (u: number, v: number) => [719 - v, u]],
  [180, (u: number, v: number) => [1279 - u, 719 - v]],
  [270, (u: number, v: number) => [v, 1279 - u]],
] as const)('with a sensor turned by %d°', (rotationDegrees, rotatePixel) => {
  const format: SensorFormat = { width: 1280, height: 720, rotationDegrees };

  test('a world point projects to the same sample in both orientations', () => {
    const intrinsics = { fx: 1000, fy: 1010, cx: 650, cy: 340 };
    const pose = {
      position: { x: 0.1, y: 0.2, z: 0.6 },
      orientation: createRotation({ x: 0.6, y: 0.8, z: 0 }, 0.2),
    };
    const point = { x: 0.05, y: 0.3, z: -0.1 };
    const sensorPixel = projectPoint({ pose, intrinsics }, point)!;
    const uprightView = {
      pose: convertCameraPoseToUpright(format, pose),
      intrinsics: convertIntrinsicsToUpright(format, intrinsics),
    };
    const [x, y] = rotatePixel(sensorPixel.x, sensorPixel.y);
    expect(projectPoint(uprightView, point)).toEqual({ x: expect.closeTo(x, 8), y: expect.closeTo(y, 8) });
  });

  test('a requested region comes back as the region of the luma', () => {
    const region = { x: 100, y: 30, width: 200, height: 500 };
    const crop = convertRegionToSensor(format, region);
    expect(createUprightLuma(format, SENSOR_PIXELS, crop, 1280).region).toEqual(region);
  });
});
