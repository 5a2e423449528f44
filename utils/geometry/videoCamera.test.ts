import {
  createSceneSetup,
  createSceneView,
  projectSceneWall,
  SCENE_CONDITIONS,
} from '@/test/fakes/tubeScene';

import { createRotation, multiplyQuaternions } from './quaternion';
import { solveVideoCamera, type VideoCamera, type VideoMarks } from './videoCamera';

function createMarks(heightM: number, rollRad = 0): VideoMarks {
  const { pose, intrinsics } = createSceneView({ heightM });
  const view = {
    intrinsics,
    pose: {
      ...pose,
      orientation: multiplyQuaternions(pose.orientation, createRotation({ x: 0, y: 0, z: 1 }, rollRad)),
    },
  };
  const { topPixel, bottomPixel, imageSize } = createSceneSetup(view).scaleMarks;
  const [leftWallPixel, rightWallPixel] = [-1.5, 1.5].map((angleRad) =>
    projectSceneWall(view, angleRad, 0.07),
  );
  return {
    topPixel,
    bottomPixel,
    imageSize,
    leftWallPixel,
    rightWallPixel,
    cameraDistanceMm: 300,
    cameraHeightMm: heightM * 1000,
  };
}

test.each([
  [0.07, 0],
  [0.25, 0],
  [0.02, 0.1],
])('recovers the camera at a height of %d m and a roll of %d rad', (heightM, rollRad) => {
  const camera = solveVideoCamera(createMarks(heightM, rollRad), SCENE_CONDITIONS) as VideoCamera;
  expect(camera.scaleMarks.intrinsics.fy).toBeCloseTo(800, 1);
  expect(camera.pitchDeg).toBeCloseTo((Math.atan2(0.07 - heightM, 0.3) * 180) / Math.PI, 1);
  expect(camera.measuredOuterDiameterMm).toBeCloseTo(44, 0);
});

test('centres the handles between the walls', () => {
  const marks = createMarks(0.09);
  const [topPixel, bottomPixel] = [marks.topPixel, marks.bottomPixel].map(({ x, y }) => ({ x: x + 9, y }));
  const camera = solveVideoCamera({ ...marks, topPixel, bottomPixel }, SCENE_CONDITIONS) as VideoCamera;
  expect(camera.scaleMarks.topPixel.x).toBeCloseTo(marks.topPixel.x, 3);
});

test.each<[string, Partial<VideoMarks>]>([
  ['handlesReversed', { topPixel: { x: 90, y: 470 } }],
  ['wallsReversed', { leftWallPixel: { x: 179, y: 240 } }],
  ['cameraInsideTube', { cameraDistanceMm: 20 }],
  ['implausibleCamera', { cameraDistanceMm: 30 }],
  ['implausibleCamera', { cameraDistanceMm: 30_000 }],
])('names the error %s', (error, change) => {
  expect(solveVideoCamera({ ...createMarks(0.09), ...change }, SCENE_CONDITIONS)).toEqual({ error });
});
