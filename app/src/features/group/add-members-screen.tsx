import { plural } from '@pfra/core/format';
import {
  editionOfGroup,
  MAX_MEMBERS,
  memberFromRoster,
  scoreMember,
  withChanges,
  type GroupMember,
} from '@pfra/core/groups/group';
import { readRoster } from '@pfra/core/files/roster/read-roster';
import { describeProblem, SheetError } from '@pfra/core/files/tables/problem';
import type { Source } from '@pfra/core/files/tables/source';
import { useState } from 'react';
import { useGroupActions } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { SheetInput, SheetProblems } from '../../ui/controls/sheet-input';
import { useToast } from '../../ui/controls/toast';
import { useAction } from '../../ui/controls/use-action';
import { MemberFields } from './member-fields';
import { withGroup } from './with-group';

const MAX_MEGABYTES = 10;
const NOBODY: GroupMember = { name: '', birthDate: null, form: {} };

export const AddMembersScreen = withGroup(function AddMembers({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const toast = useToast();
  const [member, setMember] = useState(NOBODY);
  const [report, setReport] = useState<{ added: number; problems: string[]; ignored: string[] } | null>(null);
  const done = (): void => navigation.popTo('Group', { groupId: group.id });

  async function addRoster(source: Source): Promise<void> {
    const { rows, ignored } = readRoster(source, {
      date: group.date,
      altitudeGroup: group.altitudeGroup,
      edition: editionOfGroup(group),
      maxRows: MAX_MEMBERS,
    });
    if (rows.length === 0) throw new SheetError('There are no members under the header.');
    await groups.add(
      group.id,
      rows.map((row) => memberFromRoster(group, row)),
    );
    const problems = rows.flatMap((row) => row.problems.map(describeProblem));
    if (problems.length + ignored.length > 0) return setReport({ added: rows.length, problems, ignored });
    toast({ message: `${plural(rows.length, 'member')} added` });
    done();
  }
  const addOne = useAction(async () => {
    const name = member.name.trim();
    const problem = name === '' ? 'Enter a name' : Object.values(scoreMember(group, member).errors)[0];
    if (problem) throw new Error(problem);
    await groups.add(group.id, [{ ...member, name }]);
    setMember(NOBODY);
    toast({ message: `${name} added` });
  });

  return (
    <Screen
      title="Add members"
      footer={
        group.memberIds.length > 0 && (
          <Button
            kind={report ? 'primary' : 'secondary'}
            label={`Done: ${plural(group.memberIds.length, 'member')}`}
            onPress={done}
          />
        )
      }
    >
      {report ? (
        <>
          <Notice kind="success" title={`${plural(report.added, 'member')} added`} />
          <SheetProblems title="These cells could not be read. Enter them by hand" {...report} />
        </>
      ) : (
        <>
          <Panel title="From a spreadsheet">
            <SheetInput
              example={'Name, Sex, Age, Height\nMember A, M, 27, 70'}
              maxMegabytes={MAX_MEGABYTES}
              onSource={addRoster}
            />
          </Panel>
          <Panel title="Or one at a time">
            <MemberFields member={member} onChange={(changes) => setMember(withChanges(member, changes))} />
            {addOne.error && <Notice kind="error" text={addOne.error} />}
            <Button label="Add member" busy={addOne.busy} onPress={addOne.run} />
          </Panel>
        </>
      )}
    </Screen>
  );
});
