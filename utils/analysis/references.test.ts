import { createConditions, createFallPoints } from '@/test/fakes/falls';
import { buildRun } from '@/test/fakes/runs';
import { BUILT_IN_LIQUIDS, createUnknownLiquid } from '@/utils/physics/liquids';

import { compareWithReference } from './comparison';
import { completeReference, solveBuiltInReference } from './references';
import { alignAtEntry, getMeasuredTrajectory, truncateTrajectory } from './trajectory';

const LINE = [
  { tMs: 0, z: 1 },
  { tMs: 1000, z: 0.95 },
];

test('the built-in reference uses the Navier–Stokes drag', () => {
  expect(solveBuiltInReference(createConditions())).toMatchObject({
    viscosityPaS: 1.4,
    vTerminal: expect.closeTo(0.04713, 5),
  });
});

test('the built-in reference uses the table, not the Arrhenius law', () => {
  const conditions = createConditions({ liquidId: 'glycerol_100', tempC: 0 }, BUILT_IN_LIQUIDS.glycerol_100);
  expect(solveBuiltInReference(conditions)).toMatchObject({ viscosityPaS: expect.closeTo(12.1, 6) });
});

test('there is no built-in reference for an unknown liquid or outside the drag table', () => {
  expect(solveBuiltInReference(createConditions({}, createUnknownLiquid(900, 20)))).toBe('unknownLiquid');
  expect(solveBuiltInReference(createConditions({}, BUILT_IN_LIQUIDS.water))).toBe('outsideDragTable');
});

test('a reference with only a trajectory gets its speed, and the viscosity at which the run’s ball would match it', () => {
  expect(
    completeReference({ trajectory: createFallPoints({ velocity: 0.04713 }) }, createConditions()),
  ).toMatchObject({
    vTerminal: expect.closeTo(0.04713, 6),
    viscosityPaS: expect.closeTo(1.4, 3),
    reynolds: expect.closeTo(0.212, 3),
  });
});

test('a trajectory without a steady span is a reference only when the file states its speed', () => {
  expect(completeReference({ trajectory: LINE }, createConditions())).toBeNull();
  expect(
    completeReference({ trajectory: LINE, vTerminal: 0.05, viscosityPaS: 2 }, createConditions()),
  ).toMatchObject({ vTerminal: 0.05, viscosityPaS: 2 });
});

test('differences are relative to the reference', () => {
  const rows = compareWithReference(buildRun().analysis!, {
    vTerminal: 0.04,
    viscosityPaS: 1.4,
    reynolds: 0.18,
    trajectory: [],
  });
  expect(rows.map(({ quantity, difference }) => [quantity, Number(difference.toFixed(3))])).toEqual([
    ['speed', 0.25],
    ['viscosity', -0.021],
    ['dragCorrectedViscosity', -0.058],
    ['reynolds', 0.277],
  ]);
});

test('the overlay starts at entry, where both trajectories have the same height', () => {
  const measured = getMeasuredTrajectory(createFallPoints({ frameRate: 10 }), [
    { kind: 'enterLiquid', tMs: 950 },
  ]);
  expect(measured[0].tMs).toBe(50);
  expect(truncateTrajectory(alignAtEntry(LINE, measured), 50).at(-1)).toEqual({
    tMs: 50,
    z: expect.closeTo(measured[0].z, 9),
  });
});
