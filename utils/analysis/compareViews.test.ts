import { createSceneSetup, createSceneView, SCENE_CONDITIONS, SCENE_TUBE } from '@/test/fakes/tubeScene';
import type { RunView } from '@/types/run';
import { projectThroughWall } from '@/utils/geometry/locate';

import { analyseRun } from './analyseRun';
import { compareViews } from './compareViews';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from './instrumentUncertainties';

const SPEED = 0.05;
/** Beyond half the radius, towards a camera at bearing 0. */
const OFFSET = { x: 0.012, y: 0.002 };

function createView(bearingDeg: number, clockOffsetMs = 0, frameIntervalMs = 33): RunView {
  const view = createSceneView({ bearingDeg });
  const observations = Array.from({ length: 2000 / frameIntervalMs }, (_, index) => {
    const tMs = index * frameIntervalMs;
    const pixel = projectThroughWall(SCENE_TUBE, view, { ...OFFSET, z: 0.125 - (SPEED * tMs) / 1000 })!;
    return { ...view, tMs: tMs + clockOffsetMs, pixel, confidence: 1 };
  });
  return {
    id: 'view',
    recordedBy: 'student',
    scaleMarks: createSceneSetup(view).scaleMarks,
    observations,
    events: [],
  };
}

const OWN_VIEW = createView(0);
const RUN = {
  ...SCENE_CONDITIONS,
  ...OWN_VIEW,
  manualTiming: null,
  window: null,
  instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
};
const TRACK = { observations: OWN_VIEW.observations, points: [] };

test.each([35, 90, -140])('triangulates the offset with a view at %d degrees', (bearingDeg) => {
  expect(compareViews(RUN, TRACK, [createView(bearingDeg)])).toMatchObject({
    axisOffset: { x: expect.closeTo(OFFSET.x, 4), y: expect.closeTo(OFFSET.y, 4) },
    isOffAxis: true,
    meanVTerminal: expect.closeTo(SPEED, 4),
    relativeSpread: expect.closeTo(0, 3),
  });
});

test.each([25, 170])('compares without triangulating with a view at %d degrees', (bearingDeg) => {
  const { axisOffset, views } = compareViews(RUN, TRACK, [createView(bearingDeg)])!;
  expect(axisOffset).toBeNull();
  expect(views[1]).toMatchObject({
    angleDeg: expect.closeTo(bearingDeg, 3),
    vTerminal: expect.closeTo(SPEED, 2),
  });
});

test('aligns another clock and frame rate by the track', () => {
  const { timeOffsetMs, points } = compareViews(RUN, TRACK, [createView(80, 71_234, 16)])!.views[1];
  expect(timeOffsetMs).toBeCloseTo(-71_234, 0);
  expect(points[0]).toMatchObject({ tMs: expect.closeTo(0, 0), z: expect.closeTo(0.125, 4) });
});

test('lists a view that never saw the ball without a velocity', () => {
  const comparison = compareViews(RUN, TRACK, [{ ...createView(90), observations: [] }])!;
  expect(comparison).toMatchObject({ axisOffset: null, relativeSpread: null });
  expect(comparison.views[1]).toMatchObject({ vTerminal: null, timeOffsetMs: null, points: [] });
});

test("corrects the run's velocity and warns of the offset that one view cannot see", () => {
  const single = analyseRun(RUN, TRACK).analysis!;
  const triangulated = analyseRun(RUN, TRACK, [createView(90)]).analysis!;
  expect(single.vTerminal / SPEED).toBeGreaterThan(1.02);
  expect(single.warnings).not.toContain('ballOffAxis');
  expect(triangulated.vTerminal / SPEED).toBeCloseTo(1, 3);
  expect(triangulated.warnings).toContain('ballOffAxis');
});

describe('a view of another drop', () => {
  function createSlowedView(timeScale: number): RunView {
    const view = createView(90);
    return {
      ...view,
      observations: view.observations.map((item) => ({ ...item, tMs: item.tMs * timeScale })),
    };
  }

  test.each([0.5, 0.92, 1.08, 2])(
    'leaves the result unchanged when it takes %d times as long',
    (timeScale) => {
      expect(analyseRun(RUN, TRACK, [createSlowedView(timeScale)])).toEqual(analyseRun(RUN, TRACK));
    },
  );

  test('is listed with its velocity, outside the agreement of the other views', () => {
    const comparison = compareViews(RUN, TRACK, [createSlowedView(2), createView(-70)])!;
    expect(comparison.views.map(({ match }) => match)).toEqual(['sameDrop', 'mismatch', 'sameDrop']);
    expect(comparison.views[1].vTerminal).toBeCloseTo(SPEED / 2, 3);
    expect(comparison).toMatchObject({ isOffAxis: true, relativeSpread: expect.closeTo(0, 3) });
  });

  test('is not confused with a scale that is 2 % off', () => {
    expect(compareViews(RUN, TRACK, [createSlowedView(1.02)])!.axisOffset).not.toBeNull();
  });
});

test('does not triangulate a view that shares no heights with the run', () => {
  const view = createView(90);
  const track = { observations: TRACK.observations.slice(0, 25) };
  const comparison = compareViews(RUN, track, [{ ...view, observations: view.observations.slice(30) }])!;
  expect(comparison).toMatchObject({ axisOffset: null, views: [{}, { match: 'unknown' }] });
});
