import type { Analysis, InstrumentUncertainties, TerminalFit } from '@/types/analysis';
import type { Conditions, RunParameters } from '@/types/parameters';
import type { TrackPoint } from '@/types/run';
import { solveDragCorrectedViscosity } from '@/utils/physics/dragBalance';
import {
  calculateReynolds,
  calculateViscosity,
  calculateWallCorrection,
  getModelWarnings,
} from '@/utils/physics/stokes';

import { DEFAULT_INSTRUMENT_UNCERTAINTIES } from './instrumentUncertainties';
import { MIN_CONFIDENCE } from './samples';
import { calculateQuantile } from './statistics';
import { fitTerminalVelocity, type TerminalFitOptions } from './terminalFit';
import { calculateUncertainty } from './uncertaintyBudget';
import { estimateVelocityUncertainties, type ViewingGeometry } from './velocityUncertainties';

/** Beyond this fraction of the tube's radius, the near wall slows the ball by more than 1 %. */
const MAX_AXIS_DISTANCE_FRACTION = 0.5;

export interface AnalysisOptions extends TerminalFitOptions {
  conditions: Conditions;
  instrumentUncertainties?: InstrumentUncertainties;
  viewing?: ViewingGeometry | null;
}

export function isOffAxis(axisDistanceM: number, { cylinderInnerDiameterMm }: RunParameters): boolean {
  return axisDistanceM > (MAX_AXIS_DISTANCE_FRACTION * cylinderInnerDiameterMm) / 2000;
}

function measureAxisDistance(points: TrackPoint[], { windowStartMs, windowEndMs }: TerminalFit): number {
  const distancesM = points
    .filter(
      ({ tMs, confidence }) => confidence >= MIN_CONFIDENCE && tMs >= windowStartMs && tMs <= windowEndMs,
    )
    .map(({ x, y }) => Math.hypot(x, y));
  return calculateQuantile(distancesM, 0.5);
}

/** Viscosity, Reynolds number, uncertainty and warnings for a velocity that was fitted to `points`. */
export function analyseFit(points: TrackPoint[], fit: TerminalFit, options: AnalysisOptions): Analysis {
  const { conditions, instrumentUncertainties = DEFAULT_INSTRUMENT_UNCERTAINTIES, viewing = null } = options;
  const { params, liquid } = conditions;
  const { windowStartMs, windowEndMs, pointCount, residualRmsM, vTerminal } = fit;
  const viscosityPaS = calculateViscosity(conditions, vTerminal);
  const reynolds = calculateReynolds(conditions, vTerminal, viscosityPaS);
  const balance = solveDragCorrectedViscosity(conditions, vTerminal);
  const axisDistanceM = measureAxisDistance(points, fit);
  const velocityUncertainties = estimateVelocityUncertainties({
    conditions,
    instrumentUncertainties,
    fit,
    axisDistanceM,
    viewing,
  });

  const warnings = getModelWarnings(params, reynolds);
  if (!fit.isSteady) warnings.push('windowNotSteady');
  else if (fit.hasDrift) warnings.push('speedDrift');
  if (isOffAxis(axisDistanceM, params)) warnings.push('ballOffAxis');

  return {
    windowStartMs,
    windowEndMs,
    pointCount,
    residualRmsM,
    vTerminal,
    viscosityPaS,
    reynolds,
    wallCorrection: calculateWallCorrection(params),
    dragFactor: balance?.dragFactor ?? null,
    dragCorrectedViscosityPaS: balance?.viscosityPaS ?? null,
    uncertainty: calculateUncertainty({
      params,
      liquid,
      instrumentUncertainties,
      vTerminal,
      velocityUncertainties,
    }),
    warnings,
  };
}

/** Null means "Insufficient steady data". */
export function analysePoints(points: TrackPoint[], options: AnalysisOptions): Analysis | null {
  const fit = fitTerminalVelocity(points, options);
  return fit && analyseFit(points, fit, options);
}
