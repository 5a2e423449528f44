import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/app/theme/tokens';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's root: large title and no back button. */
  isTab?: boolean;
  headerActions?: ReactNode;
  onBack?(): void;
}

/** A screen that was opened by a link has no history, so it returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function ScreenHeader({
  title,
  subtitle,
  isTab = false,
  headerActions,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && <IconButton icon="chevron-back" label={t('actions.back')} onPress={onBack} />}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isTab ? 'largeTitle' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{headerActions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  tabHeader: {
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '55%' },
});
