import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/app/components/Card';
import { Text } from '@/app/components/Text';
import { type ReportFormat, useReportFormat } from '@/app/i18n/useReportFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { radius, spacing } from '@/app/theme/tokens';
import type { Table } from '@/utils/formats/readTable';

const PREVIEW_ROW_COUNT = 4;
const MAX_PREVIEW_COLUMN_COUNT = 40;

export function getColumnName({ t }: ReportFormat, table: Table, column: number): string {
  return table.labels[column] || t('import.column', { number: column + 1 });
}

/** The first rows as the file has them, with `chosenColumns` tinted. */
export function TablePreview({
  table,
  chosenColumns,
}: {
  table: Table;
  chosenColumns: (number | null)[];
}): ReactElement {
  const reportFormat = useReportFormat();
  const { colors } = useTheme();
  const rows = table.rows.slice(0, PREVIEW_ROW_COUNT);
  return (
    <Card style={styles.card}>
      <ScrollView
        horizontal
        role="group"
        tabIndex={0}
        aria-label={reportFormat.t('import.preview')}
        contentContainerStyle={styles.columns}
      >
        {table.labels.slice(0, MAX_PREVIEW_COLUMN_COUNT).map((_, column) => (
          <View
            key={column}
            accessible
            style={[styles.column, chosenColumns.includes(column) && { backgroundColor: colors.primaryTint }]}
          >
            <Text variant="captionStrong" align="right" numberOfLines={1}>
              {getColumnName(reportFormat, table, column)}
            </Text>
            {rows.map(({ line, cells }) => (
              <Text key={line} variant="caption" align="right" numberOfLines={1}>
                {cells[column] || '–'}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  columns: { flexGrow: 1, padding: spacing.sm, gap: spacing.xs },
  column: {
    flexGrow: 1,
    maxWidth: 240,
    padding: spacing.sm,
    gap: spacing.xs,
    borderRadius: radius.md - spacing.xs,
  },
});
