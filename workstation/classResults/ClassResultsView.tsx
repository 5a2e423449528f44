import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/app/components/EmptyState';
import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { spacing } from '@/app/theme/tokens';

import { QueryFallback } from '../shell/QueryFallback';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { serverApi } from '../store/serverApi';
import { settingsChanged } from '../store/settingsSlice';
import { TaskResults } from './TaskResults';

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
      <ListGroup>
        <SelectRow
          icon="school-outline"
          label={t('results.task')}
          options={tasks.map(({ id, title, schoolClass }) => ({
            value: id,
            label: `${schoolClass.name} · ${title}`,
          }))}
          value={task.id}
          onChange={(value) => dispatch(settingsChanged({ taskId: value }))}
        />
      </ListGroup>
      <TaskResults task={task} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.xl, gap: spacing.lg } });
