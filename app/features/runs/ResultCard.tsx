import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Card } from '@/app/components/Card';
import { describeViscosityFigures } from '@/app/components/describeHeadline';
import { Divider } from '@/app/components/Divider';
import { RunStateBadge } from '@/app/components/runs/RunStateBadge';
import { SyncBadge } from '@/app/components/runs/SyncBadge';
import { Stack } from '@/app/components/Stack';
import { Stat } from '@/app/components/Stat';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { Analysis } from '@/types/analysis';
import type { LibraryRun } from '@/types/library';
import {
  getLeadingViscosity,
  getOtherResultKind,
  getViscosityResult,
  type ViscosityResult,
} from '@/utils/analysis/leadingResult';

/** That of the result's figures, which the uncertainty should not outgrow. */
const MAX_RESULT_FONT_SCALE = 1.3;

export function ResultCard({ run }: { run: LibraryRun }): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const leadingResult = getLeadingViscosity(run);
  return (
    <Card style={styles.card}>
      <Stack direction="row" justify="space-between" gap="xs" style={styles.header}>
        <Text variant="caption" color="textMuted">
          {t(leadingResult ? `common:results.${leadingResult.kind}` : 'common:quantities.viscosity')}
        </Text>
        <Stack direction="row" gap="xs" wrap style={styles.badges}>
          {run.source !== 'tracked' && <Badge tone="reference" label={t(`result.${run.source}`)} />}
          <RunStateBadge state={run.state} />
          <SyncBadge run={run} />
        </Stack>
      </Stack>
      {run.analysis && leadingResult ? (
        <Results analysis={run.analysis} leadingResult={leadingResult} />
      ) : (
        <Stack gap="xs" style={styles.insufficient}>
          <Text variant="title">{t('common:results.insufficientData')}</Text>
          <Text color="textMuted">
            {t(
              run.source === 'importedTable' ? 'result.insufficientTableAdvice' : 'result.insufficientAdvice',
            )}
          </Text>
        </Stack>
      )}
    </Card>
  );
}

function Results({
  analysis,
  leadingResult,
}: {
  analysis: Analysis;
  leadingResult: ViscosityResult;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { value, suffix } = describeViscosityFigures(
    format,
    leadingResult.viscosityPaS,
    leadingResult.halfWidthPaS,
  );
  const otherKind = getOtherResultKind(leadingResult.kind);
  const otherResult = getViscosityResult(analysis, otherKind);
  const otherParts = otherResult && format.viscosityParts(otherResult.viscosityPaS, otherResult.halfWidthPaS);
  const speed = format.speedParts(analysis.vTerminal, analysis.uncertainty?.vTerminal);

  return (
    <>
      <Stack direction="row" align="baseline" wrap accessible style={styles.result}>
        <Text variant="result" testID="viscosity">
          {value}
        </Text>
        <Text color="textMuted" maxFontSizeMultiplier={MAX_RESULT_FONT_SCALE} style={styles.uncertainty}>
          {suffix}
        </Text>
      </Stack>
      <Stack
        direction="row"
        justify="space-between"
        gap="sm"
        wrap={isLargeText}
        accessible
        style={styles.otherResult}
      >
        <Text variant="caption" color="textMuted">
          {t(`results.${otherKind}`)}
        </Text>
        <Text variant={otherParts ? 'bodyStrong' : 'captionStrong'} style={otherParts && styles.otherValue}>
          {otherParts ? `${otherParts.value} ${otherParts.unit}` : t('results.noCorrection')}
        </Text>
      </Stack>
      <Stack style={styles.stats}>
        <Divider />
        <Stack direction="row" justify="space-between" wrap>
          <Stat label={t('quantities.terminalSpeed')} value={speed.value} unit={speed.unit} />
          <Stat label={t('quantities.reynolds')} value={format.significant(analysis.reynolds, 2)} />
          <Stat label={t('quantities.wallFactor')} value={format.number(analysis.wallCorrection, 2)} />
        </Stack>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  // Badges that wrap go above the label, which then stays next to its value.
  header: { flexWrap: 'wrap-reverse' },
  otherResult: { rowGap: 0 },
  otherValue: { flexShrink: 0 },
  badges: { flexShrink: 1 },
  insufficient: { marginTop: spacing.sm },
  result: { columnGap: spacing.sm, rowGap: 0 },
  uncertainty: { fontSize: 17 },
  stats: { marginTop: 10 },
});
