import { type ChartLayout, createChartLayout, getLegendSeries } from '@/app/components/charts/chartLayout';
import { createErrorBarPath, createSeriesPath, STROKE_STYLES } from '@/app/components/charts/seriesPaths';
import type { Format } from '@/app/i18n/useFormat';
import type { ChartSeries, Domain } from '@/types/chart';
import type { ChartModel } from '@/types/report';
import { html, type Markup } from '@/utils/formats/html';

import { PRINT_COLORS } from './reportStyles';

export const HALF_PAGE_CHART = { width: 320, height: 180 };
export const FULL_PAGE_CHART = { width: 660, height: 200 };

const LEGEND_SYMBOLS: Record<ChartSeries['kind'], string> = {
  line: '—',
  dashed: '– –',
  dots: '•',
  markers: '●',
  rings: '○',
};
/** Marks sized for a finger would crowd a printed chart. */
const PRINT_STROKE_SCALE = 0.7;

function renderSeries(series: ChartSeries, layout: ChartLayout): Markup {
  const { strokeWidth, strokeDasharray = 'none' } = STROKE_STYLES[series.kind];
  const path = createSeriesPath(series, layout);
  return html`<g
    fill="none"
    stroke="${PRINT_COLORS[series.color]}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    <path d="${createErrorBarPath(series, layout)}" />
    <path
      d="${path}"
      stroke-width="${strokeWidth * PRINT_STROKE_SCALE}"
      stroke-dasharray="${strokeDasharray}"
    />
    ${series.kind === 'rings' ? html`<path d="${path}" stroke="${PRINT_COLORS.surface}" stroke-width="4" />` : null}
  </g>`;
}

function renderAxes(format: Format, { xScale, yScale, xTicks, yTicks, yDecimalCount }: ChartLayout): Markup {
  const [left, right] = xScale.range();
  const [bottom] = yScale.range();
  const gridLines = yTicks.map((tick) => `M${left} ${yScale(tick)}H${right}`);
  const tickMarks = xTicks.map((tick) => `M${xScale(tick)} ${bottom}v4`);
  return html`<path d="${[...gridLines, ...tickMarks].join('')}" stroke="${PRINT_COLORS.border}" />
    <g fill="${PRINT_COLORS.textMuted}">
      ${yTicks.map((tick) => html`<text x="${left - 6}" y="${yScale(tick) + 3}" text-anchor="end">${format.number(tick, yDecimalCount)}</text>`)}
      ${xTicks.map((tick) => html`<text x="${xScale(tick)}" y="${bottom + 16}" text-anchor="middle">${format.trimmed(tick)}</text>`)}
    </g>`;
}

function renderShading([start, end]: Domain, { xScale, yScale }: ChartLayout): Markup {
  const [bottom, top] = yScale.range();
  return html`<path
    d="M${xScale(start)} ${top}H${xScale(end)}V${bottom}H${xScale(start)}Z"
    fill="${PRINT_COLORS.primaryTint}"
  />`;
}

/** The chart as inline SVG, with `shadedRange` of its x axis tinted. */
export function renderChart(
  format: Format,
  chart: ChartModel,
  size: typeof HALF_PAGE_CHART,
  shadedRange?: Domain,
): Markup {
  const layout = createChartLayout(chart.series, size, chart);
  const legend = getLegendSeries(chart.series);
  return html`<section>
    <p class="muted">
      ${chart.title}
      ${legend.map(({ kind, color, label }) => html`<span style="margin-left: 8pt; color: ${PRINT_COLORS[color]}">${LEGEND_SYMBOLS[kind]}&nbsp;${label}</span>`)}
    </p>
    <svg viewBox="0 0 ${size.width} ${size.height + 10}" role="img" aria-label="${chart.summary}">
      ${shadedRange ? renderShading(shadedRange, layout) : null} ${renderAxes(format, layout)}
      ${chart.series.map((series) => renderSeries(series, layout))}
      <text
        x="${layout.xScale.range()[1]}"
        y="${size.height + 6}"
        text-anchor="end"
        fill="${PRINT_COLORS.textMuted}"
      >
        ${chart.xUnit ? `${chart.xLabel} (${chart.xUnit})` : chart.xLabel}
      </text>
    </svg>
  </section>`;
}
