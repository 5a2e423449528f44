import { getTrackChartPoints } from '@/app/components/charts/trackChartPoints';
import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { LibraryRun } from '@/types/library';
import type { ChartModel, LabelledValue } from '@/types/report';
import type { Run, TrackPoint } from '@/types/run';
import { getLiquidDensity } from '@/utils/physics/liquids';

export function describeAcceptance({ t }: ReportFormat, { state, roomId }: Run): string {
  if (state === 'accepted') return t(roomId === null ? 'pdf.states.selfAccepted' : 'pdf.states.hostAccepted');
  return t(state === 'rejected' ? 'pdf.states.rejected' : 'pdf.states.pending');
}

export function describeSetup({ t, format }: ReportFormat, run: Run): LabelledValue[] {
  const { params, liquid } = run;
  const formatMillimetres = (lengthMm: number): string => `${format.trimmed(lengthMm)} mm`;
  return [
    { label: t('common:quantities.liquid'), value: format.liquidName(run) },
    { label: `${t('common:quantities.temperature')} T`, value: format.temperature(params.tempC) },
    {
      label: `${t('common:quantities.liquidDensity')} ρf`,
      value: format.density(getLiquidDensity(liquid, params.tempC)),
    },
    { label: `${t('common:quantities.ballDiameter')} d`, value: formatMillimetres(params.ballDiameterMm) },
    { label: `${t('common:quantities.ballDensity')} ρs`, value: format.density(params.ballDensityKgM3) },
    {
      label: `${t('common:quantities.cylinderInnerDiameter')} D`,
      value: formatMillimetres(params.cylinderInnerDiameterMm),
    },
    { label: t('common:quantities.liquidHeight'), value: formatMillimetres(params.liquidHeightMm) },
  ];
}

export function describeRecord(reportFormat: ReportFormat, run: LibraryRun): LabelledValue[] {
  const { t, format } = reportFormat;
  const { serverDetails, parameterEdits } = run;
  const warningCount = run.analysis?.warnings.length ?? 0;
  return [
    { label: t('pdf.recordedAt'), value: format.dateTime(run.startedAt) },
    { label: t('pdf.recordedBy'), value: serverDetails?.ownerName ?? '' },
    {
      label: t('pdf.coAuthors'),
      value: serverDetails?.coAuthors.map(({ displayName }) => displayName).join(t('listSeparator')) ?? '',
    },
    { label: t('pdf.room'), value: serverDetails?.roomName ?? '' },
    { label: t('pdf.method'), value: t(`pdf.sources.${run.source}`) },
    { label: t('pdf.edits'), value: String(parameterEdits.length) },
    { label: t('pdf.warnings'), value: warningCount > 0 ? String(warningCount) : t('pdf.noWarnings') },
    { label: t('pdf.acceptance'), value: describeAcceptance(reportFormat, run) },
    { label: t('pdf.reviewComment'), value: run.reviewComment ?? '' },
  ].filter(({ value }) => value !== '');
}

/** Height and velocity against time. */
export function describeTrackCharts(
  { t, format }: ReportFormat,
  run: Run,
  points: TrackPoint[],
  originMs: number,
): ChartModel[] {
  const scales = { height: format.scales.length, velocity: format.scales.speed };
  return (['height', 'velocity'] as const).map((quantity) => {
    const { unit, factor } = scales[quantity];
    const title = `${t(`common:quantities.${quantity}`)} (${unit})`;
    const data = getTrackChartPoints(quantity, { points, events: run.events }, { originMs, factor });
    return {
      title,
      summary: title,
      xLabel: t('common:quantities.time'),
      xUnit: 's',
      yUnit: unit,
      includesZero: true,
      series: [{ id: 'measured', kind: run.manualTiming ? 'markers' : 'dots', color: 'primary', data }],
    };
  });
}
