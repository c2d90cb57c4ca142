import { formatDate } from '@pfra/core/dates';
import { testDateError } from '@pfra/core/entry/test-form';
import { plural } from '@pfra/core/format';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useUnreadable } from '../../state/storage/hooks';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import { useGroupActions, useGroups } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';
import { Select } from '../../ui/controls/select';
import { useAction } from '../../ui/controls/use-action';
import { GroupFields, toStore, type GroupDetails } from './group-fields';

export function GroupsScreen(): ReactElement {
  const navigation = useNav();
  const actions = useGroupActions();
  const groups = useGroups() ?? [];
  const { altitudeGroup } = useDraftActions().current().form;
  const [details, setDetails] = useState<GroupDetails>({ name: '', date: useApp().today(), altitudeGroup });
  const [rosterId, setRosterId] = useState<string | null>(null);
  const unreadable = useUnreadable(GROUP) + useUnreadable(MEMBER);
  const rosters = groups.filter(({ memberIds }) => memberIds.length > 0);
  const roster = rosters.find(({ id }) => id === rosterId) ?? null;

  const start = useAction(async () => {
    const groupId = await actions.create(toStore(details), roster);
    setDetails({ ...details, name: '' });
    navigation.navigate('Group', { groupId });
    if (!roster) navigation.navigate('AddMembers', { groupId });
  });

  return (
    <Screen title="Group tests">
      {unreadable > 0 && (
        <Notice
          kind="warning"
          title={`${plural(unreadable, 'group or member', 'groups or members')} could not be read`}
          text="Nothing was erased. Importing an export brings back a good copy."
        />
      )}
      <Panel title="New group test">
        <GroupFields details={details} onChange={setDetails} />
        {rosters.length > 0 && (
          <Select
            label="Roster"
            options={[
              { value: null, label: 'A new roster' },
              ...rosters.map(({ id, name, date }) => ({ value: id, label: `${name}, ${formatDate(date)}` })),
            ]}
            value={roster && roster.id}
            hint={
              roster ? 'Ages that were typed are copied as they are. Check for birthdays since.' : undefined
            }
            onChange={setRosterId}
          />
        )}
        {start.error && <Notice kind="error" text={start.error} />}
        <Button
          kind="primary"
          label="Start group test"
          disabled={testDateError(details.date) !== null}
          busy={start.busy}
          onPress={start.run}
        />
      </Panel>
      {groups.length > 0 && (
        <Panel flush title="On this device">
          {groups.map(({ id, name, date, memberIds }) => (
            <ListRow
              key={id}
              icon={Users}
              title={name}
              detail={`${formatDate(date)} · ${plural(memberIds.length, 'member')}`}
              onPress={() => navigation.navigate('Group', { groupId: id })}
            />
          ))}
        </Panel>
      )}
      <Notice text="Groups stay on this device. They are never synced or mixed into your History.">
        {groups.length > 0 && (
          <Button kind="link" label="Keep a safe copy" onPress={() => navigation.navigate('SafeCopy')} />
        )}
      </Notice>
    </Screen>
  );
}
