import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/app/components/Screen';
import { SkeletonList } from '@/app/components/Skeleton';
import { RunLoader } from '@/app/features/runs/RunLoader';
import { FIRST_CONDITIONS, lastConditionsRecord } from '@/app/features/setup/lastConditions';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';

import { FileImport } from './FileImport';
import { ReferenceImport, TableReferenceImport } from './ReferenceImport';
import { RunImport } from './RunImport';

/** With a `runId`, the file becomes a reference of that run; without one, new runs. */
export function ImportScreen(): ReactElement {
  const { t } = useReportFormat();
  const { runId } = useLocalSearchParams<{ runId?: string }>();
  const lastConditions = usePersistedRecord(lastConditionsRecord);

  if (runId) {
    return (
      <RunLoader title={t('import.referenceTitle')}>
        {({ run }) => (
          <FileImport
            title={t('import.referenceTitle')}
            emptyTitle={t('import.referenceEmptyTitle')}
            emptyMessage={t('import.referenceEmptyMessage')}
            renderTable={(source, table) => <TableReferenceImport source={source} run={run} table={table} />}
            renderReference={(source, stated) => (
              <ReferenceImport source={source} run={run} stated={stated} />
            )}
          />
        )}
      </RunLoader>
    );
  }
  if (lastConditions.isLoading) {
    return (
      <Screen title={t('import.title')}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return <RunImport initialConditions={lastConditions.value ?? FIRST_CONDITIONS} />;
}
