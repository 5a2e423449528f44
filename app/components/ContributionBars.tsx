import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

import { Stack } from './Stack';
import { Text } from './Text';

interface Contribution {
  label: string;
  /** Sets the bar's length relative to the largest; the sign is ignored. */
  magnitude: number;
  valueText: string;
}

export function ContributionBars({ items }: { items: Contribution[] }): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const maxMagnitude = Math.max(Number.MIN_VALUE, ...items.map((item) => Math.abs(item.magnitude)));
  return (
    <Stack gap="sm">
      {items.map(({ label, magnitude, valueText }) => (
        <Stack key={label} direction="row" gap="sm" wrap={isLargeText} accessible style={styles.row}>
          <Text variant="caption" style={isLargeText ? styles.stackedLabel : styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * Math.abs(magnitude)) / maxMagnitude}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
          <Text variant="captionStrong" align="right" style={styles.value}>
            {valueText}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { width: '38%' },
  stackedLabel: { width: '100%' },
  track: { flex: 1 },
  bar: { height: 10, minWidth: 4, borderRadius: radius.pill },
  value: { minWidth: 60, flexShrink: 0 },
});
