import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { TubeIllustration } from '@/app/components/TubeIllustration';
import { useHardwareBack } from '@/app/components/useHardwareBack';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

interface SignInLayoutProps extends PropsWithChildren {
  title: string;
  message: string;
  onBack?(): void;
  /** Gives the illustration the space that the form leaves; the other steps open with the keyboard. */
  isWelcome?: boolean;
}

const WELCOME_CONTENT_HEIGHT = 540;
const MIN_ILLUSTRATION_HEIGHT = 96;
const MAX_ILLUSTRATION_HEIGHT = 290;

export function SignInLayout({
  title,
  message,
  onBack,
  isWelcome = false,
  children,
}: SignInLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const headerHeight = useRef(0);
  const freeHeight = isWelcome ? height - insets.top - WELCOME_CONTENT_HEIGHT * fontScale : 0;
  const illustrationHeight = Math.min(Math.max(freeHeight, MIN_ILLUSTRATION_HEIGHT), MAX_ILLUSTRATION_HEIGHT);

  useHardwareBack(onBack);
  useEffect(() => {
    // Scrolling the illustration away keeps the field and its button above the keyboard.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollTo({ y: headerHeight.current }),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ height: insets.top, backgroundColor: colors.primaryTint }} />
      <ScrollView ref={scrollView} bounces={false} keyboardShouldPersistTaps="handled">
        <View
          onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
          style={[styles.header, { backgroundColor: colors.primaryTint }]}
        >
          <View
            style={[
              styles.backdrop,
              { width: illustrationHeight, height: illustrationHeight, backgroundColor: colors.background },
            ]}
          >
            <TubeIllustration height={illustrationHeight} hasBackdrop={false} />
          </View>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />
            </View>
          )}
        </View>
        <Stack gap="lg" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Stack gap="sm">
            <Text role="heading" variant="largeTitle">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Stack>
          {children}
        </Stack>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { alignItems: 'center', paddingVertical: spacing.xl },
  backdrop: { borderRadius: MAX_ILLUSTRATION_HEIGHT },
  back: { position: 'absolute', top: spacing.xs, left: spacing.xs },
  content: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.xl },
});
