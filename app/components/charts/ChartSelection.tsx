import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '@/app/theme/tokens';

import { PLOT_MARGIN, type ChartLayout } from './chartLayout';

interface Range {
  start: number;
  end: number;
}

export interface Selection extends Range {
  /** Makes the edges draggable; called when a drag ends. The range stays as dragged until it settles. */
  onChange?(range: Range): void | Promise<void>;
}

const MIN_WIDTH_PX = 8;
const ACCESSIBLE_STEP_PX = 6;

/** A shaded range of x over the plot. */
export function ChartSelection({
  selection,
  layout,
  xUnit,
}: {
  selection: Selection;
  layout: ChartLayout;
  xUnit: string;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const [draggedRange, setDraggedRange] = useState<Range | null>(null);
  const { xScale } = layout;
  const range = draggedRange ?? selection;

  function moveEdge(edge: keyof Range, offsetPx: number): Range {
    const [plotLeft, plotRight] = xScale.range();
    const minPx = edge === 'start' ? plotLeft : xScale(selection.start) + MIN_WIDTH_PX;
    const maxPx = edge === 'end' ? plotRight : xScale(selection.end) - MIN_WIDTH_PX;
    const positionPx = Math.min(Math.max(xScale(selection[edge]) + offsetPx, minPx), maxPx);
    return { start: selection.start, end: selection.end, [edge]: xScale.invert(positionPx) };
  }

  async function commitEdge(edge: keyof Range, offsetPx: number): Promise<void> {
    await selection.onChange?.(moveEdge(edge, offsetPx));
    setDraggedRange(null);
  }

  function renderHandle(edge: keyof Range): ReactElement {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(({ translationX }) => setDraggedRange(moveEdge(edge, translationX)))
      .onEnd(({ translationX }) => void commitEdge(edge, translationX));
    return (
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t(edge === 'start' ? 'chart.windowStart' : 'chart.windowEnd')}
          aria-valuemin={0}
          aria-valuemax={Math.round(xScale.range()[1])}
          aria-valuenow={Math.round(xScale(range[edge]))}
          aria-valuetext={`${format.number(range[edge], 2)} ${xUnit}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            void commitEdge(
              edge,
              nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP_PX : -ACCESSIBLE_STEP_PX,
            )
          }
          style={[styles.handle, { left: xScale(range[edge]) - MIN_TOUCH_SIZE / 2 }]}
        >
          <View style={[styles.grip, { backgroundColor: colors.primary, borderColor: colors.surface }]} />
        </View>
      </GestureDetector>
    );
  }

  const left = xScale(range.start);
  return (
    <>
      <View style={[styles.band, { left, width: xScale(range.end) - left, borderColor: colors.primary }]}>
        <View style={[styles.shade, { backgroundColor: colors.primary }]} />
      </View>
      {selection.onChange && renderHandle('start')}
      {selection.onChange && renderHandle('end')}
    </>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    borderLeftWidth: 1.5,
    borderRightWidth: 1.5,
    pointerEvents: 'none',
  },
  shade: { flex: 1, opacity: 0.1 },
  handle: {
    position: 'absolute',
    bottom: PLOT_MARGIN.bottom,
    width: MIN_TOUCH_SIZE,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: { width: 14, height: 32, borderRadius: radius.pill, borderWidth: 2 },
});
