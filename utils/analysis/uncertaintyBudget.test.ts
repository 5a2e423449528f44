import { createConditions } from '@/test/fakes/falls';
import { buildRun } from '@/test/fakes/runs';
import { solveDragCorrectedViscosity } from '@/utils/physics/dragBalance';

import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from './instrumentUncertainties';
import { expandUncertainty } from './statistics';
import { compareWithTable } from './tableAgreement';
import { type BudgetInputs, buildBudget, calculateUncertainty } from './uncertaintyBudget';

const NORMAL_COVERAGE_FACTOR = 1.959964;

const example: BudgetInputs = {
  ...createConditions(),
  instrumentUncertainties: DEFAULT_INSTRUMENT_UNCERTAINTIES,
  vTerminal: 0.05,
  velocityUncertainties: { velocityFit: 0, velocityScale: 0.005, axisOffset: 0 },
};

test.each([
  ['ballDiameter', 1.76923, 0.176923],
  ['cylinderDiameter', 0.230769, 0.115385],
  ['ballDensity', 1.19266, 0.30581],
  ['liquidDensity', -0.19266, 0.030581],
  ['gravity', 1, 0.101937],
  ['velocityScale', -1, 0.5],
])(
  'in the worked example, %s has sensitivity %d and contributes %d percent',
  (source, sensitivity, percent) => {
    expect(buildBudget(example, 'ladenburg').find((term) => term.source === source)).toMatchObject({
      sensitivity: expect.closeTo(sensitivity, 4),
      relativeUncertainty: expect.closeTo(percent / 100, 7),
    });
  },
);

test('the worked example has standard uncertainties of 0.00866 Pa·s and 0.00247 in Re', () => {
  const { viscosityPaS, reynolds } = calculateUncertainty(example);
  expect(viscosityPaS / NORMAL_COVERAGE_FACTOR).toBeCloseTo(0.0086644, 6);
  expect(reynolds / NORMAL_COVERAGE_FACTOR).toBeCloseTo(0.0024737, 6);
});

test('a comparison with the table adds the thermometer, which makes it 0.0258 Pa·s', () => {
  const run = buildRun();
  const agreement = compareWithTable(
    { ...run, analysis: { ...run.analysis!, uncertainty: calculateUncertainty(example) } },
    'ladenburg',
  )!;
  expect(agreement.temperatureUncertainty).toBeCloseTo(0.017694, 5);
  expect(agreement.halfWidthPaS / NORMAL_COVERAGE_FACTOR).toBeCloseTo(0.025758, 5);
  expect(agreement.isConsistent).toBe(true);
});

test.each([
  ['ballDiameter', 'ballDiameterMm'],
  ['cylinderDiameter', 'cylinderInnerDiameterMm'],
  ['ballDensity', 'ballDensityKgM3'],
] as const)('the drag-corrected sensitivity to %s matches a finite difference at Re 6', (source, field) => {
  const inputs = { ...example, ...createConditions({ ballDiameterMm: 5.5 }), vTerminal: 0.22 };
  const solveViscosity = (scale: number) =>
    solveDragCorrectedViscosity(
      { ...inputs, params: { ...inputs.params, [field]: scale * inputs.params[field] } },
      inputs.vTerminal,
    )!.viscosityPaS;
  const expected = Math.log(solveViscosity(1.0001) / solveViscosity(1)) / Math.log(1.0001);
  expect(
    buildBudget(inputs, 'dragCorrected').find((term) => term.source === source)!.sensitivity,
  ).toBeCloseTo(expected, 3);
});

test.each([
  [1, 12.7062],
  [4, 2.77645],
  [30, 2.04227],
])('scatter alone with %d degrees of freedom is expanded by %d', (degreesOfFreedom, factor) => {
  expect(expandUncertainty(1, degreesOfFreedom, 0)).toBeCloseTo(factor, 4);
});
