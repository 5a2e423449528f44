import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQualityText } from '@/app/features/calibration/QualityMeter';
import { type CalibratedBase, type RunSetup, selectBench } from '@/app/features/setup/benchSlice';
import { confirmSetup } from '@/app/features/setup/lastConditions';
import { getRunStepHref } from '@/app/features/setup/runRoutes';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { CapturePanel, type CaptureProblem, PanelLink } from './CapturePanel';
import type { ShutterButtonProps } from './ShutterButton';
import { DropCounter } from './SpeedCard';
import { TemperatureSheet } from './TemperatureSheet';
import { TrackingLayers } from './TrackingLayers';
import { useBaseProblem } from './useBaseProblem';
import { useCaptureObservers } from './useCaptureObservers';
import { useCaptureStatus, useDropTracker } from './useDropTracker';
import { useRunRecording } from './useRunRecording';

interface CaptureViewProps {
  setup: RunSetup;
  base: CalibratedBase;
}

export function CaptureView({ setup, base }: CaptureViewProps): ReactElement {
  const { conditions, roomId } = setup;
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const { isTemperatureConfirmed } = useAppSelector(selectBench);
  const [isAskingTemperature, setIsAskingTemperature] = useState(!isTemperatureConfirmed);
  const tracker = useDropTracker(conditions, base.scaleMarks);
  const status = useCaptureStatus(tracker);
  const { recorder, state, record } = useRunRecording(tracker);
  const { quality, problem: baseProblem } = useBaseProblem(base, conditions);
  const qualityText = useQualityText(quality);
  useCaptureObservers(recorder);

  useEffect(() => {
    if (status === 'done') void notificationAsync(NotificationFeedbackType.Success);
  }, [status]);

  const isIdle = state.kind === 'ready' || state.kind === 'storageFull' || state.kind === 'armFailed';

  function getProblem(): CaptureProblem | null {
    if (isIdle && baseProblem) return baseProblem;
    if (state.kind === 'ready' || state.kind === 'recording' || state.kind === 'saving') return null;
    return {
      title: t(`problems.${state.kind}.title`),
      message: t(`problems.${state.kind}.message`),
      action:
        state.kind === 'saveFailed' ? { label: t('common:actions.retry'), onPress: state.retry } : undefined,
    };
  }

  function getShutter(): ShutterButtonProps {
    if (isIdle || state.kind === 'saveFailed') {
      return {
        variant: 'start',
        label: t('arm'),
        disabled: !isIdle || baseProblem !== null,
        onPress: () => (isTemperatureConfirmed ? void record(setup, base) : setIsAskingTemperature(true)),
      };
    }
    if (status === 'idle') return { variant: 'busy', label: t('arming') };
    if (status === 'done') return { variant: 'busy', label: t('saving') };
    return { variant: 'stop', label: t('stop'), onPress: () => tracker.stop() };
  }

  return (
    <>
      <TrackingLayers tracker={tracker} />
      <CapturePanel
        conditions={conditions}
        hint={t(`hints.${status}`)}
        problem={getProblem()}
        shutter={getShutter()}
        onEditConditions={isIdle ? () => router.replace(getRunStepHref('/setup', roomId)) : undefined}
        trailing={
          isIdle ? (
            <PanelLink
              label={t('calibrate')}
              caption={t('quality', { quality: qualityText })}
              onPress={() => router.replace(getRunStepHref('/calibrate', roomId))}
            />
          ) : (
            <DropCounter subscribe={tracker.subscribeToUpdates} />
          )
        }
      />
      {isAskingTemperature && (
        <TemperatureSheet
          conditions={conditions}
          onClose={() => setIsAskingTemperature(false)}
          onConfirm={(confirmedConditions) => {
            void dispatch(confirmSetup({ conditions: confirmedConditions, roomId }));
            setIsAskingTemperature(false);
          }}
        />
      )}
    </>
  );
}
