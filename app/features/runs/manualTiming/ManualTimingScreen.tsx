import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { solveTube } from '@/utils/geometry/tube';

import { RunLoader, type LoadedRun } from '../RunLoader';
import { UnavailableScreen, type UnavailableReason } from '../UnavailableScreen';
import { useEditRestriction } from '../useEditRestriction';
import { canTimeManually } from './canTimeManually';
import { ManualTimingForm } from './ManualTimingForm';

export function ManualTimingScreen(): ReactElement {
  const { t } = useTranslation('runs');
  return <RunLoader title={t('manual.title')}>{(loadedRun) => <ManualTiming {...loadedRun} />}</RunLoader>;
}

function ManualTiming(loadedRun: LoadedRun): ReactElement {
  const { run, track } = loadedRun;
  const { t } = useTranslation('runs');
  const restriction = useEditRestriction(run);
  const tube = run.scaleMarks && solveTube(run.scaleMarks, run);
  if (restriction === null && tube && canTimeManually(run, track))
    return <ManualTimingForm {...loadedRun} tube={tube} />;

  const missingVideo: UnavailableReason = {
    icon: 'videocam-off-outline',
    title: t('manual.unavailable'),
    message: t('manual.unavailableMessage'),
  };
  return <UnavailableScreen title={t('manual.title')} runId={run.id} reason={restriction ?? missingVideo} />;
}
