import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/IconButton';
import { MenuSheet } from '@/app/components/MenuSheet';
import { navigateBack } from '@/app/components/ScreenHeader';
import { useRequest } from '@/app/features/rooms/useRequest';
import type { TaskDetail } from '@/types/room';

import { manageApi } from './manageApi';

export function TaskMenu({ task }: { task: TaskDetail }): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { send } = useRequest();
  const [isVisible, setIsVisible] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isDeleted = await send(manageApi.endpoints.deleteTask.initiate({ taskId: task.id }), {
      title: t('deleteQuestion', { name: task.title }),
      message: t('task.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isDeleted) navigateBack();
  }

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
        items={[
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
          {
            label: t('task.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            disabledReason: task.roomCount > 0 ? t('task.hasRooms') : undefined,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
