import type { Analysis, ReferenceValues } from '@/types/analysis';
import type { KeyEvent, LeadingResult, TrackPoint } from '@/types/run';
import type { AnalysedRun } from '@/types/series';
import { getTabulatedViscosity, getTemperatureSensitivity } from '@/utils/physics/viscosityTable';

import { getViscosityResult } from './leadingResult';
import { MIN_CONFIDENCE } from './samples';
import { buildBudget, expandBudget, getBudgetInputs } from './uncertaintyBudget';

type Trajectory = ReferenceValues['trajectory'];

export interface ComparisonRow {
  quantity: 'speed' | 'viscosity' | 'dragCorrectedViscosity' | 'reynolds';
  measured: number;
  reference: number;
  /** (measured − reference)/reference. */
  difference: number;
}

/** A reference has one true viscosity. A second run has one for each method, so that like is compared with like. */
export type ComparedValues = ReferenceValues & Partial<Pick<Analysis, 'dragCorrectedViscosityPaS'>>;

export function compareWithReference(analysis: Analysis, reference: ComparedValues): ComparisonRow[] {
  const { dragCorrectedViscosityPaS = reference.viscosityPaS } = reference;
  const createRow = (
    quantity: ComparisonRow['quantity'],
    measured: number | null,
    referenceValue: number | null,
  ): ComparisonRow[] =>
    measured === null || referenceValue === null
      ? []
      : [{ quantity, measured, reference: referenceValue, difference: measured / referenceValue - 1 }];
  return [
    ...createRow('speed', analysis.vTerminal, reference.vTerminal),
    ...createRow('viscosity', analysis.viscosityPaS, reference.viscosityPaS),
    ...createRow('dragCorrectedViscosity', analysis.dragCorrectedViscosityPaS, dragCorrectedViscosityPaS),
    ...createRow('reynolds', analysis.reynolds, reference.reynolds),
  ];
}

export interface TableAgreement {
  tabulatedPaS: number;
  measuredPaS: number;
  /** What the thermometer's standard uncertainty adds, as a fraction of the viscosity. */
  temperatureUncertainty: number;
  /** Of the 95 % interval, temperature included. */
  halfWidthPaS: number;
  isConsistent: boolean;
}

/** A table gives the viscosity at a stated temperature, so the comparison also depends on the thermometer. */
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

function interpolateHeight(trajectory: Trajectory, tMs: number): number {
  const index = trajectory.findIndex((sample) => sample.tMs >= tMs);
  if (index <= 0) return trajectory[index === 0 ? 0 : trajectory.length - 1].z;
  const [before, after] = [trajectory[index - 1], trajectory[index]];
  return before.z + ((after.z - before.z) * (tMs - before.tMs)) / (after.tMs - before.tMs);
}

/** The confident points from entry on, with time counted from entry. A run without that event enters at its first point. */
export function getMeasuredTrajectory(points: TrackPoint[], events: KeyEvent[]): Trajectory {
  const confident = points.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
  const entryMs = events.find(({ kind }) => kind === 'enterLiquid')?.tMs ?? confident[0]?.tMs;
  return confident.filter(({ tMs }) => tMs >= entryMs).map(({ tMs, z }) => ({ tMs: tMs - entryMs, z }));
}

/** Shifts a reference's heights to meet the first measured point, since each has its own origin of height. */
export function alignAtEntry(reference: Trajectory, measured: Trajectory): Trajectory {
  if (reference.length === 0 || measured.length === 0) return reference;
  const offsetM = measured[0].z - interpolateHeight(reference, measured[0].tMs);
  return reference.map(({ tMs, z }) => ({ tMs, z: z + offsetM }));
}

export function truncateTrajectory(trajectory: Trajectory, endMs: number): Trajectory {
  const kept = trajectory.filter(({ tMs }) => tMs < endMs);
  return kept.length === trajectory.length
    ? kept
    : [...kept, { tMs: endMs, z: interpolateHeight(trajectory, endMs) }];
}
