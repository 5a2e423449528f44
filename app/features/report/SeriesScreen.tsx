import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { SeriesSelectionView } from '@/app/components/series/SeriesResults';
import { useSeriesSelection } from '@/app/components/series/useSeriesSelection';
import { SkeletonCards } from '@/app/components/Skeleton';
import { Text } from '@/app/components/Text';
import { useRuns } from '@/app/features/library/hooks';
import { PresetNameSheet } from '@/app/features/simulation/PresetNameSheet';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';
import type { LibraryRun } from '@/types/library';
import type { Liquid } from '@/types/parameters';

import { ExportSheet } from './export/ExportSheet';

type SeriesParams = { runIds?: string; roomId?: string; taskId?: string };

function getRunSource({ runIds = '', roomId, taskId }: SeriesParams): Parameters<typeof useRuns>[0] {
  if (roomId) return { roomId };
  if (taskId) return { taskId };
  return { runIds: [...new Set(runIds.split(',').filter(Boolean))] };
}

export function SeriesScreen(): ReactElement {
  const { t } = useTranslation(['report', 'runs']);
  const getErrorMessage = useErrorMessage();
  const params = useLocalSearchParams<SeriesParams>();
  const { data: runs, error, refetch } = useRuns(getRunSource(params));
  if (runs && runs.length > 0) return <Series runs={runs} params={params} onRefresh={refetch} />;
  return (
    <Screen title={t('series.title')}>
      {error && <ErrorState {...getErrorMessage(error)} onRetry={refetch} />}
      {runs && (
        <EmptyState
          icon="stats-chart-outline"
          title={t('series.emptyTitle')}
          message={t('series.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('runs:actions.openArchive')}
            onPress={() => router.dismissTo('/archive')}
          />
        </EmptyState>
      )}
      {!runs && !error && <SkeletonCards heights={[44, 170, 300]} />}
    </Screen>
  );
}

interface SeriesProps {
  runs: LibraryRun[];
  params: SeriesParams;
  onRefresh(): void;
}

function Series({ runs, params: { roomId, taskId }, onRefresh }: SeriesProps): ReactElement {
  const { t } = useReportFormat();
  const isOnline = useAppSelector(selectIsOnline);
  const roomName = roomId && runs[0].serverDetails?.roomName;
  const selection = useSeriesSelection(runs);
  const [isExporting, setIsExporting] = useState(false);
  const [presetLiquid, setPresetLiquid] = useState<Liquid | null>(null);
  const includedRuns = runs.filter(({ id }) => selection.includedRunIds.includes(id));
  const { outcome } = selection;
  return (
    <Screen
      title={t('series.title')}
      subtitle={[roomName, t('runCount', { count: includedRuns.length })].filter(Boolean).join(' · ')}
      onRefresh={onRefresh}
      footer={
        <>
          {includedRuns.length === 0 && (
            <Text variant="caption" color="textMuted" align="center">
              {t('export.nothingSelected')}
            </Text>
          )}
          <Button
            icon="share-outline"
            label={t('export.title')}
            disabled={includedRuns.length === 0}
            onPress={() => setIsExporting(true)}
          />
        </>
      }
    >
      {!isOnline && Boolean(roomId || taskId) && (
        <Banner tone="neutral" icon="cloud-offline-outline" message={t('series.offline')} />
      )}
      <SeriesSelectionView selection={selection} onSavePreset={setPresetLiquid} />
      <ExportSheet
        runs={includedRuns}
        series={outcome.kind === 'invalid' ? null : outcome}
        isVisible={isExporting}
        onClose={() => setIsExporting(false)}
      />
      {presetLiquid && (
        <PresetNameSheet
          draft={{ name: presetLiquid.name, liquid: presetLiquid, params: null }}
          onClose={() => setPresetLiquid(null)}
        />
      )}
    </Screen>
  );
}
