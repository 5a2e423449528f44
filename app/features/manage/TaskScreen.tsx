import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { LoadState } from '@/app/features/rooms/LoadState';
import { OfflineBanner } from '@/app/features/rooms/OfflineBanner';
import { PendingReviews } from '@/app/features/rooms/ReviewQueueRow';
import { sortRoomsByName } from '@/app/features/rooms/roomOrder';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { ScopedRuns } from '@/app/features/rooms/ScopedRuns';
import { toLoadable } from '@/app/features/rooms/toLoadable';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { RoomSummary, TaskDetail } from '@/types/room';

import { BenchRoomsSheet } from './BenchRoomsSheet';
import { manageApi, REFETCH_ON_MOUNT } from './manageApi';
import { SubmissionList } from './SubmissionList';
import { TaskMenu } from './TaskMenu';
import { TaskRooms, TaskRoomsAction } from './TaskRooms';
import { TaskSummaryCard } from './TaskSummaryCard';

type Tab = 'rooms' | 'students' | 'results';

/** Prefers the entries of the room list, which `room:state` keeps current. */
function useCurrentRooms(rooms: RoomSummary[]): RoomSummary[] {
  const joinedRooms = roomsApi.useListRoomsQuery().currentData;
  return sortRoomsByName(rooms.map((room) => joinedRooms?.find(({ id }) => id === room.id) ?? room));
}

function TaskContent({ fetchedTask }: { fetchedTask: TaskDetail }): ReactElement {
  const { t } = useTranslation('manage');
  const [tab, setTab] = useState<Tab>('rooms');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const task = { ...fetchedTask, rooms: useCurrentRooms(fetchedTask.rooms) };
  const scope = { taskId: task.id };
  const tabs: Tab[] = task.canManage ? ['rooms', 'students', 'results'] : ['rooms', 'results'];
  const roomsProps = { task, onAddRooms: () => setIsSheetVisible(true) };
  return (
    <Screen
      title={task.title}
      subtitle={`${task.school.name} · ${task.schoolClass.name}`}
      headerActions={task.canManage && <TaskMenu task={task} />}
      footer={task.canManage && tab === 'rooms' && <TaskRoomsAction {...roomsProps} />}
      {...usePullToRefresh()}
    >
      <OfflineBanner />
      <TaskSummaryCard task={task} />
      <PendingReviews rooms={task.rooms} scope={scope} />
      <SegmentedControl
        label={t('task.sections')}
        options={tabs.map((value) => ({ value, label: t(`task.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'rooms' && <TaskRooms {...roomsProps} />}
      {tab === 'students' && <SubmissionList submissions={task.submissions} />}
      {tab === 'results' && <ScopedRuns scope={scope} view="results" />}
      <BenchRoomsSheet task={task} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

export function TaskScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = toLoadable(manageApi.useGetTaskQuery({ taskId }, REFETCH_ON_MOUNT));
  if (task.data) return <TaskContent fetchedTask={task.data} />;
  return (
    <Screen title={t('task.kind')}>
      <LoadState {...task} cardHeights={[160, 44, 210]} />
    </Screen>
  );
}
