import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import { toneColors, type Tone } from '@/app/theme/tones';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  reference: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'warning',
};

export function Banner({ tone = 'primary', title, message, icon, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} isInline color={foreground} />
      <View style={styles.content}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'body'} color={foreground}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Button
            variant="ghost"
            isCompact
            {...action}
            style={[styles.action, { backgroundColor: colors.surface }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.lg },
  content: { flex: 1, gap: spacing.xs },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm, paddingHorizontal: spacing.lg },
});
