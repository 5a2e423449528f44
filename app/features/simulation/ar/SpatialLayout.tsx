import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/app/components/Badge';
import { IconButton } from '@/app/components/IconButton';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Stack } from '@/app/components/Stack';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

interface SpatialLayoutProps {
  /** Fills the space above the panel. */
  scene: ReactNode;
  /** Beside "Trend only". */
  actions: ReactNode;
  /** Under the top bar. */
  notice?: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
}

/** The frame that the AR view and the 3D view share. */
export function SpatialLayout({ scene, actions, notice, children }: SpatialLayoutProps): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.fill}>{scene}</View>
      <Stack gap="sm" style={[styles.topBar, { top: insets.top + spacing.sm }]}>
        <Stack direction="row" gap="sm" style={styles.passThrough}>
          <IconButton
            variant="camera"
            icon="close"
            label={t('common:actions.close')}
            onPress={navigateBack}
          />
          <Badge tone="warning" label={t('trendOnly')} />
          <View style={[styles.fill, styles.passThrough]} />
          {actions}
        </Stack>
        {notice}
      </Stack>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.panel, { backgroundColor: colors.surface }]}
        contentContainerStyle={[styles.panelContent, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  passThrough: { pointerEvents: 'box-none' },
  topBar: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'box-none' },
  panel: { flexGrow: 0, maxHeight: '45%' },
  panelContent: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
