import type {
  Analysis,
  InstrumentUncertainties,
  Uncertainty,
  UncertaintyContribution,
  UncertaintySource,
  VelocityUncertainties,
} from '@/types/analysis';
import type { Conditions } from '@/types/parameters';
import type { LeadingResult } from '@/types/run';
import { solveDragCorrectedViscosity } from '@/utils/physics/dragBalance';
import { getDragFactor } from '@/utils/physics/dragFactor';
import { getLiquidDensity } from '@/utils/physics/liquids';
import {
  calculateReynolds,
  calculateViscosity,
  calculateWallCorrection,
  getDiameterRatio,
  GRAVITY_M_S2,
} from '@/utils/physics/stokes';

import { expandUncertainty, sumInQuadrature } from './statistics';
import { FIT_DEGREES_OF_FREEDOM } from './terminalFit';

/** Covers the variation of g with latitude. */
const GRAVITY_UNCERTAINTY_M_S2 = 0.01;
const DERIVATIVE_STEP = 1e-5;
const VELOCITY_SOURCES = ['velocityFit', 'velocityScale', 'axisOffset'] as const;

export interface BudgetInputs extends Conditions {
  instrumentUncertainties: InstrumentUncertainties;
  vTerminal: number;
  velocityUncertainties: VelocityUncertainties;
}

/** One input x. Its `relativeUncertainty` in the viscosity is |sensitivity| × inputUncertainty. */
export interface BudgetTerm extends UncertaintyContribution {
  /** u(x)/x. */
  inputUncertainty: number;
  /** ∂ln η/∂ln x. */
  sensitivity: number;
}

/** ∂ln K/∂ln(d/D) and ∂ln K/∂ln Re of the drag factor in use. */
interface DragExponents {
  wall: number;
  inertia: number;
}

/** A one-sided logarithmic derivative, taken on whichever side lies inside the table. */
function differentiateFactor(getScaledFactor: (scale: number) => number | null, factor: number): number {
  const larger = getScaledFactor(1 + DERIVATIVE_STEP);
  const ratio = larger === null ? factor / (getScaledFactor(1 - DERIVATIVE_STEP) ?? factor) : larger / factor;
  return Math.log(ratio) / DERIVATIVE_STEP;
}

function getDragExponents(inputs: BudgetInputs, result: LeadingResult): DragExponents {
  const balance = result === 'dragCorrected' ? solveDragCorrectedViscosity(inputs, inputs.vTerminal) : null;
  if (balance === null) return { wall: 1 - 1 / calculateWallCorrection(inputs.params), inertia: 0 };
  const ratio = getDiameterRatio(inputs.params);
  return {
    wall: differentiateFactor((scale) => getDragFactor(ratio * scale, balance.reynolds), balance.dragFactor),
    inertia: differentiateFactor(
      (scale) => getDragFactor(ratio, balance.reynolds * scale),
      balance.dragFactor,
    ),
  };
}

/** Differentiates η·K(d/D, Re) = (ρs − ρf)·g·d²/(18v) with respect to each input. */
export function buildBudget(inputs: BudgetInputs, result: LeadingResult): BudgetTerm[] {
  const { params, liquid, instrumentUncertainties: instruments, velocityUncertainties } = inputs;
  const { wall, inertia } = getDragExponents(inputs, result);
  const liquidDensity = getLiquidDensity(liquid, params.tempC);
  const densityDifference = params.ballDensityKgM3 - liquidDensity;
  const createTerm = (source: UncertaintySource, inputUncertainty: number, exponent: number): BudgetTerm => {
    const sensitivity = exponent / (1 - inertia);
    return {
      source,
      inputUncertainty,
      sensitivity,
      relativeUncertainty: Math.abs(sensitivity) * inputUncertainty,
    };
  };
  return [
    createTerm('ballDiameter', instruments.ballDiameterMm / params.ballDiameterMm, 2 - wall - inertia),
    createTerm(
      'cylinderDiameter',
      instruments.cylinderInnerDiameterMm / params.cylinderInnerDiameterMm,
      wall,
    ),
    createTerm(
      'ballDensity',
      instruments.ballDensityKgM3 / params.ballDensityKgM3,
      params.ballDensityKgM3 / densityDifference,
    ),
    createTerm(
      'liquidDensity',
      instruments.liquidDensityKgM3 / liquidDensity,
      -liquidDensity / densityDifference - inertia,
    ),
    createTerm('gravity', GRAVITY_UNCERTAINTY_M_S2 / GRAVITY_M_S2, 1),
    ...VELOCITY_SOURCES.map((source) => createTerm(source, velocityUncertainties[source], -1 - inertia)),
  ];
}

