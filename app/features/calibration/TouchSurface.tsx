import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Pixel } from '@/types/geometry';

interface TouchSurfaceProps {
  /** `drag` reports every position of the finger; `release` only the last. */
  mode: 'drag' | 'release';
  onPoint(point: Pixel): void;
}

/** Hidden from screen readers: each step has buttons that do the same. */
export function TouchSurface({ mode, onPoint }: TouchSurfaceProps): ReactElement {
  const reportPoint = ({ x, y }: Pixel): void => onPoint({ x, y });
  const pan = Gesture.Pan().runOnJS(true).minDistance(0);
  const gesture =
    mode === 'drag' ? pan.onBegin(reportPoint).onUpdate(reportPoint) : pan.onFinalize(reportPoint);
  return (
    <GestureDetector gesture={gesture}>
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
