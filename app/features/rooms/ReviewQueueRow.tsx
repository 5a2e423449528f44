import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import type { RunScope } from '@/app/services/api/runRequests';
import type { RoomSummary } from '@/types/room';

import { IconTile } from './IconTile';

export function countPendingReviews(rooms: RoomSummary[]): number {
  return sum(rooms, (room) => (room.myRole === 'host' ? room.pendingReviewCount : 0));
}

/** Without `scope`, opens the queue of all hosted rooms. */
export function ReviewQueueRow({ runCount, scope }: { runCount: number; scope?: RunScope }): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <ListRow
      leading={<IconTile icon="checkmark-done" tone={runCount > 0 ? 'warning' : 'primary'} />}
      title={t('review.title')}
      subtitle={runCount > 0 ? t('review.waiting', { count: runCount }) : t('review.empty.title')}
      onPress={() => router.push({ pathname: '/review', params: scope })}
    />
  );
}

/** Links to the part of the queue that belongs to `rooms`; renders nothing while that is empty. */
export function PendingReviews({
  rooms,
  scope,
}: {
  rooms: RoomSummary[];
  scope: RunScope;
}): ReactElement | null {
  const runCount = countPendingReviews(rooms);
  if (runCount === 0) return null;
  return (
    <ListGroup>
      <ReviewQueueRow runCount={runCount} scope={scope} />
    </ListGroup>
  );
}
