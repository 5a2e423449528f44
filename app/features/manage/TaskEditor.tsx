import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { Screen } from '@/app/components/Screen';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { useSubmission } from '@/app/features/rooms/useSubmission';
import type { TaskDetail, TaskFields } from '@/types/room';

import { TaskOptionFields, TaskTitleField } from './TaskFormFields';
import { useTaskForm } from './useTaskForm';

interface TaskEditorProps {
  title: string;
  initialFields?: TaskFields;
  isSaving: boolean;
  /** The editor shows the error when this rejects. */
  onSave(fields: TaskFields): Promise<TaskDetail>;
  onSaved(task: TaskDetail): void;
}

export function TaskEditor({
  title,
  initialFields,
  isSaving,
  onSave,
  onSaved,
}: TaskEditorProps): ReactElement {
  const { t } = useTranslation();
  const taskForm = useTaskForm(initialFields);
  const markSaved = useDiscardGuard(taskForm.isDirty);
  const { attemptSave, failure } = useSubmission();

  async function saveTask(): Promise<void> {
    const fields = await taskForm.readFields();
    if (!fields) return;
    const task = await onSave(fields);
    markSaved();
    onSaved(task);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {failure && <Banner tone="danger" {...failure} />}
          <Button label={t('actions.save')} isLoading={isSaving} onPress={() => attemptSave(saveTask)} />
        </>
      }
    >
      <Card>
        <TaskTitleField taskForm={taskForm} />
      </Card>
      <TaskOptionFields taskForm={taskForm} />
    </Screen>
  );
}
