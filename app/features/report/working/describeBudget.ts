import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { LabelledValue } from '@/types/report';
import type { AnalysedRun } from '@/types/series';
import { getLadenburgBias, getLeadingViscosity } from '@/utils/analysis/leadingResult';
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

/** The budget of the run's leading result. */
export function describeBudget({ t, format }: ReportFormat, run: AnalysedRun): BudgetModel {
  const bias = getLadenburgBias(run.analysis);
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
      bias === null
        ? t('working.outsideTable')
        : t('budget.bias', { difference: format.percent(bias, { signed: true }) }),
  };
}
