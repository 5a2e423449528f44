import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUserId } from '@/app/features/account/accountSlice';
import { storageQueries } from '@/app/features/library/storageQueries';
import { useAppSelector } from '@/app/store/hooks';
import type { LibraryRun } from '@/types/library';
import { BUILT_IN_LIQUID_IDS } from '@/utils/physics/liquids';

import { type ArchiveCriteria, toRunFilter } from './archiveCriteria';
import { usePullArchiveInfiniteQuery } from './archiveQueries';

const ARCHIVE_PAGE_SIZE = 30;

interface ArchiveRuns {
  runs: LibraryRun[] | undefined;
  storageError: unknown;
  /** Why the room runs may be out of date. */
  serverError: unknown;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): void;
}

export function useArchiveRuns(criteria: ArchiveCriteria, searchText: string): ArchiveRuns {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const liquidNames = Object.fromEntries(BUILT_IN_LIQUID_IDS.map((id) => [id, t(`liquids.${id}`)]));
  const query = {
    filter: toRunFilter(criteria, { searchText, userId, liquidNames, now: new Date() }),
    sort: criteria.sort,
  };

  const queryKey = JSON.stringify(query);
  const [paging, setPaging] = useState({ queryKey, limit: ARCHIVE_PAGE_SIZE });
  const limit = paging.queryKey === queryKey ? paging.limit : ARCHIVE_PAGE_SIZE;
  const stored = storageQueries.useFindRunsQuery({ ...query, limit });
  const pull = usePullArchiveInfiniteQuery(criteria.includesRoomRuns ? query : skipToken, {
    refetchOnMountOrArgChange: true,
  });

  return {
    runs: stored.data,
    storageError: stored.error,
    serverError: pull.error,
    isLoadingMore: pull.isFetching,
    loadMore() {
      if (stored.currentData?.length === limit) setPaging({ queryKey, limit: limit + ARCHIVE_PAGE_SIZE });
      if (pull.hasNextPage && !pull.isFetching) void pull.fetchNextPage();
    },
    refetch() {
      void stored.refetch();
      if (!pull.isUninitialized) void pull.refetch();
    },
  };
}
