import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { useMinSummaryHeight } from './TwinLayout';

const PORTRAIT_ASPECT_RATIO = 9 / 16;

/** The frame of the video; it shows `emptyText` while there are no `children`. */
export function VideoPanel({ emptyText, children }: PropsWithChildren<{ emptyText: string }>): ReactElement {
  const { colors } = useTheme();
  const width = useMinSummaryHeight() * PORTRAIT_ASPECT_RATIO;
  return (
    <View style={[styles.panel, { width, backgroundColor: colors.surfaceVariant }]}>
      {children ?? (
        <View style={styles.empty}>
          <Icon name="videocam-off-outline" size={28} color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            {emptyText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.lg, overflow: 'hidden' },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
});
