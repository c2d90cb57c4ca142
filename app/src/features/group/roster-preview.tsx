import { isGroupExport, ROSTER_KEYS } from '@pfra/core/files/roster/layout';
import type { Roster, RosterRow } from '@pfra/core/files/roster/read-roster';
import { isSettled } from '@pfra/core/files/tables/table';
import { detailsOf } from '@pfra/core/files/updates';
import { plural } from '@pfra/core/format';
import type { Group } from '@pfra/core/groups/group';
import { describeMember, type RosterPlan } from '@pfra/core/groups/plan-roster';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/controls/notice';
import { SheetColumns, SheetDoubts } from '../../ui/sheets/sheet-columns';
import { SheetProblems, SheetRows, SheetUpdates } from '../../ui/sheets/sheet-findings';
import type { SheetState } from '../../ui/sheets/use-sheet';

export interface FoundRoster {
  reading: Roster;
  rows: RosterRow[];
  plan: RosterPlan;
}

export function RosterPreview({
  group,
  sheet,
  found,
}: {
  group: Group;
  sheet: SheetState;
  found: FoundRoster;
}): ReactElement {
  const { reading, rows, plan } = found;
  const columns = { sheet, reading, keys: ROSTER_KEYS };
  return (
    <>
      {!reading.understood && (
        <Notice
          kind="warning"
          text="No header row was found. Add a first row such as Name, Sex, Age, Height, or choose what the columns hold below."
        />
      )}
      {isSettled(reading) && rows.length === 0 && <Notice text="There are no members under the header." />}
      <SheetDoubts {...columns} />
      <SheetProblems title="These rows will be left out" problems={plan.leftOut} />
      <SheetProblems title="These cells will be left blank. Enter them by hand" problems={plan.problems} />
      {plan.known > 0 && (
        <Notice text={`Already in this group, with nothing new: ${plural(plan.known, 'member')}.`} />
      )}
      <SheetUpdates sheet={sheet} updates={plan.updates} />
      <SheetRows
        title={plural(plan.added.length, 'new member')}
        items={plan.added}
        rowOf={(member) => ({ title: member.name, details: detailsOf(describeMember(group, member)) })}
      />
      {!isGroupExport(reading.columns.map(({ heading }) => heading)) && <SheetColumns {...columns} />}
    </>
  );
}
