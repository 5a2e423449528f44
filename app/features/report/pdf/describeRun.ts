import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { ChartPoint } from '@/types/chart';
import type { LibraryRun } from '@/types/library';
import type { ChartModel, LabelledValue } from '@/types/report';
import type { Run, TrackPoint } from '@/types/run';
import { MIN_CONFIDENCE } from '@/utils/analysis/samples';
import { calculateVelocitySeries } from '@/utils/analysis/velocitySeries';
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
  return [
    { label: t('pdf.recordedAt'), value: format.dateTime(run.startedAt) },
    { label: t('pdf.recordedBy'), value: serverDetails?.ownerName ?? '' },
    {
      label: t('pdf.coAuthors'),
      value: serverDetails?.coAuthors.map(({ displayName }) => displayName).join(', ') ?? '',
    },
    { label: t('pdf.room'), value: serverDetails?.roomName ?? '' },
    { label: t('pdf.method'), value: t(`pdf.sources.${run.source}`) },
    { label: t('pdf.edits'), value: String(parameterEdits.length) },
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
  const { length, speed } = format.scales;
  const toSeconds = (tMs: number): number => (tMs - originMs) / 1000;
  const heights = points
    .filter(({ confidence }) => confidence >= MIN_CONFIDENCE)
    .map(({ tMs, z }) => ({ x: toSeconds(tMs), y: z * length.factor }));
  const velocities = calculateVelocitySeries(points, run.events).map(({ tMs, velocity }) => ({
    x: toSeconds(tMs),
    y: velocity * speed.factor,
  }));
  const createChart = (title: string, data: ChartPoint[]): ChartModel => ({
    title,
    summary: title,
    xLabel: t('common:quantities.time'),
    xUnit: 's',
    includesZero: true,
    series: [{ id: 'measured', kind: run.manualTiming ? 'markers' : 'dots', color: 'primary', data }],
  });
  return [
    createChart(`${t('common:quantities.height')} (${length.unit})`, heights),
    createChart(`${t('common:quantities.velocity')} (${speed.unit})`, velocities),
  ];
}
