import { createChartLayout } from './chartLayout';

function createLayout(data, includesZero = false) {
  return createChartLayout(
    [{ id: 'a', kind: 'dots', color: 'primary', data }],
    { width: 360, height: 180 },
    { includesZero },
  );
}

test('ticks are round numbers that cover the data', () => {
  const { yTicks } = createLayout(
    [
      { x: 0, y: 3 },
      { x: 1, y: 77.3 },
    ],
    true,
  );
  expect(yTicks).toEqual([0, 20, 40, 60, 80]);
});

test('the y axis covers the error bars', () => {
  const [min, max] = createLayout([{ x: 0, y: 1, error: 0.4 }]).yScale.domain();
  expect([min <= 0.6, max >= 1.4]).toEqual([true, true]);
});

test('a single value gets an axis around it', () => {
  expect(createLayout([{ x: 20, y: 1 }]).xScale.domain()).toEqual([18, 22]);
});

test('the labels of the y axis have the decimals of its step', () => {
  expect(createLayout([{ x: 0, y: 1.4, error: 0.1 }]).yDecimalCount).toBe(2);
});

test('the plot starts further right when the labels of the y axis are long', () => {
  const getPlotLeft = (error: number) => createLayout([{ x: 0, y: 1, error }]).xScale.range()[0];
  expect(getPlotLeft(0.0001)).toBeGreaterThan(getPlotLeft(0.5));
});

test('hasIntegerXTicks omits fractional ticks', () => {
  const options = { xDomain: [0.5, 2.5], hasIntegerXTicks: true, includesZero: false };
  expect(createChartLayout([], { width: 360, height: 180 }, options).xTicks).toEqual([1, 2]);
});

test('a short chart has fewer y ticks', () => {
  const options = { yDomain: [0, 80], includesZero: true };
  expect(createChartLayout([], { width: 360, height: 80 }, options).yTicks).toEqual([0, 50, 100]);
});
