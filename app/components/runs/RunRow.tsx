import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/app/components/Icon';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { TubeThumbnail } from '@/app/components/TubeIllustration';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { toneColors } from '@/app/theme/tones';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { LibraryRun } from '@/types/library';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';

import { RunStateBadge } from './RunStateBadge';
import { getDisplayedSyncState, SYNC_APPEARANCES } from './SyncBadge';

interface RunRowProps {
  run: LibraryRun;
  onPress(): void;
  onLongPress?(): void;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  showOwner?: boolean;
}

/** Narrower than this, in points at the default text size, the row has no room for its thumbnail. */
const THUMBNAIL_MIN_WIDTH = 350;

function SyncCaption({ run }: { run: LibraryRun }): ReactElement | null {
  const { t } = useTranslation('sync');
  const state = getDisplayedSyncState(run);
  // Every run of the local-only profile is local, so saying so on each row adds nothing.
  if (run.ownerId === null || (state === 'synced' && !run.syncNotice)) return null;
  const { tone, icon } = run.syncNotice
    ? ({ tone: 'warning', icon: 'alert-circle-outline' } as const)
    : SYNC_APPEARANCES[state];
  const color = toneColors[tone].foreground;
  return (
    <Stack direction="row" gap="xs">
      <Icon name={icon} size={13} isInline color={color} />
      <Text variant="caption" color={color}>
        {run.syncNotice ? t(`notices.${run.syncNotice}.title`) : t(`states.${state}`)}
      </Text>
    </Stack>
  );
}

export function RunRow({
  run,
  onPress,
  onLongPress,
  isSelected,
  showOwner = false,
}: RunRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const result = getLeadingViscosity(run);
  const ownerName = showOwner ? run.serverDetails?.ownerName : null;
  const details = [format.ball(run.params), format.relativeDate(run.startedAt)];
  const viscosity = result && format.viscosityParts(result.viscosityPaS, result.halfWidthPaS ?? undefined);

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      {isSelected === undefined ? (
        width / fontScale >= THUMBNAIL_MIN_WIDTH && <TubeThumbnail />
      ) : (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      )}
      <Stack flex direction={isLargeText ? 'column' : 'row'} gap={isLargeText ? 'xs' : 'md'}>
        <View style={[styles.titles, !isLargeText && styles.fill]}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {format.runTitle(run)}
          </Text>
          {ownerName ? (
            <Text variant="caption" numberOfLines={1}>
              {ownerName}
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
          <SyncCaption run={run} />
        </View>
        <View style={isLargeText ? styles.resultRow : styles.resultColumn}>
          <Text variant="bodyStrong" align="right">
            {viscosity ? `${viscosity.value} ${viscosity.unit}` : t('results.noResult')}
          </Text>
          <RunStateBadge state={run.state} />
        </View>
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  fill: { flex: 1 },
  titles: { gap: 2 },
  resultColumn: { maxWidth: '50%', alignItems: 'flex-end', gap: spacing.xs },
  resultRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
