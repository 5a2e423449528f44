import { describeViscosityFigures } from '@/app/components/describeHeadline';
import type { Format } from '@/app/i18n/useFormat';
import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { HeadlineModel } from '@/types/report';
import type { AnalysedRun } from '@/types/series';
import { getLeadingViscosity, getOtherResultKind, getViscosityResult } from '@/utils/analysis/leadingResult';
import { getLiquidDensity } from '@/utils/physics/liquids';
import {
  calculateReynolds,
  getDiameterRatio,
  GRAVITY_M_S2,
  LADENBURG_COEFFICIENT,
} from '@/utils/physics/stokes';
import { getDecimalCount } from '@/utils/units/numberFormat';

/** One calculation: `symbol` = `formula` = `substitution` = `result`. */
export interface WorkingStep {
  title: string;
  symbol: string;
  formula: string;
  substitution: string;
  result: string;
}

/** Enough for a reader who repeats a step on a calculator to get the same result. */
const DIGIT_COUNT = 4;

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

function formatReynolds(format: Format, reynolds: number, halfWidth: number | undefined): string {
  if (!halfWidth) return format.significant(reynolds, 3);
  const decimalCount = getDecimalCount(halfWidth, 2);
  return `${format.number(reynolds, decimalCount)} ± ${format.number(halfWidth, decimalCount)}`;
}

export function describeRunHeadline({ t, format }: ReportFormat, run: AnalysedRun): HeadlineModel {
  const { kind, viscosityPaS, halfWidthPaS } = getLeadingViscosity(run);
  const otherKind = getOtherResultKind(kind);
  const other = getViscosityResult(run.analysis, otherKind);
  const { vTerminal, reynolds, uncertainty } = run.analysis;
  return {
    label: t(`common:results.${kind}`),
    ...describeViscosityFigures(format, viscosityPaS, halfWidthPaS),
    details: [
      {
        label: t(`working.${otherKind}`),
        value: other
          ? format.viscosity(other.viscosityPaS, other.halfWidthPaS)
          : t('common:results.noCorrection'),
      },
      { label: t('common:quantities.terminalSpeed'), value: format.speed(vTerminal, uncertainty?.vTerminal) },
      {
        label: t('common:quantities.reynolds'),
        value: formatReynolds(format, reynolds, uncertainty?.reynolds),
      },
    ],
  };
}

/** The formulas with the run's numbers, in SI units whatever the user's units are. Times count from `originMs`. */
export function describeWorking(
  { t, format }: ReportFormat,
  run: AnalysedRun,
  originMs: number,
): WorkingStep[] {
  const { params, liquid, analysis } = run;
  const formatOperand = (value: number): string => format.significant(value, DIGIT_COUNT);
  const formatTime = (tMs: number): string => format.number((tMs - originMs) / 1000, 2);
  const diameter = format.trimmed(params.ballDiameterMm / 1000);
  const liquidDensity = format.trimmed(getLiquidDensity(liquid, params.tempC), 1);
  const numerator = `(${format.trimmed(params.ballDensityKgM3, 1)} − ${liquidDensity}) × ${format.trimmed(GRAVITY_M_S2)} × ${diameter}²`;
  const velocity = formatOperand(analysis.vTerminal);
  const correctedVelocity = formatOperand(analysis.vTerminal * analysis.wallCorrection);
  const coefficient = format.trimmed(LADENBURG_COEFFICIENT);
  const window = {
    count: analysis.pointCount,
    start: formatTime(analysis.windowStartMs),
    end: formatTime(analysis.windowEndMs),
  };

  const steps: WorkingStep[] = [
    {
      title: t('working.steps.speed'),
      symbol: 'v',
      formula: '−Δz / Δt',
      substitution: t(run.manualTiming ? 'working.steps.speedManual' : 'working.steps.speedFit', window),
      result: `${velocity} m/s`,
    },
    {
      title: t('working.steps.wall'),
      symbol: 'k',
      formula: `1 + ${coefficient} d / D`,
      substitution: `1 + ${coefficient} × ${diameter} / ${format.trimmed(params.cylinderInnerDiameterMm / 1000)}`,
      result: formatOperand(analysis.wallCorrection),
    },
    {
      title: t('working.steps.correctedSpeed'),
      symbol: 'v∞',
      formula: 'v k',
      substitution: `${velocity} × ${formatOperand(analysis.wallCorrection)}`,
      result: `${correctedVelocity} m/s`,
    },
    {
      title: t('working.steps.viscosity'),
      symbol: 'η',
      formula: `(ρs − ρf) g d² / ${preventLineBreaks('(18 v∞)')}`,
      substitution: `${numerator} / ${preventLineBreaks(`(18 × ${correctedVelocity})`)}`,
      result: `${formatOperand(analysis.viscosityPaS)} Pa·s`,
    },
    {
      title: t('working.steps.reynolds'),
      symbol: 'Re',
      formula: 'ρf v d / η',
      substitution: `${liquidDensity} × ${velocity} × ${diameter} / ${formatOperand(analysis.viscosityPaS)}`,
      result: format.significant(analysis.reynolds, 3),
    },
  ];
  const { dragFactor, dragCorrectedViscosityPaS } = analysis;
  if (dragFactor === null || dragCorrectedViscosityPaS === null) return steps;

  const correctedReynolds = format.significant(
    calculateReynolds(run, analysis.vTerminal, dragCorrectedViscosityPaS),
    3,
  );
  return [
    ...steps,
    {
      title: t('working.steps.dragFactor'),
      symbol: 'K',
      formula: 'K(d / D; ρf v d / η′)',
      substitution: `K(${format.significant(getDiameterRatio(params), 3)}; ${correctedReynolds})`,
      result: formatOperand(dragFactor),
    },
    {
      title: t('working.steps.dragCorrected'),
      symbol: 'η′',
      formula: `(ρs − ρf) g d² / ${preventLineBreaks('(18 v K)')}`,
      substitution: `${numerator} / ${preventLineBreaks(`(18 × ${velocity}`)} × ${formatOperand(dragFactor)})`,
      result: `${formatOperand(dragCorrectedViscosityPaS)} Pa·s`,
    },
  ];
}
