import { useTranslation } from 'react-i18next';

import { useCameraState } from '@/app/components/camera/CameraProvider';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import { useFormat } from '@/app/i18n/useFormat';
import type { Conditions } from '@/types/parameters';
import { assessCalibration, MIN_CALIBRATION_QUALITY } from '@/utils/vision/calibrationQuality';

import type { CaptureProblem } from './CapturePanel';

/** The base's quality under `conditions`, and what about the base or the tracking forbids a drop. */
export function useBaseProblem(
  base: CalibratedBase,
  conditions: Conditions,
): { quality: number; problem: CaptureProblem | null } {
  const { t } = useTranslation(['capture', 'calibration']);
  const format = useFormat();
  const { anchorId, isAnchorTracked, trackingState } = useCameraState();
  const { quality, advice } = assessCalibration({ ...base, conditions });

  function findProblem(): CaptureProblem | null {
    if (anchorId !== base.anchorId) return { title: t('recalibrate'), message: t('problems.baseLost') };
    if (advice && quality < MIN_CALIBRATION_QUALITY) {
      const height = format.length(conditions.params.liquidHeightMm / 1000);
      return { title: t('recalibrate'), message: t(`calibration:advice.${advice}.detail`, { height }) };
    }
    if (!isAnchorTracked || trackingState !== 'normal') {
      return { title: t('problems.notTracked.title'), message: t('problems.notTracked.message') };
    }
    return null;
  }

  return { quality, problem: findProblem() };
}
