import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/app/components/Icon';
import { useTheme } from '@/app/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radius } from '@/app/theme/tokens';
import type { Pixel } from '@/types/geometry';

/** The line overhangs the marked point on the left; the grip is on the right, clear of the finger. */
const OVERHANG = 22;
const LINE_LENGTH = 46;

interface ScaleHandleProps {
  label: string;
  /** In view coordinates, as is the offset of `onDrag`. */
  position: Pixel;
  isSelected: boolean;
  onSelect(): void;
  onDrag(offset: Pixel): void;
}

export function ScaleHandle({
  label,
  position,
  isSelected,
  onSelect,
  onDrag,
}: ScaleHandleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.primary : colors.onCamera;
  // Keeps the thin lines visible on a liquid of any colour.
  const lineStyle = { backgroundColor, boxShadow: `0 0 0 0.75px ${colors.cameraPanel}` };
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(onSelect)
    .onChange(({ changeX, changeY }) => onDrag({ x: changeX, y: changeY }));

  return (
    <GestureDetector gesture={pan}>
      <View
        collapsable={false}
        style={[styles.handle, { left: position.x - OVERHANG, top: position.y - MIN_TOUCH_SIZE / 2 }]}
      >
        <Pressable
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onSelect}
          style={styles.row}
        >
          <View style={[styles.line, lineStyle]} />
          <View style={[styles.mark, lineStyle]} />
          <View style={[styles.grip, { backgroundColor, borderColor: colors.onCamera }]}>
            <Icon name="swap-vertical" size={16} color="onPrimary" />
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  row: { height: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  line: { width: LINE_LENGTH + OVERHANG, height: 1.5 },
  mark: { position: 'absolute', left: OVERHANG - 1, width: 2, height: 14, borderRadius: 1 },
  grip: {
    width: 30,
    height: 30,
    borderRadius: radius.pill,
    borderWidth: 2.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
