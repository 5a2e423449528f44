import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

import { IconButton } from './IconButton';
import { SheetWindow } from './SheetWindow';
import { Text } from './Text';
import { SheetToastHost } from './toast';

export interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose(): void;
  footer?: ReactNode;
}

const MAX_WIDTH = 520;
const CORNER_RADIUS = 24;
const ENTRY_OFFSET = 64;
const ENTRY_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/** A modal panel: at the bottom of a phone, centred in a wide window. */
export function Sheet({ isVisible, ...props }: SheetProps): ReactElement | null {
  return isVisible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, children }: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width > MAX_WIDTH;
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTRY_TIMING)), [progress]);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_OFFSET }],
  }));

  return (
    <SheetWindow label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isCentred && styles.centred, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]} />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.panel,
            panelStyle,
            isCentred && styles.centredPanel,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: Math.max(insets.bottom, spacing.lg),
            },
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={3}
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <SheetToastHost />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  centredPanel: { borderWidth: 1, borderRadius: CORNER_RADIUS, marginBottom: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, marginVertical: spacing.sm },
  body: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, gap: spacing.sm },
});
