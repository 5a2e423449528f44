import { router } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Chip } from '@/app/components/Chip';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { MenuSheet } from '@/app/components/MenuSheet';
import { SkeletonList } from '@/app/components/Skeleton';
import { Stack } from '@/app/components/Stack';
import { TextField } from '@/app/components/TextField';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';
import { spacing } from '@/app/theme/tokens';

import { type ArchiveCriteria, countActiveFilters, createDefaultCriteria, SORTS } from './archiveCriteria';
import { ArchiveFilterSheet } from './ArchiveFilterSheet';
import { ArchiveList } from './ArchiveList';
import { ArchiveRunRow } from './ArchiveRunRow';
import { useArchiveRuns } from './useArchiveRuns';

interface RunArchiveProps {
  sectionControl: ReactElement;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[]): void;
}

export function RunArchive({
  sectionControl,
  selectedIds,
  onSelectionChange,
}: RunArchiveProps): ReactElement {
  const { t } = useTranslation(['archive', 'common']);
  const getErrorMessage = useErrorMessage();
  const userId = useAppSelector(selectUserId);
  const [criteria, setCriteria] = useState(() => createDefaultCriteria(new Date()));
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'filter' | 'sort' | null>(null);
  const { runs, storageError, serverError, isLoadingMore, loadMore, refetch } = useArchiveRuns(
    criteria,
    useDeferredValue(searchText),
  );
  const filterCount = countActiveFilters(criteria);

  const changeCriteria = (changes: Partial<ArchiveCriteria>): void =>
    setCriteria({ ...criteria, ...changes });

  function clearFilters(): void {
    const { sort, includesRoomRuns } = criteria;
    setCriteria({ ...createDefaultCriteria(new Date()), sort, includesRoomRuns });
  }

  const toggleRun = useCallback(
    (runId: string) => {
      const ids = selectedIds ?? [];
      onSelectionChange(ids.includes(runId) ? ids.filter((id) => id !== runId) : [...ids, runId]);
    },
    [selectedIds, onSelectionChange],
  );

  function renderEmptyState(): ReactElement {
    if (storageError) return <ErrorState {...getErrorMessage(storageError)} onRetry={refetch} />;
    if (!runs || isLoadingMore) return <SkeletonList rowCount={5} />;
    if (filterCount === 0 && searchText.trim() === '') {
      return (
        <EmptyState title={t('emptyRuns.title')} message={t('emptyRuns.message')}>
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('emptyRuns.import')}
            onPress={() => router.push('/import')}
          />
        </EmptyState>
      );
    }
    const showAllRuns = (): void => {
      clearFilters();
      setSearchText('');
    };
    return (
      <EmptyState icon="search-outline" title={t('noMatches.title')} message={t('noMatches.message')}>
        <Button variant="secondary" label={t('noMatches.clear')} onPress={showAllRuns} />
      </EmptyState>
    );
  }

  const header = (
    <Stack gap="sm">
      {sectionControl}
      <TextField
        isLabelHidden
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        icon="search-outline"
        value={searchText}
        onChangeText={setSearchText}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={100}
        returnKeyType="search"
      />
      <View style={styles.chips}>
        <Chip
          icon="options-outline"
          label={filterCount > 0 ? t('filters.active', { filterCount }) : t('filters.title')}
          onPress={() => setOpenSheet('filter')}
        />
        <Chip icon="swap-vertical" label={t(`sorts.${criteria.sort}`)} onPress={() => setOpenSheet('sort')} />
        {userId !== null && (
          <Chip
            icon={criteria.includesRoomRuns ? 'checkmark' : 'people-outline'}
            label={t('roomRuns')}
            isSelected={criteria.includesRoomRuns}
            onPress={() => changeCriteria({ includesRoomRuns: !criteria.includesRoomRuns })}
          />
        )}
        {selectedIds && runs && runs.length > 0 && (
          <Chip
            icon="checkmark-done"
            label={t('selection.all', { runCount: runs.length })}
            onPress={() => onSelectionChange([...new Set([...selectedIds, ...runs.map(({ id }) => id)])])}
          />
        )}
      </View>
      {serverError ? (
        <Banner
          tone="warning"
          title={getErrorMessage(serverError).title}
          message={t('storedRunsOnly')}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      ) : null}
    </Stack>
  );

  return (
    <>
      <ArchiveList
        items={storageError ? [] : (runs ?? [])}
        header={header}
        renderRow={(run) => (
          <ArchiveRunRow
            run={run}
            showOwner={run.ownerId !== userId}
            isSelected={selectedIds?.includes(run.id)}
            onToggle={toggleRun}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          isLoadingMore && runs?.length ? (
            <ActivityIndicator aria-label={t('common:states.loading')} style={styles.spinner} />
          ) : null
        }
        onEndReached={loadMore}
      />
      {openSheet === 'filter' && (
        <ArchiveFilterSheet
          criteria={criteria}
          onChange={changeCriteria}
          onClear={clearFilters}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <MenuSheet
        isVisible={openSheet === 'sort'}
        title={t('sorts.title')}
        onClose={() => setOpenSheet(null)}
        items={SORTS.map((sort) => ({
          label: t(`sorts.${sort}`),
          icon: sort === criteria.sort ? 'radio-button-on' : 'radio-button-off',
          onPress: () => changeCriteria({ sort }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  spinner: { margin: spacing.lg },
});
