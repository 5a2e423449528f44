import { selectionAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/app/components/Button';
import { useCamera, useCameraState } from '@/app/components/camera/CameraProvider';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { useServices } from '@/app/services/ServicesProvider';
import type { Pixel } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';
import { createAnchorPose } from '@/utils/geometry/pose';
import { rotateVector } from '@/utils/geometry/quaternion';

import { BaseMarker } from './BaseMarker';
import { CameraChip } from './CameraChip';
import { Crosshair, getCrosshairPixel } from './Crosshair';
import { StepLayout, type StepProps } from './StepLayout';
import { TouchSurface } from './TouchSurface';
import { useLatestFrameRef } from './useLatestFrameRef';

const CAMERA_RIGHT = { x: 1, y: 0, z: 0 };

interface BaseStepProps extends StepProps, PropsWithChildren {
  anchorId: string;
  params: RunParameters;
  /** Offered once the base is placed. */
  nextAction: ButtonProps;
  problem?: string | null;
}

/** A tap sets the anchor at once, pointing to the right, so that the marker stays on the bench. */
export function BaseStep(props: BaseStepProps): ReactElement {
  const { anchorId, params, nextAction, problem, children, ...stepProps } = props;
  const { t } = useTranslation('calibration');
  const { spatialSession, crashReporter } = useServices();
  const camera = useCamera();
  const { imageSize, anchorId: currentAnchorId, trackingState } = useCameraState();
  const frameRef = useLatestFrameRef();
  const [failure, setFailure] = useState<'missed' | 'notTracking' | null>(null);
  const isPlaced = currentAnchorId === anchorId;

  async function placeBase(pixel: Pixel): Promise<void> {
    try {
      const centre = await spatialSession.raycast(pixel);
      const frame = frameRef.current;
      if (!centre) return setFailure(trackingState === 'normal' ? 'missed' : 'notTracking');
      setFailure(null);
      const directionUnit = frame ? rotateVector(frame.cameraPose.orientation, CAMERA_RIGHT) : CAMERA_RIGHT;
      await camera.setAnchor(anchorId, createAnchorPose({ centre, directionUnit }));
      void selectionAsync();
    } catch (error) {
      crashReporter.reportError(error);
      setFailure('notTracking');
    }
  }

  const crosshairAction = {
    label: t('base.useCrosshair'),
    icon: 'locate',
    onPress: () => imageSize && void placeBase(getCrosshairPixel(imageSize)),
  } as const;

  return (
    <>
      <CameraOverlay>
        {(viewport) => (
          <>
            <TouchSurface mode="release" onPoint={(point) => void placeBase(viewport.mapToImage(point))} />
            {isPlaced ? (
              <BaseMarker viewport={viewport} params={params} />
            ) : (
              <Crosshair {...viewport.mapToView(getCrosshairPixel(viewport.imageSize))} />
            )}
          </>
        )}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('base.title')}
        hint={t(isPlaced ? 'base.placed' : 'base.hint')}
        problem={failure ? t(`base.${failure}`) : problem}
        action={isPlaced ? nextAction : crosshairAction}
      >
        {children}
        {isPlaced && (
          <CameraChip icon="refresh" label={t('base.clear')} onPress={() => camera.discardAnchor()} />
        )}
      </StepLayout>
    </>
  );
}
