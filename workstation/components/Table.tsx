import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/app/components/Text';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';

export interface Column<Row> {
  title: string;
  /** A share of the table's width, or a fixed width. */
  size: { flex: number } | { width: number; paddingLeft?: number };
  align?: 'left' | 'right';
  /** A string is set as text. */
  renderCell(row: Row): ReactNode;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  getRowKey(row: Row): string;
}

export function Table<Row>({ label, columns, rows, getRowKey }: TableProps<Row>): ReactElement {
  const { colors } = useTheme();

  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map(({ title, size, align }, index) => (
          <View key={index} role="columnheader" style={size}>
            <Text variant="caption" color="textMuted" align={align} numberOfLines={2}>
              {title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={getRowKey(row)}
          role="row"
          style={[styles.row, styles.bodyRow, { borderColor: colors.border }]}
        >
          {columns.map(({ size, align, renderCell }, index) => {
            const cell = renderCell(row);
            return (
              <View
                key={index}
                role="cell"
                style={{ ...size, alignItems: align === 'right' ? 'flex-end' : 'flex-start' }}
              >
                {typeof cell === 'string' ? <Text align={align}>{cell}</Text> : cell}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  bodyRow: { borderTopWidth: 1 },
});
