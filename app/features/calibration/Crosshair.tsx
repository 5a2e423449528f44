import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { Pixel, Size } from '@/types/geometry';

/** Where the base is when the whole tube fills the image. */
export function getCrosshairPixel({ width, height }: Size): Pixel {
  return { x: 0.5 * width, y: 0.815 * height };
}

export function Crosshair({ x, y }: Pixel): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.crosshair, { left: x - 24, top: y - 24 }]}>
      <Svg width={48} height={48} viewBox="-24 -24 48 48">
        <G stroke={colors.onCamera} strokeWidth={2} strokeLinecap="round">
          <Circle r={14} fill={colors.cameraPanel} fillOpacity={0.25} />
          {[0, 90, 180, 270].map((angleDeg) => (
            <Line key={angleDeg} x1={8} x2={21} transform={`rotate(${angleDeg})`} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ crosshair: { position: 'absolute', pointerEvents: 'none' } });
