import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useAppSelector } from '@/app/store/hooks';
import type { RoomSummary } from '@/types/room';
import { joinDetails } from '@/utils/formats/joinDetails';

import { BadgeRow, type RowBadge } from './BadgeRow';
import { IconTile } from './IconTile';

/** The state that most needs the user's attention, or else the user's role. */
function useRoomBadge(room: RoomSummary): RowBadge | null {
  const { t } = useTranslation('rooms');
  const isHost = room.myRole === 'host';
  if (room.state === 'closed') return { label: t('states.closed') };
  if (room.pauseReason) return { tone: 'warning', label: t('states.paused') };
  if (isHost && room.pendingApprovalCount > 0) return { tone: 'warning', label: t('states.needsHost') };
  if (isHost && room.pendingReviewCount > 0) {
    return { tone: 'primary', label: t('states.toReview', { count: room.pendingReviewCount }) };
  }
  return room.myRole && { label: t(`roles.${room.myRole}`) };
}

export function RoomRow({
  room,
  showsTask = false,
}: {
  room: RoomSummary;
  showsTask?: boolean;
}): ReactElement {
  const { t } = useTranslation('rooms');
  const isOnline = useAppSelector(selectIsOnline);
  const badge = useRoomBadge(room);
  const isOpen = room.state === 'open';
  const presence =
    isOpen && isOnline
      ? t('onlineCount', { online: room.onlineCount, total: room.memberCount })
      : t('memberCount', { count: room.memberCount });
  return (
    <BadgeRow
      leading={<IconTile icon="people-outline" tone={isOpen ? 'primary' : 'neutral'} />}
      title={room.name}
      subtitle={joinDetails([showsTask && room.task.title, presence])}
      badge={badge}
      onPress={() => router.push(`/rooms/${room.id}`)}
    />
  );
}
