import { createFallPoints } from '@/test/fakes/falls';
import type { TrackPoint } from '@/types/run';

import { fitTerminalVelocity } from './terminalFit';

const NOISE_M = 1e-4;

function expectVelocity(points: TrackPoint[], velocity: number, tolerance = 0.002) {
  expect(Math.abs(fitTerminalVelocity(points)!.vTerminal / velocity - 1)).toBeLessThan(tolerance);
}

describe('the automatic window', () => {
  test('needs 10 points', () => {
    expect(fitTerminalVelocity(createFallPoints({ pointCount: 9 }))).toBeNull();
    expect(fitTerminalVelocity(createFallPoints({ pointCount: 10 }))?.pointCount).toBe(10);
  });

  test('needs 5 mm of downward travel', () => {
    expect(fitTerminalVelocity(createFallPoints({ velocity: 0.001 }))).toBeNull();
    expect(fitTerminalVelocity(createFallPoints({ velocity: -0.05 }))).toBeNull();
  });

  test('does not count points with a confidence below 0.5', () => {
    const points = createFallPoints({ pointCount: 40 }).map((point, index) => ({
      ...point,
      confidence: index < 6 ? 0.5 : 0.49,
    }));
    expect(fitTerminalVelocity(points)).toBeNull();
  });

  test('lies between entry and bottom', () => {
    const events = [
      { kind: 'enterLiquid', tMs: 1000 },
      { kind: 'bottom', tMs: 3000 },
    ] as const;
    expect(fitTerminalVelocity(createFallPoints(), { events: [...events] })).toMatchObject({
      windowStartMs: 1000,
      windowEndMs: 3000,
    });
  });

  test('is the longer of two steady spans', () => {
    expectVelocity(
      createFallPoints({ getDistanceM: (timeS) => 0.04 * timeS + 0.04 * Math.min(timeS, 1.5) }),
      0.04,
    );
  });

  test('leaves out the initial acceleration', () => {
    expect(fitTerminalVelocity(createFallPoints({ relaxationTimeS: 0.2 }))!.windowStartMs).toBeGreaterThan(
      650,
    );
  });

  test('ignores a long rest before the release and on the floor', () => {
    const getDistanceM = (timeS: number) => Math.min(0.2, 0.08 * Math.max(0, timeS - 20));
    expectVelocity(createFallPoints({ pointCount: 3000, noiseM: NOISE_M, getDistanceM }), 0.08);
  });

  test.each([0, NOISE_M, 0.003])('is not found for a resting ball with %d m of noise', (noiseM) => {
    expect(fitTerminalVelocity(createFallPoints({ velocity: 0, noiseM }))).toBeNull();
  });

  test.each([
    [15, 0.001],
    [200, 0],
    [1000, 0.003],
  ])('is no slice of a free fall of %d points with %d m of noise', (pointCount, noiseM) => {
    expect(
      fitTerminalVelocity(
        createFallPoints({
          pointCount,
          frameRate: pointCount,
          noiseM,
          getDistanceM: (timeS) => 0.2 * timeS ** 2,
        }),
      ),
    ).toBeNull();
  });
});

describe('the velocity is accurate despite', () => {
  test('noise that breaks the 3 % rule on raw differences', () => {
    for (let seed = 1; seed <= 30; seed++)
      expectVelocity(createFallPoints({ frameRate: 60, pointCount: 240, noiseM: 5e-4, seed }), 0.05, 0.003);
  });

  test('times rounded to milliseconds', () => {
    expectVelocity(
      createFallPoints({ frameRate: 120, pointCount: 400 }).map((point) => ({
        ...point,
        tMs: Math.round(point.tMs),
      })),
      0.05,
    );
  });

  test('positions rounded to millimetres', () => {
    expectVelocity(
      createFallPoints({ velocity: 0.003, pointCount: 1500 }).map((point) => ({
        ...point,
        z: Math.round(point.z * 1000) / 1000,
      })),
      0.003,
    );
  });

  test.each([1, 3, 10])('bursts of %d false detections', (burstLength) => {
    const isFalse = (index: number) => index % 40 >= 20 && index % 40 < 20 + burstLength;
    expectVelocity(
      createFallPoints({ noiseM: NOISE_M }).map((point, index) =>
        isFalse(index) ? { ...point, z: 0.27 } : point,
      ),
      0.05,
    );
  });

  test('an occlusion, which the window spans', () => {
    const points = createFallPoints({ noiseM: NOISE_M }).filter((_, index) => index < 40 || index > 70);
    expect(fitTerminalVelocity(points)!.pointCount).toBe(points.length);
  });
});

test('a slowing ball has drift, and a steady one has none', () => {
  const slowing = createFallPoints({
    noiseM: NOISE_M,
    getDistanceM: (timeS) => 0.05 * timeS - 0.0003 * timeS ** 2,
  });
  expect(fitTerminalVelocity(slowing)!.hasDrift).toBe(true);
  expect(fitTerminalVelocity(createFallPoints({ noiseM: NOISE_M }))!.hasDrift).toBe(false);
});

describe('a chosen window', () => {
  const points = createFallPoints({ relaxationTimeS: 0.2 });

  test('is used although it is not steady, and says so', () => {
    expect(fitTerminalVelocity(points, { window: { startMs: 0, endMs: 1000 } })).toMatchObject({
      pointCount: 31,
      isSteady: false,
    });
  });

  test.each([
    [2000, 2200],
    [9000, 9999],
    [-9999, -9000],
  ])('from %d to %d ms has too few points', (startMs, endMs) => {
    expect(fitTerminalVelocity(points, { window: { startMs, endMs } })).toBeNull();
  });
});
