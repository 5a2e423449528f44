import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/app/i18n/useFormat';
import type { TimeWindow } from '@/types/analysis';
import type { ChartSeries, Domain } from '@/types/chart';
import type { KeyEvent, TrackPoint } from '@/types/run';

import { Chart } from './Chart';
import { getTrackChartPoints, type TrackQuantity } from './trackChartPoints';

interface TrackChartProps {
  quantity: TrackQuantity;
  points: TrackPoint[];
  events: KeyEvent[];
  /** The `tMs` that is shown as 0 s. */
  originMs: number;
  /** Drawn dashed, on the same clock as `points`. */
  overlay?: { label: string; points: TrackPoint[] };
  window?: TimeWindow | null;
  /** Makes the window draggable. */
  onWindowChange?(window: TimeWindow): Promise<void>;
  cursorMs?: number;
  onCursorChange?(tMs: number): void;
  height?: number;
}

/** With fewer points, each is drawn as a marker of its own. */
const MIN_DENSE_POINT_COUNT = 20;

/** A run's velocity or height against time, in the user's units. */
export function TrackChart({
  quantity,
  points,
  events,
  originMs,
  overlay,
  window,
  onWindowChange,
  cursorMs,
  onCursorChange,
  height = 190,
}: TrackChartProps): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { unit, factor } = quantity === 'velocity' ? format.scales.speed : format.scales.length;
  const toSeconds = (tMs: number): number => (tMs - originMs) / 1000;
  const toMilliseconds = (seconds: number): number => originMs + seconds * 1000;

  const series = useMemo((): ChartSeries[] => {
    const axes = { originMs, factor };
    const measured: ChartSeries = {
      id: 'measured',
      label: t('chart.measured'),
      kind: points.length < MIN_DENSE_POINT_COUNT ? 'markers' : 'dots',
      color: 'primary',
      data: getTrackChartPoints(quantity, { points, events }, axes),
    };
    const trackSeries = [measured];
    // The two marks of a manual timing are joined, since their slope is the result.
    if (points.length === 2) trackSeries.push({ ...measured, id: 'slope', label: undefined, kind: 'dashed' });
    if (!overlay) return trackSeries;
    const data = getTrackChartPoints(quantity, { points: overlay.points, events: [] }, axes);
    return [
      ...trackSeries,
      { id: 'overlay', label: overlay.label, kind: 'dashed', color: 'reference', data },
    ];
  }, [quantity, points, events, originMs, overlay, factor, t]);

  const endS =
    Math.max(toSeconds(points.at(-1)?.tMs ?? originMs), ...series.map(({ data }) => data.at(-1)?.x ?? 0)) ||
    1;
  const xDomain = useMemo<Domain>(() => [0, endS], [endS]);
  const title = `${t(`common:quantities.${quantity}`)} (${unit})`;
  const { data } = series[0];

  return (
    <Chart
      title={title}
      xUnit="s"
      yUnit={unit}
      summary={t('chart.summary', {
        title,
        first: format.significant(data.at(0)?.y ?? 0, 3),
        middle: format.significant(data.at(Math.floor(data.length / 2))?.y ?? 0, 3),
        last: format.significant(data.at(-1)?.y ?? 0, 3),
        duration: format.duration(endS * 1000),
      })}
      series={series}
      height={height}
      xDomain={xDomain}
      cursorX={cursorMs === undefined ? undefined : toSeconds(cursorMs)}
      onCursorChange={onCursorChange && ((seconds) => onCursorChange(toMilliseconds(seconds)))}
      selection={
        window
          ? {
              start: toSeconds(window.startMs),
              end: toSeconds(window.endMs),
              onChange:
                onWindowChange &&
                (({ start, end }) =>
                  onWindowChange({ startMs: toMilliseconds(start), endMs: toMilliseconds(end) })),
            }
          : undefined
      }
    />
  );
}
