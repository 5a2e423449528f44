import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { LoadState, UnavailableState } from '@/app/features/rooms/LoadState';
import { toLoadable } from '@/app/features/rooms/toLoadable';

import { manageApi } from './manageApi';
import { TaskEditor } from './TaskEditor';

export function EditTaskScreen(): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { taskId } = useLocalSearchParams<{ taskId: string }>();
  const task = toLoadable(manageApi.useGetTaskQuery({ taskId }));
  const [updateTask, { isLoading }] = manageApi.useUpdateTaskMutation();
  if (!task.data?.canManage) {
    return (
      <Screen title={t('task.edit')}>
        {task.data ? (
          <UnavailableState
            icon="lock-closed-outline"
            title={t('common:states.needsPermission')}
            message={t('task.adminOnly')}
          />
        ) : (
          <LoadState {...task} cardHeights={[104, 170]} />
        )}
      </Screen>
    );
  }
  return (
    <TaskEditor
      title={t('task.edit')}
      initialFields={task.data}
      isSaving={isLoading}
      onSave={(fields) => updateTask({ ...fields, taskId }).unwrap()}
      onSaved={navigateBack}
    />
  );
}
