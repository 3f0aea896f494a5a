import { makeStyles } from '@rneui/themed';
import { ScrollView, useWindowDimensions, View, type TextStyle } from 'react-native';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { MIN_TOUCH_SIZE, spacing, type ColorToken } from './theme';

/** The width of a tabular digit at normal text size, rounded up. */
const CHARACTER_WIDTH = 9;
/** The mean width of a letter of the smaller header text, rounded up. */
const TITLE_CHARACTER_WIDTH = 7.5;
const MAX_COLUMN_WIDTH = 126;

export type TableColumn<Row> = {
  title: string;
  getText: (row: Row) => string;
  getColor?: (row: Row) => ColorToken | undefined;
  /** The column's share of the spare width. */
  flex?: number;
  isBold?: boolean;
};

type RuledTableProps<Row> = {
  /** The first column is left-aligned and names the row; the others are right-aligned figures. */
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  onPressRow?: (row: Row) => void;
};

function describeRow<Row>(columns: readonly TableColumn<Row>[], row: Row): string {
  return columns.map((column) => `${column.title} ${column.getText(row)}`).join(', ');
}

/** Sizes a column by its longest text, so that no figure breaks across lines. */
function estimateColumnWidth<Row>(column: TableColumn<Row>, rows: readonly Row[]): number {
  const titleWidths = column.title.split(' ').map((word) => word.length * TITLE_CHARACTER_WIDTH);
  const cellWidths = rows.map((row) => column.getText(row).length * CHARACTER_WIDTH);
  return Math.min(MAX_COLUMN_WIDTH, Math.max(...titleWidths, ...cellWidths));
}

export function RuledTable<Row>({ columns, rows, getRowKey, onPressRow }: RuledTableProps<Row>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const widths = columns.map((column) => estimateColumnWidth(column, rows) * fontScale);
  const minWidth = widths.reduce((sum, width) => sum + width + spacing.xs, -spacing.xs);

  function getCellStyle({ flex = 1 }: TableColumn<Row>, index: number): TextStyle {
    return { width: widths[index], flexGrow: flex, textAlign: index === 0 ? 'left' : 'right' };
  }

  function renderRow(row: Row) {
    const rowProps = {
      'aria-label': describeRow(columns, row),
      style: styles.row,
      children: columns.map((column, index) => (
        <AppText
          key={column.title}
          tabular
          variant="label"
          weight={column.isBold ? 'bold' : 'regular'}
          color={column.getColor?.(row)}
          style={getCellStyle(column, index)}
        >
          {column.getText(row)}
        </AppText>
      )),
    };
    return onPressRow ? (
      <PressTarget key={getRowKey(row)} onPress={() => onPressRow(row)} {...rowProps} />
    ) : (
      <View key={getRowKey(row)} accessible role="group" {...rowProps} />
    );
  }

  return (
    <ScrollView
      horizontal
      style={styles.scrollView}
      contentContainerStyle={[styles.table, { minWidth }]}
    >
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        {columns.map((column, index) => (
          <AppText
            key={column.title}
            variant="small"
            weight="medium"
            style={getCellStyle(column, index)}
          >
            {column.title}
          </AppText>
        ))}
      </View>
      {rows.map(renderRow)}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrollView: { flexGrow: 0 },
  table: { width: '100%', flexDirection: 'column' },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  headerRow: { minHeight: 32, alignItems: 'flex-end' },
}));
