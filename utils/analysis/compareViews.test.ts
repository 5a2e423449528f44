import { SCENE_CONDITIONS } from '@/test/fakes/tubeScene';
import { createFallView, FALL_OFFSET, FALL_SPEED } from '@/test/fakes/views';

import { analyseRun } from './analyseRun';
import { compareViews } from './compareViews';
import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from './instrumentUncertainties';

const OWN_VIEW = createFallView(0);
const RUN = {
  ...SCENE_CONDITIONS,
  ...OWN_VIEW,
  manualTiming: null,
  window: null,
  instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
};
const TRACK = { observations: OWN_VIEW.observations, points: [] };

test.each([35, 90, -140])('triangulates the offset with a view at %d degrees', (bearingDeg) => {
  expect(compareViews(RUN, TRACK, [createFallView(bearingDeg)])).toMatchObject({
    axisOffset: { x: expect.closeTo(FALL_OFFSET.x, 4), y: expect.closeTo(FALL_OFFSET.y, 4) },
    isOffAxis: true,
    meanVTerminal: expect.closeTo(FALL_SPEED, 4),
    relativeSpread: expect.closeTo(0, 3),
  });
});

test.each([25, 170])('compares without triangulating with a view at %d degrees', (bearingDeg) => {
  const { axisOffset, views } = compareViews(RUN, TRACK, [createFallView(bearingDeg)])!;
  expect(axisOffset).toBeNull();
  expect(views[1]).toMatchObject({
    angleDeg: expect.closeTo(bearingDeg, 3),
    vTerminal: expect.closeTo(FALL_SPEED, 2),
  });
});

test('aligns another clock and frame rate by the track', () => {
  const { timeOffsetMs, points } = compareViews(RUN, TRACK, [
    createFallView(80, { clockOffsetMs: 71_234, frameIntervalMs: 16 }),
  ])!.views[1];
  expect(timeOffsetMs).toBeCloseTo(-71_234, 0);
  expect(points[0]).toMatchObject({ tMs: expect.closeTo(0, 0), z: expect.closeTo(0.125, 4) });
});

test('lists a view that never saw the ball without a velocity', () => {
  const comparison = compareViews(RUN, TRACK, [{ ...createFallView(90), observations: [] }])!;
  expect(comparison).toMatchObject({ axisOffset: null, relativeSpread: null });
  expect(comparison.views[1]).toMatchObject({ vTerminal: null, timeOffsetMs: null, points: [] });
});

test("corrects the run's velocity and warns of the offset that one view cannot see", () => {
  const single = analyseRun(RUN, TRACK).analysis!;
  const triangulated = analyseRun(RUN, TRACK, [createFallView(90)]).analysis!;
  expect(single.vTerminal / FALL_SPEED).toBeGreaterThan(1.02);
  expect(single.warnings).not.toContain('ballOffAxis');
  expect(triangulated.vTerminal / FALL_SPEED).toBeCloseTo(1, 3);
  expect(triangulated.warnings).toContain('ballOffAxis');
});

describe('a view of another drop', () => {
  test.each([0.5, 0.92, 1.08, 2])(
    'leaves the result unchanged when it takes %d times as long',
    (timeScale) => {
      expect(analyseRun(RUN, TRACK, [createFallView(90, { timeScale })])).toEqual(analyseRun(RUN, TRACK));
    },
  );

  test('is listed with its velocity, outside the agreement of the other views', () => {
    const comparison = compareViews(RUN, TRACK, [createFallView(90, { timeScale: 2 }), createFallView(-70)])!;
    expect(comparison.views.map(({ match }) => match)).toEqual(['sameDrop', 'mismatch', 'sameDrop']);
    expect(comparison.views[1].vTerminal).toBeCloseTo(FALL_SPEED / 2, 3);
    expect(comparison).toMatchObject({ isOffAxis: true, relativeSpread: expect.closeTo(0, 3) });
  });

  test('is not confused with a scale that is 2 % off', () => {
    expect(compareViews(RUN, TRACK, [createFallView(90, { timeScale: 1.02 })])!.axisOffset).not.toBeNull();
  });
});

test('does not triangulate a view that shares no heights with the run', () => {
  const view = createFallView(90);
  const track = { observations: TRACK.observations.slice(0, 25) };
  const comparison = compareViews(RUN, track, [{ ...view, observations: view.observations.slice(30) }])!;
  expect(comparison).toMatchObject({ axisOffset: null, views: [{}, { match: 'unknown' }] });
});
