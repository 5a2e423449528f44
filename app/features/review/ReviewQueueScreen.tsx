import { groups } from 'd3-array';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { LibraryRun } from '@/types/library';

import { ReviewActions } from './ReviewActions';
import { reviewApi, type ReviewScope } from './reviewApi';
import { ReviewRow } from './ReviewRow';

/** A selection names the revision too, so a run that its owner edits is no longer selected. */
function getSelectionKey({ id, revision }: LibraryRun): string {
  return `${id}/${revision}`;
}

export function ReviewQueueScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const { roomId, taskId } = useLocalSearchParams<ReviewScope>();
  const queue = toLoadable(
    reviewApi.useGetReviewQueueQuery({ roomId, taskId }, { refetchOnMountOrArgChange: true }),
  );
  const rooms = roomsApi.useListRoomsQuery().currentData;
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const toggleRun = useCallback(
    (run: LibraryRun) => {
      const key = getSelectionKey(run);
      setSelectedKeys((keys) =>
        keys.includes(key) ? keys.filter((entry) => entry !== key) : [...keys, key],
      );
    },
    [setSelectedKeys],
  );
  const runs = queue.data?.runs ?? [];
  const isSelected = (run: LibraryRun): boolean => selectedKeys.includes(getSelectionKey(run));
  const hasRuns = runs.length > 0;
  const isAllSelected = runs.every(isSelected);

  const findClassName = (run: LibraryRun): string | undefined =>
    rooms?.find(({ id }) => id === run.roomId)?.task.schoolClass.name;
  const hasSeveralClasses = new Set(runs.map(findClassName)).size > 1;
  const describeRoom = (run: LibraryRun): string =>
    [run.serverDetails?.roomName, hasSeveralClasses && findClassName(run)].filter(Boolean).join(' · ');

  return (
    <Screen
      title={t('review.title')}
      headerActions={
        hasRuns && (
          <Button
            variant="ghost"
            isCompact
            label={t(isAllSelected ? 'review.selectNone' : 'review.selectAll')}
            onPress={() => setSelectedKeys(isAllSelected ? [] : runs.map(getSelectionKey))}
          />
        )
      }
      footer={
        hasRuns && <ReviewActions runs={runs.filter(isSelected)} onReviewed={() => setSelectedKeys([])} />
      }
      {...usePullToRefresh()}
    >
      {queue.data ? <OfflineBanner /> : <LoadState {...queue} />}
      {queue.data && !hasRuns && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('review.empty.title')}
          message={t(roomId || taskId ? 'review.empty.scopedMessage' : 'review.empty.message')}
        />
      )}
      {groups(runs, (run) => run.roomId).map(([key, roomRuns]) => (
        <Fragment key={key}>
          <SectionHeader title={describeRoom(roomRuns[0])} />
          <PagedListGroup
            items={roomRuns}
            renderRow={(run) => (
              <ReviewRow key={run.id} run={run} isSelected={isSelected(run)} onToggle={toggleRun} />
            )}
          />
        </Fragment>
      ))}
      {queue.data?.hasMore && <Banner message={t('review.hasMore')} />}
    </Screen>
  );
}
