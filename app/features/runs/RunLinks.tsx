import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { useRunPermissions } from '@/app/features/library/hooks';
import { SubmitToRoomRow } from '@/app/features/rooms/SubmitToRoomRow';
import { SendToWorkstationRow } from '@/app/features/streaming/SendToWorkstationRow';

import type { LoadedRun } from './RunLoader';

/** What can be done next with a run. */
export function RunLinks({ run }: LoadedRun): ReactElement {
  const { t } = useTranslation('runs');
  const { canSubmit } = useRunPermissions(run);
  return (
    <ListGroup>
      {canSubmit && <SubmitToRoomRow run={run} />}
      {run.analysis && (
        <ListRow
          icon="calculator-outline"
          title={t('actions.working')}
          onPress={() => router.push(`/runs/${run.id}/working`)}
        />
      )}
      {run.analysis && (
        <ListRow
          icon="git-compare-outline"
          title={t('actions.compare')}
          onPress={() => router.push(`/runs/${run.id}/reference`)}
        />
      )}
      <SendToWorkstationRow runId={run.id} />
      <ListRow
        icon="sparkles-outline"
        title={t('actions.askAi')}
        onPress={() => router.dismissTo({ pathname: '/ask', params: { runId: run.id } })}
      />
    </ListGroup>
  );
}
