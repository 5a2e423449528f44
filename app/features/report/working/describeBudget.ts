import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { LabelledValue } from '@/types/report';
import type { AnalysedRun } from '@/types/series';
import { compareWithTable } from '@/utils/analysis/comparison';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';
import { sumInQuadrature } from '@/utils/analysis/statistics';
import { buildBudget, expandBudget, getBudgetInputs } from '@/utils/analysis/uncertaintyBudget';

export interface BudgetModel {
  /** Largest first. */
  terms: {
    label: string;
    magnitude: number;
    valueText: string;
    inputText: string;
    sensitivityText: string;
  }[];
  totals: LabelledValue[];
  /** On the difference between the two formulas. */
  note: string;
}

export interface TableCheckModel {
  isConsistent: boolean;
  verdict: string;
  values: LabelledValue[];
}

/** The budget of the run's leading result. */
export function describeBudget({ t, format }: ReportFormat, run: AnalysedRun): BudgetModel {
  const { viscosityPaS, dragCorrectedViscosityPaS } = run.analysis;
  const formatShare = (fraction: number): string => format.percent(fraction, { decimalCount: 2 });
  const terms = buildBudget(getBudgetInputs(run, run.analysis), getLeadingViscosity(run).kind);
  const combined = sumInQuadrature(terms.map((term) => term.relativeUncertainty));
  const expanded = expandBudget(terms);
  return {
    terms: terms
      .filter((term) => term.source !== 'axisOffset' || run.scaleMarks !== null)
      .sort((first, second) => second.relativeUncertainty - first.relativeUncertainty)
      .map((term) => ({
        label: t(`budget.sources.${term.source}`),
        magnitude: term.relativeUncertainty,
        valueText: formatShare(term.relativeUncertainty),
        inputText: formatShare(term.inputUncertainty),
        sensitivityText: format.number(term.sensitivity, 2),
      })),
    totals: [
      { label: t('budget.combined'), value: formatShare(combined) },
      {
        label: t('budget.expanded', { factor: format.number(expanded / combined, 2) }),
        value: formatShare(expanded),
      },
    ],
    note:
      dragCorrectedViscosityPaS === null
        ? t('working.outsideTable')
        : t('budget.bias', {
            difference: format.percent(viscosityPaS / dragCorrectedViscosityPaS - 1, { signed: true }),
          }),
  };
}

/** Uses the exact correction where it exists, since the course formula's bias would fail a good run. */
export function describeTableCheck({ t, format }: ReportFormat, run: AnalysedRun): TableCheckModel | null {
  const kind = run.analysis.dragCorrectedViscosityPaS === null ? 'ladenburg' : 'dragCorrected';
  const agreement = compareWithTable(run, kind);
  if (agreement === null) return null;
  const { isConsistent, tabulatedPaS, measuredPaS, halfWidthPaS, temperatureUncertainty } = agreement;
  return {
    isConsistent,
    verdict: t(isConsistent ? 'tableCheck.consistent' : 'tableCheck.inconsistent'),
    values: [
      {
        label: t('tableCheck.expected', { temperature: format.temperature(run.params.tempC) }),
        value: format.viscosity(tabulatedPaS),
      },
      {
        label: t('tableCheck.measured', { method: t(`working.${kind}`) }),
        value: format.viscosity(measuredPaS, halfWidthPaS),
      },
      {
        label: t('tableCheck.temperature'),
        value: format.percent(temperatureUncertainty, { decimalCount: 2 }),
      },
    ],
  };
}
