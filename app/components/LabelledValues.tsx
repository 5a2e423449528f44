import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { LabelledValue } from '@/types/report';

import { Stack } from './Stack';
import { Text } from './Text';

interface LabelledValuesProps {
  items: LabelledValue[];
  /** Keeps each value beside its label with large text, for short items. */
  isInline?: boolean;
}

export function LabelledValues({ items, isInline = false }: LabelledValuesProps): ReactElement {
  const isStacked = useIsLargeText() && !isInline;
  return (
    <Stack gap={isStacked ? 'lg' : 'sm'}>
      {items.map(({ label, value }) => (
        <Stack
          key={label}
          direction={isStacked ? 'column' : 'row'}
          justify="space-between"
          gap="sm"
          wrap={!isStacked}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text variant="bodyStrong" style={!isStacked && styles.inlineValue}>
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
