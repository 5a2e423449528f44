import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { SeriesResults } from '@/app/components/series/SeriesResults';
import type { RunScope } from '@/app/services/api/runRequests';
import type { Run } from '@/types/run';

/** The pooled result of a room's or a task's runs. */
export function RunResults({ runs, scope }: { runs: Run[]; scope: RunScope }): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <>
      <SeriesResults runs={runs} />
      {runs.length > 0 && (
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('runs.export')}
          onPress={() => router.push({ pathname: '/series', params: scope })}
        />
      )}
    </>
  );
}
