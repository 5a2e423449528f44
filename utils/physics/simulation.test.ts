import fc from 'fast-check';

import { createConditions } from '@/test/fakes/falls';
import type { FallSimulation } from '@/types/analysis';
import { analysePoints } from '@/utils/analysis/analysePoints';

import { validateConditions } from './conditionsSchema';
import { BUILT_IN_LIQUIDS, createUnknownLiquid } from './liquids';
import { getFallState, sampleFall, simulateFall } from './simulation';

const SETTINGS = { seed: 5, numRuns: 300 };

/** Both ends of the range are drawn often. */
function generateLinear(min: number, max: number) {
  return fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
}

const sliderConditions = fc
  .tuple(
    fc.record({
      tempC: generateLinear(0, 80),
      ballDiameterMm: generateLinear(1, 20),
      ballDensityKgM3: generateLinear(500, 20_000),
      cylinderInnerDiameterMm: generateLinear(20, 100),
      liquidHeightMm: generateLinear(50, 1000),
    }),
    fc.oneof(
      fc.constantFrom(...Object.values(BUILT_IN_LIQUIDS)),
      fc.record({
        densityKgM3: generateLinear(500, 2000),
        viscosityPaS: generateLinear(-3, 2).map((exponent) => 10 ** exponent),
        tempCoeff: generateLinear(0, 10_000),
      }),
    ),
  )
  .map(([params, liquid]) => createConditions(params, liquid))
  .filter((conditions) => validateConditions(conditions).length === 0);

function recordTrack(simulation: FallSimulation, pointCount = 200) {
  return Array.from({ length: pointCount }, (_, index) => {
    const { tMs, heightM } = getFallState(simulation, (index * simulation.durationMs) / (pointCount - 1));
    return { tMs, x: 0, y: 0, z: heightM, confidence: 1 };
  });
}

test('every slider position gives finite values and a fall that ends on the floor', () => {
  fc.assert(
    fc.property(sliderConditions, (conditions) => {
      const { warnings, isStokesFarOff, ...figures } = simulateFall(conditions)!;
      expect(Object.values(figures).every((value) => Number.isFinite(value) && value > 0)).toBe(true);
      expect(sampleFall(figures).at(-1)!.heightM).toBeCloseTo(figures.endHeightM, 5);
    }),
    SETTINGS,
  );
});

test('the ball descends and its speed rises monotonically towards the terminal velocity', () => {
  fc.assert(
    fc.property(sliderConditions, (conditions) => {
      const simulation = simulateFall(conditions)!;
      const states = sampleFall(simulation);
      return states
        .slice(1)
        .every(
          ({ velocity, heightM }, index) =>
            velocity >= states[index].velocity &&
            velocity <= simulation.vTerminal &&
            heightM <= states[index].heightM,
        );
    }),
    SETTINGS,
  );
});

test('a window that starts after seven relaxation times returns the simulated viscosity within 0.1 %', () => {
  fc.assert(
    fc.property(sliderConditions, (conditions) => {
      const simulation = simulateFall(conditions)!;
      const window = { startMs: 7 * simulation.relaxationTimeMs, endMs: simulation.durationMs };
      // The rest of the fall must hold the 10 points and 5 mm that any window needs.
      fc.pre(window.startMs < 0.8 * window.endMs);
      const analysis = analysePoints(recordTrack(simulation), { conditions, window });
      expect(Math.abs(analysis!.viscosityPaS / simulation.viscosityPaS - 1)).toBeLessThan(0.001);
    }),
    SETTINGS,
  );
});

test('a ball that lands within three relaxation times has insufficient steady data', () => {
  fc.assert(
    fc.property(sliderConditions, (conditions) => {
      const simulation = simulateFall(conditions)!;
      fc.pre(simulation.durationMs < 3 * simulation.relaxationTimeMs);
      expect(analysePoints(recordTrack(simulation), { conditions })).toBeNull();
    }),
    SETTINGS,
  );
});

test('steel in water is flagged as far off, and its track has insufficient steady data', () => {
  const conditions = createConditions({}, BUILT_IN_LIQUIDS.water);
  const simulation = simulateFall(conditions)!;
  expect(simulation).toMatchObject({
    vTerminal: expect.closeTo(71.1, 1),
    isStokesFarOff: true,
    warnings: ['stokesAssumptionWeak'],
  });
  expect(analysePoints(recordTrack(simulation), { conditions })).toBeNull();
});

test('the first millisecond is exact where an explicit step would diverge', () => {
  const simulation = simulateFall(createConditions({ ballDiameterMm: 1 }))!;
  const { velocity, heightM } = getFallState(simulation, 1);
  expect(simulation.relaxationTimeMs).toBeCloseTo(0.292004, 6);
  expect(velocity).toBeCloseTo(0.00232361, 8);
  expect(simulation.startHeightM - heightM).toBeCloseTo(1.72332e-6, 10);
});

test('a fall of days has as many samples as any other', () => {
  const simulation = simulateFall(createConditions({ ballDiameterMm: 1, ballDensityKgM3: 1261 }))!;
  expect(simulation.durationMs).toBeGreaterThan(8e8);
  expect(sampleFall(simulation)).toHaveLength(120);
});

test('an unknown liquid cannot be simulated', () => {
  expect(simulateFall(createConditions({}, createUnknownLiquid(900, 20)))).toBeNull();
});
