import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQualityText } from '@/app/features/calibration/useQualityText';
import { type CalibratedBase, type RunSetup, selectBench } from '@/app/features/setup/benchSlice';
import { confirmSetup } from '@/app/features/setup/lastConditions';
import { getRunStepHref } from '@/app/features/setup/runRoutes';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';
import { WorkstationPill } from '@/app/features/streaming/WorkstationPill';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';

import { CapturePanel, type CaptureProblem, PanelLink } from './CapturePanel';
import { DropCounter } from './DropCounter';
import type { ShutterButtonProps } from './ShutterButton';
import { TemperatureSheet } from './TemperatureSheet';
import { TrackingLayers } from './TrackingLayers';
import { useBaseProblem } from './useBaseProblem';
import { useCaptureObservers } from './useCaptureObservers';
import { useCaptureStatus, useDropTracker } from './useDropTracker';
import { type RecordingRules, useRunRecording } from './useRunRecording';

/** What a room adds to the capture screen. */
export interface RoomCapture extends RecordingRules {
  /** Blocks Arm. */
  problem: CaptureProblem | null;
  onCalibrate(): void;
  onBusyChange(isBusy: boolean): void;
}

interface CaptureViewProps {
  room?: RoomCapture;
  setup: RunSetup;
  base: CalibratedBase;
}

export function CaptureView({ setup, base, room }: CaptureViewProps): ReactElement {
  const { conditions, roomId } = setup;
  const { t } = useTranslation(['capture', 'common']);
  const dispatch = useAppDispatch();
  const { isTemperatureConfirmed } = useAppSelector(selectBench);
  const [isAskingTemperature, setIsAskingTemperature] = useState(!isTemperatureConfirmed);
  const tracker = useDropTracker(conditions, base.scaleMarks);
  const status = useCaptureStatus(tracker);
  const { recorder, state, recordRun } = useRunRecording(tracker, room);
  const { quality, problem: baseProblem } = useBaseProblem(base, conditions);
  const isBaseLocated = useLocatedBase() !== null;
  const qualityText = useQualityText(quality);
  const getErrorMessage = useErrorMessage();
  const workstationStatus = useCaptureObservers(recorder, {
    roomId,
    conditions,
    calibrationId: base.calibrationId,
    scaleMarks: base.scaleMarks,
    followedRunId: null,
  });

  useEffect(() => {
    if (status === 'done') void notificationAsync(NotificationFeedbackType.Success);
  }, [status]);

  const isIdle = state.kind !== 'recording' && state.kind !== 'saving' && state.kind !== 'saveFailed';
  const armProblem = baseProblem ?? room?.problem ?? null;
  const onBusyChange = room?.onBusyChange;
  useEffect(() => onBusyChange?.(!isIdle), [onBusyChange, isIdle]);

  function getProblem(): CaptureProblem | null {
    if (isIdle && armProblem) return armProblem;
    if (state.kind === 'refused') return getErrorMessage(state.error);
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
        disabled: !isIdle || armProblem !== null,
        onPress: () => (isTemperatureConfirmed ? void recordRun(setup, base) : setIsAskingTemperature(true)),
      };
    }
    if (status === 'idle') return { variant: 'busy', label: t('arming') };
    if (status === 'done') return { variant: 'busy', label: t('saving') };
    return { variant: 'stop', label: t('stop'), onPress: () => tracker.stop() };
  }

  return (
    <>
      <TrackingLayers tracker={tracker}>
        <WorkstationPill status={workstationStatus} />
      </TrackingLayers>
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
              caption={isBaseLocated ? t('quality', { quality: qualityText }) : t('notLocated')}
              onPress={room?.onCalibrate ?? (() => router.replace('/calibrate'))}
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
