import {
  createSceneSetup,
  createSceneView,
  SCENE_CONDITIONS,
  SCENE_IMAGE_SIZE,
} from '@/test/fakes/tubeScene';

import { assessCalibration, assessView, MIN_CALIBRATION_QUALITY } from './calibrationQuality';

type Evidence = Parameters<typeof assessCalibration>[0];

const { scaleMarks } = createSceneSetup();
const GOOD_EVIDENCE: Evidence = { trackingState: 'normal', scaleMarks, conditions: SCENE_CONDITIONS };

test('gives no advice for a good calibration', () => {
  expect(assessCalibration(GOOD_EVIDENCE)).toEqual({ quality: 1, advice: null });
});

test.each<[string, Partial<Evidence>]>([
  ['improveTracking', { trackingState: 'insufficientLight' }],
  [
    'checkScale',
    { conditions: { ...SCENE_CONDITIONS, params: { ...SCENE_CONDITIONS.params, liquidHeightMm: 90 } } },
  ],
  ['checkScale', { scaleMarks: { ...scaleMarks, topPixel: scaleMarks.bottomPixel } }],
  ['moveCloser', createSceneSetup(createSceneView({ distanceM: 1.4 }))],
  ['showWholeColumn', createSceneSetup(createSceneView({ distanceM: 0.17 }))],
])('blocks Arm with the advice %s', (expectedAdvice, change) => {
  const { quality, advice } = assessCalibration({ ...GOOD_EVIDENCE, ...change });
  expect(advice).toBe(expectedAdvice);
  expect(quality).toBeLessThan(MIN_CALIBRATION_QUALITY);
});

test('rates only the tracking before the base is tapped', () => {
  const evidence = { view: null, imageSize: SCENE_IMAGE_SIZE, conditions: SCENE_CONDITIONS };
  expect(assessView({ ...evidence, trackingState: 'excessiveMotion' })).toEqual({
    quality: 0.4,
    advice: 'improveTracking',
  });
});
