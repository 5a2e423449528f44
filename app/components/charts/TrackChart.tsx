import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/app/i18n/useFormat';
import type { TimeWindow } from '@/types/analysis';
import type { ChartPoint, ChartSeries, Domain } from '@/types/chart';
import type { KeyEvent, TrackPoint } from '@/types/run';
import { MIN_CONFIDENCE } from '@/utils/analysis/samples';
import { calculateVelocitySeries } from '@/utils/analysis/velocitySeries';

import { Chart } from './Chart';

interface TrackChartProps {
  quantity: 'velocity' | 'height';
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

/** In seconds from `originMs` and in SI units. */
function getChartPoints(
  quantity: TrackChartProps['quantity'],
  points: TrackPoint[],
  events: KeyEvent[],
  originMs: number,
): ChartPoint[] {
  const samples =
    quantity === 'velocity'
      ? calculateVelocitySeries(points, events).map(({ tMs, velocity }) => ({ tMs, y: velocity }))
      : points.filter(({ confidence }) => confidence >= MIN_CONFIDENCE).map(({ tMs, z }) => ({ tMs, y: z }));
  return samples.map(({ tMs, y }) => ({ x: (tMs - originMs) / 1000, y }));
}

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

  const series = useMemo(() => {
    function getData(trackPoints: TrackPoint[], trackEvents: KeyEvent[]): ChartPoint[] {
      return getChartPoints(quantity, trackPoints, trackEvents, originMs).map(({ x, y }) => ({
        x,
        y: y * factor,
      }));
    }
    const kind = points.length < MIN_DENSE_POINT_COUNT ? 'markers' : 'dots';
    const measured: ChartSeries = {
      id: 'measured',
      label: t('chart.measured'),
      kind,
      color: 'primary',
      data: getData(points, events),
    };
    return overlay
      ? [
          measured,
          {
            id: 'overlay',
            label: overlay.label,
            kind: 'dashed',
            color: 'reference',
            data: getData(overlay.points, []),
          } satisfies ChartSeries,
        ]
      : [measured];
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
