import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Pinned under the content and above the keyboard; holds the primary action. */
  footer?: ReactNode;
  onRefresh?(): void;
  isRefreshing?: boolean;
  /** False for content that scrolls itself, such as a FlatList; it then gets no padding. */
  isScrollable?: boolean;
}

export function Screen({
  children,
  footer,
  onRefresh,
  isRefreshing = false,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator.
  const bottomInset = headerProps.isTab ? 0 : insets.bottom;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, spacing.md),
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
  footer: { borderTopWidth: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
