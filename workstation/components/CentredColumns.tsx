import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/app/theme/tokens';

/** Sets `children` side by side in the middle of the page; a narrow window stacks them. */
export function CentredColumns({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 2 * spacing.xxl,
    padding: spacing.lg,
  },
});
