import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import type { TableModel } from '@/types/report';

import { Text } from './Text';

/** Four columns of figures share a phone's width, so they grow less than running text. */
const MAX_FONT_SCALE = 1.2;

/** The first column names each row, and the last holds its conclusion. */
export function DataTable({ label, header, rows }: TableModel): ReactElement {
  const { colors } = useTheme();
  const getCellStyle = (column: number): object => (column === 0 ? styles.nameCell : styles.figureCell);
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.header]}>
        {header.map((cell, column) => (
          <Text
            key={column}
            role="columnheader"
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={getCellStyle(column)}
          >
            {cell}
          </Text>
        ))}
      </View>
      {rows.map((cells, index) => (
        <View
          key={index}
          role="row"
          accessible
          style={[styles.row, styles.body, { borderColor: colors.border }]}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              role={column === 0 ? 'rowheader' : 'cell'}
              variant={column === cells.length - 1 ? 'bodyStrong' : 'body'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={getCellStyle(column)}
            >
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  header: { paddingBottom: spacing.sm },
  body: { borderTopWidth: 1, paddingVertical: spacing.md },
  nameCell: { flex: 1.3, textAlign: 'left' },
  figureCell: { flex: 1, textAlign: 'right' },
});
