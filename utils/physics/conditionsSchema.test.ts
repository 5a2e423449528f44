import { createConditions } from '@/test/fakes/falls';

import { validateConditions } from './conditionsSchema';
import { BUILT_IN_LIQUIDS, createUnknownLiquid } from './liquids';

test('accepts every built-in liquid and an unknown one', () => {
  const liquids = [...Object.values(BUILT_IN_LIQUIDS), createUnknownLiquid(900, 20)];
  expect(liquids.flatMap((liquid) => validateConditions(createConditions({}, liquid)))).toEqual([]);
});

test.each([
  ['ballDensityKgM3', 1260, 'ballWillNotSink'],
  ['ballDiameterMm', 40, 'ballTooLarge'],
  ['ballDiameterMm', 0, 'mustBePositive'],
  ['ballDiameterMm', NaN, 'required'],
  ['tempC', -0.1, 'tempOutOfRange'],
  ['tempC', 80.1, 'tempOutOfRange'],
  ['liquidHeightMm', 5, 'liquidTooShallow'],
  ['liquidHeightMm', 1e6, 'outOfRange'],
])('reports %s = %d as %s', (field, value, code) => {
  expect(validateConditions(createConditions({ [field]: value }))).toEqual([
    { path: `params.${field}`, code },
  ]);
});

test('reports a liquid density of zero', () => {
  expect(validateConditions(createConditions({}, { densityKgM3: 0 }))).toEqual([
    { path: 'liquid.densityKgM3', code: 'mustBePositive' },
  ]);
});

test('compares the ball with the liquid at the run’s temperature', () => {
  const countErrors = (tempC: number) =>
    validateConditions(createConditions({ ballDensityKgM3: 1265, tempC }, BUILT_IN_LIQUIDS.glycerol_100))
      .length;
  expect([countErrors(20), countErrors(0)]).toEqual([0, 1]);
});
