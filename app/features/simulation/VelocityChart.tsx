import { range } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { Chart } from '@/app/components/charts/Chart';
import { selectDurationUnit } from '@/app/i18n/quantityFormat';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';
import type { FallMotion } from '@/types/analysis';
import type { ChartPoint, ChartSeries, Domain } from '@/types/chart';
import { getFallState } from '@/utils/physics/simulation';

import { type ChartRange, selectChartRange, selectFall, selectPinnedFall } from './simulationSlice';

const SAMPLE_COUNT = 60;
/** The start of a fall lasts this many relaxation times; the speed is constant afterwards. */
const RELAXATION_TIME_COUNT = 10;
const EMPTY_DOMAIN: Domain = [0, 100];

function getChartedDurationMs(fall: FallMotion | null, chartRange: ChartRange): number {
  if (!fall) return 0;
  const startMs = Math.min(RELAXATION_TIME_COUNT * fall.relaxationTimeMs, fall.durationMs);
  return chartRange === 'start' ? startMs : fall.durationMs;
}

/** Samples are spaced cubically, since the curve bends most at its start. */
function sampleVelocity(
  fall: FallMotion,
  endMs: number,
  msPerUnit: number,
  speedFactor: number,
): ChartPoint[] {
  return range(SAMPLE_COUNT + 1).map((index) => {
    const { tMs, velocity } = getFallState(fall, endMs * (index / SAMPLE_COUNT) ** 3);
    return { x: tMs / msPerUnit, y: velocity * speedFactor };
  });
}

interface VelocityChartProps {
  elapsedMs: SharedValue<number>;
  height: number;
}

/** Velocity against time for the current and the pinned simulation. */
export function VelocityChart({ elapsedMs, height }: VelocityChartProps): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const fall = useAppSelector(selectFall);
  const pinnedFall = useAppSelector(selectPinnedFall);
  const { factor, unit } = format.scales.speed;
  const chartRange = useAppSelector(selectChartRange);
  const endMs =
    Math.max(getChartedDurationMs(fall, chartRange), getChartedDurationMs(pinnedFall, chartRange)) ||
    EMPTY_DOMAIN[1];
  const { unit: xUnit, size: msPerUnit } = selectDurationUnit(endMs);
  const playheadX = useDerivedValue(() => elapsedMs.get() / msPerUnit);

  const xDomain = useMemo((): Domain => [0, endMs / msPerUnit], [endMs, msPerUnit]);
  const series = useMemo(() => {
    const curves: ChartSeries[] = [];
    if (fall) {
      curves.push({
        id: 'current',
        kind: 'line',
        color: 'primary',
        data: sampleVelocity(fall, endMs, msPerUnit, factor),
      });
    }
    // The asymptote of a far-off model is so high that it would flatten the curve.
    if (fall && !fall.isStokesFarOff) {
      const data = xDomain.map((x) => ({ x, y: fall.vTerminal * factor }));
      curves.push({ id: 'terminal', kind: 'dashed', color: 'textMuted', data });
    }
    if (pinnedFall) {
      const data = sampleVelocity(pinnedFall, endMs, msPerUnit, factor);
      curves.push({ id: 'pinned', kind: 'dashed', color: 'reference', data });
    }
    return curves;
  }, [fall, pinnedFall, endMs, msPerUnit, xDomain, factor]);

  const summaries = [
    fall ? t('chart.summary', { speed: format.speed(fall.vTerminal) }) : t('chart.emptySummary'),
    pinnedFall ? t('chart.pinnedSummary', { speed: format.speed(pinnedFall.vTerminal) }) : '',
  ];

  return (
    <Chart
      title={`${t('common:quantities.velocity')} (${unit})`}
      xUnit={xUnit}
      summary={summaries.join(' ').trim()}
      series={series}
      xDomain={xDomain}
      yDomain={series.length === 0 ? EMPTY_DOMAIN : undefined}
      playheadX={fall ? playheadX : undefined}
      height={height}
    />
  );
}
