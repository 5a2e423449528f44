import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { spacing } from '@/app/theme/tokens';

import { PillSelect } from '../components/PillSelect';
import { QueryFallback } from '../components/QueryFallback';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { settingsChanged } from '../store/settingsSlice';
import { TaskResults } from './TaskResults';

const TASK_SELECT_WIDTH = 360;

export function ClassResultsView(): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const taskId = useWorkstationSelector((state) => state.settings.taskId ?? state.live.room?.task.id);
  const tasksQuery = serverApi.useListTasksQuery(undefined, { refetchOnMountOrArgChange: true });
  const tasks = tasksQuery.data;
  if (!tasks) return <QueryFallback query={tasksQuery} />;

  const task = tasks.find(({ id }) => id === taskId) ?? tasks.at(0);
  if (!task)
    return (
      <EmptyState
        icon="school-outline"
        title={t('results.noTasksTitle')}
        message={t('results.noTasksMessage')}
      />
    );

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Stack direction="row" gap="xl">
        <Stack flex gap="none">
          <Text role="heading" variant="title" numberOfLines={2}>
            {task.title}
          </Text>
          <Text color="textMuted" numberOfLines={1}>
            {task.schoolClass.name}
          </Text>
        </Stack>
        {tasks.length > 1 && (
          <PillSelect
            maxWidth={TASK_SELECT_WIDTH}
            label={t('results.task')}
            options={tasks.map(({ id, title, schoolClass }) => ({
              value: id,
              label: `${title} · ${schoolClass.name}`,
            }))}
            value={task.id}
            onChange={(value) => dispatch(settingsChanged({ taskId: value }))}
          />
        )}
      </Stack>
      <TaskResults task={task} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.xl, gap: spacing.lg } });
