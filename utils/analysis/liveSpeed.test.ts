import { createFallPoints } from '@/test/fakes/falls';

import { estimateLiveSpeed } from './liveSpeed';

const POINTS = createFallPoints({ relaxationTimeS: 0.2, noiseM: 1e-4 });

test('the live speed needs four points', () => {
  expect(estimateLiveSpeed(POINTS.slice(0, 3))).toBeNull();
});

test('the live speed is not steady during the acceleration', () => {
  expect(estimateLiveSpeed(POINTS.slice(0, 12))!.isSteady).toBe(false);
});

test('the live speed is steady at the terminal velocity', () => {
  expect(estimateLiveSpeed(POINTS)).toEqual({ velocity: expect.closeTo(0.05, 3), isSteady: true });
});
