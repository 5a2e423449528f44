import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { type MenuItem, MenuSheet } from '@/app/components/MenuSheet';
import { navigateBack } from '@/app/components/ScreenHeader';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { useRequest } from '@/app/features/rooms/useRequest';
import type { TaskDetail } from '@/types/room';

import { manageApi } from './manageApi';

export function TaskMenu({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { sendRequest } = useRequest();
  const [isVisible, setIsVisible] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await sendRequest(manageApi.endpoints.deleteTask.initiate({ taskId: task.id }), {
      title: t('deleteQuestion', { name: task.title }),
      message: t('task.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isDeleted) navigateBack();
  }

  const hostedRoomIds = task.rooms
    .filter(({ state, myRole }) => state === 'open' && myRole === 'host')
    .map(({ id }) => id);
  const items: (MenuItem | false)[] = [
    {
      label: t('task.edit'),
      icon: 'pencil-outline',
      onPress: () => router.push(`/manage/tasks/${task.id}/edit`),
    },
    {
      label: t('task.openClass'),
      icon: 'school-outline',
      onPress: () => router.push(`/manage/${task.schoolClass.id}`),
    },
    hostedRoomIds.length > 0 && {
      label: t('task.closeRooms.action'),
      icon: 'lock-closed-outline',
      onPress: () =>
        sendRequest(roomsApi.endpoints.closeRooms.initiate(hostedRoomIds), {
          title: t('task.closeRooms.question', { count: hostedRoomIds.length }),
          message: t('task.closeRooms.message'),
          confirmLabel: t('task.closeRooms.confirm'),
        }),
    },
    {
      label: t('task.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      disabledReason: task.roomCount > 0 ? t('task.hasRooms') : undefined,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        onPress={() => setIsVisible(true)}
      />
      <MenuSheet
        isVisible={isVisible}
        title={task.title}
        onClose={() => setIsVisible(false)}
        items={items.filter((item) => item !== false)}
      />
    </>
  );
}
