import { EMPTY_READOUT, updateReadout } from './dropReadout';

function createReadout(pointCount: number) {
  return Array.from({ length: pointCount }, (_, index) => ({
    tMs: 1000 + 20 * index,
    x: 0,
    y: 0,
    z: 1 - 0.001 * index,
    confidence: 1,
  })).reduce(
    (readout, point) => updateReadout(readout, { status: 'tracking', points: [point], events: [] }),
    EMPTY_READOUT,
  );
}

test('a long fall gives its speed, duration and point count from bounded history', () => {
  const readout = createReadout(501);
  expect(readout).toMatchObject({ pointCount: 501, elapsedMs: 10_000, speed: { isSteady: true } });
  expect(readout.speed?.velocity).toBeCloseTo(0.05);
  expect(readout.recentPoints.length + readout.speedHistory.length).toBeLessThan(200);
});

test('the next drop starts from nothing', () => {
  expect(updateReadout(createReadout(20), { status: 'armed', points: [], events: [] })).toBe(EMPTY_READOUT);
});
