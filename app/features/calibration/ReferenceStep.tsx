import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { Calibration } from '@/types/calibration';
import type { CalibrationAssessment } from '@/types/detector';
import type { RunParameters } from '@/types/parameters';

import { BaseMarker } from './BaseMarker';
import { captureCalibration } from './captureCalibration';
import { DEFAULT_DIRECTION_END } from './DirectionStep';
import { QualityMeter } from './QualityMeter';
import { StepLayout, type StepProps } from './StepLayout';

interface ReferenceStepProps extends StepProps {
  params: RunParameters;
  assessment: CalibrationAssessment;
  hasMesh: boolean;
  /** A rejection is shown in the step, which can then be repeated. */
  onCaptured(calibration: Calibration): Promise<void>;
}

export function ReferenceStep(props: ReferenceStepProps): ReactElement {
  const { params, assessment, hasMesh, onCaptured, ...stepProps } = props;
  const { t } = useTranslation('calibration');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<'notTracked' | { error: unknown } | null>(null);

  async function captureReference(): Promise<void> {
    setIsSaving(true);
    setFailure(null);
    try {
      const calibration = await dispatch(captureCalibration({ quality: assessment.quality, hasMesh }));
      if (calibration) await onCaptured(calibration);
      else setFailure('notTracked');
    } catch (error) {
      setFailure({ error });
    }
    setIsSaving(false);
  }

  function getProblem(): string | null {
    if (failure === 'notTracked') return t('baseNotTracked');
    return failure && t('reference.failed', { cause: getErrorMessage(failure.error).message });
  }

  return (
    <>
      <CameraOverlay>
        {(viewport) => (
          <BaseMarker viewport={viewport} params={params} directionEnd={DEFAULT_DIRECTION_END} />
        )}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('reference.title')}
        hint={t('reference.hint')}
        problem={getProblem()}
        action={{
          label: t('reference.capture'),
          icon: 'camera',
          isLoading: isSaving,
          onPress: captureReference,
        }}
      >
        <QualityMeter {...assessment} />
      </StepLayout>
    </>
  );
}
