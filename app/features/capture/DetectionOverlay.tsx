import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/app/components/Text';
import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import type { DetectionBoxes } from '@/types/detector';
import type { Pixel, Rectangle } from '@/types/geometry';
import { mapRectangleToView, type ViewMapping } from '@/utils/geometry/viewMapping';

import type { DropTracker } from './DropTracker';

type BoxName = keyof DetectionBoxes;

/** `margin` keeps the outline off the object; `label` places its name beside the box. */
const BOX_STYLES: Record<BoxName, { color: ColorName; margin: number; label: ViewStyle }> = {
  cylinder: { color: 'onCamera', margin: 6, label: { bottom: spacing.md, marginLeft: 6 } },
  liquid: { color: 'liquid', margin: 2, label: { top: '12%', marginLeft: 12 } },
  ball: { color: 'primary', margin: 7, label: { top: 0, marginLeft: 32 } },
};
/** The trail has a dot each time the ball has fallen this fraction of the column. */
const TRAIL_SPACING = 1 / 24;
const HIDDEN_BOX = { x: 0, y: 0, width: 0, height: 0 };

interface OverlayProps {
  tracker: DropTracker;
  mapping: ViewMapping;
}

/** Follows the detections through shared values, so that a frame renders no component. */
export function DetectionOverlay(props: OverlayProps): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <DetectionBox {...props} name="cylinder" />
      <DetectionBox {...props} name="liquid">
        <Trail tracker={props.tracker} />
      </DetectionBox>
      <DetectionBox {...props} name="ball" />
    </View>
  );
}

function DetectionBox({
  tracker,
  mapping,
  name,
  children,
}: PropsWithChildren<OverlayProps & { name: BoxName }>): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { color, margin, label } = BOX_STYLES[name];
  const box = useSharedValue<Rectangle | null>(null);
  useEffect(() => tracker.subscribeToBoxes((boxes) => box.set(boxes[name])), [tracker, box, name]);

  const animatedStyle = useAnimatedStyle(() => {
    const imageBox = box.get();
    const { x, y, width, height } = mapRectangleToView(mapping, imageBox ?? HIDDEN_BOX);
    return {
      opacity: imageBox ? 1 : 0,
      width: width + 2 * margin,
      height: height + 2 * margin,
      transform: [{ translateX: x - margin }, { translateY: y - margin }],
    };
  });

  return (
    <Animated.View testID={`${name}-box`} style={[styles.box, { borderColor: colors[color] }, animatedStyle]}>
      {children}
      <View style={[styles.labelSlot, label]}>
        <View style={[styles.label, { backgroundColor: colors[color] }]}>
          <Text variant="captionStrong" color="onLiquid" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {t(`boxes.${name}`)}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

/** Positions are fractions of the liquid's box, so the dots stay on the tube when the phone moves. */
function Trail({ tracker }: Pick<OverlayProps, 'tracker'>): ReactElement {
  const { colors } = useTheme();
  const [dots, setDots] = useState<Pixel[]>([]);

  useEffect(() => {
    let nextY = 0;
    return tracker.subscribeToBoxes(({ ball, liquid }) => {
      if (nextY > 0 && tracker.getStatus() === 'idle') {
        nextY = 0;
        setDots([]);
      }
      if (!ball || !liquid || tracker.getStatus() !== 'tracking') return;
      const x = (ball.x + ball.width / 2 - liquid.x) / liquid.width;
      const y = (ball.y + ball.height / 2 - liquid.y) / liquid.height;
      if (y < nextY) return;
      nextY = y + TRAIL_SPACING;
      setDots((previous) => [...previous, { x, y }]);
    });
  }, [tracker]);

  return (
    <>
      {/* The newest dot would cover the ball. */}
      {dots.slice(0, -1).map(({ x, y }) => (
        <View
          key={y}
          style={[
            styles.dot,
            {
              left: `${100 * x}%`,
              top: `${100 * y}%`,
              backgroundColor: colors.primary,
              borderColor: colors.onPrimary,
            },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  box: { position: 'absolute', borderWidth: 2, borderRadius: radius.sm },
  labelSlot: { position: 'absolute', left: '100%', width: 120, alignItems: 'flex-start' },
  label: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: 6 },
  dot: {
    position: 'absolute',
    width: 7,
    height: 7,
    margin: -3.5,
    borderWidth: 0.75,
    borderRadius: radius.pill,
  },
});
