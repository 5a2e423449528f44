import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/app/components/ListRow';
import { useFormat } from '@/app/i18n/useFormat';
import type { Simulation } from '@/types/parameters';

export function SimulationRow({ simulation }: { simulation: Simulation }): ReactElement {
  const format = useFormat();
  const { id, params, createdAt, resultSummary } = simulation;
  return (
    <ListRow
      icon="flask-outline"
      title={format.runTitle(simulation)}
      subtitle={[
        format.ball(params),
        format.speed(resultSummary.vTerminal),
        format.relativeDate(createdAt),
      ].join(' · ')}
      onPress={() => router.push({ pathname: '/simulation', params: { simulationId: id } })}
    />
  );
}
