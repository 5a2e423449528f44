import { groups } from 'd3-array';
import { router } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ButtonRow } from '@/app/components/ButtonRow';
import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { TaskRow } from '@/app/features/manage/TaskRow';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { RoomSummary } from '@/types/room';

import { IconTile } from './IconTile';
import { JoinRoomButton } from './JoinRoomButton';
import { LoadState } from './LoadState';
import { OfflineBanner } from './OfflineBanner';
import { countPendingReviews, ReviewQueueRow } from './ReviewQueueRow';
import { sortRoomsByName } from './roomOrder';
import { RoomRow } from './RoomRow';
import { roomsApi } from './roomsApi';
import { toLoadable } from './toLoadable';

function RoomActions(): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <ButtonRow>
      <JoinRoomButton />
      <Button variant="secondary" label={t('create.title')} onPress={() => router.push('/rooms/new')} />
    </ButtonRow>
  );
}

function RoomsByTask({ rooms }: { rooms: RoomSummary[] }): ReactElement[] {
  return groups(rooms, ({ task }) => task.schoolClass.id).map(([classId, classRooms]) => (
    <Fragment key={classId}>
      <SectionHeader title={classRooms[0].task.schoolClass.name} />
      {groups(classRooms, ({ task }) => task.id).map(([taskId, taskRooms]) => (
        <ListGroup key={taskId}>
          <TaskRow task={taskRooms[0].task} />
          {sortRoomsByName(taskRooms).map((room) => (
            <RoomRow key={room.id} room={room} />
          ))}
        </ListGroup>
      ))}
    </Fragment>
  ));
}

function RoomList({ rooms }: { rooms: RoomSummary[] }): ReactElement {
  const { t } = useTranslation(['rooms', 'manage']);
  const [showsClosedRooms, setShowsClosedRooms] = useState(false);
  const closedRooms = rooms.filter(({ state }) => state === 'closed');
  const openManagement = (): void => router.push('/manage');

  if (rooms.length === 0) {
    return (
      <EmptyState icon="people-outline" title={t('list.empty.title')} message={t('list.empty.message')}>
        <RoomActions />
        <Button variant="ghost" icon="school-outline" label={t('manage:title')} onPress={openManagement} />
      </EmptyState>
    );
  }
  return (
    <>
      <RoomActions />
      <ListGroup>
        {rooms.some(({ myRole }) => myRole === 'host') && (
          <ReviewQueueRow runCount={countPendingReviews(rooms)} />
        )}
        <ListRow
          leading={<IconTile icon="school-outline" />}
          title={t('manage:title')}
          subtitle={t('manage:subtitle')}
          onPress={openManagement}
        />
      </ListGroup>
      <RoomsByTask rooms={rooms.filter(({ state }) => state === 'open')} />
      {closedRooms.length > 0 && (
        <Button
          variant="ghost"
          icon={showsClosedRooms ? 'chevron-up' : 'chevron-down'}
          label={
            showsClosedRooms ? t('list.hideClosed') : t('list.showClosed', { count: closedRooms.length })
          }
          onPress={() => setShowsClosedRooms(!showsClosedRooms)}
        />
      )}
      {showsClosedRooms && <RoomsByTask rooms={closedRooms} />}
    </>
  );
}

export function RoomsScreen(): ReactElement {
  const { t } = useTranslation();
  const rooms = toLoadable(roomsApi.useListRoomsQuery());
  return (
    <Screen isTab title={t('tabs.rooms')} {...usePullToRefresh()}>
      {rooms.data && <OfflineBanner />}
      {rooms.data ? <RoomList rooms={rooms.data} /> : <LoadState {...rooms} />}
    </Screen>
  );
}
