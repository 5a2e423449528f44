import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { ChartSeries } from '@/types/chart';

import { Stack } from '../Stack';
import { Text } from '../Text';
import { getLegendSeries } from './chartLayout';

export function ChartLegend({ series }: { series: ChartSeries[] }): ReactElement | null {
  const { colors } = useTheme();
  const labelledSeries = getLegendSeries(series);
  if (labelledSeries.length === 0) {
    return null;
  }
  return (
    <Stack direction="row" wrap style={{ rowGap: 0, maxWidth: '100%' }}>
      {labelledSeries.map(({ id, label, kind, color }) => (
        <Stack key={id} direction="row" gap="sm" style={{ maxWidth: '100%' }}>
          <Svg width={16} height={10} stroke={colors[color]} strokeWidth={2}>
            {kind === 'line' && <Path d="M0 5h16" />}
            {kind === 'dashed' && <Path d="M0 5h6m4 0h6" />}
            {kind !== 'line' && kind !== 'dashed' && (
              <Circle cx={11} cy={5} r={3.5} fill={kind === 'rings' ? 'none' : colors[color]} />
            )}
          </Svg>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Stack>
      ))}
    </Stack>
  );
}
