import { createConditions } from '@/test/fakes/falls';

import { calculateBallDensity, findBallMaterial } from './balls';
import { BUILT_IN_LIQUIDS, createUnknownLiquid, getLiquidDensity, getLiquidViscosity } from './liquids';
import { getTabulatedViscosity } from './viscosityTable';

const glycerol = BUILT_IN_LIQUIDS.glycerol_100;

test('viscosity follows the Arrhenius law in kelvin', () => {
  expect(getLiquidViscosity(createConditions().liquid, 40)).toBeCloseTo(0.267147, 6);
});

test('density falls with temperature', () => {
  expect(getLiquidDensity(glycerol, 40)).toBeCloseTo(1248.5, 0);
});

test('an unknown liquid has its measured density and no viscosity', () => {
  const liquid = createUnknownLiquid(900, 23);
  expect([getLiquidDensity(liquid, 23), getLiquidViscosity(liquid, 23)]).toEqual([900, null]);
});

test.each([
  [0, 12.1],
  [25, 0.90568],
  [80, 0.0315],
])('the table gives glycerol at %d °C as %d Pa·s', (tempC, expected) => {
  expect(getTabulatedViscosity(createConditions({ liquidId: 'glycerol_100', tempC }, glycerol))).toBeCloseTo(
    expected,
    5,
  );
});

test('between its rows, the table follows the Vogel curve of castor oil', () => {
  const expected = Math.exp(-10.34697 + 1275.038 / (295.65 - 169.658));
  const conditions = createConditions({ liquidId: 'castor_oil', tempC: 22.5 }, BUILT_IN_LIQUIDS.castor_oil);
  expect(getTabulatedViscosity(conditions)! / expected).toBeCloseTo(1, 3);
});

test('a built-in liquid whose viscosity was edited uses the edited value', () => {
  expect(
    getTabulatedViscosity(createConditions({ liquidId: 'glycerol_100' }, { ...glycerol, viscosityPaS: 1 })),
  ).toBe(1);
});

test('mass and diameter give the ball density', () => {
  expect(calculateBallDensity(0.5112, 5)).toBeCloseTo(7810.6, 1);
});

test('only a nominal density names a material', () => {
  expect([findBallMaterial(7810), findBallMaterial(7800)]).toEqual(['chromeSteel', null]);
});
