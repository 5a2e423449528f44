import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { SectionHeader } from '@/app/components/SectionHeader';
import { JoinRoomButton } from '@/app/features/rooms/JoinRoomButton';
import { RoomRow } from '@/app/features/rooms/RoomRow';
import { useInvitation } from '@/app/features/rooms/useInvitation';
import type { RoomSummary, TaskDetail } from '@/types/room';

interface TaskRoomsProps {
  task: TaskDetail;
  onAddRooms(): void;
}

function listOpenRooms({ rooms }: TaskDetail): RoomSummary[] {
  return rooms.filter(({ state }) => state === 'open');
}

/** An admin's next step: opening rooms, then printing their codes. */
export function TaskRoomsAction({ task, onAddRooms }: TaskRoomsProps): ReactElement {
  const { t } = useTranslation('manage');
  const { printCards } = useInvitation();
  const openRooms = listOpenRooms(task);
  return openRooms.length > 0 ? (
    <Button icon="print-outline" label={t('task.print')} onPress={() => printCards(task, openRooms)} />
  ) : (
    <Button icon="grid-outline" label={t('benches.title')} onPress={onAddRooms} />
  );
}

export function TaskRooms({ task, onAddRooms }: TaskRoomsProps): ReactElement {
  const { t } = useTranslation('manage');
  if (task.rooms.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={t('task.noRooms.title')}
        message={t(task.canManage ? 'task.noRooms.forAdmin' : 'task.noRooms.forStudent')}
      >
        {!task.canManage && <JoinRoomButton />}
      </EmptyState>
    );
  }
  return (
    <>
      {task.canManage && listOpenRooms(task).length > 0 && (
        <SectionHeader
          title={t('task.roomCount', { count: task.rooms.length })}
          action={{ label: t('benches.title'), onPress: onAddRooms }}
        />
      )}
      <PagedListGroup items={task.rooms} renderRow={(room) => <RoomRow key={room.id} room={room} />} />
    </>
  );
}
