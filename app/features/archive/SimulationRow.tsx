import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/app/components/ListRow';
import { IconTile } from '@/app/features/rooms/IconTile';
import { useFormat } from '@/app/i18n/useFormat';
import type { Simulation } from '@/types/parameters';
import { joinDetails } from '@/utils/formats/joinDetails';

interface SimulationRowProps {
  simulation: Simulation;
  /** False beside a further control. */
  hasChevron?: boolean;
}

export function SimulationRow({ simulation, hasChevron = true }: SimulationRowProps): ReactElement {
  const format = useFormat();
  const { id, params, createdAt, resultSummary } = simulation;
  return (
    <ListRow
      leading={<IconTile icon="flask-outline" />}
      trailing={hasChevron ? undefined : null}
      title={format.runTitle(simulation)}
      subtitle={joinDetails([
        format.ball(params),
        format.speed(resultSummary.vTerminal),
        format.relativeDate(createdAt),
      ])}
      onPress={() => router.push({ pathname: '/simulation', params: { simulationId: id } })}
    />
  );
}
