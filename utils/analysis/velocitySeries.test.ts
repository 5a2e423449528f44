import { createFallPoints } from '@/test/fakes/falls';

import { calculateVelocitySeries } from './velocitySeries';

test('the velocity series shows the initial acceleration and the plateau', () => {
  const series = calculateVelocitySeries(createFallPoints({ relaxationTimeS: 0.2 }));
  expect(series[0].velocity).toBeLessThan(0.02);
  expect(series.at(-1)!.velocity).toBeCloseTo(0.05, 5);
});

test('a long, noisy track is downsampled to velocities within 1 % of its speed', () => {
  const series = calculateVelocitySeries(
    createFallPoints({ pointCount: 6000, frameRate: 1200, noiseM: 2e-4 }),
  );
  expect(series.length).toBeLessThanOrEqual(1200);
  expect(series[series.length >> 1].velocity / 0.05).toBeCloseTo(1, 2);
});
