import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/app/components/Badge';
import { CAMERA_FONT_SCALE, CameraPill } from '@/app/components/camera/CameraPill';
import { useCapabilities } from '@/app/components/camera/useArSupport';
import { getAnchorView, useLatestFrame } from '@/app/components/camera/useCameraFrames';
import { Text } from '@/app/components/Text';
import type { CalibrationAssessment } from '@/types/detector';
import type { Conditions } from '@/types/parameters';
import { assessView, MIN_CALIBRATION_QUALITY } from '@/utils/vision/calibrationQuality';

import { MeterCard } from './MeterCard';
import { useQualityText } from './useQualityText';

const LIVE_INTERVAL_MS = 250;

function getQualityTone({ quality, advice }: CalibrationAssessment): 'danger' | 'warning' | 'success' {
  if (quality < MIN_CALIBRATION_QUALITY) return 'danger';
  return advice ? 'warning' : 'success';
}

export function QualityBadge(assessment: CalibrationAssessment): ReactElement {
  const { t } = useTranslation('capture');
  const quality = useQualityText(assessment.quality);
  const icon = assessment.advice ? 'alert-circle' : 'checkmark-circle';
  return <Badge label={t('quality', { quality })} icon={icon} tone={getQualityTone(assessment)} />;
}

/** The quality with its advice, and the depth badge, over the camera image. */
export function QualityMeter(assessment: CalibrationAssessment): ReactElement {
  const { quality, advice } = assessment;
  const { t } = useTranslation('calibration');
  const qualityText = useQualityText(quality);
  const hasDepthSensor = useCapabilities()?.hasDepthSensor;
  const tone = getQualityTone(assessment);
  return (
    <>
      <MeterCard label={t('quality')} valueText={qualityText} fraction={quality} tone={tone}>
        {advice && (
          <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {t(`advice.${advice}.label`)}
          </Text>
        )}
      </MeterCard>
      {hasDepthSensor && <CameraPill icon="layers-outline" label={t('depth')} />}
    </>
  );
}

/** The quality that the current view would give, before the scale is set. */
export function LiveQualityMeter({ conditions }: { conditions: Conditions }): ReactElement | null {
  const frame = useLatestFrame(LIVE_INTERVAL_MS);
  if (!frame) return null;
  const { trackingState, imageSize } = frame;
  return (
    <QualityMeter {...assessView({ trackingState, imageSize, view: getAnchorView(frame), conditions })} />
  );
}
