import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/app/components/ListRow';
import type { RoomSummary } from '@/types/room';

import { IconTile } from './IconTile';

export function countPendingReviews(rooms: RoomSummary[]): number {
  return sum(rooms, (room) => (room.myRole === 'host' ? room.pendingReviewCount : 0));
}

export function ReviewQueueRow({ runCount }: { runCount: number }): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <ListRow
      leading={<IconTile icon="checkmark-done" tone={runCount > 0 ? 'warning' : 'primary'} />}
      title={t('review.title')}
      subtitle={runCount > 0 ? t('review.waiting', { count: runCount }) : t('review.empty.title')}
      onPress={() => router.push('/review')}
    />
  );
}
