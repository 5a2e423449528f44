import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { CameraCloseButton } from './CameraCloseButton';

interface CameraTopBarProps extends PropsWithChildren {
  /** Stacked under the close button. */
  leading?: ReactNode;
}

/** Two columns at the top corners, which leave the middle clear for the tube. `children` go on the right. */
export function CameraTopBar({ leading, children }: CameraTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.scrim }]} />
      <View style={[styles.bar, { top: insets.top + spacing.md }]}>
        <View style={[styles.column, styles.leading]}>
          <CameraCloseButton />
          {leading}
        </View>
        <View style={[styles.column, styles.trailing]}>{children}</View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The status bar's white text would vanish against the white backdrop that the guide recommends.
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0.6, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { width: '38%', gap: spacing.sm, pointerEvents: 'box-none' },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
