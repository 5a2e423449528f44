import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { Screen } from '@/app/components/Screen';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { TaskRow } from '@/app/features/manage/TaskRow';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import type { RoomDetail } from '@/types/room';

import { LoadState } from '../LoadState';
import { useRoom } from '../roomHooks';
import { roomsApi } from '../roomsApi';
import { describeTask } from '../useInvitation';
import { useRequest } from '../useRequest';
import { AnchorCard } from './AnchorCard';
import { HostApprovals } from './HostApprovals';
import { JoinCodeCard } from './JoinCodeCard';
import { MemberList } from './MemberList';
import { RoomMenu } from './RoomMenu';
import { RoomNotices } from './RoomNotices';
import { RoomRuns } from './RoomRuns';

const TABS = ['members', 'runs', 'results'] as const;

function PrimaryAction({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const { send, isPending } = useRequest();
  const { resumeRoom, updateRoom } = roomsApi.endpoints;
  const roomId = room.id;
  if (room.myRole === 'host' && room.state === 'closed') {
    return (
      <Button
        icon="lock-open-outline"
        label={t('detail.reopen')}
        isLoading={isPending}
        onPress={() => send(updateRoom.initiate({ roomId, state: 'open' }))}
      />
    );
  }
  if (room.myRole === 'host' && room.pauseReason) {
    return (
      <Button
        icon="play"
        label={t('detail.resume')}
        isLoading={isPending}
        onPress={() => send(resumeRoom.initiate({ roomId }))}
      />
    );
  }
  return (
    <Button
      icon="videocam"
      label={t('detail.openCapture')}
      disabled={room.state === 'closed'}
      onPress={() => router.push({ pathname: '/capture', params: { roomId } })}
    />
  );
}

function RoomContent({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation('rooms');
  const [tab, setTab] = useState<(typeof TABS)[number]>('members');
  return (
    <Screen
      title={room.name}
      subtitle={describeTask(room.task)}
      headerActions={<RoomMenu room={room} />}
      footer={<PrimaryAction room={room} />}
      {...usePullToRefresh()}
    >
      <RoomNotices room={room} />
      {room.myRole === 'host' && room.state === 'open' && <HostApprovals room={room} />}
      {room.state === 'open' && <JoinCodeCard room={room} />}
      <AnchorCard room={room} />
      <SegmentedControl
        label={t('detail.sections')}
        options={TABS.map((value) => ({ value, label: t(`detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'members' ? (
        <>
          <MemberList room={room} />
          <ListGroup>
            <TaskRow task={room.task} />
          </ListGroup>
        </>
      ) : (
        <RoomRuns roomId={room.id} view={tab} />
      )}
    </Screen>
  );
}

export function RoomScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useRoom(roomId);
  if (room.data) return <RoomContent room={room.data} />;
  const isUnavailable = room.error?.kind === 'notFound' || room.error?.kind === 'invalid';
  return (
    <Screen title={t('detail.title')} {...(isUnavailable && { onRefresh: room.refetch })}>
      {isUnavailable ? (
        <EmptyState
          icon="exit-outline"
          tone="warning"
          title={t('detail.notMember.title')}
          message={t('detail.notMember.message')}
        >
          <Button label={t('detail.notMember.action')} onPress={() => router.dismissTo('/rooms')} />
        </EmptyState>
      ) : (
        <LoadState {...room} />
      )}
    </Screen>
  );
}
