import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { LabelledValue } from '@/types/report';

import { Stack } from './Stack';
import { Text } from './Text';

export function LabelledValues({ items }: { items: LabelledValue[] }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Stack gap="sm">
      {items.map(({ label, value }) => (
        <Stack
          key={label}
          direction={isLargeText ? 'column' : 'row'}
          justify="space-between"
          gap="sm"
          wrap={!isLargeText}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="bodyStrong" style={!isLargeText && styles.inlineValue}>
            {value}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  inlineValue: { marginLeft: 'auto', textAlign: 'right' },
});
