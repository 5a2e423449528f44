import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { Screen } from '@/app/components/Screen';
import { SelectRow } from '@/app/components/SelectRow';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { manageApi } from '@/app/features/manage/manageApi';
import { TaskOptionFields, TaskTitleField } from '@/app/features/manage/TaskFormFields';
import { useTaskForm } from '@/app/features/manage/useTaskForm';
import type { OrganizationSummary, TaskSummary } from '@/types/room';

import { LoadState } from '../LoadState';
import { NameField } from '../NameField';
import { roomsApi } from '../roomsApi';
import { toLoadable } from '../toLoadable';
import { useSubmission } from '../useSubmission';
import {
  buildRoomCreation,
  createNamesSchema,
  NEW_ENTRY,
  type RoomHierarchy,
  type HierarchyChoices,
  resolveHierarchy,
} from './roomHierarchy';

interface NewRoomFormProps {
  organizations: OrganizationSummary[];
  tasks: TaskSummary[];
}

function NewRoomForm({ organizations, tasks }: NewRoomFormProps): ReactElement {
  const { t } = useTranslation('rooms');
  const [createRoom, { isLoading }] = roomsApi.useCreateRoomMutation();
  const { attemptSave, failure } = useSubmission();
  const [choices, setChoices] = useState<HierarchyChoices>({
    school: tasks.at(0)?.school.id,
    schoolClass: tasks.at(0)?.schoolClass.id,
  });
  const hierarchy = resolveHierarchy(organizations, tasks, choices);
  const isNew = (level: keyof RoomHierarchy): boolean => hierarchy[level].value === NEW_ENTRY;
  const taskForm = useTaskForm();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createNamesSchema(hierarchy)),
    defaultValues: { name: tasks.length === 0 ? t('create.firstName') : '', schoolName: '', className: '' },
  });
  const markSaved = useDiscardGuard(formState.isDirty || taskForm.isDirty);

  async function saveRoom(): Promise<void> {
    const newTask = isNew('task') ? await taskForm.readFields() : null;
    await handleSubmit(async (names) => {
      if (isNew('task') && !newTask) return;
      const room = await createRoom(buildRoomCreation(hierarchy, names, newTask)).unwrap();
      markSaved();
      router.replace(`/rooms/${room.id}`);
    })();
  }

  function renderSelect(level: keyof RoomHierarchy): ReactElement | null {
    const { options, canCreate, value } = hierarchy[level];
    if (options.length === 0 || value === null) return null;
    return (
      <SelectRow
        isFlush
        label={t(`create.${level}.label`)}
        options={canCreate ? [...options, { value: NEW_ENTRY, label: t(`create.${level}.new`) }] : options}
        value={value}
        onChange={(choice) => setChoices({ ...choices, [level]: choice })}
      />
    );
  }

  return (
    <Screen
      title={t('create.title')}
      footer={
        <>
          {failure && <Banner tone="danger" {...failure} />}
          <Button
            label={t('create.submit')}
            disabled={hierarchy.task.value === null}
            isLoading={isLoading}
            onPress={() => attemptSave(saveRoom)}
          />
        </>
      }
    >
      <Card>
        <NameField
          control={control}
          name="name"
          label={t('create.name')}
          placeholder={t('create.namePlaceholder')}
          hint={t('create.nameHint')}
        />
      </Card>
      <Card>
        {renderSelect('school')}
        {isNew('school') && (
          <NameField
            control={control}
            name="schoolName"
            label={t('create.school.name')}
            placeholder={t('create.school.placeholder')}
          />
        )}
        {renderSelect('schoolClass')}
        {isNew('schoolClass') && (
          <NameField
            control={control}
            name="className"
            label={t('create.schoolClass.name')}
            placeholder={t('create.schoolClass.placeholder')}
          />
        )}
        {renderSelect('task')}
        {isNew('task') && <TaskTitleField taskForm={taskForm} />}
      </Card>
      {hierarchy.task.value === null && <Banner tone="warning" message={t('create.noTask')} />}
      {isNew('task') && <TaskOptionFields taskForm={taskForm} />}
    </Screen>
  );
}

export function NewRoomScreen(): ReactElement {
  const { t } = useTranslation('rooms');
  const organizations = toLoadable(manageApi.useListOrganizationsQuery());
  const tasks = toLoadable(manageApi.useListTasksQuery({}));
  if (organizations.data && tasks.data)
    return <NewRoomForm organizations={organizations.data} tasks={tasks.data} />;
  return (
    <Screen title={t('create.title')}>
      <LoadState
        cardHeights={[148, 276]}
        error={organizations.error ?? tasks.error}
        refetch={() => [organizations, tasks].forEach((query) => query.refetch())}
      />
    </Screen>
  );
}
