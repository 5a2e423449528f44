import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/app/components/ListRow';
import { IconTile } from '@/app/features/rooms/IconTile';
import { useFormat } from '@/app/i18n/useFormat';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { Simulation } from '@/types/parameters';

interface SimulationRowProps {
  simulation: Simulation;
  /** False beside a further control. */
  hasChevron?: boolean;
}

export function SimulationRow({ simulation, hasChevron = true }: SimulationRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const { id, params, createdAt, resultSummary } = simulation;
  return (
    <ListRow
      leading={isLargeText ? undefined : <IconTile icon="flask-outline" />}
      trailing={hasChevron ? undefined : null}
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
