import { makeStyles } from '@rneui/themed';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { PressTarget } from './PressTarget';
import { MIN_TOUCH_SIZE, spacing, type ColorToken } from './theme';

/** The narrowest legible width of a column with `flex` 1, at normal text size. */
const MIN_COLUMN_WIDTH = 42;

export type TableColumn<Row> = {
  title: string;
  getText: (row: Row) => string;
  getColor?: (row: Row) => ColorToken | undefined;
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

function getCellStyle<Row>({ flex = 1 }: TableColumn<Row>, index: number) {
  return { flex, textAlign: index === 0 ? 'left' : 'right' } as const;
}

export function RuledTable<Row>({ columns, rows, getRowKey, onPressRow }: RuledTableProps<Row>) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const totalFlex = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  const minWidth = totalFlex * MIN_COLUMN_WIDTH * fontScale;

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
