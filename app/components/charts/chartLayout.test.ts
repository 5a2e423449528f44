import { createChartLayout, decimatePoints } from './chartLayout';

function layOut(data, includesZero = false) {
  return createChartLayout(
    [{ id: 'a', kind: 'dots', color: 'primary', data }],
    { width: 360, height: 180 },
    { includesZero },
  );
}

test('ticks are round numbers that cover the data', () => {
  const { yTicks } = layOut(
    [
      { x: 0, y: 3 },
      { x: 1, y: 77.3 },
    ],
    true,
  );
  expect(yTicks).toEqual([0, 20, 40, 60, 80]);
});

test('the y axis covers the error bars', () => {
  const [min, max] = layOut([{ x: 0, y: 1, error: 0.4 }]).yScale.domain();
  expect([min <= 0.6, max >= 1.4]).toEqual([true, true]);
});

test('a single value gets an axis around it', () => {
  expect(layOut([{ x: 20, y: 1 }]).xScale.domain()).toEqual([18, 22]);
});

test('a long track is thinned and keeps its last point', () => {
  const points = Array.from({ length: 100_000 }, (_, index) => ({ x: index, y: 0 }));
  const drawnPoints = decimatePoints(points);
  expect(drawnPoints.length).toBeLessThanOrEqual(401);
  expect(drawnPoints.at(-1).x).toBe(99_999);
});
