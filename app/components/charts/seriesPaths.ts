import type { ChartSeries } from '@/types/chart';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';

import type { ChartLayout } from './chartLayout';

/** More points than this are closer together than a phone's pixels. */
const MAX_DRAWN_POINT_COUNT = 400;

export const STROKE_STYLES: Record<ChartSeries['kind'], { strokeWidth: number; strokeDasharray?: string }> = {
  line: { strokeWidth: 2.25 },
  dashed: { strokeWidth: 2, strokeDasharray: '5 6' },
  dots: { strokeWidth: 4 },
  markers: { strokeWidth: 9 },
  rings: { strokeWidth: 10 },
};

/** One series as a single SVG path; a point is a zero-length segment with a round cap. */
export function createSeriesPath({ kind, data }: ChartSeries, { xScale, yScale }: ChartLayout): string {
  const coordinates = sampleEvenly(data, MAX_DRAWN_POINT_COUNT).map(
    ({ x, y }) => `${xScale(x).toFixed(1)} ${yScale(y).toFixed(1)}`,
  );
  const isConnected = kind === 'line' || kind === 'dashed';
  return coordinates
    .map((pair, index) => (isConnected ? `${index === 0 ? 'M' : 'L'}${pair}` : `M${pair}h0.01`))
    .join('');
}

/** Empty for a series without errors. */
export function createErrorBarPath({ data }: ChartSeries, { xScale, yScale }: ChartLayout): string {
  return sampleEvenly(data, MAX_DRAWN_POINT_COUNT)
    .map(({ x, y, error }) =>
      error ? `M${xScale(x) - 4} ${yScale(y - error)}h8m-4 0V${yScale(y + error)}m-4 0h8` : '',
    )
    .join('');
}
