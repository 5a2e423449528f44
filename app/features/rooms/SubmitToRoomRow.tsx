import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Sheet } from '@/app/components/Sheet';
import { SkeletonList } from '@/app/components/Skeleton';
import { showToast } from '@/app/components/toast';
import { submitRunToRoom } from '@/app/features/library/runThunks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAction } from '@/app/store/useAction';
import type { RoomSummary } from '@/types/room';
import type { Run } from '@/types/run';

import { IconTile } from './IconTile';
import { roomsApi } from './roomsApi';
import { toLoadable } from './toLoadable';

interface RoomChoicesProps {
  onChoose(room: RoomSummary): void;
  onJoin(): void;
}

function RoomChoices({ onChoose, onJoin }: RoomChoicesProps): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data, error, refetch } = toLoadable(roomsApi.useListRoomsQuery());
  if (error) {
    return (
      <Banner
        tone="warning"
        {...getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: refetch }}
      />
    );
  }
  if (!data) return <SkeletonList rowCount={2} />;
  const rooms = data.filter(({ myRole }) => myRole !== 'observer');
  if (rooms.length === 0) {
    return <Banner message={t('submit.noRooms')} action={{ label: t('join.title'), onPress: onJoin }} />;
  }
  return (
    <ListGroup>
      {rooms.map((room) => (
        <ListRow
          key={room.id}
          leading={<IconTile icon="people-outline" tone={room.state === 'open' ? 'primary' : 'neutral'} />}
          title={room.name}
          subtitle={`${room.task.schoolClass.name} · ${room.task.title}`}
          value={room.state === 'closed' ? t('states.closed') : undefined}
          onPress={() => onChoose(room)}
        />
      ))}
    </ListGroup>
  );
}

/** Submits a solo run to a room. */
export function SubmitToRoomRow({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation('rooms');
  const confirm = useConfirm();
  const { runThunk, isPending } = useAction();
  const [isChoosing, setIsChoosing] = useState(false);

  async function submitRun({ id: roomId, name }: RoomSummary): Promise<void> {
    setIsChoosing(false);
    const isConfirmed = await confirm({
      title: t('submit.question', { name }),
      message: t(run.state === 'accepted' ? 'submit.acceptedMessage' : 'submit.message'),
      confirmLabel: t('submit.confirm'),
    });
    if (isConfirmed && (await runThunk(submitRunToRoom({ runId: run.id, roomId })))) {
      showToast('success', t('submit.done', { name }));
    }
  }

  function openJoinScreen(): void {
    setIsChoosing(false);
    router.push('/join');
  }

  return (
    <>
      <ListRow
        icon="people-outline"
        title={t(isPending ? 'submit.pending' : 'submit.title')}
        disabled={isPending}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet isVisible={isChoosing} title={t('submit.title')} onClose={() => setIsChoosing(false)}>
        <RoomChoices onChoose={submitRun} onJoin={openJoinScreen} />
      </Sheet>
    </>
  );
}
