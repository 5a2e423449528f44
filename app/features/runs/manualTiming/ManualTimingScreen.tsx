import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/EmptyState';
import { Screen } from '@/app/components/Screen';
import { solveTube } from '@/utils/geometry/tube';

import { RunLoader, type LoadedRun } from '../RunLoader';
import { canTimeManually } from './canTimeManually';
import { ManualTimingForm } from './ManualTimingForm';

export function ManualTimingScreen(): ReactElement {
  const { t } = useTranslation('runs');

  function renderForm(loadedRun: LoadedRun): ReactElement {
    const { run, track } = loadedRun;
    const tube = run.scaleMarks && solveTube(run.scaleMarks, run);
    return tube && canTimeManually(run, track) ? (
      <ManualTimingForm {...loadedRun} tube={tube} />
    ) : (
      <Screen title={t('manual.title')}>
        <EmptyState icon="videocam-off-outline" title={t('manual.unavailable')} />
      </Screen>
    );
  }

  return <RunLoader title={t('manual.title')}>{renderForm}</RunLoader>;
}
