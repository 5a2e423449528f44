import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';

interface TubeIllustrationProps {
  height: number;
  /** `ready` holds the ball above the tube. */
  variant?: 'falling' | 'ready';
  hasBackdrop?: boolean;
}

const TRAIL = [
  { y: 84, opacity: 0.14 },
  { y: 102, opacity: 0.22 },
  { y: 121, opacity: 0.32 },
  { y: 140, opacity: 0.44 },
];

/** The brand's mark: a tube of liquid with a ball. */
export function TubeIllustration({
  height,
  variant = 'falling',
  hasBackdrop = true,
}: TubeIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={height} height={height} viewBox="0 0 250 250">
        {hasBackdrop && <Circle cx={125} cy={134} r={112} fill={colors.primaryTint} />}
        <Ellipse cx={125} cy={218} rx={50} ry={14} fill={colors.primary} />
        <Path d="M97 38v174a28 8 0 0 0 56 0V38z" fill={colors.surface} opacity={0.45} />
        <Path d="M97 64v148a28 8 0 0 0 56 0V64z" fill={colors.liquid} opacity={0.82} />
        <Ellipse cx={125} cy={64} rx={28} ry={8} fill={colors.liquid} />
        <Ellipse cx={125} cy={64} rx={28} ry={8} fill={colors.onCamera} opacity={0.45} />
        <Rect x={104} y={52} width={4.5} height={154} rx={2.25} fill={colors.onCamera} opacity={0.55} />
        <G stroke={colors.textMuted} strokeWidth={1.5} fill="none">
          <Ellipse cx={125} cy={38} rx={28} ry={8} />
          <Path d="M97 38v174a28 8 0 0 0 56 0V38" />
        </G>
        <Path
          d="M153 92h-9m9 26h-6m6 26h-9m9 26h-6m6 26h-9"
          stroke={colors.onLiquid}
          strokeWidth={1.2}
          opacity={0.35}
        />
        {variant === 'ready' ? (
          <Circle cx={125} cy={11} r={8.5} fill={colors.text} />
        ) : (
          <G fill={colors.onLiquid}>
            {TRAIL.map(({ y, opacity }) => (
              <Circle key={y} cx={125} cy={y} r={6.5} opacity={opacity} />
            ))}
            <Circle cx={125} cy={163} r={9.5} />
          </G>
        )}
      </Svg>
    </View>
  );
}

export function TubeThumbnail(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
      <TubeIllustration height={44} hasBackdrop={false} />
    </View>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 44, height: 44, borderRadius: radius.md - 2 } });
