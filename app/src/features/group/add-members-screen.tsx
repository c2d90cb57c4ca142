import { isGroupExport } from '@pfra/core/files/roster/layout';
import { readRoster } from '@pfra/core/files/roster/read-roster';
import type { Limits } from '@pfra/core/files/tables/source';
import { isSettled } from '@pfra/core/files/tables/table';
import { acceptedOf } from '@pfra/core/files/updates';
import { listOf, plural } from '@pfra/core/format';
import { otherDaysIn, personOnly } from '@pfra/core/groups/from-roster';
import { MAX_MEMBERS } from '@pfra/core/groups/group';
import { describePeople } from '@pfra/core/groups/names';
import { describePerson, isBegun, recognise } from '@pfra/core/groups/person';
import { addedBy } from '@pfra/core/groups/plan-roster';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useState } from 'react';
import { useApp } from '../../state/app';
import { addNewcomer, addRoster, previewRoster } from '../../state/groups/rosters';
import { useGroup } from '../../state/groups/use-groups';
import { useNewcomer, usePeople, usePeopleOutside } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { PersonFields } from '../../ui/group/person-fields';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { SheetInput } from '../../ui/sheets/sheet-input';
import { useSheet, type SheetReader } from '../../ui/sheets/use-sheet';
import { RosterPreview, type FoundRoster } from './roster-preview';
import { withGroup } from '../../ui/group/with-group';

const LIMITS: Limits = { megabytes: 10, rows: MAX_MEMBERS };

function actionFor(added: number, updated: number): string {
  if (added === 0) return `Update ${plural(updated, 'member')}`;
  return `Add ${plural(added, 'member')}${updated > 0 ? ` and update ${updated}` : ''}`;
}

export const AddMembersScreen = withGroup(useGroup, function AddMembers({ group }) {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const [typed, type] = useNewcomer(group.id);
  const people = usePeople() ?? [];
  const outside = usePeopleOutside(group) ?? [];
  const [peopleOnly, setPeopleOnly] = useState(false);
  const done = (): void => navigation.popTo('Group', { groupId: group.id });

  const read = useCallback<SheetReader<FoundRoster>>(
    async (source, choices) => {
      const { date, altitudeGroup } = group;
      const reading = readRoster(source, {
        date,
        altitudeGroup,
        saved: group,
        maxRows: MAX_MEMBERS,
        choices,
      });
      const given = isSettled(reading) ? [...reading.rows()] : [];
      const otherDays = otherDaysIn(group, given);
      const rows = peopleOnly && otherDays.length > 0 ? given.map((row) => personOnly(group, row)) : given;
      const exported = isGroupExport(reading.columns.map(({ heading }) => heading));
      return {
        reading,
        rows,
        exported,
        otherDays,
        plan: await previewRoster(app, group, { rows, exported }),
      };
    },
    [app, group, peopleOnly],
  );
  const sheet = useSheet(LIMITS, read);
  const { found, answers } = sheet;
  const addAll = useAction(async (roster: FoundRoster) => {
    const { added, updated } = await addRoster(app, group, roster, answers);
    toast({
      message: listOf([
        (added > 0 || updated === 0) && `${plural(added, 'member')} added`,
        updated > 0 && `${plural(updated, 'member')} updated`,
      ]),
    });
    done();
  });
  const addOne = useAction(async (thenLeave: boolean) => {
    toast({ message: `${await addNewcomer(app, group)} added` });
    if (thenLeave) done();
  });
  const begun = typed !== null && isBegun(typed);
  const total = group.memberIds.length + Number(begun);

  function whoIsTyped(): string | undefined {
    const [{ person, hasNamesake } = {}] = begun ? recognise([typed], people, group.date) : [];
    if (!person)
      return hasNamesake ? 'Someone on your roster has this name. This adds another person.' : undefined;
    return outside.includes(person)
      ? `On your roster, which fills the blanks. ${describePerson(person, group.date)}`
      : `${person.name} is already in this test. This adds another person.`;
  }
  const remark = whoIsTyped();

  const [adding, updating] = found
    ? [addedBy(found.plan, answers).length, acceptedOf(found.plan.updates, answers).length]
    : [0, 0];
  const footer =
    found && adding + updating > 0 ? (
      <>
        {addAll.error && <Notice kind="error" title="Not added" text={addAll.error} />}
        <Button
          kind="primary"
          label={actionFor(adding, updating)}
          disabled={sheet.stale}
          busy={addAll.busy}
          onPress={() => addAll.run(found)}
        />
      </>
    ) : (
      total > 0 && (
        <>
          {addOne.error && <Notice kind="error" text={addOne.error} />}
          <Button
            label={`Done: ${plural(total, 'member')}`}
            disabled={addOne.busy}
            onPress={() => (begun ? addOne.run(true) : done())}
          />
        </>
      )
    );
  return (
    <Screen title="Add members" footer={footer}>
      {outside.length > 0 && (
        <Panel flush>
          <ListRow
            first
            icon={Users}
            title="Pick from your roster"
            detail={`${describePeople(outside.length)} not in this test`}
            onPress={() => navigation.navigate('PickPeople', { groupId: group.id })}
          />
        </Panel>
      )}
      <Panel title="From a spreadsheet">
        <SheetInput sheet={sheet} example={'Name, Sex, Age, Height\nMember A, M, 27, 70'} />
      </Panel>
      {found ? (
        <RosterPreview {...{ group, sheet, found, peopleOnly }} onPeopleOnly={setPeopleOnly} />
      ) : (
        typed && (
          <Panel title="Or one at a time">
            <PersonFields
              isNew
              terms={group}
              member={typed}
              onChange={(changes) => {
                addOne.clearError();
                type(changes);
              }}
            />
            {remark && <Notice text={remark} />}
            {addOne.error && total === 0 && <Notice kind="error" text={addOne.error} />}
            <Button label="Add member" busy={addOne.busy} onPress={() => addOne.run(false)} />
          </Panel>
        )
      )}
    </Screen>
  );
});
