import { formatTime } from '@pfra/core/format';
import { describePace, splitNames } from '@pfra/core/training/course';
import type { ReactElement } from 'react';
import { Panel } from '../../ui/controls/layout';
import { Table } from '../../ui/controls/table';
import type { Timed } from './timed';

const time = (seconds: number | undefined): string => (seconds === undefined ? '–' : formatTime(seconds));

/** The targets, the clock at each split that was `marked`, or both. */
export function LapsPanel({ timed, marked }: { timed: Timed; marked: number[] }): ReactElement | null {
  const { course, targets } = timed;
  const [aimed, ran] = [targets.length > 0, marked.length > 0];
  if (!course || (!aimed && !ran)) return null;
  const rows = splitNames(course)
    .slice(0, aimed ? undefined : marked.length)
    .map((name, index) => {
      const [target, actual] = [targets[index], marked[index]];
      const pace = target === undefined || actual === undefined ? '–' : describePace(target - actual);
      const cells = [name, aimed && time(target), ran && time(actual), aimed && ran && pace];
      return { cells: cells.filter((cell) => cell !== false) };
    });
  const columns = ['Lap', aimed && 'Target', ran && 'Clock', aimed && ran && 'Pace'];
  return (
    <Panel flush title="Laps">
      <Table label="Laps" columns={columns.filter((column) => column !== false)} rows={rows} />
    </Panel>
  );
}
