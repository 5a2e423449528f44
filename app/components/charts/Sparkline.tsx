import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { Size } from '@/types/geometry';

const STROKE_WIDTH = 2;

/** The shape of recent values, from zero up; the figure beside it carries the meaning. */
export function Sparkline({ values, width, height }: Size & { values: number[] }): ReactElement {
  const { colors } = useTheme();
  const xScale = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const yScale = scaleLinear([0, Math.max(0, ...values)], [height - STROKE_WIDTH, STROKE_WIDTH]).clamp(true);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={values.map((value, index) => `${xScale(index)},${yScale(value)}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
