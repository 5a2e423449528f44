import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CAMERA_FONT_SCALE, CameraCard } from '@/app/components/camera/CameraPill';
import { Text } from '@/app/components/Text';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/app/theme/tokens';
import type { CaptureStatus } from '@/types/detector';

const DOT_COLORS: Record<CaptureStatus, ColorName> = {
  idle: 'textMuted',
  armed: 'record',
  tracking: 'success',
  lost: 'warning',
  done: 'primary',
};

export function StatusChip({ status }: { status: CaptureStatus }): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  useAnnouncement(t(`announcements.${status}`));
  return (
    <CameraCard accessible role="status" testID="capture-status" style={styles.chip}>
      <View style={[styles.dot, { backgroundColor: colors[DOT_COLORS[status]] }]} />
      <Text variant="bodyStrong" color="onCamera" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {t(`status.${status}`)}
      </Text>
    </CameraCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  dot: { width: 9, height: 9, borderRadius: radius.pill },
});
