import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCamera } from '@/app/components/camera/CameraProvider';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import { useServices } from '@/app/services/ServicesProvider';
import type { TrackingState } from '@/types/camera';
import type { Conditions } from '@/types/parameters';

import { BaseMarker } from './BaseMarker';
import { freezeFrame, type FrozenFrame } from './freezeFrame';
import { LiveQualityMeter } from './QualityMeter';
import { ScaleEditor } from './ScaleEditor';
import { StepLayout, type StepProps } from './StepLayout';

export type ScaleEvidence = Pick<CalibratedBase, 'scaleMarks' | 'trackingState'>;

type FreezeState =
  | { kind: 'freezing' | 'live' | 'failed' }
  | { kind: 'frozen'; frame: FrozenFrame; trackingState: TrackingState };

interface ScaleStepProps extends StepProps {
  conditions: Conditions;
  onNext(evidence: ScaleEvidence): void;
}

/** Freezes a frame on entry; "Retake" returns to the live image for another. */
export function ScaleStep({ conditions, onNext, ...stepProps }: ScaleStepProps): ReactElement {
  const { t } = useTranslation('calibration');
  const { spatialSession, crashReporter } = useServices();
  const camera = useCamera();
  const [state, setState] = useState<FreezeState>({ kind: 'freezing' });

  const startFreezing = useEffectEvent(() => {
    const { trackingState } = camera.getState();
    void freezeFrame(spatialSession, conditions)
      .catch((error: unknown) => crashReporter.reportError(error))
      .then((frame) => setState(frame ? { kind: 'frozen', frame, trackingState } : { kind: 'failed' }));
  });
  useEffect(() => {
    if (state.kind === 'freezing') startFreezing();
  }, [state.kind]);

  if (state.kind === 'frozen') {
    const { frame, trackingState } = state;
    return (
      <ScaleEditor
        {...stepProps}
        frame={frame}
        trackingState={trackingState}
        conditions={conditions}
        onRetake={() => setState({ kind: 'live' })}
        onNext={(scaleMarks) => onNext({ scaleMarks, trackingState })}
      />
    );
  }
  return (
    <>
      <CameraOverlay>
        {(viewport) => <BaseMarker viewport={viewport} params={conditions.params} />}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('scale.title')}
        hint={t('scale.frameHint')}
        problem={state.kind === 'failed' ? t('baseNotTracked') : null}
        action={{
          label: t('scale.freeze'),
          isLoading: state.kind === 'freezing',
          onPress: () => setState({ kind: 'freezing' }),
        }}
      >
        <LiveQualityMeter conditions={conditions} />
      </StepLayout>
    </>
  );
}
