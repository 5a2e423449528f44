import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { RunRow } from '@/app/components/runs/RunRow';
import { useRuns } from '@/app/features/library/hooks';

import { LoadState } from '../LoadState';
import { useRoomMessages } from '../roomHooks';
import { RunResults } from '../RunResults';

export function RoomRuns({ roomId, view }: { roomId: string; view: 'runs' | 'results' }): ReactElement {
  const { t } = useTranslation('rooms');
  const runs = useRuns({ roomId });
  // A snapshot follows a reconnect, and runs may have changed in the meantime.
  useRoomMessages(roomId, (message) => {
    if (message.type === 'room:state' && message.isSnapshot) runs.refetch();
  });

  if (!runs.data) return <LoadState {...runs} />;
  if (runs.data.length === 0) {
    return (
      <EmptyState icon="analytics-outline" title={t('runs.empty.title')} message={t('runs.empty.message')} />
    );
  }
  if (view === 'results') return <RunResults runs={runs.data} scope={{ roomId }} />;
  return (
    <PagedListGroup
      items={runs.data}
      renderRow={(run) => (
        <RunRow key={run.id} run={run} showOwner onPress={() => router.push(`/runs/${run.id}`)} />
      )}
    />
  );
}
