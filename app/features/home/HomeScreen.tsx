import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { ListGroup } from '@/app/components/ListGroup';
import { RunRow } from '@/app/components/runs/RunRow';
import { Screen } from '@/app/components/Screen';
import { SectionHeader } from '@/app/components/SectionHeader';
import { SkeletonList } from '@/app/components/Skeleton';
import { selectUserId } from '@/app/features/account/accountSlice';
import { SessionExpiredBanner } from '@/app/features/account/SessionExpiredBanner';
import { SimulationRow } from '@/app/features/archive/SimulationRow';
import { useSimulations } from '@/app/features/library/hooks';
import { storageQueries } from '@/app/features/library/storageQueries';
import { HomeRoomsSection, useHasOpenRooms } from '@/app/features/rooms/HomeRoomsSection';
import { PendingUploadsButton } from '@/app/features/sync/PendingUploadsButton';
import { usePullToRefresh } from '@/app/features/sync/usePullToRefresh';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppSelector } from '@/app/store/hooks';

import { HomeActions } from './HomeActions';
import { RepeatDropCard } from './RepeatDropCard';

const RECENT_RUN_COUNT = 5;
const RECENT_SIMULATION_COUNT = 3;

function HomeContent(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const getErrorMessage = useErrorMessage();
  const ownerId = useAppSelector(selectUserId);
  const runsQuery = storageQueries.useFindRunsQuery({ filter: { ownerId }, limit: RECENT_RUN_COUNT });
  const simulationsQuery = useSimulations();
  const hasOpenRooms = useHasOpenRooms();
  const runs = runsQuery.currentData;
  const simulations = simulationsQuery.data;
  const error = runsQuery.error ?? simulationsQuery.error;

  function refetchAll(): void {
    void runsQuery.refetch();
    simulationsQuery.refetch();
  }

  if (!runs || !simulations) {
    return (
      <>
        <HomeActions />
        {error ? (
          <ErrorState {...getErrorMessage(error)} onRetry={refetchAll} />
        ) : (
          <SkeletonList rowCount={3} />
        )}
      </>
    );
  }

  const isEmpty = runs.length === 0 && simulations.length === 0;
  if (isEmpty && !hasOpenRooms) {
    return (
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <HomeActions />
      </EmptyState>
    );
  }

  const createArchiveAction = (section: string): { label: string; onPress(): void } => ({
    label: t('common:actions.seeAll'),
    onPress: () => router.navigate({ pathname: '/archive', params: { section } }),
  });
  return (
    <>
      <HomeActions />
      <RepeatDropCard />
      <HomeRoomsSection />
      {isEmpty && <EmptyState icon="flask-outline" title={t('empty.title')} message={t('empty.message')} />}
      {runs.length > 0 && (
        <>
          <SectionHeader title={t('recentRuns')} action={createArchiveAction('runs')} />
          <ListGroup>
            {runs.map((run) => (
              <RunRow key={run.id} run={run} onPress={() => router.push(`/runs/${run.id}`)} />
            ))}
          </ListGroup>
        </>
      )}
      {simulations.length > 0 && (
        <>
          <SectionHeader title={t('recentSimulations')} action={createArchiveAction('simulations')} />
          <ListGroup>
            {simulations.slice(0, RECENT_SIMULATION_COUNT).map((simulation) => (
              <SimulationRow key={simulation.id} simulation={simulation} />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t('tabs.home')} headerActions={<PendingUploadsButton />} {...usePullToRefresh()}>
      <SessionExpiredBanner />
      <HomeContent />
    </Screen>
  );
}
