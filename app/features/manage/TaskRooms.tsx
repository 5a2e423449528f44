import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { JoinRoomButton } from '@/app/features/rooms/JoinRoomButton';
import { RoomRow } from '@/app/features/rooms/RoomRow';
import { useInvitation } from '@/app/features/rooms/useInvitation';
import type { TaskDetail } from '@/types/room';

export function TaskRooms({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation('manage', { keyPrefix: 'task' });
  const { printCards } = useInvitation();
  const openRooms = task.rooms.filter(({ state }) => state === 'open');
  if (task.rooms.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={t('noRooms.title')}
        message={t(task.canManage ? 'noRooms.forAdmin' : 'noRooms.forStudent')}
      >
        {!task.canManage && <JoinRoomButton />}
      </EmptyState>
    );
  }
  return (
    <>
      {task.canManage && openRooms.length > 0 && (
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('print')}
          onPress={() => printCards(task, openRooms)}
        />
      )}
      <PagedListGroup items={task.rooms} renderRow={(room) => <RoomRow key={room.id} room={room} />} />
    </>
  );
}
