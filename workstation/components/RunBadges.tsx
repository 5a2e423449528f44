import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { RunStateBadge } from '@/app/components/runs/RunStateBadge';
import type { Run } from '@/types/run';

/** A run's state, and what a reviewer should know of its origin. */
export function RunBadges({ run }: { run: Pick<Run, 'state' | 'source' | 'parameterEdits'> }): ReactElement {
  const { t } = useTranslation(['workstation', 'runs']);
  return (
    <>
      <RunStateBadge state={run.state} />
      {run.source !== 'tracked' && <Badge label={t(`runs:result.${run.source}`)} />}
      {run.parameterEdits.length > 0 && <Badge icon="pencil-outline" label={t('details.corrected')} />}
    </>
  );
}
