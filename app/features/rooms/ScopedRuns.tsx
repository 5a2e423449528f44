import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { RunRow } from '@/app/components/runs/RunRow';
import { SeriesResults } from '@/app/components/series/SeriesResults';
import { useRuns } from '@/app/features/library/hooks';
import type { RunScope } from '@/app/services/api/runRequests';

import { LoadState } from './LoadState';
import { useRoomMessages } from './roomHooks';

/** The runs of a room or a task, as a list or as their pooled result. */
export function ScopedRuns({ scope, view }: { scope: RunScope; view: 'runs' | 'results' }): ReactElement {
  const { t } = useTranslation('rooms', { keyPrefix: 'runs' });
  const runs = useRuns(scope);
  const roomId = 'roomId' in scope ? scope.roomId : null;
  // A snapshot follows a reconnect, during which `run:changed` events may have been missed.
  useRoomMessages(roomId, (message) => {
    if (message.type === 'room:state' && message.isSnapshot) runs.refetch();
  });

  if (!runs.data) return <LoadState {...runs} />;
  if (runs.data.length === 0) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('empty.title')}
        message={t(roomId ? 'empty.inRoom' : 'empty.inTask')}
      />
    );
  }
  if (view === 'runs') {
    return (
      <PagedListGroup
        items={runs.data}
        renderRow={(run) => (
          <RunRow key={run.id} run={run} showOwner onPress={() => router.push(`/runs/${run.id}`)} />
        )}
      />
    );
  }
  return (
    <>
      <SeriesResults runs={runs.data} />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('export')}
        onPress={() => router.push({ pathname: '/series', params: scope })}
      />
    </>
  );
}
