import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  unit?: string;
}

/** Three stats share a phone's width. */
const MAX_STAT_FONT_SCALE = 1.3;

export function Stat({ label, value, unit }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label} ${value} ${unit ?? ''}`.trim()}>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}>
        {value}
        {unit ? (
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_STAT_FONT_SCALE}
          >{` ${unit}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}
