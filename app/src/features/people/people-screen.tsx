import { formatDate } from '@pfra/core/dates';
import { dotted } from '@pfra/core/format';
import { PERSON } from '@pfra/core/groups/kinds';
import { describePeople } from '@pfra/core/groups/names';
import { describePerson } from '@pfra/core/groups/person';
import { remarksOf } from '@pfra/core/groups/summary';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useApp } from '../../state/app';
import { usePeople } from '../../state/groups/use-people';
import { useUnreadable } from '../../state/storage/hooks';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { SPACE } from '../../ui/controls/tokens';
import { MemberFinder, NobodyFound } from '../../ui/group/member-finder';
import { MemberRow } from '../../ui/group/member-row';
import { ScoreFigures } from '../../ui/group/score-figures';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { RemovePeople } from './remove-people';
import { useRosterFinder, type Listed } from './use-roster';

function PersonRow({ person }: { person: Listed }): ReactElement {
  const navigation = useNav();
  const today = useApp().today();
  const { id, name, rank, flight, scored } = person;
  const lines = scored
    ? [describePerson({ name, rank, flight }, today), dotted(remarksOf(scored), formatDate(scored.date))]
    : [describePerson(person, today)];
  return (
    <MemberRow
      name={name}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('Person', { personId: id })}
    >
      {scored && <ScoreFigures score={scored.score} />}
      {scored === null && (
        <Text variant="small" tone="muted">
          No test yet
        </Text>
      )}
    </MemberRow>
  );
}

export function PeopleScreen(): ReactElement {
  const navigation = useNav();
  const people = usePeople();
  const finder = useRosterFinder(people);
  const [removing, setRemoving] = useState<Listed[] | null>(null);
  const unreadable = useUnreadable(PERSON);
  const { found } = finder;
  const add = (): void => navigation.navigate('AddPerson');
  const damage = unreadable > 0 && (
    <Notice
      kind="warning"
      title={`${describePeople(unreadable)} could not be read`}
      text="Nothing was erased."
    />
  );

  if (!people?.length)
    return (
      <Screen title="People">
        {damage}
        {people ? (
          <EmptyState
            icon={Users}
            title="Nobody is on your roster yet"
            text="Everyone that you paste or type into a group test is kept here, ready for the next one."
          >
            <Button kind="primary" label="Add a person" onPress={add} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  return (
    <Screen
      list
      title="People"
      actions={<IconButton captioned label="Add" aria-label="Add a person" icon={UserPlus} onPress={add} />}
      board={
        <Text variant="small" tone="muted">
          {describePeople(people.length)}, by their latest test
        </Text>
      }
    >
      {damage}
      <LongList
        items={found}
        first={12}
        keyOf={({ id }) => id}
        row={(person) => <PersonRow person={person} />}
        header={<MemberFinder finder={finder} />}
        footer={
          found.length === 0 ? (
            <NobodyFound finder={finder} />
          ) : found.length > 1 ? (
            <Button
              kind="link"
              label={`Remove these ${describePeople(found.length)} from the roster`}
              style={styles.remove}
              onPress={() => setRemoving(found)}
            />
          ) : undefined
        }
        style={styles.list}
      />
      {removing && <RemovePeople people={removing} onClose={() => setRemoving(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACE.xl },
  remove: { justifyContent: 'center', margin: SPACE.lg },
});
