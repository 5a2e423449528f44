import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack } from '@/app/components/Stack';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { SIDE_PANEL_SIZE } from './TwinLayout';

const SIDE_CARD_WEIGHTS = [3, 2, 2];

/** The outline of `TwinLayout`, while a run loads. */
export function TwinSkeleton(): ReactElement {
  const { t } = useTranslation();
  const block = { backgroundColor: useTheme().colors.surfaceVariant, borderRadius: radius.lg };
  return (
    <View role="progressbar" aria-label={t('states.loading')} style={styles.layout}>
      <View style={[block, styles.scene]} />
      <Stack style={styles.side}>
        {SIDE_CARD_WEIGHTS.map((flex, index) => (
          <View key={index} style={[block, { flex }]} />
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row', paddingVertical: spacing.lg },
  scene: { flex: 1, marginLeft: spacing.lg },
  side: { ...SIDE_PANEL_SIZE, paddingHorizontal: spacing.lg },
});
