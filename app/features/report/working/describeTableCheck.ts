import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { LabelledValue } from '@/types/report';
import type { AnalysedRun } from '@/types/series';
import { compareWithTable } from '@/utils/analysis/tableAgreement';

export interface TableCheckModel {
  isConsistent: boolean;
  verdict: string;
  values: LabelledValue[];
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
