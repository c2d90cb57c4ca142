import { formatDate } from '@pfra/core/dates';
import { plural } from '@pfra/core/format';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useGroup, useGroupIds } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { useNav } from '../../ui/navigation/routes';

const AT_A_TIME = 20;

function GroupRow({ id }: { id: string }): ReactElement | null {
  const navigation = useNav();
  const group = useGroup(id);
  return group ? (
    <ListRow
      icon={Users}
      title={group.name}
      detail={`${formatDate(group.date)} · ${plural(group.memberIds.length, 'member')}`}
      onPress={() => navigation.navigate('Group', { groupId: id })}
    />
  ) : null;
}

/** The newest groups, and older ones when asked. Each row waits only for its own members to load. */
export function GroupList(): ReactElement | null {
  const ids = useGroupIds() ?? [];
  const [count, setCount] = useState(AT_A_TIME);
  if (ids.length === 0) return null;
  return (
    <>
      <Panel flush title="On this device">
        {ids.slice(0, count).map((id) => (
          <GroupRow key={id} id={id} />
        ))}
      </Panel>
      {ids.length > count && (
        <Button
          label={`Show older tests (${ids.length - count})`}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </>
  );
}
