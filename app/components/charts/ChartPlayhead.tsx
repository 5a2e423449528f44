import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/app/theme/ThemeProvider';

import { PLOT_MARGIN, type ChartLayout } from './chartLayout';

/** A vertical line that follows `x` on the UI thread, without rendering the chart again. Hidden outside the domain. */
export function ChartPlayhead({ x, layout }: { x: SharedValue<number>; layout: ChartLayout }): ReactElement {
  const { colors } = useTheme();
  const domain = layout.xScale.domain();
  const range = layout.xScale.range();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: x.get() >= domain[0] && x.get() <= domain[1] ? 1 : 0,
    transform: [{ translateX: interpolate(x.get(), domain, range) }],
  }));
  return <Animated.View style={[styles.line, { backgroundColor: colors.liquid }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: PLOT_MARGIN.top,
    bottom: PLOT_MARGIN.bottom,
    left: -1,
    width: 2,
    pointerEvents: 'none',
  },
});
