import { requireConnection } from '@/app/features/account/profileContext';
import { classroomApi } from '@/app/features/rooms/roomsApi';
import { storeServerRuns } from '@/app/features/sync/serverCopy';
import { unwrap } from '@/app/services/api/client';
import { createQueryFunction } from '@/app/store/createQueryFunction';
import type { AppThunk } from '@/app/store/types';
import type { components } from '@/types/api';
import type { LibraryRun } from '@/types/library';

type BulkReview = components['schemas']['BulkReview'];

/** The most that one request may review. */
const QUEUE_PAGE_SIZE = 200;

/** Without either id, the queue covers every room that the user hosts. */
export type ReviewScope = { roomId?: string; taskId?: string };

export interface ReviewQueue {
  /** Oldest first. */
  runs: LibraryRun[];
  hasMore: boolean;
}

export interface ReviewOutcome {
  reviewedCount: number;
  /** Runs that were edited, reviewed or deleted after the host saw them. */
  skippedCount: number;
}

function fetchReviewQueue({ roomId, taskId }: ReviewScope): AppThunk<ReviewQueue> {
  return async (_dispatch, _getState, dependencies) => {
    const { transferClient, library } = requireConnection(dependencies);
    const { items, nextCursor } = await unwrap(
      transferClient.GET('/runs', {
        params: {
          query: {
            roomId,
            taskId,
            scope: 'hosted',
            state: ['analysed'],
            sort: 'oldest',
            limit: QUEUE_PAGE_SIZE,
          },
        },
      }),
    );
    await storeServerRuns(library, items);
    return { runs: await library.runs.getRuns(items.map(({ id }) => id)), hasMore: nextCursor !== null };
  };
}

function sendReviews(body: BulkReview): AppThunk<ReviewOutcome> {
  return async (_dispatch, _getState, dependencies) => {
    const { transferClient, library } = requireConnection(dependencies);
    const { runs, failures } = await unwrap(transferClient.POST('/reviews', { body }));
    await storeServerRuns(library, runs);
    return { reviewedCount: runs.length, skippedCount: failures.length };
  };
}

export const reviewApi = classroomApi.injectEndpoints({
  endpoints: (build) => ({
    getReviewQueue: build.query<ReviewQueue, ReviewScope>({
      queryFn: createQueryFunction(fetchReviewQueue),
      providesTags: ['ReviewQueue'],
    }),
    reviewRuns: build.mutation<ReviewOutcome, BulkReview>({
      queryFn: createQueryFunction(sendReviews),
      invalidatesTags: ['ReviewQueue', 'RoomList', 'Task'],
    }),
  }),
});
