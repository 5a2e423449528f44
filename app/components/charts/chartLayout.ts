import { extent } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ChartPoint, ChartSeries, Domain } from '@/types/chart';
import type { Size } from '@/types/geometry';

export const PLOT_MARGIN = { top: 8, right: 14, bottom: 24, left: 40 };
const Y_TICK_COUNT = 4;
const PIXELS_PER_X_TICK = 64;

/** More points than this are closer together than a phone's pixels. */
const MAX_DRAWN_POINT_COUNT = 400;

export interface ChartLayout {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: number[];
  yTicks: number[];
}

interface DomainOptions {
  xDomain?: Domain;
  yDomain?: Domain;
  includesZero: boolean;
}

/** The extent of `values`, widened when they are all equal or absent. */
function getDomain(values: number[]): Domain {
  const [min = 0, max = 1] = extent(values);
  const padding = min === max ? Math.abs(min) / 10 || 1 : 0;
  return [min - padding, max + padding];
}

export function createChartLayout(series: ChartSeries[], size: Size, options: DomainOptions): ChartLayout {
  const points = series.flatMap(({ data }) => data);
  const yValues = points.flatMap(({ y, error = 0 }) => [y - error, y + error]);
  const xTickCount = Math.max(2, Math.floor((size.width - PLOT_MARGIN.left) / PIXELS_PER_X_TICK));

  const xScale = scaleLinear(options.xDomain ?? getDomain(points.map(({ x }) => x)), [
    PLOT_MARGIN.left,
    size.width - PLOT_MARGIN.right,
  ]);
  const yScale = scaleLinear(options.yDomain ?? getDomain(options.includesZero ? [0, ...yValues] : yValues), [
    size.height - PLOT_MARGIN.bottom,
    PLOT_MARGIN.top,
  ]).nice(Y_TICK_COUNT);
  if (options.xDomain === undefined) {
    xScale.nice(xTickCount);
  }
  return { xScale, yScale, xTicks: xScale.ticks(xTickCount), yTicks: yScale.ticks(Y_TICK_COUNT) };
}

/** Keeps evenly spaced points, and always the last. */
export function decimatePoints(points: ChartPoint[]): ChartPoint[] {
  const stride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}
