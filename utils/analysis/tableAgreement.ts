import type { LeadingResult } from '@/types/run';
import type { AnalysedRun } from '@/types/series';
import { getTabulatedViscosity, getTemperatureSensitivity } from '@/utils/physics/viscosityTable';

import { getViscosityResult } from './leadingResult';
import { buildBudget, expandBudget, getBudgetInputs } from './uncertaintyBudget';

export interface TableAgreement {
  tabulatedPaS: number;
  measuredPaS: number;
  /** What the thermometer's standard uncertainty adds, as a fraction of the viscosity. */
  temperatureUncertainty: number;
  /** Of the 95 % interval, temperature included. */
  halfWidthPaS: number;
  isConsistent: boolean;
}

/** A table gives the viscosity at a partialReference temperature, so the comparison also depends on the thermometer. */
export function compareWithTable(run: AnalysedRun, kind: LeadingResult): TableAgreement | null {
  const tabulatedPaS = getTabulatedViscosity(run);
  const sensitivityPerK = getTemperatureSensitivity(run);
  const measuredPaS = getViscosityResult(run.analysis, kind)?.viscosityPaS;
  if (tabulatedPaS === null || sensitivityPerK === null || measuredPaS === undefined) return null;
  const temperatureUncertainty = sensitivityPerK * run.instrumentUncertainties.tempC;
  const halfWidthPaS =
    measuredPaS * expandBudget(buildBudget(getBudgetInputs(run, run.analysis), kind), temperatureUncertainty);
  return {
    tabulatedPaS,
    measuredPaS,
    temperatureUncertainty,
    halfWidthPaS,
    isConsistent: Math.abs(measuredPaS - tabulatedPaS) <= halfWidthPaS,
  };
}
