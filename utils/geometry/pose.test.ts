import type { Vector3 } from '@/types/geometry';

import {
  composePoses,
  createAnchorPose,
  getBasePlacement,
  getCameraPoseInAnchor,
  invertPose,
  transformPoint,
} from './pose';
import { createRotation } from './quaternion';
import { getDistance } from './vector';

const PLACEMENT = { centre: { x: 1, y: 2, z: 3 }, directionUnit: { x: 0.6, y: 0, z: -0.8 } };
const ANCHOR_POSE = createAnchorPose(PLACEMENT);
const CAMERA_POSE = {
  position: { x: 0.2, y: -0.1, z: 0.4 },
  orientation: createRotation({ x: 0, y: 0.6, z: 0.8 }, 1),
};

function expectSamePoint(actual: Vector3, expected: Vector3) {
  expect(getDistance(actual, expected)).toBeLessThan(1e-12);
}

test("points the anchor's x along the direction line and its z up", () => {
  expectSamePoint(transformPoint(ANCHOR_POSE, { x: 1, y: 0, z: 0 }), { x: 1.6, y: 2, z: 2.2 });
  expectSamePoint(transformPoint(ANCHOR_POSE, { x: 0, y: 0, z: 1 }), { x: 1, y: 3, z: 3 });
});

test('recovers the direction from an anchor pose', () => {
  expectSamePoint(getBasePlacement(ANCHOR_POSE).directionUnit, PLACEMENT.directionUnit);
});

test('undoes a transform with its inverse', () => {
  expectSamePoint(
    transformPoint(invertPose(CAMERA_POSE), transformPoint(CAMERA_POSE, PLACEMENT.centre)),
    PLACEMENT.centre,
  );
});

test('expresses a world camera in the anchor frame', () => {
  expectSamePoint(
    getCameraPoseInAnchor(composePoses(ANCHOR_POSE, CAMERA_POSE), ANCHOR_POSE).position,
    CAMERA_POSE.position,
  );
});
