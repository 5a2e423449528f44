import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Icon } from '@/app/components/Icon';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { PRESSED_OPACITY, spacing } from '@/app/theme/tokens';
import type { LibraryRun } from '@/types/library';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';

/** What a host should know before accepting a run without opening it. */
function ReviewBadges({ run }: { run: LibraryRun }): ReactElement | null {
  const { t } = useTranslation(['rooms', 'common']);
  const warnings = run.analysis?.warnings ?? [];
  const editCount = run.parameterEdits.length;
  const isTracked = run.source === 'tracked';
  if (warnings.length === 0 && editCount === 0 && isTracked) return null;
  return (
    <Stack direction="row" wrap gap="xs" style={styles.badges}>
      {warnings.map((warning) => (
        <Badge
          key={warning}
          tone="warning"
          icon="alert-circle-outline"
          label={t(`common:warnings.${warning}.title`)}
        />
      ))}
      {editCount > 0 && <Badge icon="pencil-outline" label={t('review.corrections', { count: editCount })} />}
      {!isTracked && <Badge label={t(run.source === 'manual' ? 'review.manual' : 'review.imported')} />}
    </Stack>
  );
}

interface ReviewRowProps {
  run: LibraryRun;
  isSelected: boolean;
  onToggle(run: LibraryRun): void;
}

/** Memoised, so that selecting one run in a queue of 200 renders one row. */
export const ReviewRow = memo(function ReviewRow({
  run,
  isSelected,
  onToggle,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const format = useFormat();
  const result = getLeadingViscosity(run);
  const ownerName = run.serverDetails?.ownerName || t('members.unnamed');
  return (
    <Stack direction="row" gap="none" style={styles.row}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(run)}
        style={({ pressed }) => [styles.checkbox, pressed && styles.pressed]}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <Stack flex gap="none">
          <Text variant="heading">
            {result
              ? format.viscosity(result.viscosityPaS, result.halfWidthPaS)
              : t('common:results.noResult')}
          </Text>
          <Text>{ownerName}</Text>
          <Text variant="caption" color="textMuted">
            {[format.runTitle(run), format.ball(run.params), format.relativeDate(run.startedAt)].join(' · ')}
          </Text>
          <ReviewBadges run={run} />
        </Stack>
      </Pressable>
      <IconButton
        icon="chevron-forward-circle-outline"
        label={t('review.open', { displayCode: run.displayCode })}
        onPress={() => router.push(`/runs/${run.id}`)}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  badges: { marginTop: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
});
