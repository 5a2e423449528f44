import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
}

export function Stat({ label, value, unit }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value} ${unit ?? ''}`.trim()}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">
        {value}
        {unit ? <Text variant="caption" color="textMuted">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}
