import { extent, tickStep } from 'd3-array';
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ChartSeries, Domain } from '@/types/chart';
import type { Size } from '@/types/geometry';
import { getDecimalCount } from '@/utils/units/numberFormat';

export const PLOT_MARGIN = { top: 8, right: 14, bottom: 24, minLeft: 40 };
const MAX_Y_TICK_COUNT = 4;
const MIN_PIXELS_PER_Y_TICK = 22;
/** Keeps a plateau off the top gridline of an axis that starts at zero. */
const Y_PADDING_FACTOR = 1.03;
const PIXELS_PER_X_TICK = 64;
/** Of a digit in a tick's label. */
export const CHARACTER_WIDTH = 6.8;
export const Y_LABEL_GAP = 7;

export interface ChartLayout {
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
  xTicks: number[];
  yTicks: number[];
  /** The same for every label of the y axis, so that they align. */
  yDecimalCount: number;
}

interface DomainOptions {
  xDomain?: Domain;
  hasIntegerXTicks?: boolean;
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
  const yDomain =
    options.yDomain ??
    getDomain(options.includesZero ? [0, ...yValues.map((y) => y * Y_PADDING_FACTOR)] : yValues);
  const plotHeight = size.height - PLOT_MARGIN.top - PLOT_MARGIN.bottom;
  const yTickCount = Math.min(MAX_Y_TICK_COUNT, Math.max(2, Math.floor(plotHeight / MIN_PIXELS_PER_Y_TICK)));
  const yScale = scaleLinear(yDomain, [size.height - PLOT_MARGIN.bottom, PLOT_MARGIN.top]).nice(yTickCount);
  const yTicks = yScale.ticks(yTickCount);
  const [yMin, yMax] = yScale.domain();
  const yDecimalCount = Math.max(0, getDecimalCount(tickStep(yMin, yMax, yTickCount), 1));

  const labelLength = Math.max(...yTicks.map((tick) => tick.toFixed(yDecimalCount).length));
  const left = Math.max(PLOT_MARGIN.minLeft, labelLength * CHARACTER_WIDTH + Y_LABEL_GAP);
  const xTickCount = Math.max(2, Math.floor((size.width - left) / PIXELS_PER_X_TICK));
  const xDomain = options.xDomain ?? getDomain(points.map(({ x }) => x));
  const xScale = scaleLinear(xDomain, [left, size.width - PLOT_MARGIN.right]);
  if (options.xDomain === undefined) {
    xScale.nice(xTickCount);
  }
  const xTicks = xScale
    .ticks(xTickCount)
    .filter((tick) => !options.hasIntegerXTicks || Number.isInteger(tick));
  return { xScale, yScale, xTicks, yTicks, yDecimalCount };
}

/** The labelled series, when there are at least two to tell apart. */
export function getLegendSeries(series: ChartSeries[]): (ChartSeries & { label: string })[] {
  const labelledSeries = series.flatMap(({ label, ...rest }) => (label ? { ...rest, label } : []));
  return labelledSeries.length < 2 ? [] : labelledSeries;
}
