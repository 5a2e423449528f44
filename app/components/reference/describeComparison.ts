import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { Analysis, ReferenceValues } from '@/types/analysis';
import type { ChartPoint } from '@/types/chart';
import type { ChartModel, TableModel } from '@/types/report';
import type { TrackPoint } from '@/types/run';
import type { AnalysedRun } from '@/types/series';
import { type ComparedValues, compareWithReference, type ComparisonRow } from '@/utils/analysis/comparison';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { alignAtEntry, getMeasuredTrajectory, truncateTrajectory } from '@/utils/analysis/trajectory';

/** Few enough that the dashed reference shows between them. */
const MEASURED_MARKER_COUNT = 18;
/** The reference is drawn this much longer than the measured fall. */
const REFERENCE_DURATION_FACTOR = 1.04;

export function describeComparisonTable(
  { t, format }: ReportFormat,
  analysis: Analysis,
  reference: ComparedValues,
): TableModel {
  const { speed, viscosity } = format.scales;
  const formatters: Record<ComparisonRow['quantity'], { unit: string; formatValue(value: number): string }> =
    {
      speed: { unit: speed.unit, formatValue: (value) => format.speedParts(value).value },
      viscosity: { unit: viscosity.unit, formatValue: (value) => format.viscosityParts(value).value },
      dragCorrectedViscosity: { unit: '', formatValue: (value) => format.viscosityParts(value).value },
      reynolds: { unit: '', formatValue: (value) => format.significant(value, 3) },
    };
  return {
    label: t('reference.table'),
    header: [
      t('reference.quantity'),
      t('reference.thisRun'),
      t('reference.referenceColumn'),
      t('reference.difference'),
    ],
    rows: compareWithReference(analysis, reference).map((row) => {
      const { unit, formatValue } = formatters[row.quantity];
      return {
        name: t(`reference.rows.${row.quantity}`),
        unit,
        figures: [
          formatValue(row.measured),
          formatValue(row.reference),
          format.percent(row.difference, { signed: true }),
        ],
      };
    }),
  };
}

export function describeOverlay(
  { t, format }: ReportFormat,
  run: AnalysedRun,
  points: TrackPoint[],
  reference: ReferenceValues,
): ChartModel {
  const { unit, factor } = format.scales.length;
  const measured = getMeasuredTrajectory(points, run.events);
  const endMs = REFERENCE_DURATION_FACTOR * (measured.at(-1)?.tMs ?? Infinity);
  const toChartPoint = ({ tMs, z }: { tMs: number; z: number }): ChartPoint => ({
    x: tMs / 1000,
    y: z * factor,
  });
  return {
    title: `${t('common:quantities.height')} (${unit})`,
    xLabel: t('reference.sinceEntry'),
    xUnit: 's',
    yUnit: unit,
    summary: t('reference.chartSummary', {
      difference: format.percent(run.analysis.vTerminal / reference.vTerminal - 1, { signed: true }),
    }),
    includesZero: false,
    series: [
      {
        id: 'measured',
        label: t('reference.measured'),
        kind: 'markers',
        color: 'primary',
        data: sampleEvenly(measured, MEASURED_MARKER_COUNT).map(toChartPoint),
      },
      {
        id: 'reference',
        label: t('reference.reference'),
        kind: 'dashed',
        color: 'reference',
        data: truncateTrajectory(alignAtEntry(reference.trajectory, measured), endMs).map(toChartPoint),
      },
    ],
  };
}
