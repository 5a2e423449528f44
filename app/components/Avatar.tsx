import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';

import { Text } from './Text';

export function Avatar({ name }: { name: string }): ReactElement {
  const { colors } = useTheme();
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('');
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primaryTint }]}>
      <Text variant="captionStrong" color="primary" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
