import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/app/components/Screen';
import { SkeletonList } from '@/app/components/Skeleton';
import { useRunPermissions } from '@/app/features/library/hooks';
import { RunLoader } from '@/app/features/runs/RunLoader';
import { UnavailableScreen } from '@/app/features/runs/UnavailableScreen';
import { FIRST_CONDITIONS, lastConditionsRecord } from '@/app/features/setup/lastConditions';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { usePersistedRecord } from '@/app/store/usePersistedRecord';
import type { LibraryRun } from '@/types/library';

import { FileImport } from './FileImport';
import { ReferenceImport, TableReferenceImport } from './ReferenceImport';
import { RunImport } from './RunImport';

function ReferenceFileImport({ run }: { run: LibraryRun }): ReactElement {
  const { t } = useReportFormat();
  const title = t('import.referenceTitle');
  if (!useRunPermissions(run).canAttach) {
    return (
      <UnavailableScreen
        title={title}
        runId={run.id}
        reason={{
          icon: 'lock-closed-outline',
          title: t('common:states.needsPermission'),
          message: t('reference.notAllowed'),
        }}
      />
    );
  }
  return (
    <FileImport
      title={title}
      emptyTitle={t('import.referenceEmptyTitle')}
      emptyMessage={t('import.referenceEmptyMessage')}
      renderTable={(source, table) => <TableReferenceImport source={source} run={run} table={table} />}
      renderReference={(source, reference) => (
        <ReferenceImport source={source} run={run} partialReference={reference} />
      )}
    />
  );
}

/** With a `runId`, the file becomes a reference of that run; without one, new runs. */
export function ImportScreen(): ReactElement {
  const { t } = useReportFormat();
  const { runId } = useLocalSearchParams<{ runId?: string }>();
  const lastConditions = usePersistedRecord(lastConditionsRecord);

  if (runId) {
    return (
      <RunLoader title={t('import.referenceTitle')}>
        {({ run }) => <ReferenceFileImport run={run} />}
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
