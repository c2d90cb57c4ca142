import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LAYOUT } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { SPACE } from './tokens';

export interface TableRow {
  cells: string[];
  /** A word after the first cell, such as "Min". */
  remark?: string;
  /** Picks the row out, and says why: "You". */
  mark?: string;
}

/** Figures in equal columns, for a flush Panel. */
export function Table({
  label,
  columns,
  rows,
}: {
  label: string;
  columns: string[];
  rows: TableRow[];
}): ReactElement {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map((column, index) => (
          <Text
            key={column}
            role="columnheader"
            variant="caption"
            tone="muted"
            style={[LAYOUT.fill, index > 0 && styles.right]}
          >
            {column}
          </Text>
        ))}
      </View>
      {rows.map(({ cells, remark, mark }) => (
        <View
          key={cells[0]}
          role="row"
          testID={mark && 'marked-row'}
          style={[styles.row, mark !== undefined && styles.marked]}
        >
          {cells.map((cell, index) => (
            <Text
              key={columns[index]}
              role="cell"
              variant={/\d/.test(cell) ? 'figure' : 'small'}
              style={[LAYOUT.fill, index > 0 && styles.right]}
            >
              {cell}
              {index === 0 && remark && (
                <Text variant="caption" tone="muted" style={styles.words}>{`  ${remark}`}</Text>
              )}
              {index === 0 && mark && (
                <Text variant="label" tone="accentText" style={styles.words}>{`  ${mark}`}</Text>
              )}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 7,
    paddingHorizontal: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  marked: { backgroundColor: palette.accentSoft },
  right: { textAlign: 'right' },
  words: { fontFamily: 'System' },
}));
