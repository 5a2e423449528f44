import fc from 'fast-check';

import { createSceneSetup, createSceneView, SCENE_TUBE } from '@/test/fakes/tubeScene';

import { locateObservation, locatePixel, projectThroughWall } from './locate';
import { projectPoint } from './projection';
import { solveTube } from './tube';
import { getDistance, scaleVector } from './vector';

const VIEW = createSceneView();
const SETUP = createSceneSetup(VIEW);

test("solves the tube from the marks whatever AR's scale", () => {
  const pose = { ...VIEW.pose, position: scaleVector(VIEW.pose.position, 1.05) };
  expect(solveTube({ ...SETUP.scaleMarks, pose }, SETUP)).toMatchObject({
    distanceM: expect.closeTo(0.3, 9),
    distanceRatio: expect.closeTo(1.05, 9),
    floorZ: expect.closeTo(0.01, 9),
    surfaceZ: expect.closeTo(0.13, 9),
  });
});

test('widens a small offset from the axis by the refractive index', () => {
  const point = { x: 0, y: 0.0005, z: 0.07 };
  const { cx } = VIEW.intrinsics;
  const magnification =
    (projectThroughWall(SCENE_TUBE, VIEW, point)!.x - cx) / (projectPoint(VIEW, point)!.x - cx);
  expect(magnification).toBeCloseTo(SCENE_TUBE.refractiveIndex, 2);
});

test('shows the axis at its apparent depth, the radius over the refractive index', () => {
  const expected = projectPoint(VIEW, { x: 0.022 * (1 - 1 / SCENE_TUBE.refractiveIndex), y: 0, z: 0.06 })!;
  expect(projectThroughWall(SCENE_TUBE, VIEW, { x: 0, y: 0, z: 0.06 })!.y).toBeCloseTo(expected.y, 1);
});

test('locates the point that it projects', () => {
  const offsetM = fc.double({ min: -0.009, max: 0.009, noNaN: true });
  const point = fc.record({ x: offsetM, y: offsetM, z: fc.double({ min: 0.01, max: 0.13, noNaN: true }) });
  const property = fc.property(point, fc.integer({ min: 0, max: 359 }), (expected, bearingDeg) => {
    const view = createSceneView({ bearingDeg, heightM: 0.25 });
    const actual = locatePixel(SCENE_TUBE, view, projectThroughWall(SCENE_TUBE, view, expected)!, expected)!;
    expect(getDistance(actual, expected)).toBeLessThan(1e-5);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('gives a detection beside the tube no confidence', () => {
  expect(
    locateObservation(SCENE_TUBE, { ...VIEW, tMs: 5, pixel: { x: 2, y: 200 }, confidence: 1 }),
  ).toMatchObject({ tMs: 5, confidence: 0 });
});

test("trusts an observation's handles over its position", () => {
  const expected = { x: 0, y: 0.003, z: 0.05 };
  const pose = { ...VIEW.pose, position: { x: 0.31, y: 0.002, z: 0.095 } };
  const observation = {
    ...VIEW,
    pose,
    tMs: 0,
    pixel: projectThroughWall(SCENE_TUBE, VIEW, expected)!,
    confidence: 1,
    handles: SETUP.scaleMarks,
  };
  expect(getDistance(locateObservation(SCENE_TUBE, observation), expected)).toBeLessThan(1e-5);
});
