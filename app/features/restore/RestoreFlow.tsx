import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraGate } from '@/app/components/camera/CameraGate';
import { useCameraState } from '@/app/components/camera/CameraProvider';
import { CameraViewport } from '@/app/components/camera/CameraViewport';
import { navigateBack } from '@/app/components/ScreenHeader';
import { BaseStep } from '@/app/features/calibration/BaseStep';
import { CameraChip } from '@/app/features/calibration/CameraChip';
import { DirectionStep } from '@/app/features/calibration/DirectionStep';
import { type ScaleEvidence, ScaleStep } from '@/app/features/calibration/ScaleStep';
import { ScanStep } from '@/app/features/calibration/ScanStep';
import { StepLayout, type StepProps } from '@/app/features/calibration/StepLayout';
import { baseRestored, selectBench, setupRepeated } from '@/app/features/setup/benchSlice';
import { getRunStepHref, getWatchHref } from '@/app/features/setup/runRoutes';
import { selectIsOnline } from '@/app/features/sync/syncSlice';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { RoomDetail, SharedAnchor } from '@/types/room';

import { MatchStep } from './MatchStep';
import { RestoreOffline } from './RestoreOffline';
import { RestoreResult } from './RestoreResult';
import { reportRestore, type RestoreAttempt } from './restoreThunks';
import { SavedImage } from './SavedImage';

type Step =
  | { name: 'scan' | 'base' | 'match' }
  | { name: 'result' | 'manualBase' | 'manualDirection' | 'manualReport' | 'scale'; attempt: RestoreAttempt };

/** Aligning by hand takes the place of the automatic match. */
const STEP_INDEXES: Record<Step['name'], number> = {
  scan: 0,
  base: 1,
  match: 2,
  result: 2,
  manualBase: 1,
  manualDirection: 2,
  manualReport: 2,
  scale: 3,
};

/** Aligns this phone to `anchor`. The base becomes usable only at the end, after its own scale is set. */
export function RestoreFlow({ room, anchor }: { room: RoomDetail; anchor: SharedAnchor }): ReactElement {
  const { t } = useTranslation(['restore', 'calibration', 'common']);
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const currentSetup = useAppSelector(selectBench).setup;
  const isOnline = useAppSelector(selectIsOnline);
  const [anchorId] = useState(randomUUID);
  const [step, setStep] = useState<Step>({ name: 'scan' });
  const [wasAnchorLost, setWasAnchorLost] = useState(false);
  const isPlaced = useCameraState().anchorId === anchorId;

  if (!isPlaced && step.name !== 'scan' && step.name !== 'base' && step.name !== 'manualBase') {
    setStep({ name: 'base' });
    setWasAnchorLost(true);
  }

  const roomId = room.id;
  const calibrationId = anchor.calibration.id;
  const setup = currentSetup?.roomId === roomId ? currentSetup : { conditions: anchor.conditions, roomId };
  const placementProps = {
    anchorId,
    params: setup.conditions.params,
    leading: <SavedImage anchor={anchor} isInset />,
  };
  const getStepProps = (previousStep: Step): StepProps => ({
    progress: { index: STEP_INDEXES[step.name], count: STEP_INDEXES.scale + 1 },
    onBack: () => setStep(previousStep),
  });

  function reportManualAlignment(attempt: RestoreAttempt): void {
    const reportStep: Step = { name: 'manualReport', attempt };
    const advanceTo = (name: 'scale' | 'manualDirection'): void =>
      setStep((current) => (current === reportStep ? { name, attempt } : current));
    setStep(reportStep);
    dispatch(reportRestore({ roomId, calibrationId, attempt, isRecalibrated: true })).then(
      () => advanceTo('scale'),
      (error: unknown) => {
        showErrorToast(error);
        advanceTo('manualDirection');
      },
    );
  }

  function openCapture(scale: ScaleEvidence): void {
    const base = { ...scale, anchorId, calibrationId, roomId };
    dispatch(baseRestored({ base, setup: room.recordingBlock === 'observer' ? null : setup }));
    router.replace(getRunStepHref('/capture', roomId));
  }

  function openCalibration(): void {
    dispatch(setupRepeated(setup));
    router.replace(getRunStepHref('/calibrate', roomId));
  }

  function renderCameraStep(): ReactElement | undefined {
    switch (step.name) {
      case 'scan':
        return (
          <ScanStep
            {...getStepProps(step)}
            meshToggle={null}
            leading={placementProps.leading}
            onBack={navigateBack}
            onNext={() => setStep({ name: 'base' })}
          >
            <CameraChip
              icon="eye-outline"
              label={t('watch')}
              onPress={() => router.replace(getWatchHref(roomId))}
            />
          </ScanStep>
        );
      case 'base':
        return (
          <BaseStep
            {...getStepProps({ name: 'scan' })}
            {...placementProps}
            problem={wasAnchorLost && !isPlaced ? t('calibration:base.lost') : null}
            nextAction={{ label: t('check'), onPress: () => setStep({ name: 'match' }) }}
          />
        );
      case 'match':
        return (
          <MatchStep
            {...getStepProps({ name: 'base' })}
            roomId={roomId}
            anchor={anchor}
            onMatched={(attempt) => setStep({ name: 'result', attempt })}
          />
        );
      // Once the anchor can have moved, Back leads to a new match: the earlier result no longer describes it.
      case 'manualBase':
        return (
          <BaseStep
            {...getStepProps({ name: 'base' })}
            {...placementProps}
            nextAction={{
              label: t('common:actions.next'),
              onPress: () => setStep({ ...step, name: 'manualDirection' }),
            }}
          />
        );
      case 'manualDirection':
        return (
          <DirectionStep
            {...getStepProps({ ...step, name: 'manualBase' })}
            {...placementProps}
            hint={t('manual.hint')}
            onNext={() => reportManualAlignment(step.attempt)}
          />
        );
      case 'manualReport':
        return (
          <StepLayout
            {...getStepProps({ ...step, name: 'manualDirection' })}
            title={t('savingAlignment')}
            hint={t('matching.hint')}
            action={{ label: t('common:actions.next'), isLoading: true, onPress: () => undefined }}
          />
        );
      case 'scale':
        return (
          <ScaleStep {...getStepProps({ name: 'base' })} conditions={setup.conditions} onNext={openCapture} />
        );
    }
  }

  if (step.name === 'scan' && !isOnline) return <RestoreOffline room={room} conditions={setup.conditions} />;
  if (step.name === 'result') {
    return (
      <RestoreResult
        room={room}
        anchor={anchor}
        attempt={step.attempt}
        onRetry={() => setStep({ name: 'base' })}
        onRecalibrate={() => setStep({ ...step, name: 'manualBase' })}
        onNewAnchor={openCalibration}
        onContinue={() => setStep({ ...step, name: 'scale' })}
      />
    );
  }
  return (
    <CameraGate
      alternative={{ label: t('options.watch'), onPress: () => router.replace(getWatchHref(roomId)) }}
    >
      <CameraViewport>{renderCameraStep()}</CameraViewport>
    </CameraGate>
  );
}
