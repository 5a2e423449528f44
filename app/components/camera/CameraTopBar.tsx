import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/app/theme/tokens';

import { CameraCloseButton } from './CameraCloseButton';

interface CameraTopBarProps extends PropsWithChildren {
  /** Stacked under the close button. */
  leading?: ReactNode;
}

/** Two columns at the top corners, which leave the middle clear for the tube. `children` go on the right. */
export function CameraTopBar({ leading, children }: CameraTopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + spacing.md }]}>
      <View style={[styles.column, styles.leading]}>
        <CameraCloseButton />
        {leading}
      </View>
      <View style={[styles.column, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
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
