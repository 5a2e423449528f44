import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { useQualityText } from '@/app/features/calibration/useQualityText';
import { useFormat } from '@/app/i18n/useFormat';
import type { RestoreOutcome } from '@/types/restore';
import { MIN_EXACT_CONFIDENCE } from '@/utils/vision/restore/restoreCalibration';
import { BENCH_REASONS } from '@/utils/vision/restore/restoreReasons';

/** Within this factor the light has changed in direction rather than in strength. */
const NOTICEABLE_BRIGHTNESS_RATIO = 1.15;

function describeLightingChange(brightnessRatio: number): 'darker' | 'brighter' | 'different' {
  if (brightnessRatio > NOTICEABLE_BRIGHTNESS_RATIO) return 'brighter';
  return brightnessRatio < 1 / NOTICEABLE_BRIGHTNESS_RATIO ? 'darker' : 'different';
}

interface CheckRowProps {
  title: string;
  subtitle?: string;
  value: string;
  hasPassed: boolean;
}

function CheckRow({ hasPassed, ...texts }: CheckRowProps): ReactElement {
  return (
    <ListRow
      {...texts}
      icon={hasPassed ? 'checkmark-circle' : 'alert-circle'}
      tone={hasPassed ? 'success' : 'warning'}
    />
  );
}

export function RestoreChecks({ outcome }: { outcome: RestoreOutcome }): ReactElement {
  const { t } = useTranslation('restore', { keyPrefix: 'checks' });
  const format = useFormat();
  const { reasons, confidence, cylinderShiftM, brightnessRatio } = outcome;
  const benchReason = BENCH_REASONS.find((reason) => reasons.includes(reason));
  const hasMoved = reasons.includes('cylinderMoved');
  const hasLightingChanged = reasons.includes('lightingChanged');
  const isConfident = confidence >= MIN_EXACT_CONFIDENCE;
  const confidenceText = useQualityText(confidence);
  const distance =
    cylinderShiftM === null ? null : format.length(Math.max(1, Math.ceil(cylinderShiftM * 1000)) / 1000);

  return (
    <ListGroup>
      <CheckRow title={t('bench')} value={t(benchReason ?? 'matches')} hasPassed={!benchReason} />
      <CheckRow
        title={t('cylinder')}
        value={distance === null ? t('unknown') : t(hasMoved ? 'moved' : 'within', { distance })}
        hasPassed={distance !== null && !hasMoved}
      />
      <CheckRow
        title={t('lighting')}
        value={t(hasLightingChanged ? describeLightingChange(brightnessRatio) : 'similar')}
        hasPassed={!hasLightingChanged}
      />
      <CheckRow
        title={t('confidence')}
        subtitle={isConfident ? undefined : t('needed', { minimum: format.number(MIN_EXACT_CONFIDENCE, 2) })}
        value={confidenceText}
        hasPassed={isConfident}
      />
    </ListGroup>
  );
}
