import { readRoster } from '@pfra/core/files/roster/read-roster';
import type { Limits } from '@pfra/core/files/tables/source';
import { isSettled } from '@pfra/core/files/tables/table';
import { acceptedOf } from '@pfra/core/files/updates';
import { listOf, plural } from '@pfra/core/format';
import { MAX_MEMBERS, NOBODY, scoreMember, withChanges } from '@pfra/core/groups/group';
import { addedBy } from '@pfra/core/groups/plan-roster';
import { useCallback, useState } from 'react';
import { useApp } from '../../state/app';
import { addRoster, previewRoster } from '../../state/groups/rosters';
import { useGroup, useGroupActions } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { SheetInput } from '../../ui/sheets/sheet-input';
import { useSheet, type SheetReader } from '../../ui/sheets/use-sheet';
import { MemberFields } from './member-fields';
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
  const groups = useGroupActions();
  const toast = useToast();
  const [member, setMember] = useState(NOBODY);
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
      const rows = isSettled(reading) ? [...reading.rows()] : [];
      return { reading, rows, plan: await previewRoster(app, group, rows) };
    },
    [app, group],
  );
  const sheet = useSheet(LIMITS, read);
  const { found, answers } = sheet;
  const addAll = useAction(async ({ rows }: FoundRoster) => {
    const { added, updated } = await addRoster(app, group, rows, answers);
    toast({
      message: listOf([
        (added > 0 || updated === 0) && `${plural(added, 'member')} added`,
        updated > 0 && `${plural(updated, 'member')} updated`,
      ]),
    });
    done();
  });
  const addOne = useAction(async () => {
    const name = member.name.trim();
    const problem = name === '' ? 'Enter a name' : Object.values(scoreMember(group, member).errors)[0];
    if (problem) throw new Error(problem);
    await groups.add(group.id, [{ ...member, name }]);
    setMember(NOBODY);
    toast({ message: `${name} added` });
  });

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
      group.memberIds.length > 0 && (
        <Button label={`Done: ${plural(group.memberIds.length, 'member')}`} onPress={done} />
      )
    );
  return (
    <Screen title="Add members" footer={footer}>
      <Panel title="From a spreadsheet">
        <SheetInput sheet={sheet} example={'Name, Sex, Age, Height\nMember A, M, 27, 70'} />
      </Panel>
      {found ? (
        <RosterPreview group={group} sheet={sheet} found={found} />
      ) : (
        <Panel title="Or one at a time">
          <MemberFields member={member} onChange={(changes) => setMember(withChanges(member, changes))} />
          {addOne.error && <Notice kind="error" text={addOne.error} />}
          <Button label="Add member" busy={addOne.busy} onPress={addOne.run} />
        </Panel>
      )}
    </Screen>
  );
});
