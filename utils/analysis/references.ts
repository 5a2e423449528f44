import type { ReferenceValues } from '@/types/analysis';
import type { Conditions } from '@/types/parameters';
import { solveDragCorrectedViscosity, solveTerminalVelocity } from '@/utils/physics/dragBalance';
import { createFallMotion, sampleFall } from '@/utils/physics/simulation';
import { calculateReynolds, calculateViscosity } from '@/utils/physics/stokes';
import { getTabulatedViscosity } from '@/utils/physics/viscosityTable';

import { fitTerminalVelocity } from './terminalFit';

export type BuiltInReferenceError = 'unknownLiquid' | 'outsideDragTable';

/** What a reference file states; the rest is derived. */
export type PartialReference = Partial<ReferenceValues> & Pick<ReferenceValues, 'trajectory'>;

/** The run's conditions, solved with the tabulated viscosity and the Navier–Stokes drag factor. */
export function solveBuiltInReference(conditions: Conditions): ReferenceValues | BuiltInReferenceError {
  const viscosityPaS = getTabulatedViscosity(conditions);
  if (viscosityPaS === null) return 'unknownLiquid';
  const balance = solveTerminalVelocity(conditions, viscosityPaS);
  if (balance === null) return 'outsideDragTable';
  const states = sampleFall(createFallMotion(conditions, balance.vTerminal));
  const trajectory = states.map(({ tMs, heightM }) => ({ tMs, z: heightM }));
  return { vTerminal: balance.vTerminal, viscosityPaS, reynolds: balance.reynolds, trajectory };
}

/**
 * Derives what a file leaves out: the speed from its trajectory, and the viscosity at which the
 * run's ball would fall at that speed. Null when it gives no speed.
 */
export function completeReference(
  partialReference: PartialReference,
  conditions: Conditions,
): ReferenceValues | null {
  const vTerminal =
    partialReference.vTerminal ??
    fitTerminalVelocity(partialReference.trajectory.map((sample) => ({ ...sample, confidence: 1 })))
      ?.vTerminal;
  if (vTerminal === undefined) return null;
  const viscosityPaS =
    partialReference.viscosityPaS ??
    solveDragCorrectedViscosity(conditions, vTerminal)?.viscosityPaS ??
    calculateViscosity(conditions, vTerminal);
  return {
    vTerminal,
    viscosityPaS,
    reynolds: partialReference.reynolds ?? calculateReynolds(conditions, vTerminal, viscosityPaS),
    trajectory: partialReference.trajectory.map(({ tMs, z }) => ({
      tMs: tMs - partialReference.trajectory[0].tMs,
      z,
    })),
  };
}
