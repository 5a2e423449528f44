import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { SectionHeader } from '@/app/components/SectionHeader';

import { countPendingReviews, ReviewQueueRow } from './ReviewQueueRow';
import { RoomRow } from './RoomRow';
import { roomsApi } from './roomsApi';

const HOME_ROOM_COUNT = 3;

export function useHasOpenRooms(): boolean {
  return roomsApi.useListRoomsQuery().currentData?.some(({ state }) => state === 'open') ?? false;
}

/** Absent without open rooms. Home works offline, so only the Rooms tab reports a failed request. */
export function HomeRoomsSection(): ReactElement | null {
  const { t } = useTranslation();
  const rooms = roomsApi.useListRoomsQuery().currentData ?? [];
  const openRooms = rooms.filter(({ state }) => state === 'open');
  const reviewCount = countPendingReviews(rooms);
  if (openRooms.length === 0 && reviewCount === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('tabs.rooms')}
        action={{ label: t('actions.seeAll'), onPress: () => router.navigate('/rooms') }}
      />
      <ListGroup>
        {reviewCount > 0 && <ReviewQueueRow runCount={reviewCount} />}
        {openRooms.slice(0, HOME_ROOM_COUNT).map((room) => (
          <RoomRow key={room.id} room={room} showsTask />
        ))}
      </ListGroup>
    </>
  );
}
