import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/app/components/ListRow';
import { IconTile } from '@/app/features/rooms/IconTile';
import { useFormat } from '@/app/i18n/useFormat';
import type { TaskDescription } from '@/types/room';
import { joinDetails } from '@/utils/formats/joinDetails';

export function TaskRow({
  task,
  showsClass = false,
}: {
  task: TaskDescription;
  showsClass?: boolean;
}): ReactElement {
  const { t } = useTranslation('manage');
  const format = useFormat();
  const details = [
    showsClass && task.schoolClass.name,
    task.dueDate ? t('task.dueOn', { date: format.date(task.dueDate) }) : t('task.noDueDate'),
    !showsClass && task.conditions && format.runTitle(task.conditions),
  ];
  return (
    <ListRow
      leading={<IconTile icon="clipboard-outline" tone="neutral" />}
      title={task.title}
      subtitle={joinDetails(details)}
      onPress={() => router.push(`/manage/tasks/${task.id}`)}
    />
  );
}
