import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCamera, useCameraState } from '@/app/components/camera/CameraProvider';
import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { getAnchorView } from '@/app/components/camera/useCameraFrames';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { useServices } from '@/app/services/ServicesProvider';
import type { Pixel, Vector3 } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';
import { intersectPlane, unprojectPixel } from '@/utils/geometry/projection';
import { createRotation, rotateVector } from '@/utils/geometry/quaternion';
import { clamp } from '@/utils/geometry/scalar';
import { getLength, scaleVector, ZERO_VECTOR } from '@/utils/geometry/vector';

import { BaseMarker } from './BaseMarker';
import { StepLayout, type StepProps } from './StepLayout';
import { TouchSurface } from './TouchSurface';
import { useLatestFrameRef } from './useLatestFrameRef';

const ANCHOR_UP = { x: 0, y: 0, z: 1 };
export const DEFAULT_DIRECTION_END = { x: 0.09, y: 0, z: 0 };
const MIN_LINE_LENGTH_M = 0.04;
const MAX_LINE_LENGTH_M = 0.5;
const TURN_ANGLE_RAD = (5 * Math.PI) / 180;

interface DirectionStepProps extends StepProps, PropsWithChildren {
  anchorId: string;
  params: RunParameters;
  hint: string;
  /** Called once the anchor's +x axis follows the line. */
  onNext(): void;
}

export function DirectionStep(props: DirectionStepProps): ReactElement {
  const { anchorId, params, onNext, children, ...layoutProps } = props;
  const { t } = useTranslation(['calibration', 'common']);
  const { crashReporter } = useServices();
  const camera = useCamera();
  const { isAnchorTracked } = useCameraState();
  const frameRef = useLatestFrameRef();
  const [end, setEnd] = useState<Vector3>(DEFAULT_DIRECTION_END);
  const [hasFailed, setHasFailed] = useState(false);

  function pointLineAt(pixel: Pixel): void {
    const view = getAnchorView(frameRef.current);
    const point = view && intersectPlane(unprojectPixel(view, pixel), ZERO_VECTOR, ANCHOR_UP);
    const lengthM = point ? getLength(point) : 0;
    if (!point || lengthM === 0) return;
    setEnd(scaleVector(point, clamp(lengthM, MIN_LINE_LENGTH_M, MAX_LINE_LENGTH_M) / lengthM));
  }

  function turnLine(angleRad: number): void {
    setEnd(rotateVector(createRotation(ANCHOR_UP, angleRad), end));
  }

  async function applyDirection(): Promise<void> {
    const heading = createRotation(ANCHOR_UP, Math.atan2(end.y, end.x));
    try {
      await camera.moveAnchor({ position: ZERO_VECTOR, orientation: heading });
      onNext();
    } catch (error) {
      crashReporter.reportError(error);
      setHasFailed(true);
    }
  }

  return (
    <>
      <CameraOverlay>
        {(viewport) => (
          <>
            <TouchSurface mode="drag" onPoint={(point) => pointLineAt(viewport.mapToImage(point))} />
            <BaseMarker viewport={viewport} params={params} directionEnd={end} isDraggable />
          </>
        )}
      </CameraOverlay>
      <StepLayout
        {...layoutProps}
        title={t('direction.title')}
        problem={hasFailed || !isAnchorTracked ? t('baseNotTracked') : null}
        action={{ label: t('common:actions.next'), disabled: !isAnchorTracked, onPress: applyDirection }}
      >
        {children}
        <Stack direction="row" gap="sm">
          <IconButton
            variant="camera"
            icon="arrow-undo"
            label={t('direction.turnLeft')}
            onPress={() => turnLine(TURN_ANGLE_RAD)}
          />
          <IconButton
            variant="camera"
            icon="arrow-redo"
            label={t('direction.turnRight')}
            onPress={() => turnLine(-TURN_ANGLE_RAD)}
          />
        </Stack>
      </StepLayout>
    </>
  );
}
