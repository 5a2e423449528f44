import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import { toneColors, type Tone } from '@/app/theme/tones';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TubeIllustration } from './TubeIllustration';

export interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Without one, the tube illustration is shown. */
  icon?: IconName;
  tone?: Tone;
}

/** `children` are the actions that lead out of the state. */
export function EmptyState({
  title,
  message,
  icon,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
          <Icon name={icon} size={40} color={foreground} />
        </View>
      ) : (
        <TubeIllustration height={Math.min(250, windowHeight * 0.28)} variant="ready" />
      )}
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  iconCircle: {
    width: 96,
    height: 96,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 420, gap: spacing.md, marginTop: spacing.lg },
});
