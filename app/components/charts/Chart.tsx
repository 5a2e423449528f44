import { least } from 'd3-array';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { ChartSeries, Domain } from '@/types/chart';

import { Stack } from '../Stack';
import { Text } from '../Text';
import { ChartAxes } from './ChartAxes';
import { createChartLayout } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartMarks } from './ChartMarks';
import { ChartPlayhead } from './ChartPlayhead';
import { ChartSelection, type Selection } from './ChartSelection';

export interface ChartProps {
  /** The y axis's label with its unit. */
  title: string;
  xUnit: string;
  /** Of the value under the cursor. */
  yUnit?: string;
  /** The x axis's label, where the unit alone does not say what it is. */
  xLabel?: string;
  /** What the chart shows, for screen readers. */
  summary: string;
  /** Memoise it: a new array lays the chart out again. The cursor reads the first series. */
  series: ChartSeries[];
  height?: number;
  xDomain?: Domain;
  hasIntegerXTicks?: boolean;
  yDomain?: Domain;
  includesZero?: boolean;
  /** A cursor shared with other views; without it the chart keeps its own. */
  cursorX?: number | null;
  onCursorChange?(x: number): void;
  selection?: Selection;
  playheadX?: SharedValue<number>;
}

export function Chart({
  title,
  xUnit,
  yUnit = '',
  xLabel,
  summary,
  series,
  height = 180,
  xDomain,
  hasIntegerXTicks,
  yDomain,
  includesZero = true,
  cursorX,
  onCursorChange,
  selection,
  playheadX,
}: ChartProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const layout = useMemo(
    () => createChartLayout(series, { width, height }, { xDomain, hasIntegerXTicks, yDomain, includesZero }),
    [series, width, height, xDomain, hasIntegerXTicks, yDomain, includesZero],
  );
  const { xScale, yScale } = layout;

  const activeX = cursorX === undefined ? touchedX : cursorX;
  const cursorPoint =
    activeX === null ? undefined : least(series[0]?.data ?? [], ({ x }) => Math.abs(x - activeX));

  const formatReading = (value: number, unit: string): string =>
    `${format.significant(value, 3)} ${unit}`.trim();

  function moveCursor({ x }: { x: number }): void {
    (onCursorChange ?? setTouchedX)(xScale.copy().clamp(true).invert(x));
  }
  const readGesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).onEnd(moveCursor),
  );

  return (
    <Stack gap="xs">
      <Stack direction="row" justify="space-between" wrap style={styles.header}>
        <Text variant="caption" color="textMuted">
          {title}
        </Text>
        {cursorPoint && (
          <Text variant="captionStrong">
            {`${formatReading(cursorPoint.y, yUnit)} · ${formatReading(cursorPoint.x, xUnit)}`}
          </Text>
        )}
      </Stack>
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <GestureDetector gesture={readGesture} touchAction="pan-y">
          <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
            {width > 0 && (
              <Svg width={width} height={height}>
                <ChartAxes layout={layout} xUnit={xUnit} />
                {series.map((item) => (
                  <ChartMarks key={item.id} series={item} layout={layout} />
                ))}
                {cursorPoint && (
                  <>
                    <Line
                      x1={xScale(cursorPoint.x)}
                      x2={xScale(cursorPoint.x)}
                      y1={yScale.range()[0]}
                      y2={yScale.range()[1]}
                      stroke={colors.textMuted}
                    />
                    <Circle
                      cx={xScale(cursorPoint.x)}
                      cy={yScale(cursorPoint.y)}
                      r={5}
                      fill={colors.text}
                      stroke={colors.surface}
                      strokeWidth={2}
                    />
                  </>
                )}
              </Svg>
            )}
          </View>
        </GestureDetector>
        {playheadX && width > 0 && <ChartPlayhead x={playheadX} layout={layout} />}
        {selection && width > 0 && <ChartSelection selection={selection} layout={layout} xUnit={xUnit} />}
      </View>
      <Stack direction="row" style={styles.footer}>
        <ChartLegend series={series} />
        {xLabel ? (
          <Text variant="caption" color="textMuted" align="right" style={styles.xLabel}>
            {xLabel}
          </Text>
        ) : null}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: 0 },
  // When both do not fit on one line, the axis's label stays under the axis.
  footer: { flexWrap: 'wrap-reverse', rowGap: 0 },
  xLabel: { marginLeft: 'auto' },
});
