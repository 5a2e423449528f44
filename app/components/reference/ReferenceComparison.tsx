import { type ReactElement, useMemo } from 'react';

import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { ReferenceValues } from '@/types/analysis';
import type { TrackPoint } from '@/types/run';
import type { AnalysedRun } from '@/types/series';

import { Card } from '../Card';
import { Chart } from '../charts/Chart';
import { DataTable } from '../DataTable';
import { describeComparisonTable, describeOverlay } from './describeComparison';

interface ReferenceComparisonProps {
  run: AnalysedRun;
  points: TrackPoint[];
  reference: ReferenceValues;
}

/** The overlay of both trajectories and the table of differences, as two cards. */
export function ReferenceComparison({ run, points, reference }: ReferenceComparisonProps): ReactElement {
  const reportFormat = useReportFormat();
  const overlay = useMemo(
    () => describeOverlay(reportFormat, run, points, reference),
    [reportFormat, run, points, reference],
  );
  return (
    <>
      {reference.trajectory.length > 0 && (
        <Card>
          <Chart {...overlay} height={220} />
        </Card>
      )}
      <Card>
        <DataTable {...describeComparisonTable(reportFormat, run.analysis, reference)} />
      </Card>
    </>
  );
}
