import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { BenchRoomsSheet } from '@/app/features/manage/BenchRoomsSheet';
import { manageApi } from '@/app/features/manage/manageApi';

/** Offers an admin the rooms for the other benches, while the task has only one. */
export function FirstRoomNotice({ taskId }: { taskId: string }): ReactElement | null {
  const { t } = useTranslation(['rooms', 'manage']);
  const task = manageApi.useGetTaskQuery({ taskId }).currentData;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!task?.canManage) return null;
  return (
    <>
      {task.roomCount === 1 && (
        <Banner
          icon="grid-outline"
          title={t('notices.firstRoom.title')}
          message={t('notices.firstRoom.message')}
          action={{ label: t('manage:benches.title'), onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <BenchRoomsSheet
        task={task}
        isVisible={isSheetVisible}
        onCreated={() => router.push(`/manage/tasks/${taskId}`)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
