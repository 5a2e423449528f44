import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';

import { ListGroup } from './ListGroup';
import { Stack } from './Stack';

export function Skeleton({
  height,
  width = '100%',
}: {
  height: number;
  width?: DimensionValue;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        height,
        width,
        borderRadius: Math.min(height / 3, radius.lg),
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Stack key={index} direction="row" style={styles.row}>
            <Skeleton height={44} width={44} />
            <Stack flex gap="sm">
              <Skeleton height={14} width="62%" />
              <Skeleton height={12} width="40%" />
            </Stack>
          </Stack>
        ))}
      </ListGroup>
    </View>
  );
}

/** Stands for a screen of cards with these heights. */
export function SkeletonCards({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('states.loading')}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
