import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { MIN_TOUCH_SIZE, spacing } from '@/app/theme/tokens';
import type { Tone } from '@/app/theme/tones';
import type { CaptureStatus } from '@/types/detector';
import type { LiveRun } from '@/types/realtime';

const STATUS_TONES: Record<CaptureStatus | 'interrupted', Tone> = {
  idle: 'neutral',
  armed: 'primary',
  tracking: 'success',
  lost: 'warning',
  done: 'neutral',
  interrupted: 'warning',
};

interface LiveStatusBarProps extends PropsWithChildren {
  run: LiveRun;
  /** Whether the phone's messages still arrive. */
  isOnline: boolean;
}

/** How far the drop is. `children` are the controls at its end. */
export function LiveStatusBar({ run, isOnline, children }: LiveStatusBarProps): ReactElement {
  const { t } = useTranslation('workstation', { keyPrefix: 'live' });
  const format = useFormat();
  const [first, last] = [run.points.at(0), run.points.at(-1)];
  const elapsedMs = first && last ? last.tMs - first.tMs : 0;
  const distanceMm = first && last ? 1000 * (first.z - last.z) : 0;
  const status = isOnline || run.status === 'done' ? run.status : 'interrupted';

  return (
    <Stack direction="row" wrap style={styles.bar}>
      <View role="status">
        <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      </View>
      <Text variant="bodyStrong">{`${format.number(elapsedMs / 1000, 2)} s`}</Text>
      <View style={styles.progress}>
        <ProgressBar label={t('progress')} fraction={distanceMm / run.conditions.params.liquidHeightMm} />
      </View>
      <Text variant="caption" color="textMuted">
        {t('pointCount', { count: run.points.length })}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, paddingLeft: spacing.sm },
  progress: { flexGrow: 1, flexBasis: 40 },
});
