import { range } from 'd3-array';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type SharedValue } from 'react-native-reanimated';

import { Chart } from '@/app/components/charts/Chart';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';
import type { FallMotion } from '@/types/analysis';
import type { ChartPoint, ChartSeries, Domain } from '@/types/chart';
import { getFallState } from '@/utils/physics/simulation';

import { selectFall, selectPinnedFall } from './simulationSlice';

const SAMPLE_COUNT = 48;
/** The chart shows this many relaxation times; the speed is constant afterwards. */
const RELAXATION_TIME_COUNT = 10;

function getChartedDurationMs(fall: FallMotion | null): number {
  return fall ? Math.min(RELAXATION_TIME_COUNT * fall.relaxationTimeMs, fall.durationMs) : 0;
}

/** Samples are spaced quadratically, since the curve bends most at its start. */
function sampleVelocity(fall: FallMotion, endMs: number, speedFactor: number): ChartPoint[] {
  return range(SAMPLE_COUNT + 1).map((index) => {
    const { tMs, velocity } = getFallState(fall, endMs * (index / SAMPLE_COUNT) ** 2);
    return { x: tMs, y: velocity * speedFactor };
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
  const endMs = Math.max(getChartedDurationMs(fall), getChartedDurationMs(pinnedFall)) || 1;

  const xDomain = useMemo((): Domain => [0, endMs], [endMs]);
  const series = useMemo(() => {
    const curves: ChartSeries[] = [];
    if (fall) {
      curves.push({
        id: 'current',
        kind: 'line',
        color: 'primary',
        data: sampleVelocity(fall, endMs, factor),
      });
    }
    // The asymptote of a far-off model is so high that it would flatten the curve.
    if (fall && !fall.isStokesFarOff) {
      const data = xDomain.map((x) => ({ x, y: fall.vTerminal * factor }));
      curves.push({ id: 'terminal', kind: 'dashed', color: 'textMuted', data });
    }
    if (pinnedFall) {
      const data = sampleVelocity(pinnedFall, endMs, factor);
      curves.push({ id: 'pinned', kind: 'dashed', color: 'reference', data });
    }
    return curves;
  }, [fall, pinnedFall, endMs, xDomain, factor]);

  const summaries = [
    fall ? t('chart.summary', { speed: format.speed(fall.vTerminal) }) : t('chart.emptySummary'),
    pinnedFall ? t('chart.pinnedSummary', { speed: format.speed(pinnedFall.vTerminal) }) : '',
  ];

  return (
    <Chart
      title={`${t('common:quantities.velocity')} (${unit})`}
      xUnit="ms"
      summary={summaries.join(' ').trim()}
      series={series}
      xDomain={xDomain}
      playheadX={elapsedMs}
      height={height}
    />
  );
}
