import { memo, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastProps, type ToastShowParams } from 'react-native-toast-message';

import type { ColorName } from '@/app/theme/colors';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ToastKind = 'success' | 'error' | 'info';

const ICONS: Record<ToastKind, { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'danger' },
  info: { name: 'information-circle', color: 'primary' },
};

export function showToast(kind: ToastKind, message: string): void {
  Toast.show({ type: kind, text1: message, visibilityTime: kind === 'success' ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ kind, message }: { kind: ToastKind; message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.toast, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}>
      <Icon {...ICONS[kind]} />
      <Text variant="bodyStrong">{message}</Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastBody kind="success" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastBody kind="error" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastBody kind="info" message={text1} />,
};

/** The hosts are memoised, because the one that rendered last receives the toasts. */
export const ToastHost = memo(function ToastHost(props: Pick<ToastProps, 'onShow' | 'onHide'>): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 56} {...props} />;
});

/** A sheet covers the app's host, so it has its own, and passes a visible toast back when it closes. */
export const SheetToastHost = memo(function SheetToastHost(): ReactElement {
  const visibleToast = useRef<ToastShowParams | null>(null);
  useEffect(
    () => () => {
      if (visibleToast.current) Toast.show(visibleToast.current);
    },
    [],
  );
  return (
    <ToastHost
      onShow={(toast) => (visibleToast.current = toast)}
      onHide={() => (visibleToast.current = null)}
    />
  );
});

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.18)',
    pointerEvents: 'none',
  },
});
