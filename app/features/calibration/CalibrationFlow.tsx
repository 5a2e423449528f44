import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraState } from '@/app/components/camera/CameraProvider';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import type { Conditions } from '@/types/parameters';
import { assessCalibration } from '@/utils/vision/calibrationQuality';

import { BaseStep } from './BaseStep';
import { DirectionStep } from './DirectionStep';
import { LiveQualityMeter } from './QualityMeter';
import { ReferenceStep } from './ReferenceStep';
import { type ScaleEvidence, ScaleStep } from './ScaleStep';
import { ScanStep } from './ScanStep';
import { useMeshToggle } from './useMeshToggle';

const STEP_NAMES = ['scan', 'base', 'direction', 'scale', 'reference'] as const;

type Step = { name: 'scan' | 'base' | 'direction' | 'scale' } | { name: 'reference'; scale: ScaleEvidence };

interface CalibrationFlowProps {
  conditions: Conditions;
  /** Back from the first step. */
  onExit(): void;
  onCalibrated(base: Omit<CalibratedBase, 'roomId'>): Promise<void>;
}

export function CalibrationFlow({ conditions, onExit, onCalibrated }: CalibrationFlowProps): ReactElement {
  const { t } = useTranslation(['calibration', 'common']);
  const [anchorId] = useState(randomUUID);
  const [step, setStep] = useState<Step>({ name: 'scan' });
  const [wasAnchorLost, setWasAnchorLost] = useState(false);
  const isPlaced = useCameraState().anchorId === anchorId;
  const meshToggle = useMeshToggle();

  if (!isPlaced && step.name !== 'scan' && step.name !== 'base') {
    setStep({ name: 'base' });
    setWasAnchorLost(true);
  }

  const { params } = conditions;
  const progress = { index: STEP_NAMES.indexOf(step.name), count: STEP_NAMES.length };
  const meter = <LiveQualityMeter conditions={conditions} />;

  switch (step.name) {
    case 'scan':
      return (
        <ScanStep
          progress={progress}
          meshToggle={meshToggle}
          onBack={onExit}
          onNext={() => setStep({ name: 'base' })}
        >
          {meter}
        </ScanStep>
      );
    case 'base':
      return (
        <BaseStep
          progress={progress}
          anchorId={anchorId}
          params={params}
          problem={wasAnchorLost && !isPlaced ? t('base.lost') : null}
          onBack={() => setStep({ name: 'scan' })}
          nextAction={{ label: t('common:actions.next'), onPress: () => setStep({ name: 'direction' }) }}
        >
          {meter}
        </BaseStep>
      );
    case 'direction':
      return (
        <DirectionStep
          progress={progress}
          anchorId={anchorId}
          params={params}
          hint={t('direction.hint')}
          onBack={() => setStep({ name: 'base' })}
          onNext={() => setStep({ name: 'scale' })}
        >
          {meter}
        </DirectionStep>
      );
    case 'scale':
      return (
        <ScaleStep
          progress={progress}
          conditions={conditions}
          onBack={() => setStep({ name: 'direction' })}
          onNext={(scale) => setStep({ name: 'reference', scale })}
        />
      );
    case 'reference':
      return (
        <ReferenceStep
          progress={progress}
          params={params}
          assessment={assessCalibration({ ...step.scale, conditions })}
          hasMesh={meshToggle?.isOn === true}
          onBack={() => setStep({ name: 'scale' })}
          onCaptured={({ id }) => onCalibrated({ ...step.scale, anchorId, calibrationId: id })}
        />
      );
  }
}