/** The relative standard uncertainty that repeats share: everything but the scatter of the fit. */
export function sumSystematicTerms(terms: UncertaintyContribution[]): number {
  return sumInQuadrature(
    terms.filter((term) => term.source !== 'velocityFit').map((term) => term.relativeUncertainty),
  );
}

/** The relative half-width of the 95 % interval; `additionalUncertainty` is a relative type B term. */
export function expandBudget(terms: UncertaintyContribution[], additionalUncertainty = 0): number {
  const fitUncertainty = terms.find((term) => term.source === 'velocityFit')?.relativeUncertainty ?? 0;
  return expandUncertainty(
    fitUncertainty,
    FIT_DEGREES_OF_FREEDOM,
    Math.hypot(sumSystematicTerms(terms), additionalUncertainty),
  );
}

/** Re = ρf·v·d/η shares its inputs with η, so their sensitivities are combined before the sum. */
function convertToReynoldsTerm({
  source,
  inputUncertainty,
  sensitivity,
}: BudgetTerm): UncertaintyContribution {
  const isInNumerator = source === 'ballDiameter' || source === 'liquidDensity' || isVelocitySource(source);
  return { source, relativeUncertainty: Math.abs(Number(isInNumerator) - sensitivity) * inputUncertainty };
}

function isVelocitySource(source: UncertaintySource): boolean {
  return VELOCITY_SOURCES.some((velocitySource) => velocitySource === source);
}

export function calculateUncertainty(inputs: BudgetInputs): Uncertainty {
  const terms = buildBudget(inputs, 'ladenburg');
  const viscosityPaS = calculateViscosity(inputs, inputs.vTerminal);
  const balance = solveDragCorrectedViscosity(inputs, inputs.vTerminal);
  return {
    vTerminal: inputs.vTerminal * expandBudget(terms.filter((term) => isVelocitySource(term.source))),
    viscosityPaS: viscosityPaS * expandBudget(terms),
    dragCorrectedViscosityPaS:
      balance && balance.viscosityPaS * expandBudget(buildBudget(inputs, 'dragCorrected')),
    reynolds:
      calculateReynolds(inputs, inputs.vTerminal, viscosityPaS) *
      expandBudget(terms.map(convertToReynoldsTerm)),
    contributions: terms.map(({ source, relativeUncertainty }) => ({ source, relativeUncertainty })),
  };
}

/** The inputs of a stored analysis. Its contributions hold the velocity terms, whose sensitivity is −1. */
export function getBudgetInputs(
  run: Conditions & { instrumentUncertainties: InstrumentUncertainties },
  analysis: Analysis,
): BudgetInputs {
  const getContribution = (source: UncertaintySource): number =>
    analysis.uncertainty?.contributions.find((contribution) => contribution.source === source)
      ?.relativeUncertainty ?? 0;
  return {
    params: run.params,
    liquid: run.liquid,
    instrumentUncertainties: run.instrumentUncertainties,
    vTerminal: analysis.vTerminal,
    velocityUncertainties: {
      velocityFit: getContribution('velocityFit'),
      velocityScale: getContribution('velocityScale'),
      axisOffset: getContribution('axisOffset'),
    },
  };
}
