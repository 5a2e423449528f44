import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { SkeletonCards } from '@/app/components/Skeleton';
import { useSimulations } from '@/app/features/library/hooks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import type { Conditions } from '@/types/parameters';

import { SimulationEditor } from './SimulationEditor';

/** Opens the saved simulation that the link names, or else a new one. */
export function SimulationScreen(): ReactElement {
  const { t } = useTranslation('simulation');
  const { simulationId } = useLocalSearchParams<{ simulationId?: string }>();
  const getErrorMessage = useErrorMessage();
  const { data: simulations, isLoading, error, refetch } = useSimulations();
  const [openedLink, setOpenedLink] = useState<{ id: string; conditions: Conditions } | null>(null);

  if (simulationId === undefined) return <SimulationEditor />;
  // Kept in state, so that the editor stays open when another device deletes the simulation.
  if (openedLink?.id === simulationId) {
    return <SimulationEditor key={simulationId} initialConditions={openedLink.conditions} />;
  }
  const simulation = simulations?.find(({ id }) => id === simulationId);
  if (simulation) {
    setOpenedLink({ id: simulationId, conditions: { params: simulation.params, liquid: simulation.liquid } });
  }

  return (
    <Screen title={t('title')} headerActions={<Badge tone="warning" label={t('trendOnly')} />}>
      {isLoading && <SkeletonCards heights={[320, 360]} />}
      {error && <ErrorState {...getErrorMessage(error)} onRetry={refetch} />}
      {!isLoading && !error && (
        <EmptyState title={t('missing.title')} message={t('missing.message')}>
          <Button label={t('missing.action')} onPress={() => router.replace('/simulation')} />
        </EmptyState>
      )}
    </Screen>
  );
}
