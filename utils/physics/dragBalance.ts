import type { Conditions } from '@/types/parameters';

import { createDragCurve, MAX_TABULATED_REYNOLDS } from './dragFactor';
import { solveIncreasing } from './interpolation';
import { calculateReynolds, calculateStokesProduct, getDiameterRatio } from './stokes';

/** A state in which weight, buoyancy and the tabulated drag balance. */
export interface DragBalance {
  vTerminal: number;
  viscosityPaS: number;
  reynolds: number;
  dragFactor: number;
}

/** Solves `combine(Re, K(Re)) = target` and returns K; null when the solution is outside the table. */
function solveDragFactor(
  conditions: Conditions,
  combine: (reynolds: number, dragFactor: number) => number,
  target: number,
): number | null {
  const getFactor = createDragCurve(getDiameterRatio(conditions.params));
  if (getFactor === null) return null;
  const combineAt = (reynolds: number): number => combine(reynolds, getFactor(reynolds));
  if (combineAt(MAX_TABULATED_REYNOLDS) < target) return null;
  return getFactor(solveIncreasing(combineAt, target, 0, MAX_TABULATED_REYNOLDS));
}

/** The viscosity at which the ball falls at `vTerminal`; null outside the drag table. */
export function solveDragCorrectedViscosity(conditions: Conditions, vTerminal: number): DragBalance | null {
  const uncorrectedPaS = calculateStokesProduct(conditions) / vTerminal;
  const uncorrectedReynolds = calculateReynolds(conditions, vTerminal, uncorrectedPaS);
  const dragFactor = solveDragFactor(
    conditions,
    (reynolds, factor) => reynolds / factor,
    uncorrectedReynolds,
  );
  if (dragFactor === null) return null;
  return {
    vTerminal,
    viscosityPaS: uncorrectedPaS / dragFactor,
    reynolds: uncorrectedReynolds * dragFactor,
    dragFactor,
  };
}

/** The terminal velocity at `viscosityPaS`; null outside the drag table. */
export function solveTerminalVelocity(conditions: Conditions, viscosityPaS: number): DragBalance | null {
  const stokesVelocity = calculateStokesProduct(conditions) / viscosityPaS;
  const stokesReynolds = calculateReynolds(conditions, stokesVelocity, viscosityPaS);
  const dragFactor = solveDragFactor(conditions, (reynolds, factor) => reynolds * factor, stokesReynolds);
  if (dragFactor === null) return null;
  return {
    vTerminal: stokesVelocity / dragFactor,
    viscosityPaS,
    reynolds: stokesReynolds / dragFactor,
    dragFactor,
  };
}

/**
 * K from correlations: the larger of Haberman and Sayre's creeping-flow factor and Clift and
 * Gauvin's drag curve with Newton's wall factor.
 */
function estimateDragFactor(ratio: number, reynolds: number): number {
  const creepingFactor =
    (1 - 0.75857 * ratio ** 5) /
    (1 - 2.105 * ratio + 2.0865 * ratio ** 3 - 1.7068 * ratio ** 5 + 0.72603 * ratio ** 6);
  const unboundedFactor =
    1 + 0.15 * reynolds ** 0.687 + (0.0175 * reynolds) / (1 + 42500 * reynolds ** -1.16);
  return Math.max(creepingFactor, unboundedFactor / ((1 - ratio ** 2) ** 2 * (1 - ratio ** 2 / 2)));
}

/** The terminal velocity in m/s with inertia and walls: from the table, or from correlations outside it. */
export function estimateRealisticVelocity(conditions: Conditions, viscosityPaS: number): number {
  const balance = solveTerminalVelocity(conditions, viscosityPaS);
  if (balance !== null) return balance.vTerminal;
  const ratio = getDiameterRatio(conditions.params);
  const stokesVelocity = calculateStokesProduct(conditions) / viscosityPaS;
  return solveIncreasing(
    (velocity) => velocity * estimateDragFactor(ratio, calculateReynolds(conditions, velocity, viscosityPaS)),
    stokesVelocity,
    0,
    stokesVelocity,
  );
}
