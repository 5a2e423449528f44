import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Button } from '@/app/components/Button';
import { RunRow } from '@/app/components/runs/RunRow';
import { Stack } from '@/app/components/Stack';
import { spacing } from '@/app/theme/tokens';
import type { LibraryRun } from '@/types/library';

interface ReviewRowProps {
  run: LibraryRun;
  isSelected: boolean;
  onToggle(run: LibraryRun): void;
}

/**
 * Shows what a host should know before accepting a run without opening it. Memoised, so that one tick in a
 * queue of 200 runs renders one row.
 */
export const ReviewRow = memo(function ReviewRow({
  run,
  isSelected,
  onToggle,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const editCount = run.parameterEdits.length;
  return (
    <View testID="review-row">
      <RunRow run={run} showOwner isSelected={isSelected} onPress={() => onToggle(run)} />
      <Stack direction="row" gap="xs" style={styles.details}>
        <Stack flex direction="row" wrap gap="xs">
          {run.analysis?.warnings.map((warning) => (
            <Badge
              key={warning}
              tone="warning"
              icon="alert-circle-outline"
              label={t(`common:warnings.${warning}.title`)}
            />
          ))}
          {editCount > 0 && (
            <Badge icon="pencil-outline" label={t('review.corrections', { count: editCount })} />
          )}
          {run.source !== 'tracked' && (
            <Badge label={t(run.source === 'manual' ? 'review.manual' : 'review.imported')} />
          )}
        </Stack>
        <Button
          variant="ghost"
          isCompact
          label={t('review.open', { displayCode: run.displayCode })}
          onPress={() => router.push(`/runs/${run.id}`)}
        />
      </Stack>
    </View>
  );
});

const styles = StyleSheet.create({
  details: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
