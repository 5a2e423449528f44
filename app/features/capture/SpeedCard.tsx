import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  CAMERA_FONT_SCALE,
  CameraCard,
  CameraPill,
  useCameraFontScale,
} from '@/app/components/camera/CameraPill';
import { Sparkline } from '@/app/components/charts/Sparkline';
import { Icon, type IconName } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { KeyEventKind } from '@/types/run';

import { type SubscribeToDrop, useDropReadout } from './dropReadout';

const CARD_WIDTH = 112;
const CARD_PADDING = 10;

const EVENT_ICONS: Record<KeyEventKind, IconName> = {
  enterLiquid: 'water',
  trackingLost: 'eye-off',
  trackingRegained: 'eye',
  bottom: 'flag',
  stop: 'stop',
};

/** The live speed and the latest key event; nothing before the ball enters. */
export function SpeedCard({ subscribe }: { subscribe: SubscribeToDrop }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const format = useFormat();
  const { speed, speedHistory, events } = useDropReadout(subscribe);
  const parts = speed && format.speedParts(speed.velocity);
  const latestEvent = events.at(-1);
  const isLost = latestEvent?.kind === 'trackingLost';
  const width = CARD_WIDTH * useCameraFontScale();
  const steadinessColor = speed?.isSteady ? 'success' : 'warning';

  return (
    <Stack gap="sm" align="flex-start" style={[styles.column, { width }]}>
      {speed && parts && (
        <CameraCard testID="live-speed" style={styles.card}>
          <Text variant="caption" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {t(isLost ? 'lastSpeed' : 'common:quantities.speed')}
          </Text>
          <Stack direction="row" gap="xs" align="baseline" wrap>
            <Text variant="title" maxFontSizeMultiplier={1.1}>
              {parts.value}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
              {parts.unit}
            </Text>
          </Stack>
          <Sparkline values={speedHistory} width={CARD_WIDTH - 2 * CARD_PADDING} height={22} />
          {!isLost && (
            <Stack direction="row" gap="xs">
              <Icon name={speed.isSteady ? 'checkmark-circle' : 'pulse'} size={14} color={steadinessColor} />
              <Text variant="caption" color={steadinessColor} maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
                {t(speed.isSteady ? 'steady' : 'settling')}
              </Text>
            </Stack>
          )}
        </CameraCard>
      )}
      {latestEvent && (
        <CameraPill icon={EVENT_ICONS[latestEvent.kind]} label={t(`common:events.${latestEvent.kind}`)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%', marginTop: '45%' },
  card: { width: '100%', gap: 2, paddingHorizontal: CARD_PADDING },
});
