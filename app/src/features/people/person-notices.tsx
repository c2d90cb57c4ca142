import { formatDate } from '@pfra/core/dates';
import { differences, type Described } from '@pfra/core/files/updates';
import { dotted, plural } from '@pfra/core/format';
import { scoreMember, withChanges, type GroupMember } from '@pfra/core/groups/group';
import type { Person } from '@pfra/core/groups/kinds';
import { nameKey } from '@pfra/core/groups/names';
import { changesToFollow, describePerson } from '@pfra/core/groups/person';
import type { PersonTest, TestsByPerson } from '@pfra/core/groups/person-tests';
import { describeMember } from '@pfra/core/groups/plan-roster';
import { useMemo, useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useGroupActions } from '../../state/groups/use-groups';
import { usePeople, usePeopleActions } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import type { PersonProps } from './with-person';

const MOST_NAMESAKES = 10;

interface OfferProps extends PersonProps {
  onChanged(): void;
}

/** Offers the roster's newer details to a test that is today or ahead. */
export function FollowOffer({
  person,
  test,
  onChanged,
}: OfferProps & { test: PersonTest }): ReactElement | null {
  const groups = useGroupActions();
  const { group, member, memberId, date } = test;
  const changes = changesToFollow(group, member, person);
  const inFull = (one: GroupMember): Described => ({
    Name: one.name.trim(),
    ...describeMember(group, { ...one, form: scoreMember(group, one).form }),
  });
  const listed = differences(inFull(member), inFull(withChanges(member, changes)));
  if (listed.length === 0) return null;
  return (
    <Notice
      kind="warning"
      testID="follow-offer"
      title={`${group.name}, ${formatDate(date)}, has other details than the roster`}
      text={listed.map(({ label, from, to }) => `${label}: ${from || 'blank'} → ${to || 'blank'}`).join('\n')}
    >
      <Button
        label="Use the roster’s in that test"
        onPress={() => {
          groups.edit(memberId, changes);
          onChanged();
        }}
      />
    </Notice>
  );
}

/** Others of this name who were never in one test with this person, and so may be the same. */
export function Namesakes({
  person,
  tests,
  onChanged,
}: OfferProps & { tests: TestsByPerson }): ReactElement | null {
  const actions = usePeopleActions();
  const people = usePeople();
  const today = useApp().today();
  const [joining, setJoining] = useState<Person | null>(null);
  const namesakes = useMemo(() => {
    const [name, own] = [nameKey(person.name), new Set(tests.groupIds(person.id))];
    return (people ?? [])
      .filter((other) => other.id !== person.id && nameKey(other.name) === name)
      .filter(({ id }) => !tests.groupIds(id).some((groupId) => own.has(groupId)))
      .slice(0, MOST_NAMESAKES);
  }, [people, person, tests]);
  const describe = (one: Person): string =>
    dotted(describePerson(one, today), plural(tests.groupIds(one.id).length, 'test'));
  if (namesakes.length === 0) return null;
  return (
    <Panel flush title="The same person?">
      {namesakes.map((other) => (
        <ListRow
          key={other.id}
          title={`Join with ${other.name}`}
          detail={describe(other)}
          onPress={() => setJoining(other)}
        />
      ))}
      {joining && (
        <Confirm
          title={`Join the two entries for ${person.name}?`}
          text={`${describe(person)}\n${describe(joining)}\n\nThey become one person, with the tests of both and the newer details. No score changes. This cannot be undone.`}
          action="Join"
          onConfirm={() => actions.join(person.id, joining.id).then(onChanged)}
          onClose={() => setJoining(null)}
        />
      )}
    </Panel>
  );
}
