import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/app/components/Button';
import { useConfirm } from '@/app/components/ConfirmProvider';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { IconButton } from '@/app/components/IconButton';
import { SkeletonList } from '@/app/components/Skeleton';
import { Stack } from '@/app/components/Stack';
import { useSimulations } from '@/app/features/library/hooks';
import { deleteSimulation } from '@/app/features/library/presetThunks';
import { useFormat } from '@/app/i18n/useFormat';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAction } from '@/app/store/useAction';
import { spacing } from '@/app/theme/tokens';
import type { Simulation } from '@/types/parameters';

import { ArchiveList } from './ArchiveList';
import { SimulationRow } from './SimulationRow';

export function SimulationArchive({ sectionControl }: { sectionControl: ReactElement }): ReactElement {
  const { t } = useTranslation(['archive', 'common', 'home']);
  const confirm = useConfirm();
  const format = useFormat();
  const getErrorMessage = useErrorMessage();
  const { runThunk } = useAction();
  const { data: simulations, error, refetch } = useSimulations();

  async function confirmDeletion(simulation: Simulation): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteSimulation.title'),
      message: t('deleteSimulation.message', { name: format.runTitle(simulation) }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runThunk(deleteSimulation(simulation.id));
  }

  function renderEmptyState(): ReactElement {
    if (error) return <ErrorState {...getErrorMessage(error)} onRetry={refetch} />;
    if (!simulations) return <SkeletonList rowCount={3} />;
    return (
      <EmptyState
        icon="flask-outline"
        title={t('emptySimulations.title')}
        message={t('emptySimulations.message')}
      >
        <Button label={t('home:actions.newSimulation')} onPress={() => router.push('/simulation')} />
      </EmptyState>
    );
  }

  return (
    <ArchiveList
      items={simulations ?? []}
      header={sectionControl}
      ListEmptyComponent={renderEmptyState()}
      renderRow={(simulation) => (
        <Stack direction="row" gap="none" style={styles.row}>
          <Stack flex>
            <SimulationRow simulation={simulation} hasChevron={false} />
          </Stack>
          <IconButton
            icon="trash-outline"
            label={t('deleteSimulation.label', { name: format.runTitle(simulation) })}
            onPress={() => confirmDeletion(simulation)}
          />
        </Stack>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingRight: spacing.xs } });
