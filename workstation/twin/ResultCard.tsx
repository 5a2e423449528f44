import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Card } from '@/app/components/Card';
import { Headline } from '@/app/components/Headline';
import { Stack } from '@/app/components/Stack';
import { Stat } from '@/app/components/Stat';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import type { Analysis } from '@/types/analysis';
import type { LeadingResult } from '@/types/run';
import {
  getLeadingViscosity,
  getViscosityResult,
  type ViscosityResult,
} from '@/utils/analysis/leadingResult';

import { NO_VALUE } from '../components/noValue';
import type { RunningEstimate } from '../live/liveResult';

interface FiguresProps {
  speed: number | undefined;
  reynolds: number | undefined;
  /** Relative difference between the speeds that two phones measure. */
  secondViewDifference?: number | null;
}

function Figures({ speed, reynolds, secondViewDifference = null }: FiguresProps): ReactElement {
  const { t } = useTranslation(['workstation', 'common']);
  const format = useFormat();
  const { colors } = useTheme();
  return (
    <Stack direction="row" gap="xl" wrap style={[styles.figures, { borderColor: colors.border }]}>
      <Stat
        label={t('common:quantities.speed')}
        {...(speed === undefined ? { value: NO_VALUE } : format.speedParts(speed))}
      />
      <Stat
        label={t('common:quantities.reynolds')}
        value={reynolds === undefined ? NO_VALUE : format.significant(reynolds, 2)}
      />
      {secondViewDifference !== null && (
        <Stat label={t('result.secondPhone')} value={format.number(100 * secondViewDifference, 1)} unit="%" />
      )}
    </Stack>
  );
}

function ViscosityHeadline({
  label,
  viscosityPaS,
  halfWidthPaS,
}: { label: string } & Partial<ViscosityResult>): ReactElement {
  const format = useFormat();
  const parts = viscosityPaS === undefined ? null : format.viscosityParts(viscosityPaS, halfWidthPaS);
  const suffix = [parts?.uncertainty && `± ${parts.uncertainty}`, parts?.unit].filter(Boolean).join(' ');
  return <Headline label={label} value={parts?.value ?? NO_VALUE} suffix={suffix} details={[]} />;
}

interface EstimateCardProps extends Pick<FiguresProps, 'secondViewDifference'> {
  estimate: RunningEstimate | null;
}

/** The figures while the ball is falling. */
export function EstimateCard({ estimate, secondViewDifference }: EstimateCardProps): ReactElement {
  const { t } = useTranslation(['workstation', 'common']);
  const format = useFormat();
  const correctedPaS = estimate?.dragCorrectedViscosityPaS;
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        {' '}
        <ViscosityHeadline label={t('result.soFar')} viscosityPaS={estimate?.viscosityPaS} />
        <Stat
          label={t('common:results.dragCorrected')}
          value={correctedPaS ? format.viscosity(correctedPaS) : NO_VALUE}
        />
      </Stack>{' '}
      <Figures
        speed={estimate?.velocity}
        reynolds={estimate?.reynolds}
        secondViewDifference={secondViewDifference}
      />
    </Card>
  );
}

interface ResultCardProps extends Pick<FiguresProps, 'secondViewDifference'> {
  analysis: Analysis | null;
  leadingResult: LeadingResult;
}

/** The result of a finished run, with the viscosity of the other method under it. */
export function ResultCard({ analysis, leadingResult, secondViewDifference }: ResultCardProps): ReactElement {
  const { t } = useTranslation(['common', 'workstation']);
  const format = useFormat();
  const leading = getLeadingViscosity({ analysis, leadingResult });
  if (!analysis || !leading) {
    return (
      <Card style={styles.card}>
        <Text variant="heading" align="center">
          {t('results.insufficientData')}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('workstation:result.insufficientAdvice')}
        </Text>
      </Card>
    );
  }

  const other = getViscosityResult(analysis, leading.kind === 'ladenburg' ? 'dragCorrected' : 'ladenburg');
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <ViscosityHeadline
          {...leading}
          label={`${t('quantities.viscosity')} · ${t(`results.${leading.kind}`)}`}
        />
        {other && (
          <Stat
            label={t(`results.${other.kind}`)}
            value={format.viscosity(other.viscosityPaS, other.halfWidthPaS)}
          />
        )}
      </Stack>{' '}
      <Figures
        speed={analysis.vTerminal}
        reynolds={analysis.reynolds}
        secondViewDifference={secondViewDifference}
      />
      {analysis.warnings.length > 0 && (
        <Stack direction="row" gap="xs" wrap>
          {analysis.warnings.map((warning) => (
            <Badge key={warning} tone="warning" icon="warning" label={t(`warnings.${warning}.title`)} />
          ))}
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
  figures: { rowGap: spacing.sm, borderTopWidth: 1, paddingTop: spacing.md },
});
