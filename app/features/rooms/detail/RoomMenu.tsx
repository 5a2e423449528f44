import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { usePrintBaseSheet } from '@/app/features/restore/usePrintBaseSheet';
import { getWatchHref } from '@/app/features/setup/runRoutes';
import type { RoomDetail } from '@/types/room';

import { NameSheet } from '../NameSheet';
import { roomsApi } from '../roomsApi';
import { useRequest } from '../useRequest';

const { leaveRoom, renewJoinCode, updateRoom } = roomsApi.endpoints;

export function RoomMenu({ room }: { room: RoomDetail }): ReactElement {
  const { t } = useTranslation(['rooms', 'restore', 'common']);
  const { sendRequest } = useRequest();
  const printBaseSheet = usePrintBaseSheet(room);
  const [renameRoom] = roomsApi.useUpdateRoomMutation();
  const [sheet, setSheet] = useState<'menu' | 'name' | null>(null);
  const roomId = room.id;
  const isHost = room.myRole === 'host';
  const isOpen = room.state === 'open';

  async function confirmLeaving(): Promise<void> {
    const hasLeft = await sendRequest(leaveRoom.initiate({ roomId }), {
      title: t('menu.leave.question', { name: room.name }),
      message: t(isHost ? 'menu.leave.hostMessage' : 'menu.leave.message'),
      confirmLabel: t('menu.leave.confirm'),
      isDestructive: true,
    });
    if (hasLeft) router.dismissTo('/rooms');
  }

  const items: (MenuItem | false)[] = [
    isOpen && {
      label: t('menu.watch'),
      icon: 'eye-outline',
      onPress: () => router.push(getWatchHref(roomId)),
    },
    isOpen && { label: t('restore:options.print'), icon: 'print-outline', onPress: printBaseSheet },
    {
      label: t('menu.task'),
      icon: 'clipboard-outline',
      onPress: () => router.push(`/manage/tasks/${room.task.id}`),
    },
    isHost && { label: t('common:actions.rename'), icon: 'pencil-outline', onPress: () => setSheet('name') },
    isHost &&
      isOpen && {
        label: t('menu.renew.action'),
        icon: 'refresh',
        onPress: () =>
          sendRequest(renewJoinCode.initiate({ roomId }), {
            title: t('menu.renew.question'),
            message: t('menu.renew.message'),
            confirmLabel: t('menu.renew.confirm'),
          }),
      },
    isHost &&
      isOpen && {
        label: t('menu.close.action'),
        icon: 'lock-closed-outline',
        onPress: () =>
          sendRequest(updateRoom.initiate({ roomId, state: 'closed' }), {
            title: t('menu.close.question', { name: room.name }),
            message: t('menu.close.message'),
            confirmLabel: t('menu.close.action'),
          }),
      },
    // A host stays the host, so leaving only means something while the room is running.
    (isHost ? isOpen && !room.pauseReason : room.myRole !== null) && {
      label: t('menu.leave.action'),
      icon: 'exit-outline',
      isDestructive: true,
      onPress: confirmLeaving,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setSheet('menu')}
      />
      <MenuSheet
        isVisible={sheet === 'menu'}
        title={room.name}
        items={items.filter((item) => item !== false)}
        onClose={() => setSheet(null)}
      />
      <NameSheet
        isVisible={sheet === 'name'}
        title={t('common:actions.rename')}
        currentName={room.name}
        onSubmit={(name) => renameRoom({ roomId, name }).unwrap()}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
