import {
  createSceneSetup,
  createSceneView,
  createUniformLuma,
  renderTube,
  SCENE_CONDITIONS,
  SCENE_IMAGE_SIZE,
} from '@/test/fakes/tubeScene';
import type { Pixel } from '@/types/geometry';
import { addVectors } from '@/utils/geometry/vector';

import { proposeScaleHandles } from './proposeScaleHandles';

function getDistancePx(a: Pixel, b: Pixel) {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

test.each([0.06, 0.13, 0.2])('finds both ends from a height of %d m despite an inexact tap', (heightM) => {
  const view = createSceneView({ heightM });
  const tappedView = {
    ...view,
    pose: { ...view.pose, position: addVectors(view.pose.position, { x: 0.012, y: 0.003, z: 0.004 }) },
  };
  const { topPixel, bottomPixel, isDetected } = proposeScaleHandles(
    renderTube(view),
    tappedView,
    SCENE_CONDITIONS,
  );
  const expected = createSceneSetup(view).scaleMarks;
  expect(isDetected).toBe(true);
  expect(getDistancePx(topPixel, expected.topPixel)).toBeLessThan(1.5);
  expect(getDistancePx(bottomPixel, expected.bottomPixel)).toBeLessThan(1.5);
});

test("offers AR's estimate when the image has no edges", () => {
  const view = createSceneView();
  const { topPixel, isDetected } = proposeScaleHandles(
    createUniformLuma(SCENE_IMAGE_SIZE),
    view,
    SCENE_CONDITIONS,
  );
  expect(isDetected).toBe(false);
  expect(getDistancePx(topPixel, createSceneSetup(view).scaleMarks.topPixel)).toBeLessThan(0.01);
});
