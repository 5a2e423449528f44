import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ErrorState } from '@/app/components/ErrorState';
import { Screen } from '@/app/components/Screen';
import { SkeletonList } from '@/app/components/Skeleton';
import { usePresets, useSimulations } from '@/app/features/library/hooks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppStore } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';

import { getPresetConditions } from './parameterControls';
import { SimulationEditor } from './SimulationEditor';
import { selectConditions } from './simulationSlice';

/** Opens the saved simulation or the preset that the link names, or else a new simulation. */
export function SimulationScreen(): ReactElement {
  const { t } = useTranslation('simulation');
  const { simulationId, presetId } = useLocalSearchParams<{ simulationId?: string; presetId?: string }>();
  const getErrorMessage = useErrorMessage();
  const store = useAppStore();
  const simulations = useSimulations();
  const presets = usePresets();
  const [openedLink, setOpenedLink] = useState<{ id: string; conditions: Conditions } | null>(null);
  const linkedId = simulationId ?? presetId;

  function findLinkedConditions(): Conditions | undefined {
    const simulation = simulations.data?.find(({ id }) => id === simulationId);
    if (simulation) return { params: simulation.params, liquid: simulation.liquid };
    const preset = presets.data?.find(({ id }) => id === presetId);
    return preset && getPresetConditions(preset, selectConditions(store.getState()).params);
  }

  if (linkedId === undefined) return <SimulationEditor />;
  // Kept in state, so that the editor stays open when its preset is renamed or deleted.
  if (openedLink?.id === linkedId) {
    return <SimulationEditor key={linkedId} initialConditions={openedLink.conditions} />;
  }
  const conditions = findLinkedConditions();
  if (conditions) setOpenedLink({ id: linkedId, conditions });

  const { isLoading, error, refetch } = simulationId ? simulations : presets;
  return (
    <Screen title={t('title')} headerActions={<Badge tone="warning" label={t('trendOnly')} />}>
      {isLoading && <SkeletonList rowCount={5} />}
      {error && <ErrorState {...getErrorMessage(error)} onRetry={refetch} />}
      {!isLoading && !error && (
        <EmptyState title={t('missing.title')} message={t('missing.message')}>
          <Button label={t('missing.action')} onPress={() => router.replace('/simulation')} />
        </EmptyState>
      )}
    </Screen>
  );
}
