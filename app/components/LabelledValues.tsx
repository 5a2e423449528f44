import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LabelledValue } from '@/types/report';

import { Stack } from './Stack';
import { Text } from './Text';

export function LabelledValues({ items }: { items: LabelledValue[] }): ReactElement {
  return (
    <Stack gap="sm">
      {items.map(({ label, value }) => (
        <Stack
          key={label}
          direction="row"
          justify="space-between"
          gap="sm"
          wrap
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, value: { marginLeft: 'auto' } });
