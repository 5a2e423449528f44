import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { ChartSeries } from '@/types/chart';

import type { ChartLayout } from './chartLayout';
import { createErrorBarPath, createSeriesPath, STROKE_STYLES } from './seriesPaths';

export const ChartMarks = memo(function ChartMarks({
  series,
  layout,
}: {
  series: ChartSeries;
  layout: ChartLayout;
}): ReactElement | null {
  const { colors } = useTheme();
  if (series.data.length === 0) {
    return null;
  }
  const path = createSeriesPath(series, layout);
  const errorBarPath = createErrorBarPath(series, layout);

  return (
    <G fill="none" stroke={colors[series.color]} strokeLinecap="round" strokeLinejoin="round">
      {errorBarPath !== '' && <Path d={errorBarPath} strokeWidth={1.5} />}
      <Path d={path} {...STROKE_STYLES[series.kind]} />
      {series.kind === 'rings' && <Path d={path} stroke={colors.surface} strokeWidth={6} />}
    </G>
  );
});
