import type { ReactElement } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { TableModel } from '@/types/report';

import { Divider } from './Divider';
import { LabelledValues } from './LabelledValues';
import { Stack } from './Stack';
import { Text } from './Text';

/** Four columns of figures share a phone's width, so they grow less than running text. */
const MAX_GRID_FONT_SCALE = 1.1;
/** In a narrower window the figures are set in the caption's size. */
const MIN_BODY_TEXT_WINDOW_WIDTH = 375;

/** The first column names each row, and the last holds its conclusion. */
export function DataTable(table: TableModel): ReactElement {
  return useIsLargeText() ? <StackedTable {...table} /> : <GridTable {...table} />;
}

function StackedTable({ label, header, rows }: TableModel): ReactElement {
  return (
    <Stack role="list" aria-label={label}>
      {rows.map(({ name, unit, figures }, rowIndex) => (
        <Stack key={name} role="listitem" gap="sm">
          {rowIndex > 0 && <Divider />}
          <Text variant="bodyStrong">
            {name}
            <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
          </Text>
          <LabelledValues
            isInline
            items={figures.map((value, column) => ({ label: header[column + 1], value }))}
          />
        </Stack>
      ))}
    </Stack>
  );
}

function GridTable({ label, header, rows }: TableModel): ReactElement {
  const { colors } = useTheme();
  const variant = useWindowDimensions().width < MIN_BODY_TEXT_WINDOW_WIDTH ? 'caption' : 'body';
  const getCellStyle = (column: number): TextStyle => {
    if (column === 0) return styles.nameCell;
    return column === header.length - 1 ? styles.lastCell : styles.figureCell;
  };
  return (
    <View role="table" aria-label={label} style={styles.grid}>
      <View role="row" style={[styles.row, styles.header]}>
        {header.map((cell, column) => (
          <Text
            key={column}
            role="columnheader"
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={getCellStyle(column)}
          >
            {cell}
          </Text>
        ))}
      </View>
      {rows.map(({ name, unit, figures }) => (
        <View
          key={name}
          role="row"
          accessible
          style={[styles.row, styles.body, { borderColor: colors.border }]}
        >
          <Text
            role="rowheader"
            variant={variant}
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.nameCell}
          >
            {name}
            <Text
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            >{` ${unit}`}</Text>
          </Text>
          {figures.map((figure, column) => (
            <Text
              key={column}
              role="cell"
              variant={column === figures.length - 1 ? `${variant}Strong` : variant}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={getCellStyle(column + 1)}
            >
              {figure}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The last row's padding takes the place of the card's.
  grid: { marginBottom: -spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  header: { paddingBottom: spacing.sm },
  body: { borderTopWidth: 1, paddingVertical: spacing.md },
  nameCell: { flex: 1, textAlign: 'left' },
  figureCell: { width: '20%', minWidth: 54, textAlign: 'right' },
  lastCell: { width: '23%', minWidth: 64, textAlign: 'right' },
});
