import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CAMERA_FONT_SCALE, CameraCard, CameraPill } from '@/app/components/camera/CameraPill';
import { Sparkline } from '@/app/components/charts/Sparkline';
import { Icon, type IconName } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { spacing } from '@/app/theme/tokens';
import type { KeyEventKind } from '@/types/run';

import { type SubscribeToDrop, useDropReadout } from './dropReadout';

const CARD_WIDTH = 118;
const VISIBLE_EVENT_COUNT = 2;

const EVENT_ICONS: Record<KeyEventKind, IconName> = {
  enterLiquid: 'water',
  trackingLost: 'eye-off',
  trackingRegained: 'eye',
  bottom: 'flag',
  stop: 'stop',
};

/** The live speed and the latest key events; nothing before the ball enters. */
export function SpeedCard({ subscribe }: { subscribe: SubscribeToDrop }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const format = useFormat();
  const { speed, speedHistory, events } = useDropReadout(subscribe);
  const parts = speed && format.speedParts(speed.velocity);
  const steadinessColor = speed?.isSteady ? 'success' : 'warning';

  return (
    <Stack gap="sm" align="flex-start" style={styles.column}>
      {speed && parts && (
        <CameraCard testID="live-speed" style={styles.card}>
          <Text variant="caption" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
            {t('common:quantities.speed')}
          </Text>
          <Stack direction="row" gap="xs" align="baseline" wrap>
            <Text variant="title" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
              {parts.value}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
              {parts.unit}
            </Text>
          </Stack>
          <Sparkline values={speedHistory} width={CARD_WIDTH - 2 * spacing.md} height={22} />
          <Stack direction="row" gap="xs">
            <Icon name={speed.isSteady ? 'checkmark-circle' : 'pulse'} size={14} color={steadinessColor} />
            <Text variant="caption" color={steadinessColor} maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
              {t(speed.isSteady ? 'steady' : 'settling')}
            </Text>
          </Stack>
        </CameraCard>
      )}
      {events.slice(-VISIBLE_EVENT_COUNT).map(({ kind, tMs }) => (
        <CameraPill key={`${kind}${tMs}`} icon={EVENT_ICONS[kind]} label={t(`common:events.${kind}`)} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: CARD_WIDTH, marginTop: '45%' },
  card: { width: CARD_WIDTH, gap: 2 },
});
