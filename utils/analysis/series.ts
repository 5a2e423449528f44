import type { Liquid } from '@/types/parameters';
import type { LeadingResult } from '@/types/run';
import type { AnalysedRun, Estimate, SeriesKind, PoolingErrorCode } from '@/types/series';
import { getLiquidDensity } from '@/utils/physics/liquids';
import { getDiameterRatio } from '@/utils/physics/stokes';

import { getViscosityResult } from './leadingResult';
import { findPoolingError } from './pooling';
import {
  type ArrheniusFit,
  averageRepeats,
  type Extrapolation,
  extrapolateToZeroRatio,
  findOutliers,
  fitArrhenius,
} from './seriesFits';
import { calculateMean } from './statistics';
import { buildBudget, getBudgetInputs, sumSystematicTerms } from './uncertaintyBudget';

const PREFERRED_REF_TEMP_C = 20;

/** The drag-corrected value exists only when every run has one. */
export interface ByResult<Value> {
  ladenburg: Value;
  dragCorrected: Value | null;
}

interface SeriesBase {
  runs: AnalysedRun[];
  /** Drag-corrected only when every run has that value and leads with it. */
  leadingResult: LeadingResult;
}

export interface RepeatSeries extends SeriesBase {
  kind: 'repeats';
  means: ByResult<Estimate>;
  /** Marked, but still part of the means. */
  outlierRunIds: string[];
}

export interface DiameterSeries extends SeriesBase, Extrapolation {
  kind: 'diameters';
  means: ByResult<Estimate>;
}

export interface TemperatureSeries extends SeriesBase {
  kind: 'temperatures';
  fits: ByResult<ArrheniusFit>;
}

export type Series = RepeatSeries | DiameterSeries | TemperatureSeries;

export type SeriesOutcome = Series | { kind: 'invalid'; errorCode: PoolingErrorCode };

/** η₀, from Stokes' law without any wall correction. */
export function getUncorrectedViscosity({ analysis }: AnalysedRun): number {
  return analysis.viscosityPaS * analysis.wallCorrection;
}

function getSharedUncertainty(runs: AnalysedRun[], result: LeadingResult): number {
  return calculateMean(
    runs.map((run) => sumSystematicTerms(buildBudget(getBudgetInputs(run, run.analysis), result))),
  );
}

function computeByResult<Value>(
  runs: AnalysedRun[],
  computeValue: (viscositiesPaS: number[], sharedUncertainty: number) => Value,
): ByResult<Value> {
  const correctedPaS = runs.flatMap(({ analysis }) => analysis.dragCorrectedViscosityPaS ?? []);
  return {
    ladenburg: computeValue(
      runs.map(({ analysis }) => analysis.viscosityPaS),
      getSharedUncertainty(runs, 'ladenburg'),
    ),
    dragCorrected:
      correctedPaS.length === runs.length
        ? computeValue(correctedPaS, getSharedUncertainty(runs, 'dragCorrected'))
        : null,
  };
}

/** Among nearly identical runs, Grubbs' test would reject a difference that no run can resolve. */
function findOutlierRunIds(runs: AnalysedRun[]): string[] {
  const values = runs.map(({ analysis }) => analysis.viscosityPaS);
  const outliers = findOutliers(values);
  const inlierMean = calculateMean(values.filter((value) => !outliers.includes(value)));
  return runs
    .filter(
      ({ analysis }) =>
        outliers.includes(analysis.viscosityPaS) &&
        Math.abs(analysis.viscosityPaS - inlierMean) > (analysis.uncertainty?.viscosityPaS ?? 0),
    )
    .map(({ id }) => id);
}

export function analyseSeries(kind: SeriesKind, runs: AnalysedRun[]): SeriesOutcome {
  const errorCode = findPoolingError(kind, runs);
  if (errorCode !== null) return { kind: 'invalid', errorCode };
  const isDragCorrectedLeading = runs.every(
    (run) => run.leadingResult === 'dragCorrected' && getViscosityResult(run.analysis, 'dragCorrected'),
  );
  const base: SeriesBase = { runs, leadingResult: isDragCorrectedLeading ? 'dragCorrected' : 'ladenburg' };

  if (kind === 'temperatures') {
    const temperaturesC = runs.map(({ params }) => params.tempC);
    const tempUncertaintyK = calculateMean(runs.map((run) => run.instrumentUncertainties.tempC));
    const refTempC = Math.min(
      Math.max(PREFERRED_REF_TEMP_C, Math.min(...temperaturesC)),
      Math.max(...temperaturesC),
    );
    return {
      ...base,
      kind,
      fits: computeByResult(runs, (viscositiesPaS, sharedUncertainty) =>
        fitArrhenius(temperaturesC, viscositiesPaS, refTempC, sharedUncertainty, tempUncertaintyK),
      ),
    };
  }
  const means = computeByResult(runs, averageRepeats);
  if (kind === 'repeats') return { ...base, kind, means, outlierRunIds: findOutlierRunIds(runs) };

  const ratios = runs.map(({ params }) => getDiameterRatio(params));
  const extrapolation = extrapolateToZeroRatio(
    ratios,
    runs.map(getUncorrectedViscosity),
    getSharedUncertainty(runs, 'ladenburg'),
  );
  return extrapolation.viscosityPaS.value > 0
    ? { ...base, kind, means, ...extrapolation }
    : { kind: 'invalid', errorCode: 'noWallTrend' };
}

export function selectLeadingValue<Value>(values: ByResult<Value>, leadingResult: LeadingResult): Value {
  return values[leadingResult] ?? values.ladenburg;
}

/** The liquid that the leading Arrhenius fit describes, with the other properties of the nearest run. */
export function createFittedLiquid({ runs, fits, leadingResult }: TemperatureSeries): Liquid {
  const { refTempC, viscosityPaS, tempCoeff } = selectLeadingValue(fits, leadingResult);
  const getDistanceK = ({ params }: AnalysedRun): number => Math.abs(params.tempC - refTempC);
  const { liquid } = runs.reduce((nearest, run) =>
    getDistanceK(run) < getDistanceK(nearest) ? run : nearest,
  );
  return {
    ...liquid,
    densityKgM3: Number(getLiquidDensity(liquid, refTempC).toFixed(1)),
    refTempC,
    viscosityPaS: Number(viscosityPaS.value.toPrecision(4)),
    tempCoeff: Math.round(tempCoeff.value),
  };
}
