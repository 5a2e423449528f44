import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { IconButton } from '@/app/components/IconButton';
import { Screen } from '@/app/components/Screen';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { Text } from '@/app/components/Text';
import { useHardwareBack } from '@/app/components/useHardwareBack';
import { storageQueries } from '@/app/features/library/storageQueries';

import { RunArchive } from './RunArchive';
import { SimulationArchive } from './SimulationArchive';

const SECTIONS = ['runs', 'simulations'] as const;
const MIN_SERIES_RUN_COUNT = 2;

export function ArchiveScreen(): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const section =
    useLocalSearchParams<{ section?: string }>().section === 'simulations' ? 'simulations' : 'runs';
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const { data: firstRuns } = storageQueries.useFindRunsQuery({ filter: {}, limit: MIN_SERIES_RUN_COUNT });
  const canFormSeries = firstRuns?.length === MIN_SERIES_RUN_COUNT;
  const isSelecting = section === 'runs' && selectedIds !== null;

  useHardwareBack(isSelecting ? () => setSelectedIds(null) : undefined);

  const sectionControl = (
    <SegmentedControl
      label={t('sections.label')}
      options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
      value={section}
      onChange={(value) => router.setParams({ section: value })}
    />
  );

  const runActions = isSelecting ? (
    <Button
      variant="ghost"
      isCompact
      label={t('common:actions.cancel')}
      onPress={() => setSelectedIds(null)}
    />
  ) : (
    <>
      <IconButton icon="download-outline" label={t('import')} onPress={() => router.push('/import')} />
      {canFormSeries && (
        <Button variant="ghost" isCompact label={t('selection.start')} onPress={() => setSelectedIds([])} />
      )}
    </>
  );

  const selectionFooter = isSelecting && (
    <>
      {selectedIds.length < MIN_SERIES_RUN_COUNT && (
        <Text variant="caption" color="textMuted" align="center">
          {t('selection.hint')}
        </Text>
      )}
      <Button
        icon="stats-chart"
        label={
          selectedIds.length < MIN_SERIES_RUN_COUNT
            ? t('selection.analyse')
            : t('selection.analyseCount', { runCount: selectedIds.length })
        }
        disabled={selectedIds.length < MIN_SERIES_RUN_COUNT}
        onPress={() => router.push({ pathname: '/series', params: { runIds: selectedIds.join(',') } })}
      />
    </>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common:tabs.archive')}
      headerActions={section === 'runs' && runActions}
      footer={selectionFooter}
    >
      {section === 'runs' ? (
        <RunArchive
          sectionControl={sectionControl}
          isEmpty={firstRuns?.length === 0}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      ) : (
        <SimulationArchive sectionControl={sectionControl} />
      )}
    </Screen>
  );
}
