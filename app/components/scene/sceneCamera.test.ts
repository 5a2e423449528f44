import { PerspectiveCamera, Vector3 as ThreeVector } from 'three';

import clip from '@/dev/clips/castor-handheld.clip.json';
import type { Pixel, Size, Vector3 } from '@/types/geometry';
import { createAnchorPose } from '@/utils/geometry/pose';
import { intersectPlane, projectPoint, unprojectPixel } from '@/utils/geometry/projection';
import { createAspectFillMapping, mapViewToImage } from '@/utils/geometry/viewMapping';

import { applySceneCamera, createArCamera, type SceneCamera } from './sceneCamera';

const BASE_CENTRE = { x: 0, y: 0, z: 0 };
const TOLERANCE_PX = 2;
const views = clip.frames.map((pose) => ({ pose, intrinsics: clip.intrinsics }));

/** Where three's own camera draws the local `point`, in layout points. */
function renderPoint(camera: SceneCamera, { x, y, z }: Vector3): Pixel {
  const target = new PerspectiveCamera();
  applySceneCamera(target, camera);
  const projected = new ThreeVector(x, y, z).project(target);
  expect(Math.abs(projected.z)).toBeLessThan(1);
  return { x: ((projected.x + 1) * camera.size.width) / 2, y: ((1 - projected.y) * camera.size.height) / 2 };
}

describe.each<Size>([
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1000 },
])('AR camera in a view of $width × $height', (size) => {
  const mapping = createAspectFillMapping(clip.image, size);
  const tap = { x: 0.4 * size.width, y: 0.8 * size.height };
  const tapRay = unprojectPixel(views[0], mapViewToImage(mapping, tap));
  const benchPoint = intersectPlane(tapRay, clip.calibration.centre, { x: 0, y: 1, z: 0 })!;
  const basePose = createAnchorPose({ centre: benchPoint, directionUnit: { x: 1, y: 0, z: 0 } });
  const cameras = views.map(({ pose, intrinsics }) =>
    createArCamera({ cameraPose: pose, intrinsics, imageSize: clip.image }, basePose, size),
  );

  function getWorstErrorPx(localPoint: Vector3, worldPoint: Vector3): number {
    const errorsPx = cameras.map((camera, index) => {
      const actual = mapViewToImage(mapping, renderPoint(camera, localPoint));
      const expected = projectPoint(views[index], worldPoint)!;
      return Math.hypot(actual.x - expected.x, actual.y - expected.y);
    });
    return Math.max(...errorsPx);
  }

  it("draws the cylinder's base under the finger", () => {
    const base = renderPoint(cameras[0], BASE_CENTRE);

    expect(Math.hypot(base.x - tap.x, base.y - tap.y) / mapping.scale).toBeLessThan(TOLERANCE_PX);
  });

  it("keeps the base within 2 px of the tapped bench point through the clip's poses", () => {
    expect(getWorstErrorPx(BASE_CENTRE, benchPoint)).toBeLessThan(TOLERANCE_PX);
  });

  it('draws the cylinder upright and true to scale', () => {
    const top = { ...benchPoint, y: benchPoint.y + 0.25 };

    expect(getWorstErrorPx({ x: 0, y: 0, z: 0.25 }, top)).toBeLessThan(TOLERANCE_PX);
  });
});
