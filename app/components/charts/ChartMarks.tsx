import { memo, type ReactElement } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { ChartSeries } from '@/types/chart';

import { decimatePoints, type ChartLayout } from './chartLayout';

const STROKE_STYLES: Record<ChartSeries['kind'], PathProps> = {
  line: { strokeWidth: 2.25 },
  dashed: { strokeWidth: 2, strokeDasharray: '5 6' },
  dots: { strokeWidth: 4 },
  markers: { strokeWidth: 9 },
  rings: { strokeWidth: 10 },
};

/** One series as a single path; a point is a zero-length segment with a round cap. */
export const ChartMarks = memo(function ChartMarks({
  series,
  layout,
}: {
  series: ChartSeries;
  layout: ChartLayout;
}): ReactElement | null {
  const { colors } = useTheme();
  const { xScale, yScale } = layout;
  const points = decimatePoints(series.data);
  if (points.length === 0) {
    return null;
  }
  const coordinates = points.map(({ x, y }) => `${xScale(x).toFixed(1)} ${yScale(y).toFixed(1)}`);
  const isConnected = series.kind === 'line' || series.kind === 'dashed';
  const path = isConnected
    ? `M${coordinates.join('L')}`
    : coordinates.map((pair) => `M${pair}h0.01`).join('');
  const errorBarPath = points
    .map(({ x, y, error }) =>
      error ? `M${xScale(x) - 4} ${yScale(y - error)}h8m-4 0V${yScale(y + error)}m-4 0h8` : '',
    )
    .join('');

  return (
    <G fill="none" stroke={colors[series.color]} strokeLinecap="round" strokeLinejoin="round">
      {errorBarPath !== '' && <Path d={errorBarPath} strokeWidth={1.5} />}
      <Path d={path} {...STROKE_STYLES[series.kind]} />
      {series.kind === 'rings' && <Path d={path} stroke={colors.surface} strokeWidth={6} />}
    </G>
  );
});
