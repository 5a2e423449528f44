import { describeComparisonTable } from '@/app/components/reference/describeComparison';
import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { ReferenceResult } from '@/types/analysis';
import type { Domain } from '@/types/chart';
import type { LibraryRun } from '@/types/library';
import type { TrackPoint } from '@/types/run';
import type { AnalysedRun } from '@/types/series';
import { hasAnalysis } from '@/utils/analysis/leadingResult';
import { solveBuiltInReference } from '@/utils/analysis/references';
import { getRunTimeline } from '@/utils/analysis/runTimeline';
import { html, type Markup } from '@/utils/formats/html';
import type { RunRecord } from '@/utils/formats/jsonFiles';

import { describeBudget } from '../working/describeBudget';
import { describeTableCheck } from '../working/describeTableCheck';
import { describeRunHeadline, describeWorking } from '../working/describeWorking';
import { describeRecord, describeSetup, describeTrackCharts } from './describeRun';
import {
  renderColumns,
  renderDataTable,
  renderHeader,
  renderHeadline,
  renderNote,
  renderNotice,
  renderSection,
  renderSymbols,
  renderTable,
  renderValues,
} from './renderBlocks';
import { HALF_PAGE_CHART, renderChart } from './renderChart';

function renderCharts(
  reportFormat: ReportFormat,
  run: LibraryRun,
  points: TrackPoint[],
  originMs: number,
): Markup {
  const { t, format } = reportFormat;
  const toSeconds = (tMs: number): number => (tMs - originMs) / 1000;
  const window: Domain | undefined = run.analysis
    ? [toSeconds(run.analysis.windowStartMs), toSeconds(run.analysis.windowEndMs)]
    : undefined;
  const charts = describeTrackCharts(reportFormat, run, points, originMs).map((chart) =>
    renderChart(format, chart, HALF_PAGE_CHART, window),
  );
  return renderSection(
    t('pdf.charts'),
    renderColumns(...charts),
    window ? renderNote(t('pdf.window')) : null,
  );
}

function renderWorking(reportFormat: ReportFormat, run: AnalysedRun, originMs: number): Markup {
  const rows = describeWorking(reportFormat, run, originMs).map(
    ({ title, symbol, formula, substitution, result }) =>
      html`<tr>
        <th>${title}</th>
        <td>${renderSymbols(`${symbol} = ${formula}`)} = ${substitution} <b>= ${result}</b></td>
      </tr>`,
  );
  return renderSection(
    reportFormat.t('working.heading'),
    html`<table class="working">
      ${rows}
    </table>`,
  );
}

function renderBudget(reportFormat: ReportFormat, run: AnalysedRun): Markup {
  const { t } = reportFormat;
  const { terms, totals, note } = describeBudget(reportFormat, run);
  const rows = terms.map(({ label, inputText, sensitivityText, valueText, magnitude }) => [
    label,
    inputText,
    sensitivityText,
    html`<div class="bar-track">
      <div class="bar" style="width: ${(100 * magnitude) / terms[0].magnitude}%"></div>
    </div>`,
    valueText,
  ]);
  const header = [
    t('budget.source'),
    t('budget.input'),
    t('budget.sensitivity'),
    '',
    t('budget.contribution'),
  ];
  return renderSection(
    t('budget.heading'),
    renderNote(t('budget.intro')),
    renderTable({ header, rows }),
    renderValues(totals),
    renderNote(note),
  );
}

function renderWarnings({ t }: ReportFormat, { analysis }: AnalysedRun): Markup[] {
  return analysis.warnings.map((warning) =>
    renderNotice(
      t('pdf.labelled', {
        label: t(`common:warnings.${warning}.title`),
        text: t(`common:warnings.${warning}.detail`),
      }),
    ),
  );
}

function renderComparisons(
  reportFormat: ReportFormat,
  run: AnalysedRun,
  imported: ReferenceResult[],
): Markup[] {
  const { t } = reportFormat;
  const builtIn = solveBuiltInReference(run);
  const references =
    typeof builtIn === 'string' ? imported : [{ ...builtIn, source: t('reference.builtIn') }, ...imported];
  const tableCheck = describeTableCheck(reportFormat, run);
  const referenceSections = references.map((reference) =>
    renderSection(
      reference.source,
      renderDataTable(describeComparisonTable(reportFormat, run.analysis, reference)),
    ),
  );
  if (tableCheck === null) return referenceSections;
  const heading = t('pdf.labelled', {
    label: t('tableCheck.heading'),
    text: tableCheck.verdict.toLowerCase(),
  });
  return [renderSection(heading, renderValues(tableCheck.values)), ...referenceSections];
}

export function renderRun(
  reportFormat: ReportFormat,
  { run, track, attachments }: RunRecord<LibraryRun>,
): Markup {
  const { t, format } = reportFormat;
  const { originMs } = getRunTimeline(run, track);
  const result = hasAnalysis(run)
    ? [
        renderHeadline(describeRunHeadline(reportFormat, run)),
        renderNote(t('working.confidence')),
        renderWarnings(reportFormat, run),
      ]
    : renderNotice(t('common:results.insufficientData'));
  const details = hasAnalysis(run)
    ? [
        renderWorking(reportFormat, run, originMs),
        renderBudget(reportFormat, run),
        renderComparisons(reportFormat, run, attachments.references),
      ]
    : null;
  const subtitle = `${t('runCode', { code: run.displayCode })} · ${format.runTitle(run)} · ${format.ball(run.params)}`;
  const setup = renderSection(t('pdf.setup'), renderValues(describeSetup(reportFormat, run)));
  const record = renderSection(t('pdf.record'), renderValues(describeRecord(reportFormat, run)));
  const contents = [
    renderHeader(t('pdf.title'), subtitle),
    result,
    renderColumns(setup, record),
    renderCharts(reportFormat, run, track.points, originMs),
    details,
    run.notes ? renderSection(t('pdf.notes'), html`<p class="notes">${run.notes}</p>`) : null,
  ];
  return html`<article>${contents}</article>`;
}
