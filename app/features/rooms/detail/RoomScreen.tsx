import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { TaskRow } from '@/app/features/manage/TaskRow';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { RoomDetail } from '@/types/room';

import { describeTask } from '../describeTask';
import { NoArNotice } from '../NoArNotice';
import { PendingReviews } from '../ReviewQueueRow';
import { RoomLoader } from '../RoomLoader';
import { ScopedRuns } from '../ScopedRuns';
import { AnchorCard } from './AnchorCard';
import { FirstRoomNotice } from './FirstRoomNotice';
import { HostApprovals } from './HostApprovals';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberList } from './MemberList';
import { RoomAction } from './RoomAction';
import { RoomMenu } from './RoomMenu';
import { RoomNotices } from './RoomNotices';

const TABS = ['members', 'runs', 'results'] as const;

function RoomContent({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const [tab, setTab] = useState<(typeof TABS)[number]>('members');
  const scope = { roomId: room.id };
  const isHostingOpenRoom = room.myRole === 'host' && room.state === 'open';
  return (
    <Screen
      title={room.name}
      subtitle={describeTask(room.task)}
      headerActions={<RoomMenu room={room} />}
      footer={<RoomAction room={room} />}
      {...usePullToRefresh()}
    >
      <RoomNotices room={room} />
      {isHostingOpenRoom && <HostApprovals room={room} />}
      {room.state === 'open' && <JoinCodeCard room={room} />}
      {isHostingOpenRoom && room.memberCount === 1 && <FirstRoomNotice taskId={room.task.id} />}
      <AnchorCard room={room} />
      <NoArNotice />
      <PendingReviews rooms={[room]} scope={scope} />
      <SegmentedControl
        label={t('detail.sections')}
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'members' ? (
        <>
          <MemberList room={room} />
          <SectionHeader title={t('create.task.label')} />
          <ListGroup>
            <TaskRow task={room.task} />
          </ListGroup>
        </>
      ) : (
        <ScopedRuns scope={scope} view={tab} />
      )}
    </Screen>
  );
}

export function RoomScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return (
    <RoomLoader roomId={roomId} title={t('detail.title')}>
      {(room) => <RoomContent room={room} />}
    </RoomLoader>
  );
}
