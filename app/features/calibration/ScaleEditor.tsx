import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CameraOverlay } from '@/app/components/camera/CameraViewport';
import { useFormat } from '@/app/i18n/useFormat';
import type { ScaleMarks } from '@/types/calibration';
import type { TrackingState } from '@/types/camera';
import type { Pixel } from '@/types/geometry';
import type { Conditions } from '@/types/parameters';
import { clamp } from '@/utils/geometry/scalar';
import { solveTube } from '@/utils/geometry/tube';
import { createAspectFillMapping, mapImageToView } from '@/utils/geometry/viewMapping';
import { assessCalibration } from '@/utils/vision/calibrationQuality';

import { CameraChip } from './CameraChip';
import type { FrozenFrame } from './freezeFrame';
import { Loupe } from './Loupe';
import { NudgePad } from './NudgePad';
import { QualityBadge } from './QualityMeter';
import { ScaleHandle } from './ScaleHandle';
import { StepLayout, type StepProps } from './StepLayout';

const HANDLES = ['topPixel', 'bottomPixel'] as const;

type Handle = (typeof HANDLES)[number];

interface ScaleEditorProps extends StepProps {
  frame: FrozenFrame;
  trackingState: TrackingState;
  conditions: Conditions;
  onRetake(): void;
  onNext(scaleMarks: ScaleMarks): void;
}

/** Keeps a handle on the image, where it can be reached. */
function moveHandle(scaleMarks: ScaleMarks, handle: Handle, offset: Pixel): ScaleMarks {
  const { width, height } = scaleMarks.imageSize;
  const { x, y } = scaleMarks[handle];
  const pixel = { x: clamp(x + offset.x, 0, width - 1), y: clamp(y + offset.y, 0, height - 1) };
  return { ...scaleMarks, [handle]: pixel };
}

export function ScaleEditor(props: ScaleEditorProps): ReactElement {
  const { frame, trackingState, conditions, onRetake, onNext, ...stepProps } = props;
  const { t } = useTranslation(['calibration', 'common']);
  const format = useFormat();
  const [scaleMarks, setScaleMarks] = useState(frame.scaleMarks);
  const [selectedHandle, setSelectedHandle] = useState<Handle>('topPixel');
  const assessment = assessCalibration({ trackingState, scaleMarks, conditions });
  const isValid = solveTube(scaleMarks, conditions) !== null;
  const height = format.length(conditions.params.liquidHeightMm / 1000);
  const adviceText = assessment.advice && t(`advice.${assessment.advice}.detail`, { height });

  return (
    <>
      <CameraOverlay>
        {({ viewSize }) => {
          const mapping = createAspectFillMapping(scaleMarks.imageSize, viewSize);
          return (
            <>
              <Image
                source={frame.uri}
                cachePolicy="none"
                accessibilityLabel={t('scale.frozenFrame')}
                style={StyleSheet.absoluteFill}
              />
              {HANDLES.map((handle) => (
                <ScaleHandle
                  key={handle}
                  label={t(`scale.handles.${handle}`)}
                  position={mapImageToView(mapping, moveHandle(scaleMarks, handle, { x: 0, y: 0 })[handle])}
                  isSelected={handle === selectedHandle}
                  onSelect={() => setSelectedHandle(handle)}
                  onDrag={({ x, y }) =>
                    setScaleMarks((marks) =>
                      moveHandle(marks, handle, { x: x / mapping.scale, y: y / mapping.scale }),
                    )
                  }
                />
              ))}
            </>
          );
        }}
      </CameraOverlay>
      <StepLayout
        {...stepProps}
        title={t('scale.title')}
        // Over the image it would cover a handle at some height of the liquid.
        accessory={<QualityBadge {...assessment} />}
        hint={t(frame.isDetected ? 'scale.check' : 'scale.place', { height })}
        problem={isValid ? adviceText : t('scale.inverted')}
        action={{ label: t('common:actions.next'), disabled: !isValid, onPress: () => onNext(scaleMarks) }}
        leading={
          <>
            <Loupe uri={frame.uri} imageSize={scaleMarks.imageSize} centre={scaleMarks[selectedHandle]} />
            <NudgePad onNudge={(offset) => setScaleMarks(moveHandle(scaleMarks, selectedHandle, offset))} />
            <CameraChip icon="camera-outline" label={t('scale.retake')} onPress={onRetake} />
          </>
        }
      />
    </>
  );
}
