import type { ReactElement } from 'react';

import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { TrackChart } from '@/app/components/charts/TrackChart';
import { LabelledValues } from '@/app/components/LabelledValues';
import { type ReportFormat, useReportFormat } from '@/app/i18n/useReportFormat';
import type { TerminalFit } from '@/types/analysis';
import type { KeyEvent } from '@/types/run';
import type { Table } from '@/utils/formats/readTable';
import type { TableTrack } from '@/utils/formats/tableTrack';

import { describeImportError } from './describeImportError';
import { MappingFields } from './MappingFields';
import { TablePreview } from './TablePreview';
import type { TableTrackState, TrackOutcome } from './useTableTrack';

const NO_EVENTS: KeyEvent[] = [];

/** Why the table cannot be saved yet; undefined when it has a track. */
export function describeDisabledReason({ t }: ReportFormat, { status }: TrackOutcome): string | undefined {
  if (status === 'extracted') return undefined;
  return t(status === 'incomplete' ? 'import.incomplete' : 'import.hasProblem');
}

function TrackSummary({ track, fit }: { track: TableTrack; fit: TerminalFit | null }): ReactElement {
  const { t, format } = useReportFormat();
  const { points, usedRowCount, missingRowCount, repeatedRowCount } = track;
  const counts = [
    { label: t('import.usedRows'), count: usedRowCount },
    { label: t('import.missingRows'), count: missingRowCount },
    { label: t('import.repeatedRows'), count: repeatedRowCount },
    { label: t('import.thinned'), count: points.length < usedRowCount ? points.length : 0 },
  ];
  return (
    <Card>
      <TrackChart
        quantity="height"
        points={points}
        events={NO_EVENTS}
        originMs={0}
        window={fit && { startMs: fit.windowStartMs, endMs: fit.windowEndMs }}
        height={150}
      />
      <LabelledValues
        items={[
          {
            label: t('common:quantities.terminalSpeed'),
            value: fit ? format.speed(fit.vTerminal) : t('common:results.insufficientData'),
          },
          ...counts
            .filter(({ count }) => count > 0)
            .map(({ label, count }) => ({ label, value: String(count) })),
        ]}
      />
    </Card>
  );
}

/** The preview, the questions about columns and units, and the fall that results. */
export function TableReview({
  table,
  mapping,
  outcome,
  addOverrides,
}: { table: Table } & TableTrackState): ReactElement {
  const reportFormat = useReportFormat();
  return (
    <>
      {outcome.status === 'failed' && (
        <Banner tone="danger" message={describeImportError(reportFormat, outcome.error)} />
      )}
      <TablePreview table={table} chosenColumns={[mapping.timeColumn, mapping.positionColumn]} />
      <MappingFields table={table} mapping={mapping} addOverrides={addOverrides} />
      {outcome.status === 'extracted' && <TrackSummary track={outcome.track} fit={outcome.fit} />}
    </>
  );
}
