import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { HeadlineModel } from '@/types/report';

import { LabelledValues } from './LabelledValues';
import { Stack } from './Stack';
import { Text } from './Text';

/** A result in large figures, with the values that belong right under it. */
export function Headline({ label, value, suffix, details }: HeadlineModel): ReactElement {
  return (
    <Stack gap="sm">
      <Stack gap="none" accessible role="group" aria-label={`${label} ${value} ${suffix}`}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Stack direction="row" align="baseline" gap="sm" wrap style={styles.figures}>
          <Text variant="result">{value}</Text>
          <Text color="textMuted">{suffix}</Text>
        </Stack>
      </Stack>
      <LabelledValues items={details} />
    </Stack>
  );
}

const styles = StyleSheet.create({ figures: { rowGap: 0 } });
