import { buildRun, buildTrack } from '@/test/fakes/runs';

import { findAnalysisMismatch, hasAnalysisChanged } from './analysisMismatch';

test('a stored analysis differs beyond rounding, or when only one side has a result', () => {
  const analysis = buildRun().analysis!;
  const scaleViscosity = (factor: number) => ({ ...analysis, viscosityPaS: factor * analysis.viscosityPaS });
  expect(
    [scaleViscosity(1 + 1e-9), scaleViscosity(1.001), null].map((stored) =>
      hasAnalysisChanged(stored, analysis),
    ),
  ).toEqual([false, true, true]);
});

describe.each([120, 6000])('a track of %d points', (pointCount) => {
  const track = buildTrack({ pointCount, frameRate: pointCount / 4, noiseM: 2e-4 });
  const run = buildRun({}, track);

  test('reproduces its own analysis', () => {
    expect(findAnalysisMismatch(run, track, [])).toBeNull();
  });

  test('gives the analysis of all its points when the stored viscosity is 0.2 % off', () => {
    const analysis = { ...run.analysis!, viscosityPaS: 1.002 * run.analysis!.viscosityPaS };
    expect(findAnalysisMismatch({ ...run, analysis }, track, [])).toEqual({ recomputed: run.analysis });
  });
});

test('a window too short for the sample of a long track is no mismatch', () => {
  const track = buildTrack({ pointCount: 6000, frameRate: 300 });
  const run = buildRun({ window: { startMs: 1000, endMs: 1150 } }, track);
  expect([run.state, findAnalysisMismatch(run, track, [])]).toEqual(['analysed', null]);
});
