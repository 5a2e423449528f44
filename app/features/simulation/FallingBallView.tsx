import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import type { FallMotion } from '@/types/analysis';
import type { RunParameters } from '@/types/parameters';
import { getFallState } from '@/utils/physics/simulation';

const WIDTH = 88;
const CENTRE_X = WIDTH / 2;
const RIM_Y = 16;
const SURFACE_Y = 36;
const FOOT_MARGIN = 22;
const MIN_BALL_SIZE = 4;
const STROBE_COUNT = 6;

interface BallMarkerProps {
  fall: FallMotion;
  elapsedMs: SharedValue<number>;
  size: number;
  floorY: number;
  /** When set, the marker is the faint trace that the ball leaves at this time. */
  strobeMs?: number;
}

function BallMarker({ fall, elapsedMs, size, floorY, strobeMs }: BallMarkerProps): ReactElement {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const { heightM } = getFallState(fall, strobeMs ?? elapsedMs.get());
    const progress = (fall.startHeightM - heightM) / (fall.startHeightM - fall.endHeightM);
    const strobeOpacity = strobeMs !== undefined && elapsedMs.get() > strobeMs ? 0.14 + 0.26 * progress : 0;
    return {
      opacity: strobeMs === undefined ? 1 : strobeOpacity,
      transform: [{ translateY: SURFACE_Y + progress * (floorY - SURFACE_Y - size) }],
    };
  });
  const shape = { width: size, height: size, left: CENTRE_X - size / 2, backgroundColor: colors.onLiquid };

  return <Animated.View style={[styles.ball, shape, animatedStyle]} />;
}

interface FallingBallViewProps {
  params: RunParameters;
  fall: FallMotion | null;
  elapsedMs: SharedValue<number>;
  height: number;
}

/** A side view. The ball and the tube keep their ratio of widths, but the height is not to scale. */
export function FallingBallView({ params, fall, elapsedMs, height }: FallingBallViewProps): ReactElement {
  const { t } = useTranslation('simulation');
  const { colors } = useTheme();
  const tubeWidth = Math.min(28 + 0.32 * params.cylinderInnerDiameterMm, 60);
  const ballSize = Math.max(
    (tubeWidth * params.ballDiameterMm) / params.cylinderInnerDiameterMm,
    MIN_BALL_SIZE,
  );
  const floorY = height - FOOT_MARGIN;
  const opening = { cx: CENTRE_X, rx: tubeWidth / 2, ry: tubeWidth / 8 };
  const leftX = CENTRE_X - opening.rx;
  const createWallPath = (topY: number): string =>
    `M${leftX} ${topY}V${floorY}a${opening.rx} ${opening.ry} 0 0 0 ${tubeWidth} 0V${topY}`;
  const markerProps = { elapsedMs, size: ballSize, floorY: floorY + opening.ry / 2 };

  return (
    <View
      accessible
      role="img"
      aria-label={t('tubeDescription')}
      style={[styles.panel, { height, backgroundColor: colors.surfaceVariant }]}
    >
      <Svg width={WIDTH} height={height}>
        <Ellipse
          cx={CENTRE_X}
          cy={floorY + 3}
          rx={opening.rx + 11}
          ry={opening.ry + 4}
          fill={colors.primary}
        />
        <Path d={createWallPath(SURFACE_Y)} fill={colors.liquid} opacity={0.85} />
        <Ellipse {...opening} cy={SURFACE_Y} fill={colors.liquid} />
        <Ellipse {...opening} cy={SURFACE_Y} fill={colors.onCamera} opacity={0.45} />
        <Rect
          x={leftX + 4}
          y={RIM_Y + 12}
          width={3}
          height={floorY - RIM_Y - 16}
          rx={1.5}
          fill={colors.onCamera}
          opacity={0.55}
        />
        <G stroke={colors.textMuted} strokeWidth={1.2} fill="none">
          <Ellipse {...opening} cy={RIM_Y} />
          <Path d={createWallPath(RIM_Y)} />
        </G>
      </Svg>
      {fall && (
        <>
          {range(STROBE_COUNT).map((index) => (
            <BallMarker
              key={index}
              {...markerProps}
              fall={fall}
              strobeMs={(index * fall.durationMs) / STROBE_COUNT}
            />
          ))}
          <BallMarker {...markerProps} fall={fall} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: WIDTH, borderRadius: radius.md },
  ball: { position: 'absolute', top: 0, borderRadius: radius.pill },
});
