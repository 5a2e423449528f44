import { router } from 'expo-router';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Chip } from '@/app/components/Chip';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { SkeletonList } from '@/app/components/Skeleton';
import { Stack } from '@/app/components/Stack';
import { TextField } from '@/app/components/TextField';
import { selectUserId } from '@/app/features/account/accountSlice';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { type ArchiveCriteria, countActiveFilters, createDefaultCriteria } from './archiveCriteria';
import { ArchiveFilterSheet } from './ArchiveFilterSheet';
import { ArchiveList } from './ArchiveList';
import { ArchiveRunRow } from './ArchiveRunRow';
import { ArchiveSortSheet } from './ArchiveSortSheet';
import { ArchiveToolbar } from './ArchiveToolbar';
import { useArchiveRuns } from './useArchiveRuns';

interface RunArchiveProps {
  sectionControl: ReactElement;
  /** The phone holds no run, so there is nothing to search, filter or sort. */
  isEmpty: boolean;
  /** Null outside selection mode. */
  selectedIds: string[] | null;
  onSelectionChange(selectedIds: string[]): void;
}

export function RunArchive({
  sectionControl,
  isEmpty,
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
  const isLargeText = useIsLargeText();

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
      {!isEmpty && (
        <TextField
          isLabelHidden
          label={t('search.label')}
          placeholder={t(isLargeText ? 'search.label' : 'search.placeholder')}
          icon="search-outline"
          value={searchText}
          onChangeText={setSearchText}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          maxLength={100}
          returnKeyType="search"
        />
      )}
      <ArchiveToolbar>
        {selectedIds && runs && runs.length > 0 && (
          <Chip
            icon="checkmark-done"
            label={t('selection.all', { runCount: runs.length })}
            onPress={() => onSelectionChange([...new Set([...selectedIds, ...runs.map(({ id }) => id)])])}
          />
        )}
        {!isEmpty && (
          <>
            <Chip
              icon="options-outline"
              label={filterCount > 0 ? t('filters.active', { filterCount }) : t('filters.title')}
              onPress={() => setOpenSheet('filter')}
            />
            <Chip
              icon="swap-vertical"
              label={t(`sorts.${criteria.sort}`)}
              onPress={() => setOpenSheet('sort')}
            />
          </>
        )}
        {userId !== null && (
          <Chip
            icon={criteria.includesRoomRuns ? 'checkmark' : 'people-outline'}
            label={t('roomRuns')}
            isSelected={criteria.includesRoomRuns}
            onPress={() => changeCriteria({ includesRoomRuns: !criteria.includesRoomRuns })}
          />
        )}
      </ArchiveToolbar>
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
      {openSheet === 'sort' && (
        <ArchiveSortSheet
          value={criteria.sort}
          onChange={(sort) => changeCriteria({ sort })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { margin: spacing.lg },
});
