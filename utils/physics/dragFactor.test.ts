import { createConditions } from '@/test/fakes/falls';

import { estimateRealisticVelocity, solveDragCorrectedViscosity, solveTerminalVelocity } from './dragBalance';
import { getDragFactor } from './dragFactor';

/** d/D, Re and K of separate finite-element solutions between the table's nodes. */
const OFF_GRID_SOLUTIONS = [
  [0.0375, 0.03, 1.0857],
  [0.0375, 0.7, 1.1287],
  [0.0375, 7, 1.6257],
  [0.075, 0.35, 1.1916],
  [0.075, 3, 1.3761],
  [0.075, 30, 2.6686],
  [0.175, 1.5, 1.5793],
  [0.175, 14, 2.1841],
  [0.175, 70, 4.0173],
  [0.25, 0.7, 1.9818],
  [0.25, 7, 2.1714],
  [0.25, 35, 3.2789],
  [0.45, 3.5, 4.5826],
  [0.45, 15, 4.8437],
  [0.45, 75, 7.1369],
];

test.each(OFF_GRID_SOLUTIONS)('interpolates K(%d, %d) within a thousandth', (ratio, reynolds, expected) => {
  expect(Math.abs(getDragFactor(ratio, reynolds)! / expected - 1)).toBeLessThan(0.001);
});

test('returns the creeping-flow benchmark at d/D = 0.5', () => {
  expect(getDragFactor(0.5, 0)).toBeCloseTo(5.9474, 3);
});

test.each([
  [0.009, 1],
  [0.51, 1],
  [0.1, 101],
])('does not extrapolate to d/D = %d, Re = %d', (ratio, reynolds) => {
  expect(getDragFactor(ratio, reynolds)).toBeNull();
});

test.each([
  [1.4, 0.0471308],
  [0.267147, 0.209309],
])(
  'at %d Pa·s the terminal velocity is %d m/s, and that velocity gives the viscosity back',
  (viscosityPaS, velocity) => {
    expect(solveTerminalVelocity(createConditions(), viscosityPaS)!.vTerminal / velocity).toBeCloseTo(1, 3);
    expect(
      solveDragCorrectedViscosity(createConditions(), velocity)!.viscosityPaS / viscosityPaS,
    ).toBeCloseTo(1, 2);
  },
);

test('steel in water has no correction, and a realistic speed near the standard drag curve', () => {
  const conditions = createConditions({}, { densityKgM3: 998.2 });
  expect(solveDragCorrectedViscosity(conditions, 1.07)).toBeNull();
  expect(estimateRealisticVelocity(conditions, 0.001002)).toBeCloseTo(1.07, 1);
});
