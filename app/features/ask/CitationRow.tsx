import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { RunStateBadge } from '@/app/components/runs/RunStateBadge';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { TubeThumbnail } from '@/app/components/TubeIllustration';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { Citation } from '@/types/ask';

/** Narrower than this, in points, the row has no room for its thumbnail. */
const THUMBNAIL_MIN_WIDTH = 350;

export function CitationRow({ citation }: { citation: Citation }): ReactElement {
  const { t } = useTranslation('ask');
  const { colors } = useTheme();
  const format = useFormat();
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { runId, displayCode, fields, params, viscosityPaS, halfWidthPaS, state } = citation;
  const viscosity = format.viscosityParts(viscosityPaS, halfWidthPaS ?? undefined);
  const fieldNames = fields.map((field) => t(`evidence.fields.${field}`));
  const result = (
    <>
      <Text variant="bodyStrong">{`${viscosity.value} ${viscosity.unit}`}</Text>
      <RunStateBadge state={state} />
    </>
  );

  return (
    <Pressable
      role="button"
      testID="citation"
      onPress={() => router.push(`/runs/${runId}`)}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
    >
      <Stack direction="row">
        {!isLargeText && width >= THUMBNAIL_MIN_WIDTH && <TubeThumbnail />}
        <Stack flex gap="none">
          <Text variant="bodyStrong">{t('evidence.run', { code: displayCode })}</Text>
          <Text variant="caption" color="textMuted">
            {`${format.temperature(params.tempC)} · ${format.ball(params)}`}
          </Text>
        </Stack>
        {!isLargeText && (
          <Stack gap="xs" align="flex-end" style={styles.result}>
            {result}
          </Stack>
        )}
      </Stack>
      {isLargeText && (
        <Stack direction="row" gap="sm" wrap>
          {result}
        </Stack>
      )}
      <Text variant="caption" color="textMuted">
        {t('evidence.citedFields', {
          liquid: format.liquidName(citation),
          fields: fieldNames.join(t('evidence.separator')),
        })}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  result: { maxWidth: '45%' },
});
