import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CAMERA_FONT_SCALE } from '@/app/components/camera/CameraPill';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';

import { type SubscribeToDrop, useDropReadout } from './dropReadout';

export function DropCounter({ subscribe }: { subscribe: SubscribeToDrop }): ReactElement {
  const { t } = useTranslation('capture');
  const format = useFormat();
  const { elapsedMs, pointCount } = useDropReadout(subscribe);
  return (
    <>
      <Text variant="bodyStrong" align="right" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {t('elapsed', { seconds: format.number(elapsedMs / 1000, 1) })}
      </Text>
      <Text variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {t('pointCount', { count: pointCount })}
      </Text>
    </>
  );
}
