import { describeSeriesCharts } from '@/app/components/series/describeSeriesCharts';
import { describeOutliers, describeSeriesHeadline } from '@/app/components/series/describeSeriesHeadline';
import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { LibraryRun } from '@/types/library';
import type { LeadingResult } from '@/types/run';
import { getViscosityResult } from '@/utils/analysis/leadingResult';
import type { Series } from '@/utils/analysis/series';
import { html, type Markup } from '@/utils/formats/html';
import type { RunRecord } from '@/utils/formats/jsonFiles';

import { renderHeader, renderHeadline, renderNote, renderNotice, renderTable } from './renderBlocks';
import { FULL_PAGE_CHART, renderChart } from './renderChart';
import { renderRun } from './renderRun';
import { REPORT_STYLES } from './reportStyles';

/** Of a longer series, the summary lists every run and only this many get pages of their own. */
export const MAX_DETAILED_RUN_COUNT = 20;

interface ReportContent {
  runs: LibraryRun[];
  /** The runs that get pages of their own. */
  records: RunRecord<LibraryRun>[];
  series: Series | null;
  /** ISO 8601 instant. */
  createdAt: string;
}

function renderRunTable({ t, format }: ReportFormat, runs: LibraryRun[]): Markup {
  const formatResult = ({ analysis }: LibraryRun, kind: LeadingResult): string => {
    const result = analysis && getViscosityResult(analysis, kind);
    return result ? format.viscosity(result.viscosityPaS, result.halfWidthPaS) : '–';
  };
  return renderTable({
    header: [
      t('pdf.run'),
      t('common:quantities.liquid'),
      t('pdf.ball'),
      t('working.ladenburg'),
      t('working.dragCorrected'),
      t('pdf.acceptance'),
    ],
    rows: runs.map((run) => [
      run.displayCode,
      format.runTitle(run),
      format.ball(run.params),
      formatResult(run, 'ladenburg'),
      formatResult(run, 'dragCorrected'),
      t(run.state === 'analysed' ? 'pdf.states.pending' : `common:runStates.${run.state}`),
    ]),
  });
}

function renderSeries(reportFormat: ReportFormat, series: Series): Markup {
  const { t, format } = reportFormat;
  const outlierNotice = describeOutliers(reportFormat, series);
  return html`${renderHeadline(describeSeriesHeadline(reportFormat, series))}
  ${renderNote(t('working.confidence'))} ${renderNote(t(`series.methods.${series.kind}`))}
  ${describeSeriesCharts(reportFormat, series).map((chart) => renderChart(format, chart, FULL_PAGE_CHART))}
  ${outlierNotice && renderNotice(outlierNotice)}`;
}

function renderSummary(reportFormat: ReportFormat, { runs, records, series }: ReportContent): Markup {
  const { t, format } = reportFormat;
  const subject = series
    ? `${format.liquidName(series.runs[0])} · ${t(`series.kinds.${series.kind}`)}`
    : t('series.title');
  const subtitle = `${subject} · ${t('runCount', { count: runs.length })}`;
  return html`<article>
    ${renderHeader(t('pdf.title'), subtitle)} ${series && renderSeries(reportFormat, series)}
    <h2>${t('series.runs')}</h2>
    ${renderRunTable(reportFormat, runs)}
    ${records.length < runs.length ? renderNote(t('pdf.omittedRuns', { count: records.length })) : null}
  </article>`;
}

/** A self-contained HTML document for the platform's PDF printer. */
export function renderReport(reportFormat: ReportFormat, content: ReportContent): string {
  const { t, format, language } = reportFormat;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <title>${t('pdf.title')}</title>
        ${{ source: `<style>${REPORT_STYLES}</style>` }}
      </head>
      <body>
        ${content.runs.length > 1 ? renderSummary(reportFormat, content) : null}
        ${content.records.map((record) => renderRun(reportFormat, record))}
        <footer>${renderNote(t('pdf.footer', { date: format.date(content.createdAt) }))}</footer>
      </body>
    </html>`.source;
}
