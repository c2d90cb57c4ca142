import { dateParts, monthName, type CalendarDate } from '@pfra/core/dates';
import { checkpointsOf, type Leg } from '@pfra/core/training/course';
import type { Goal } from '@pfra/core/training/goal';
import { formatBareMark } from '@pfra/core/training/goal-words';
import { exerciseName } from '@pfra/core/training/practice';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Table, type TableRow } from '../../ui/controls/table';
import { SPACE } from '../../ui/controls/tokens';

const FIRST_ROWS = 6;

interface CheckpointsProps {
  span: Pick<Goal, 'setOn' | 'date'>;
  legs: Leg[];
  today: CalendarDate;
}

/** The last checkpoint and the next few, with the rest a tap away. It is below the fold, so it is drawn late. */
export function CheckpointsPanel({ span, legs, today }: CheckpointsProps): ReactElement | null {
  const [whole, setWhole] = useState(false);
  if (!useDeferredValue(true, false)) return null;
  const all = checkpointsOf(span, legs);
  const next = all.find(({ date }) => date >= today);
  const first = Math.max(Math.min((next?.week ?? Infinity) - 2, all.length - FIRST_ROWS), 0);
  const rows = (whole ? all : all.slice(first, first + FIRST_ROWS)).map(({ week, date, marks }): TableRow => {
    const { day, month } = dateParts(date);
    return {
      cells: [`${day} ${monthName(month, 'short')}`, ...Object.values(marks).map(formatBareMark)],
      mark: week === next?.week ? 'Next' : undefined,
    };
  });
  return (
    <Panel flush title="Weekly checkpoints" testID="checkpoints">
      <Table
        label="Weekly checkpoints"
        columns={['By', ...legs.map(({ exercise }) => exerciseName(exercise))]}
        rows={rows}
      />
      {all.length > FIRST_ROWS && (
        <Button
          kind="link"
          label={whole ? 'Show fewer' : `Show all ${all.length} weeks`}
          style={styles.more}
          onPress={() => setWhole(!whole)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ more: { marginHorizontal: SPACE.md } });
