import clip from '@/dev/clips/castor-second-view.clip.json';
import { getClipSetup } from '@/dev/clips/clip';
import { getClipVideoMarks } from '@/dev/clips/videoMarks';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { planAnalysis } from './analysisPlan';
import { MARK_NAMES } from './useMarks';

const { imageSize, cameraDistanceMm, cameraHeightMm, ...pixels } = getClipVideoMarks(clip);

function planClipAnalysis({ camera = {}, params = {}, placedNames = [...MARK_NAMES] }) {
  return planAnalysis(
    { imageSize, frameRateHz: 30 },
    { pixels, placedNames },
    {
      conditions: {
        params: { ...getClipSetup(clip).params, liquidId: 'castor_oil', ...params },
        liquid: BUILT_IN_LIQUIDS.castor_oil,
      },
      camera: { cameraDistanceMm, cameraHeightMm, speed: 'realTime', ...camera },
    },
  );
}

test('a real-time video keeps its clock, whatever capture rate was typed before', () => {
  expect(planClipAnalysis({ camera: { captureRateHz: 240 } })).toMatchObject({
    timeScale: 1,
    conflictingDiameterMm: null,
  });
});

test('a slowed-down video is rescaled by its playback rate over its capture rate', () => {
  expect(planClipAnalysis({ camera: { speed: 'slowedDown', captureRateHz: 240 } })).toMatchObject({
    timeScale: 1 / 8,
  });
});

test('a slowed-down video needs its capture rate', () => {
  expect(planClipAnalysis({ camera: { speed: 'slowedDown' } })).toEqual({ blocker: 'invalidFields' });
});

test('a mark at its starting position blocks the analysis', () => {
  expect(planClipAnalysis({ placedNames: MARK_NAMES.slice(1) })).toEqual({ blocker: 'unplacedMarks' });
});

test('a wrong liquid height shows as a conflicting diameter', () => {
  expect(planClipAnalysis({ params: { liquidHeightMm: 180 } })).toMatchObject({
    conflictingDiameterMm: expect.any(Number),
  });
});
