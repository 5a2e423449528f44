import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { HeadlineModel, LabelledValue } from '@/types/report';
import type { Estimate } from '@/types/series';
import { getOtherResultKind } from '@/utils/analysis/leadingResult';
import {
  type DiameterSeries,
  type RepeatSeries,
  selectLeadingValue,
  type Series,
  type TemperatureSeries,
} from '@/utils/analysis/series';

import { describeViscosityFigures } from '../describeHeadline';

function formatEstimate({ t, format }: ReportFormat, estimate: Estimate | null | undefined): string {
  return estimate ? format.viscosity(estimate.value, estimate.halfWidth) : t('common:results.noCorrection');
}

function describeRepeats(reportFormat: ReportFormat, series: RepeatSeries): HeadlineModel {
  const { t, format } = reportFormat;
  const { value, halfWidth, standardError } = selectLeadingValue(series.means, series.leadingResult);
  const { unit, factor } = format.scales.viscosity;
  const formatSpread = (spreadPaS: number): string => `${format.significant(spreadPaS * factor, 2)} ${unit}`;
  const otherResult = getOtherResultKind(series.leadingResult);
  return {
    label: t('series.mean', {
      count: series.runs.length,
      method: t(`common:results.${series.leadingResult}`),
    }),
    ...describeViscosityFigures(format, value, halfWidth),
    details: [
      {
        label: t(`working.${otherResult}`),
        value: formatEstimate(reportFormat, series.means[otherResult]),
      },
      { label: t('series.deviation'), value: formatSpread(standardError * Math.sqrt(series.runs.length)) },
      { label: t('series.standardError'), value: formatSpread(standardError) },
    ],
  };
}

function describeDiameters(
  reportFormat: ReportFormat,
  { viscosityPaS, wallCoefficient, means }: DiameterSeries,
): HeadlineModel {
  const { t, format } = reportFormat;
  const describeMean = (result: Series['leadingResult']): LabelledValue => ({
    label: t('series.meanOf', { method: t(`working.${result}`).toLowerCase() }),
    value: formatEstimate(reportFormat, means[result]),
  });
  return {
    label: t('series.extrapolated'),
    ...describeViscosityFigures(format, viscosityPaS.value, viscosityPaS.halfWidth),
    details: [
      describeMean('ladenburg'),
      describeMean('dragCorrected'),
      {
        label: t('series.wallCoefficient'),
        value: `${format.number(wallCoefficient.value, 2)} ± ${format.number(wallCoefficient.halfWidth, 2)}`,
      },
    ],
  };
}

function describeTemperatures(reportFormat: ReportFormat, series: TemperatureSeries): HeadlineModel {
  const { t, format } = reportFormat;
  const { refTempC, viscosityPaS, tempCoeff, activationEnergyJMol } = selectLeadingValue(
    series.fits,
    series.leadingResult,
  );
  const otherResult = getOtherResultKind(series.leadingResult);
  return {
    label: t('series.atTemperature', {
      temperature: format.temperature(refTempC),
      method: t(`common:results.${series.leadingResult}`),
    }),
    ...describeViscosityFigures(format, viscosityPaS.value, viscosityPaS.halfWidth),
    details: [
      {
        label: t(`working.${otherResult}`),
        value: formatEstimate(reportFormat, series.fits[otherResult]?.viscosityPaS),
      },
      {
        label: t('series.tempCoeff'),
        value: `${format.number(tempCoeff.value, -1)} ± ${format.number(tempCoeff.halfWidth, -1)} K`,
      },
      {
        label: t('series.activationEnergy'),
        value: `${format.number(activationEnergyJMol / 1000, 1)} kJ/mol`,
      },
    ],
  };
}

export function describeSeriesHeadline(reportFormat: ReportFormat, series: Series): HeadlineModel {
  switch (series.kind) {
    case 'repeats':
      return describeRepeats(reportFormat, series);
    case 'diameters':
      return describeDiameters(reportFormat, series);
    case 'temperatures':
      return describeTemperatures(reportFormat, series);
  }
}

export function getOutlierRunIds(series: Series): string[] {
  return series.kind === 'repeats' ? series.outlierRunIds : [];
}

/** Null when the series has no outlier. */
export function describeOutliers({ t }: ReportFormat, series: Series): string | null {
  const codes = series.runs
    .filter(({ id }) => getOutlierRunIds(series).includes(id))
    .map(({ displayCode }) => displayCode);
  return codes.length === 0
    ? null
    : t('series.outliers', { count: codes.length, codes: codes.join(t('listSeparator')) });
}
