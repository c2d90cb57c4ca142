import { at } from '@pfra/core/at';
import { formatTime } from '@pfra/core/format';
import { describePace, splitNames } from '@pfra/core/training/laps';
import type { ReactElement } from 'react';
import { Panel } from '../../ui/controls/layout';
import { Table } from '../../ui/controls/table';
import type { Timed } from './timed';

/** The clock at each split that was `marked`. With none, the targets. */
export function LapsPanel({ timed, marked }: { timed: Timed; marked: number[] }): ReactElement | null {
  const { course, targets } = timed;
  const [aimed, ran] = [targets.length > 0, marked.length > 0];
  if (!course || (!aimed && !ran)) return null;
  const rows = splitNames(course)
    .slice(0, ran ? marked.length : undefined)
    .map((name, index) => {
      const seconds = at(ran ? marked : targets, index);
      const pace = aimed && ran ? [describePace(at(targets, index) - seconds)] : [];
      return { cells: [name, formatTime(seconds), ...pace] };
    });
  const columns = ['Lap', ran ? 'Clock' : 'Target', ...(aimed && ran ? ['Pace'] : [])];
  return (
    <Panel flush title="Laps">
      <Table label="Laps" columns={columns} rows={rows} />
    </Panel>
  );
}
