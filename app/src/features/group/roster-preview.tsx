import { formatDate, type CalendarDate } from '@pfra/core/dates';
import { ROSTER_KEYS } from '@pfra/core/files/roster/layout';
import type { Roster } from '@pfra/core/files/roster/read-roster';
import { isSettled } from '@pfra/core/files/tables/table';
import { detailsOf } from '@pfra/core/files/updates';
import { plural } from '@pfra/core/format';
import type { Group } from '@pfra/core/groups/group';
import { describeMember, type RosterPlan } from '@pfra/core/groups/plan-roster';
import type { ReactElement } from 'react';
import type { RosterRows } from '../../state/groups/rosters';
import { Checkbox } from '../../ui/controls/choices';
import { Notice } from '../../ui/controls/notice';
import { SheetColumns, SheetDoubts } from '../../ui/sheets/sheet-columns';
import { SheetProblems, SheetRows, SheetUpdates } from '../../ui/sheets/sheet-findings';
import type { SheetState } from '../../ui/sheets/use-sheet';

export interface FoundRoster extends RosterRows {
  reading: Roster;
  plan: RosterPlan;
  otherDays: CalendarDate[];
}

interface RosterPreviewProps {
  group: Group;
  sheet: SheetState;
  found: FoundRoster;
  peopleOnly: boolean;
  onPeopleOnly(on: boolean): void;
}

export function RosterPreview({
  group,
  sheet,
  found,
  peopleOnly,
  onPeopleOnly,
}: RosterPreviewProps): ReactElement {
  const { reading, rows, plan, exported, otherDays } = found;
  const onRoster = plan.added.filter(({ personId }) => personId).length;
  const ownAltitudes = plan.added.filter(({ form }) => form.altitudeGroup !== undefined).length;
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
      {otherDays[0] && (
        <Notice
          kind="warning"
          text={`The sheet has results of another day for ${plural(otherDays.length, 'member')}, such as ${formatDate(otherDays[0])}.`}
        >
          <Checkbox label="Take only the people" checked={peopleOnly} onChange={onPeopleOnly} />
        </Notice>
      )}
      <SheetProblems title="These rows will be left out" problems={plan.leftOut} />
      <SheetProblems title="These cells will be left blank. Enter them by hand" problems={plan.problems} />
      {plan.known > 0 && (
        <Notice text={`Already in this group, with nothing new: ${plural(plan.known, 'member')}.`} />
      )}
      {onRoster > 0 && (
        <Notice text={`Found on your roster, which fills their blanks: ${plural(onRoster, 'member')}.`} />
      )}
      <SheetProblems
        title="These may not be the people of that name on your roster, so they are added as new. If one is the same, join the two on their page"
        problems={plan.namesakes}
      />
      {ownAltitudes > 0 && (
        <Notice
          kind="warning"
          text={`The sheet gives another altitude than the group’s for ${plural(ownAltitudes, 'member')}. They are scored at their own, which their page shows and can change.`}
        />
      )}
      <SheetUpdates sheet={sheet} updates={plan.updates} />
      <SheetRows
        title={plural(plan.added.length, 'new member')}
        items={plan.added}
        rowOf={(member) => ({ title: member.name, details: detailsOf(describeMember(group, member)) })}
      />
      {!exported && <SheetColumns {...columns} />}
    </>
  );
}
