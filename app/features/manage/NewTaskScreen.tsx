import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { manageApi } from './manageApi';
import { TaskEditor } from './TaskEditor';

export function NewTaskScreen(): ReactElement {
  const { t } = useTranslation('manage');
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const [createTask, { isLoading }] = manageApi.useCreateTaskMutation();
  return (
    <TaskEditor
      title={t('task.new')}
      isSaving={isLoading}
      onSave={(fields) => createTask({ ...fields, classId }).unwrap()}
      onSaved={({ id }) => router.replace(`/manage/tasks/${id}`)}
    />
  );
}
