import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';

export function FileIcon(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors.referenceTint }]}>
      <Icon name="document-text-outline" size={22} color="reference" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: radius.sm, alignItems: 'center', justifyContent: 'center' },
});
