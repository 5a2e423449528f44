import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { EmptyState } from '@/app/components/EmptyState';
import { SeriesResults } from '@/app/components/series/SeriesResults';
import { SkeletonList } from '@/app/components/Skeleton';
import { Stack } from '@/app/components/Stack';
import { Stat } from '@/app/components/Stat';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { ServerRun } from '@/app/services/api/runRequests';
import { spacing } from '@/app/theme/tokens';
import { writeResultsCsv } from '@/utils/formats/csvExport';

import { ErrorBanner, QueryFallback } from '../components/QueryFallback';
import { type Schemas, serverApi } from '../store/serverApi';
import { downloadFile } from './downloadFile';
import { RunTable } from './RunTable';

/** A task spans many rooms, of which the workstation follows at most one. */
const POLLING_OPTIONS = { pollingInterval: 10_000, refetchOnMountOrArgChange: true };

export function TaskResults({ task }: { task: Schemas['TaskSummary'] }): ReactElement {
  const { t, i18n } = useTranslation('workstation');
  const format = useFormat();
  const runsQuery = serverApi.useListTaskRunsQuery(task.id, POLLING_OPTIONS);
  const submissions = serverApi.useGetTaskQuery(task.id, POLLING_OPTIONS).currentData?.submissions ?? [];
  const runs = runsQuery.currentData;
  const seriesRuns = useMemo(() => runs?.filter(({ state }) => state !== 'rejected') ?? [], [runs]);

  if (!runs) return <QueryFallback query={runsQuery} skeleton={<SkeletonList rowCount={6} />} />;
  if (runs.length === 0)
    return <EmptyState title={t('results.noRunsTitle')} message={t('results.noRunsMessage')} />;

  const countRuns = (state: ServerRun['state']): number => runs.filter((run) => run.state === state).length;
  const missingNames = submissions
    .filter(({ status }) => status === 'notSubmitted')
    .map(({ displayName }) => displayName);
  const exportCsv = (): void => {
    const csv = writeResultsCsv(runs.map((run) => ({ ...run, liquidName: format.liquidName(run) })));
    downloadFile(`${task.title}.csv`, new Blob([csv], { type: 'text/csv' }));
  };

  return (
    <Stack direction="row" gap="lg" align="flex-start" wrap>
      <Card style={styles.table}>
        <ErrorBanner error={runsQuery.error} />
        <Stack direction="row" gap="xxl">
          <Stat label={t('results.runs')} value={format.number(runs.length, 0)} />
          <Stat label={t('results.toReview')} value={format.number(countRuns('analysed'), 0)} />
          <Stat label={t('results.accepted')} value={format.number(countRuns('accepted'), 0)} />
          <Stack flex align="flex-end">
            <Button
              isCompact
              variant="secondary"
              icon="download-outline"
              label={t('results.export')}
              onPress={exportCsv}
            />
          </Stack>
        </Stack>
        <RunTable runs={runs} leadingResult={task.leadingResult} />
        {missingNames.length > 0 && (
          <Text color="textMuted">
            {t('results.notSubmitted', { names: new Intl.ListFormat(i18n.language).format(missingNames) })}
          </Text>
        )}
      </Card>
      <Stack style={styles.series}>
        <SeriesResults runs={seriesRuns} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 3, flexShrink: 1, flexBasis: 960, gap: spacing.lg },
  series: { flexGrow: 1, flexBasis: 380 },
});
