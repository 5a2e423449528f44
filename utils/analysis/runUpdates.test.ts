import { getClipSetup } from '@/dev/clips/clip';
import { readClip } from '@/dev/commands/readClip';
import { createConditions, createFallPoints } from '@/test/fakes/falls';
import { buildRun, buildTrack } from '@/test/fakes/runs';
import type { RunTrack } from '@/types/run';
import { projectThroughWall } from '@/utils/geometry/locate';
import { solveTube } from '@/utils/geometry/tube';

import {
  applyConditions,
  applyManualTiming,
  applyWindow,
  completeAnalysis,
  reanalyseRun,
  removeManualTiming,
} from './runUpdates';

const EDITED_AT = '2026-03-02T10:00:00.000Z';

/** A ball at 0.05 m/s, as the camera of a calibrated clip would see it. */
function createObservedRun() {
  const { scaleMarks, ...conditions } = getClipSetup(readClip('dev/clips/castor-handheld.clip.json'));
  const tube = solveTube(scaleMarks, conditions)!;
  const { pose, intrinsics } = scaleMarks;
  const observations = createFallPoints().map(({ tMs, z }) => ({
    tMs,
    pose,
    intrinsics,
    confidence: 1,
    pixel: projectThroughWall(tube, scaleMarks, { x: 0, y: 0, z: z - 0.04 })!,
  }));
  const track: RunTrack = { observations, points: [], cameraPath: [] };
  return { run: buildRun({ ...conditions, scaleMarks, source: 'tracked' }, track), track };
}

test.each([
  [10280, 1.8907, 0.1666],
  [7800, 1.3709, 0.2298],
])(
  '0.05 m/s over 40 points with a ball of %d kg/m³ gives %d Pa·s and Re %d',
  (ballDensityKgM3, viscosityPaS, reynolds) => {
    expect(
      buildRun(createConditions({ ballDensityKgM3 }), buildTrack({ velocity: 0.05, pointCount: 40 })),
    ).toMatchObject({
      state: 'analysed',
      analysis: {
        viscosityPaS: expect.closeTo(viscosityPaS, 4),
        reynolds: expect.closeTo(reynolds, 4),
        wallCorrection: expect.closeTo(1.3, 9),
        warnings: [],
      },
    });
  },
);

test('a run with 6 valid points has no analysis and stays recorded', () => {
  expect(buildRun({}, buildTrack({ pointCount: 6 }))).toMatchObject({ state: 'recorded', analysis: null });
});

test('warns when Re exceeds 1', () => {
  expect(buildRun({}, buildTrack({ velocity: 0.15 })).analysis!.warnings).toEqual(['stokesAssumptionWeak']);
});

test('warns when d/D exceeds 0.2', () => {
  expect(buildRun(createConditions({ ballDiameterMm: 8 })).analysis!.warnings).toEqual([]);
  expect(buildRun(createConditions({ ballDiameterMm: 8.1 })).analysis!.warnings).toEqual(['wallEffectLarge']);
});

test('warns when the ball is more than half a radius off the axis', () => {
  const track = buildTrack();
  expect(
    buildRun({}, { ...track, points: track.points.map((point) => ({ ...point, x: 0.011 })) }).analysis!
      .warnings,
  ).toEqual(['ballOffAxis']);
});

test('a ball wider than half the tube has a result but no drag correction', () => {
  expect(buildRun(createConditions({ ballDiameterMm: 21 })).analysis).toMatchObject({
    dragFactor: null,
    dragCorrectedViscosityPaS: null,
    uncertainty: { dragCorrectedViscosityPaS: null },
  });
});

test('a mistyped liquid height, once corrected, gives the right viscosity and is logged', () => {
  const { run, track } = createObservedRun();
  const mistyped = reanalyseRun({ ...run, params: { ...run.params, liquidHeightMm: 205 } }, track);
  expect(mistyped.run.analysis!.viscosityPaS / run.analysis!.viscosityPaS).toBeGreaterThan(1.15);

  const corrected = applyConditions(mistyped.run, mistyped.track, [], run, EDITED_AT).run;
  expect(corrected.analysis!.vTerminal).toBeCloseTo(0.05, 5);
  expect(corrected.analysis).toEqual(run.analysis);
  expect(corrected.parameterEdits).toEqual([
    {
      editedAt: EDITED_AT,
      field: 'params.liquidHeightMm',
      previousValue: 205,
      value: run.params.liquidHeightMm,
    },
  ]);
});

test('two marked frames, in either order, give a manual result', () => {
  const { run, track } = createObservedRun();
  const manualTiming = { start: track.observations[100], end: track.observations[10] };
  expect(applyManualTiming(run, track, [], manualTiming).run).toMatchObject({
    source: 'manual',
    state: 'analysed',
    analysis: { pointCount: 2, vTerminal: expect.closeTo(0.05, 5) },
  });
});

test.each([
  ['tracked', 'calibration'],
  ['importedVideo', null],
] as const)('removing the manual timing restores a run with source %s', (source, calibrationId) => {
  const observed = createObservedRun();
  const { run, track } = reanalyseRun({ ...observed.run, source, calibrationId }, observed.track);
  const timed = applyManualTiming(run, track, [], {
    start: track.observations[10],
    end: track.observations[100],
  });
  expect(removeManualTiming(timed.run, timed.track, [])).toEqual({ run, track });
});

test('marking the same frame twice gives no result', () => {
  const { run, track } = createObservedRun();
  expect(
    applyManualTiming(run, track, [], { start: track.observations[10], end: track.observations[10] }).run
      .analysis,
  ).toBeNull();
});

test('a window with too few points returns the run to recorded, and resetting it restores the result', () => {
  const track = buildTrack();
  const narrowed = applyWindow(buildRun(), track, [], { startMs: 0, endMs: 100 }).run;
  expect(narrowed.state).toBe('recorded');
  expect(applyWindow(narrowed, track, [], null).run).toEqual(buildRun());
});

test('an accepted run cannot be analysed again', () => {
  expect(() => reanalyseRun(buildRun({ state: 'accepted' }), buildTrack())).toThrow(/accepted/);
});

test('an analysis stored without an uncertainty gets one, also when accepted', () => {
  const run = buildRun({ state: 'accepted' });
  const stored = {
    ...run,
    analysis: { ...run.analysis!, uncertainty: null, dragFactor: null, dragCorrectedViscosityPaS: null },
  };
  expect(completeAnalysis(stored, buildTrack())).toEqual(run);
});
