import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/app/theme/tokens';

/** Buttons that share a row evenly, and stack when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const buttons = Children.toArray(children);
  // Leaves room for the gaps between the cells.
  const minWidth = `${80 / buttons.length + 6}%` as const;
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <View key={index} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
