import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/app/components/Card';
import { DataTable } from '@/app/components/DataTable';
import { describeComparisonTable } from '@/app/components/reference/describeComparison';
import { Text } from '@/app/components/Text';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { spacing } from '@/app/theme/tokens';
import type { Analysis } from '@/types/analysis';

import type { Overlay } from './useOverlay';

interface ComparisonCardProps {
  analysis: Analysis | null;
  overlay: Overlay | undefined;
}

export function ComparisonCard({ analysis, overlay }: ComparisonCardProps): ReactElement {
  const { t } = useTranslation(['workstation', 'common']);
  const reportFormat = useReportFormat();

  if (!overlay?.values || !analysis) {
    return (
      <Card style={styles.card}>
        <Text color="textMuted" align="center">
          {overlay ? t('common:results.insufficientData') : t('compare.chooseOverlay')}
        </Text>
      </Card>
    );
  }

  const table = describeComparisonTable(reportFormat, analysis, overlay.values);
  const columnTitle = t(overlay.id === 'secondRun' ? 'compare.otherRun' : 'compare.reference');
  return (
    <Card style={styles.card}>
      <DataTable {...table} header={table.header.with(2, columnTitle)} />
      <Text variant="caption" color="textMuted">
        {t('compare.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
