import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { Size, Vector3 } from '@/types/geometry';

import { createOrbitCamera, DEFAULT_ORBIT, moveOrbit, type Orbit } from './orbit';
import { OrbitControls } from './OrbitControls';
import { SceneCanvas } from './SceneCanvas';
import { SceneLabels } from './SceneLabels';
import type { SceneModel, ScenePhone } from './sceneModel';

const RADIANS_PER_POINT = 0.008;
/** In a narrower view the buttons would cover the cylinder. */
const MIN_WIDTH_FOR_OPEN_CONTROLS = 500;

export interface OrbitHandle {
  moveCamera(change: Partial<Orbit>): void;
}

interface OrbitSceneProps {
  model: SceneModel;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the scene. */
  children?: ReactNode;
  ref?: Ref<OrbitHandle>;
}

/** Where the phones were when the last one appeared or left, so that the view ignores their movement. */
function useFramedPositions(phones: readonly ScenePhone[]): Vector3[] {
  const currentPositions = phones.map(({ view }) => view.pose.position);
  const [positions, setPositions] = useState(currentPositions);
  if (positions.length !== phones.length) setPositions(currentPositions);
  return positions;
}

/** The scene in a view that the user turns and zooms. */
export function OrbitScene({ model, style, children, ref }: OrbitSceneProps): ReactElement {
  const { t } = useTranslation('scene');
  const { colors } = useTheme();
  const format = useFormat();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [orbit, setOrbit] = useState(DEFAULT_ORBIT);
  const { apparatus, ball } = model;
  const phonePositions = useFramedPositions(model.phones ?? []);
  const camera = useMemo(
    () => createOrbitCamera(apparatus, phonePositions, orbit, size),
    [apparatus, phonePositions, orbit, size],
  );

  const { moveCamera, gesture } = useMemo(() => {
    const moveCamera = (change: Partial<Orbit>): void => setOrbit((current) => moveOrbit(current, change));
    const drag = Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        moveCamera({ azimuthRad: -changeX * RADIANS_PER_POINT, elevationRad: changeY * RADIANS_PER_POINT }),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => moveCamera({ zoom: scaleChange }));
    return { moveCamera, gesture: Gesture.Simultaneous(drag, pinch) };
  }, []);
  useImperativeHandle(ref, () => ({ moveCamera }), [moveCamera]);

  const liquidHeight = format.length(apparatus.surfaceZ - apparatus.floorZ);
  const summary = ball
    ? t('summaryWithBall', { liquidHeight, ballHeight: format.length(ball.z - apparatus.floorZ) })
    : t('summary', { liquidHeight });

  return (
    <View style={[styles.container, { backgroundColor: colors.background }, style]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={summary}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
        >
          {size.width > 0 && size.height > 0 && (
            <>
              <SceneCanvas model={model} camera={camera} showsGrid />
              <SceneLabels model={model} camera={camera} />
            </>
          )}
        </View>
      </GestureDetector>
      <OrbitControls isCollapsible={size.width < MIN_WIDTH_FOR_OPEN_CONTROLS} onChange={setOrbit} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
