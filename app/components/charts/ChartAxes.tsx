import { memo, type ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { fonts } from '@/app/theme/tokens';

import { CHARACTER_WIDTH, PLOT_MARGIN, Y_LABEL_GAP, type ChartLayout } from './chartLayout';

const FONT_SIZE = 11;

export const ChartAxes = memo(function ChartAxes({
  layout,
  xUnit,
}: {
  layout: ChartLayout;
  xUnit: string;
}): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { xScale, yScale, xTicks, yTicks, yDecimalCount } = layout;
  const [left, right] = xScale.range();
  const [bottom] = yScale.range();
  const labelStyle = { fill: colors.textMuted, fontFamily: fonts.regular, fontSize: FONT_SIZE };

  return (
    <G>
      {yTicks.map((tick) => (
        <G key={tick} y={yScale(tick)}>
          <Line x1={left} x2={right} stroke={colors.border} />
          <SvgText x={left - Y_LABEL_GAP} y={4} textAnchor="end" {...labelStyle}>
            {format.number(tick, yDecimalCount)}
          </SvgText>
        </G>
      ))}
      {xTicks.map((tick, index) => {
        const isLast = index === xTicks.length - 1;
        const label = isLast ? `${format.trimmed(tick)} ${xUnit}`.trim() : format.trimmed(tick);
        const halfLabelWidth = (label.length * CHARACTER_WIDTH) / 2;
        const x = Math.min(xScale(tick), right + PLOT_MARGIN.right - halfLabelWidth);
        return (
          <SvgText key={tick} x={x} y={bottom + 18} textAnchor="middle" {...labelStyle}>
            {label}
          </SvgText>
        );
      })}
    </G>
  );
});
