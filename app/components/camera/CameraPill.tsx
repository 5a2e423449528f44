import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import { clamp } from '@/utils/geometry/scalar';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** Text on the camera image grows less than elsewhere, so that it leaves the tube visible. */
export const CAMERA_FONT_SCALE = 1.3;

/** The factor by which a card of fixed width must grow to hold its text. */
export function useCameraFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, CAMERA_FONT_SCALE);
}

/** A translucent dark surface that keeps its contents legible on any camera image. */
export function CameraCard({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.cameraPanel }, style]} {...props} />;
}

interface CameraPillProps extends ViewProps {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export function CameraPill({ label, icon, iconColor = 'onCamera', ...props }: CameraPillProps): ReactElement {
  return (
    <CameraCard style={styles.pill} {...props}>
      {icon && <Icon name={icon} size={15} color={iconColor} />}
      <Text variant="captionStrong" color="onCamera" maxFontSizeMultiplier={CAMERA_FONT_SCALE}>
        {label}
      </Text>
    </CameraCard>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', padding: spacing.md, gap: 6, borderRadius: radius.lg },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.md,
  },
});
