import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';

interface CroppedImageProps {
  /** Undefined while it loads, and when there is none. */
  uri: string | undefined;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** A crop keeps the lower part of the image, where the cylinder's base is. */
export function CroppedImage({ uri, label, style }: CroppedImageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {uri ? (
        <Image
          source={uri}
          alt={label}
          accessibilityLabel={label}
          contentPosition={{ top: '85%' }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="locate-outline" size={24} color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.md, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
