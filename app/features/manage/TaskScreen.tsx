import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { useRuns } from '@/app/features/library/hooks';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { sortRoomsByName } from '@/app/features/rooms/roomOrder';
import { RoomRow } from '@/app/features/rooms/RoomRow';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { RunResults } from '@/app/features/rooms/RunResults';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { useInvitation } from '@/app/features/rooms/useInvitation';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { TaskDetail } from '@/types/room';

import { BenchRoomsButton } from './BenchRoomsButton';
import { manageApi, REFETCH_ON_MOUNT } from './manageApi';
import { SubmissionList } from './SubmissionList';
import { TaskMenu } from './TaskMenu';
import { TaskSummaryCard } from './TaskSummaryCard';

type Tab = 'rooms' | 'students' | 'results';

function TaskRooms({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation('manage', { keyPrefix: 'task' });
  const { printCards } = useInvitation();
  // Realtime events keep the user's own rooms current, including a renewed join code.
  const ownRooms = roomsApi.useListRoomsQuery().currentData;
  const rooms = sortRoomsByName(task.rooms.map((room) => ownRooms?.find(({ id }) => id === room.id) ?? room));
  const openRooms = rooms.filter(({ state }) => state === 'open');
  if (rooms.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title={t('noRooms.title')}
        message={t(task.canManage ? 'noRooms.forAdmin' : 'noRooms.forStudent')}
      />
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
      <ListGroup>
        {rooms.map((room) => (
          <RoomRow key={room.id} room={room} />
        ))}
      </ListGroup>
    </>
  );
}

function TaskResults({ taskId }: { taskId: string }): ReactElement {
  const runs = useRuns({ taskId });
  return runs.data ? <RunResults runs={runs.data} scope={{ taskId }} /> : <LoadState {...runs} />;
}

export function TaskScreen(): ReactElement {
  const { t } = useTranslation('manage', { keyPrefix: 'task' });
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const query = toLoadable(manageApi.useGetTaskQuery({ taskId }, REFETCH_ON_MOUNT));
  const pullToRefresh = usePullToRefresh();
  const [tab, setTab] = useState<Tab>('rooms');
  const task = query.data;
  if (!task) {
    return (
      <Screen title={t('kind')}>
        <LoadState {...query} />
      </Screen>
    );
  }

  const tabs: Tab[] = task.canManage ? ['rooms', 'students', 'results'] : ['rooms', 'results'];
  return (
    <Screen
      title={task.title}
      subtitle={`${task.school.name} · ${task.schoolClass.name}`}
      headerActions={task.canManage && <TaskMenu task={task} />}
      footer={task.canManage && tab === 'rooms' && <BenchRoomsButton task={task} />}
      {...pullToRefresh}
    >
      <OfflineBanner />
      <TaskSummaryCard task={task} />
      <SegmentedControl
        label={t('sections')}
        options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'rooms' && <TaskRooms task={task} />}
      {tab === 'students' && <SubmissionList submissions={task.submissions} />}
      {tab === 'results' && <TaskResults taskId={taskId} />}
    </Screen>
  );
}
