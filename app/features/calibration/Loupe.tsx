import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/app/theme/ThemeProvider';
import type { Pixel, Size } from '@/types/geometry';

const DIAMETER = 104;
/** The loupe spans this fraction of the image's height. */
const FIELD_OF_VIEW = 0.05;

interface LoupeProps {
  uri: string;
  imageSize: Size;
  centre: Pixel;
}

export function Loupe({ uri, imageSize, centre }: LoupeProps): ReactElement {
  const { colors } = useTheme();
  const scale = DIAMETER / (FIELD_OF_VIEW * imageSize.height);
  const half = DIAMETER / 2;
  return (
    <View aria-hidden testID="loupe" style={[styles.loupe, { backgroundColor: colors.background }]}>
      <Image
        source={uri}
        cachePolicy="none"
        contentFit="fill"
        accessibilityLabel=""
        style={{
          position: 'absolute',
          width: imageSize.width * scale,
          height: imageSize.height * scale,
          transform: [
            { translateX: half - (centre.x + 0.5) * scale },
            { translateY: half - (centre.y + 0.5) * scale },
          ],
        }}
      />
      <View style={[styles.rim, { borderColor: colors.onCamera }]} />
      <Svg width={DIAMETER} height={DIAMETER} style={styles.reticle}>
        <Path
          d={`M0 ${half}h${half - 7}m14 0H${DIAMETER}M${half} ${half - 16}v9m0 14v9`}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: { width: DIAMETER, height: DIAMETER, borderRadius: DIAMETER / 2, overflow: 'hidden' },
  rim: { ...StyleSheet.absoluteFill, borderRadius: DIAMETER / 2, borderWidth: 3 },
  reticle: { position: 'absolute' },
});
