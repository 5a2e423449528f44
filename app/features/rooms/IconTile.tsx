import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/app/components/Icon';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius } from '@/app/theme/tokens';
import { type Tone, toneColors } from '@/app/theme/tones';
import { useIsLargeText } from '@/app/theme/useIsLargeText';

/** A list row's decorative leading icon. Large text needs its width. */
export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactElement | null {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  if (useIsLargeText()) return null;
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={22} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: radius.md, alignItems: 'center', justifyContent: 'center' },
});
