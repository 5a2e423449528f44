import { buildDrops } from '@/test/fakes/series';
import { BUILT_IN_LIQUIDS, getLiquidViscosity } from '@/utils/physics/liquids';

import { isPoolable, suggestSeriesKind } from './pooling';
import { analyseSeries, createFittedLiquid, type TemperatureSeries } from './series';
import { averageRepeats, extrapolateToZeroRatio, findOutliers, fitArrhenius } from './seriesFits';

function buildRuns(drops: Parameters<typeof buildDrops>[0]) {
  return buildDrops(drops).map(({ run }) => run);
}

describe('worked examples', () => {
  const repeats = [1.362, 1.381, 1.374, 1.355, 1.383];

  test('five repeats give 1.371 ± 0.015 from scatter, and ± 0.021 with the shared terms', () => {
    expect(averageRepeats(repeats, 0)).toEqual({
      value: expect.closeTo(1.371, 9),
      standardError: expect.closeTo(0.00543139, 7),
      halfWidth: expect.closeTo(0.01508, 5),
    });
    expect(averageRepeats(repeats, 0.00866513 / 1.371).halfWidth).toBeCloseTo(0.02054, 4);
  });

  test('Grubbs’ test accepts those repeats and rejects an outlier', () => {
    expect(findOutliers(repeats)).toEqual([]);
    expect(findOutliers([...repeats, 1.5])).toEqual([1.5]);
  });

  test('five diameters extrapolate to 1.4023 Pa·s with wall coefficient 2.063', () => {
    const viscosities = [1.47327739, 1.57050484, 1.76554286, 1.89634808, 2.02354166];
    expect(extrapolateToZeroRatio([0.025, 0.05, 0.1, 0.125, 0.15], viscosities, 0)).toMatchObject({
      viscosityPaS: { value: expect.closeTo(1.402317, 5), standardError: expect.closeTo(0.005029, 5) },
      wallCoefficient: { value: expect.closeTo(2.063342, 5), standardError: expect.closeTo(0.029045, 5) },
    });
  });

  test('five temperatures give B = 7393 K and 61.5 kJ/mol, with curved residuals', () => {
    expect(fitArrhenius([20, 25, 30, 35, 40], [1.414, 0.9057, 0.5979, 0.4058, 0.2824], 20, 0)).toMatchObject({
      tempCoeff: { value: expect.closeTo(7393.33, 1), standardError: expect.closeTo(90.23, 1) },
      viscosityPaS: { value: expect.closeTo(1.393758, 5), standardError: expect.closeTo(0.016963, 5) },
      activationEnergyJMol: expect.closeTo(61471.6, 0),
      residuals: [0.0144, -0.0081, -0.0144, -0.0062, 0.0143].map((residual) => expect.closeTo(residual, 3)),
    });
  });
});

test('the thermometer widens the interval of an exact Arrhenius fit', () => {
  const temperaturesC = [20, 30, 40];
  const viscosities = temperaturesC.map((tempC) => getLiquidViscosity(BUILT_IN_LIQUIDS.glycerol_100, tempC)!);
  expect(fitArrhenius(temperaturesC, viscosities, 20, 0, 0.2).viscosityPaS.halfWidth).toBeCloseTo(
    1.96 * 0.017694 * 1.414,
    4,
  );
});

test('repeats mark an outlier and keep it in the mean', () => {
  const runs = buildRuns([1, 1.004, 0.9, 0.996, 1.002].map((speedFactor) => ({ speedFactor })));
  expect(analyseSeries('repeats', runs)).toMatchObject({
    outlierRunIds: [runs[2].id],
    means: { dragCorrected: { value: expect.closeTo(1.445, 2) } },
  });
});

test('a difference within a run’s own interval is no outlier', () => {
  const runs = buildRuns([1, 1, 1, 1, 1.005].map((speedFactor) => ({ speedFactor })));
  expect(analyseSeries('repeats', runs)).toMatchObject({ outlierRunIds: [] });
});

test('diameters recover the tabulated viscosity without a wall formula', () => {
  const runs = buildRuns([1, 2, 4, 6].map((ballDiameterMm) => ({ ballDiameterMm })));
  expect(suggestSeriesKind(runs)).toBe('diameters');
  expect(analyseSeries('diameters', runs)).toMatchObject({
    viscosityPaS: { value: expect.closeTo(1.414, 2) },
  });
});

test('temperatures give a liquid for a preset, at a temperature inside their range', () => {
  const runs = buildRuns(
    [25, 30, 35].map((tempC) => ({ tempC, overrides: { leadingResult: 'dragCorrected' } })),
  );
  expect(suggestSeriesKind(runs)).toBe('temperatures');
  expect(createFittedLiquid(analyseSeries('temperatures', runs) as TemperatureSeries)).toMatchObject({
    refTempC: 25,
    densityKgM3: 1257.7,
    viscosityPaS: expect.closeTo(0.904, 2),
    tempCoeff: expect.closeTo(7377, -2),
  });
});

test('the exact correction leads a series only when it leads every run', () => {
  const runs = buildRuns([{ overrides: { leadingResult: 'dragCorrected' } }, {}]);
  expect(analyseSeries('repeats', runs)).toMatchObject({ leadingResult: 'ladenburg' });
});

test.each([
  ['repeats', 'tooFewRuns', [{}]],
  ['repeats', 'differentLiquids', [{}, { liquidId: 'glycerol_99' }]],
  ['repeats', 'differentLiquids', [{}, { overrides: { liquid: BUILT_IN_LIQUIDS.castor_oil } }]],
  ['repeats', 'differentTemperatures', [{}, { tempC: 21.5 }]],
  ['repeats', 'differentBalls', [{}, { ballDiameterMm: 4 }]],
  ['repeats', 'differentBalls', [{}, { ballDensityKgM3: 2500 }]],
  ['diameters', 'tooFewDiameters', [{}, { ballDiameterMm: 3.01 }, { ballDiameterMm: 4 }]],
  ['diameters', 'ballTooLarge', [{}, { ballDiameterMm: 4 }, { ballDiameterMm: 7 }]],
  ['diameters', 'reynoldsTooHigh', [2, 4, 6].map((ballDiameterMm) => ({ ballDiameterMm, tempC: 40 }))],
  ['temperatures', 'tooFewTemperatures', [{}, { tempC: 20.5 }, { tempC: 30 }]],
  ['temperatures', 'differentBalls', [{}, { tempC: 25 }, { tempC: 30, ballDiameterMm: 8 }]],
] as const)('%s fail with %s', (kind, errorCode, drops) => {
  expect(analyseSeries(kind, buildRuns([...drops]))).toEqual({ kind: 'invalid', errorCode });
});

test('a rejected run and a run without a result are never pooled', () => {
  expect(
    buildRuns([{}, { overrides: { state: 'rejected' } }, { overrides: { analysis: null } }]).map(isPoolable),
  ).toEqual([true, false, false]);
});
