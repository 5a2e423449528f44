import { IDENTITY_POSE } from './pose';
import { intersectPlane, projectPoint, scaleIntrinsics, unprojectPixel } from './projection';

const VIEW = { pose: IDENTITY_POSE, intrinsics: { fx: 1000, fy: 900, cx: 359.5, cy: 639.5 } };
const PLANE_NORMAL = { x: 0, y: 0, z: 1 };

test('projects right and up to a larger x and a smaller y', () => {
  expect(projectPoint(VIEW, { x: 0.1, y: 0.2, z: -2 })).toEqual({ x: 409.5, y: 549.5 });
});

test('has no pixel for a point behind the camera', () => {
  expect(projectPoint(VIEW, { x: 0, y: 0, z: 1 })).toBeNull();
});

test("meets a plane at the pixel's point", () => {
  const point = intersectPlane(
    unprojectPixel(VIEW, { x: 409.5, y: 549.5 }),
    { x: 0, y: 0, z: -2 },
    PLANE_NORMAL,
  );
  expect(point).toEqual({ x: expect.closeTo(0.1, 9), y: expect.closeTo(0.2, 9), z: expect.closeTo(-2, 9) });
});

test('misses a plane behind the ray', () => {
  expect(intersectPlane(unprojectPixel(VIEW, { x: 0, y: 0 }), { x: 0, y: 0, z: 2 }, PLANE_NORMAL)).toBeNull();
});

test('keeps a central principal point central in a resized image', () => {
  expect(scaleIntrinsics(VIEW.intrinsics, { width: 720, height: 1280 }, { width: 360, height: 640 })).toEqual(
    { fx: 500, fy: 450, cx: 179.5, cy: 319.5 },
  );
});
