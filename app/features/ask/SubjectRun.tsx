import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { LibraryRun } from '@/types/library';

interface SubjectRunProps {
  /** Undefined while it loads, and when it cannot be read. */
  run: LibraryRun | undefined;
  onClear(): void;
}

/** Names the run that the user came from, which questions are about until it is cleared. */
export function SubjectRun({ run, onClear }: SubjectRunProps): ReactElement {
  const { t } = useTranslation('ask');
  const { colors } = useTheme();
  const format = useFormat();
  const key = useIsLargeText() ? 'subject.code' : 'subject.run';
  const label = run
    ? t(key, { code: run.displayCode, liquid: format.liquidName(run) })
    : t('subject.unknown');
  return (
    <Stack direction="row" gap="sm" style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <Icon isInline name="flask-outline" size={18} color="primary" />
      <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <IconButton icon="close" label={t('subject.clear')} onPress={onClear} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.md, borderRadius: radius.md },
  label: { flex: 1 },
});
