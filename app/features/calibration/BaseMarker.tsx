import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';

import type { Viewport } from '@/app/components/camera/CameraViewport';
import { getAnchorView, useLatestFrame } from '@/app/components/camera/useCameraFrames';
import { useTheme } from '@/app/theme/ThemeProvider';
import type { CameraView, Pixel, Vector3 } from '@/types/geometry';
import type { RunParameters } from '@/types/parameters';
import { projectPoint } from '@/utils/geometry/projection';
import { ZERO_VECTOR } from '@/utils/geometry/vector';

const RING_SEGMENT_COUNT = 36;
/** Clears the foot of a usual measuring cylinder. */
const RING_TO_TUBE_RADIUS = 2.6;
/** On a shorter image, such as a thumbnail, the dots shrink. */
const FULL_SIZE_HEIGHT = 500;

interface BaseMarkerProps {
  viewport: Viewport;
  params: RunParameters;
  /** The end of the direction line in the anchor frame; omitted, there is no line. */
  directionEnd?: Vector3;
  /** Draws a grip at `directionEnd`. */
  isDraggable?: boolean;
}

export function BaseMarker(props: BaseMarkerProps): ReactElement | null {
  const view = getAnchorView(useLatestFrame());
  return view && <ProjectedBaseMarker {...props} view={view} />;
}

/** The anchor as `view` sees it: a ring on the bench, the vertical axis, and the direction line. */
export function ProjectedBaseMarker(props: BaseMarkerProps & { view: CameraView }): ReactElement | null {
  const { viewport, params, directionEnd, isDraggable, view } = props;
  const { colors } = useTheme();
  const sizeRatio = Math.min(1, viewport.viewSize.height / FULL_SIZE_HEIGHT);

  const projectToView = (point: Vector3): Pixel | null => {
    const pixel = projectPoint(view, point);
    return pixel && viewport.mapToView(pixel);
  };
  const centre = projectToView(ZERO_VECTOR);
  if (!centre) return null;

  const top = projectToView({ x: 0, y: 0, z: (1.05 * params.liquidHeightMm) / 1000 });
  const end = directionEnd && projectToView(directionEnd);
  const ringRadiusM = (RING_TO_TUBE_RADIUS * params.cylinderInnerDiameterMm) / 2000;
  const ring = Array.from({ length: RING_SEGMENT_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    return projectToView({ x: ringRadiusM * Math.cos(angleRad), y: ringRadiusM * Math.sin(angleRad), z: 0 });
  }).filter((point) => point !== null);
  const fromCentre = { x1: centre.x, y1: centre.y, stroke: colors.onCamera };

  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...viewport.viewSize}>
        <Polygon
          points={ring.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={colors.primary}
          fillOpacity={0.12}
          stroke={colors.primary}
          strokeWidth={2}
          strokeDasharray="5 4"
        />
        {top && <Line {...fromCentre} x2={top.x} y2={top.y} strokeWidth={1.5} strokeDasharray="5 5" />}
        {end && <Line {...fromCentre} x2={end.x} y2={end.y} strokeWidth={3} />}
        {end && !isDraggable && (
          <Circle
            cx={end.x}
            cy={end.y}
            r={5}
            fill={colors.primary}
            stroke={colors.onCamera}
            strokeWidth={2}
          />
        )}
        {end && isDraggable && (
          <G>
            <Circle cx={end.x} cy={end.y} r={22 * sizeRatio} fill={colors.onCamera} fillOpacity={0.3} />
            <Circle
              cx={end.x}
              cy={end.y}
              r={11 * sizeRatio}
              fill={colors.primary}
              stroke={colors.onCamera}
              strokeWidth={3}
            />
          </G>
        )}
        <Circle cx={centre.x} cy={centre.y} r={7 * sizeRatio} fill={colors.onCamera} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
