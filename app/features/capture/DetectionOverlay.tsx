import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { Text } from '@/app/components/Text';
import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import type { DetectionBoxes } from '@/types/detector';
import type { Pixel } from '@/types/geometry';
import { mapRectangleToView, type ViewMapping } from '@/utils/geometry/viewMapping';

import { BallTrail } from './BallTrail';
import type { DropTracker } from './DropTracker';
import { type BoxName, LABEL_SIZE, type LabelArea, layOutLabels } from './labelLayout';

/** `margin` keeps the outline off the object. */
const BOX_STYLES: Record<BoxName, { color: ColorName; margin: number }> = {
  cylinder: { color: 'onCamera', margin: 6 },
  liquid: { color: 'liquid', margin: 2 },
  ball: { color: 'primary', margin: 7 },
};
const NO_BOXES: DetectionBoxes = { ball: null, cylinder: null, liquid: null };
const HIDDEN_BOX = { x: 0, y: 0, width: 0, height: 0 };

interface DetectionOverlayProps {
  tracker: DropTracker;
  mapping: ViewMapping;
  labelArea: LabelArea;
}

/** Follows the detections through shared values, so that a frame renders no component. */
export function DetectionOverlay({ tracker, mapping, labelArea }: DetectionOverlayProps): ReactElement {
  const imageBoxes = useSharedValue(NO_BOXES);
  useEffect(() => tracker.subscribeToBoxes((boxes) => imageBoxes.set(boxes)), [tracker, imageBoxes]);
  const boxes = useDerivedValue(() => {
    const { ball, cylinder, liquid } = imageBoxes.get();
    return {
      ball: ball && mapRectangleToView(mapping, ball),
      cylinder: cylinder && mapRectangleToView(mapping, cylinder),
      liquid: liquid && mapRectangleToView(mapping, liquid),
    };
  });
  const positions = useDerivedValue(() => layOutLabels(boxes.get(), labelArea));

  return (
    <View aria-hidden style={styles.layer}>
      <View style={styles.boxLayer}>
        <DetectionBox boxes={boxes} name="cylinder" />
        <DetectionBox boxes={boxes} name="liquid">
          <BallTrail tracker={tracker} />
        </DetectionBox>
        <DetectionBox boxes={boxes} name="ball" />
      </View>
      <DetectionLabel positions={positions} name="cylinder" />
      <DetectionLabel positions={positions} name="liquid" />
      <DetectionLabel positions={positions} name="ball" />
    </View>
  );
}

interface DetectionBoxProps extends PropsWithChildren {
  name: BoxName;
  boxes: DerivedValue<DetectionBoxes>;
}

function DetectionBox({ name, boxes, children }: DetectionBoxProps): ReactElement {
  const { colors } = useTheme();
  const { color, margin } = BOX_STYLES[name];
  const animatedStyle = useAnimatedStyle(() => {
    const box = boxes.get()[name];
    const { x, y, width, height } = box ?? HIDDEN_BOX;
    return {
      opacity: box ? 1 : 0,
      width: width + 2 * margin,
      height: height + 2 * margin,
      transform: [{ translateX: x - margin }, { translateY: y - margin }],
    };
  });
  return (
    <Animated.View testID={`${name}-box`} style={[styles.box, { borderColor: colors[color] }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

interface DetectionLabelProps {
  name: BoxName;
  positions: DerivedValue<Record<BoxName, Pixel | null>>;
}

function DetectionLabel({ name, positions }: DetectionLabelProps): ReactElement {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const position = positions.get()[name];
    const { x, y } = position ?? HIDDEN_BOX;
    return { opacity: position ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View style={[styles.labelSlot, animatedStyle]}>
      <View style={[styles.label, { backgroundColor: colors[BOX_STYLES[name].color] }]}>
        <Text variant="captionStrong" color="onLiquid" maxFontSizeMultiplier={1.2} numberOfLines={1}>
          {t(`boxes.${name}`)}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  boxLayer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  box: { position: 'absolute', borderWidth: 2, borderRadius: radius.sm },
  labelSlot: { position: 'absolute', ...LABEL_SIZE, alignItems: 'flex-start', justifyContent: 'center' },
  label: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: 6 },
});
