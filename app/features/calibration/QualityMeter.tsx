import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CAMERA_FONT_SCALE, CameraCard, CameraPill } from '@/app/components/camera/CameraPill';
import { useCapabilities } from '@/app/components/camera/useArSupport';
import { getAnchorView, useLatestFrame } from '@/app/components/camera/useCameraFrames';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import type { CalibrationAssessment } from '@/types/detector';
import type { Conditions } from '@/types/parameters';
import { assessView, MIN_CALIBRATION_QUALITY } from '@/utils/vision/calibrationQuality';

import { useQualityText } from './useQualityText';

const LIVE_INTERVAL_MS = 250;

export function QualityMeter({ quality, advice }: CalibrationAssessment): ReactElement {
  const { t } = useTranslation('calibration');
  const qualityText = useQualityText(quality);
  const hasDepthSensor = useCapabilities()?.hasDepthSensor;
  const sufficientTone = advice ? 'warning' : 'success';
  const tone = quality < MIN_CALIBRATION_QUALITY ? 'danger' : sufficientTone;
  return (
    <>
      <CameraCard style={styles.card}>
        <Stack direction="row" justify="space-between" gap="xs" wrap>
          <Text variant="caption" color="text" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {t('quality')}
          </Text>
          <Text testID="quality" variant="bodyStrong" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {qualityText}
          </Text>
        </Stack>
        <ProgressBar fraction={quality} label={t('quality')} tone={tone} />
        {advice && (
          <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {t(`advice.${advice}.label`)}
          </Text>
        )}
      </CameraCard>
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

const styles = StyleSheet.create({ card: { width: 124, paddingTop: 10 } });
