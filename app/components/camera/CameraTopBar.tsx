import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import type { Rectangle } from '@/types/geometry';

import { CameraCloseButton } from './CameraCloseButton';

interface CameraTopBarProps extends PropsWithChildren {
  /** Stacked under the close button. */
  leading?: ReactNode;
  /** Reports the part of the screen that a column covers. */
  onColumnLayout?(side: 'leading' | 'trailing', bounds: Rectangle): void;
}

/** Two columns at the top corners, which leave the middle clear for the tube. `children` go on the right. */
export function CameraTopBar({ leading, onColumnLayout, children }: CameraTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const top = insets.top + spacing.md;

  function reportLayout(side: 'leading' | 'trailing', { x, width, height }: LayoutRectangle): void {
    onColumnLayout?.(side, { x: spacing.md + x, y: top, width, height });
  }

  return (
    <>
      <View style={[styles.statusBarScrim, { height: insets.top, backgroundColor: colors.scrim }]} />
      <View style={[styles.bar, { top }]}>
        <View
          style={[styles.column, styles.leading]}
          onLayout={({ nativeEvent }) => reportLayout('leading', nativeEvent.layout)}
        >
          <CameraCloseButton />
          {leading}
        </View>
        <View
          style={[styles.column, styles.trailing]}
          onLayout={({ nativeEvent }) => reportLayout('trailing', nativeEvent.layout)}
        >
          {children}
        </View>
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
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  column: { width: '38%', gap: spacing.sm, pointerEvents: 'box-none' },
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
