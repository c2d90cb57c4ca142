import { formatDate } from '@pfra/core/dates';
import { formatCount, plural } from '@pfra/core/format';
import { GROUP, MEMBER } from '@pfra/core/groups/kinds';
import { describePeople } from '@pfra/core/groups/names';
import { editionByVersion } from '@pfra/core/standards/editions';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useApp } from '../../state/app';
import { useGroupList, type ListedGroup } from '../../state/groups/use-group-list';
import { useGroup, useScoredMembers } from '../../state/groups/use-groups';
import { usePeople } from '../../state/groups/use-people';
import { useUnreadable } from '../../state/storage/hooks';
import { Button } from '../../ui/controls/button';
import { Loading } from '../../ui/controls/empty-state';
import { Icon } from '../../ui/controls/icon';
import { Columns, LAYOUT, Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { RADIUS, SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import type { GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { NewGroupPanel } from './new-group-panel';

const FIRST_ROWS = 8;
const MORE_ROWS = 50;

function ScoredCount({ group }: GroupProps): string {
  const scored = useScoredMembers(group).filter(({ score }) => score.category !== 'Pending');
  return ` · ${formatCount(scored.length)} scored`;
}

function TodayCard({ id, name, standardsVersion }: ListedGroup): ReactElement {
  const navigation = useNav();
  const group = useGroup(id);
  return (
    <Touchable
      testID="today-group"
      style={useStyles().card}
      onPress={() => navigation.navigate('Group', { groupId: id })}
    >
      <View style={LAYOUT.fill}>
        <Text variant="overline" tone="onAccent">
          Continue today’s test
        </Text>
        <Text variant="title" tone="onAccent">
          {name}
        </Text>
        <Text variant="small" tone="onAccent">
          {group ? plural(group.memberIds.length, 'member') : '…'}
          {group && group.memberIds.length > 0 && editionByVersion(standardsVersion) && (
            <ScoredCount group={group} />
          )}
        </Text>
      </View>
      <Icon glyph={ChevronRight} tone="onAccent" size={28} />
    </Touchable>
  );
}

function GroupRow({ id, name, date }: ListedGroup): ReactElement {
  const navigation = useNav();
  const group = useGroup(id);
  return (
    <ListRow
      icon={ClipboardList}
      title={name}
      detail={formatDate(date) + (group ? ` · ${plural(group.memberIds.length, 'member')}` : '')}
      onPress={() => navigation.navigate('Group', { groupId: id })}
    />
  );
}

function GroupList({ title, groups }: { title: string; groups: ListedGroup[] }): ReactElement | null {
  const [shown, setShown] = useState(FIRST_ROWS);
  if (groups.length === 0) return null;
  return (
    <>
      <Panel flush title={title}>
        {groups.slice(0, shown).map((group) => (
          <GroupRow key={group.id} {...group} />
        ))}
      </Panel>
      {groups.length > shown && (
        <Button
          label={plural(groups.length - shown, 'more test')}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}

export function GroupsScreen(): ReactElement {
  const navigation = useNav();
  const today = useApp().today();
  const groups = useGroupList();
  const people = usePeople();
  const unreadable = useUnreadable(GROUP) + useUnreadable(MEMBER);
  // Today's test would otherwise arrive under a finger that is on its way to Start.
  if (!groups || !people)
    return (
      <Screen wide title="Group tests">
        <Loading />
      </Screen>
    );
  const todays = groups.filter(({ date }) => date === today);

  return (
    <Screen wide title="Group tests">
      {unreadable > 0 && (
        <Notice
          kind="warning"
          title={`${plural(unreadable, 'group or member', 'groups or members')} could not be read`}
          text="Nothing was erased. Importing an export brings back a good copy."
        />
      )}
      <Columns>
        <>
          {todays.map((group) => (
            <TodayCard key={group.id} {...group} />
          ))}
          <NewGroupPanel groups={groups} people={people} main={todays.length === 0} />
        </>
        <>
          <Panel flush>
            <ListRow
              first
              icon={Users}
              title="People"
              detail={
                people.length > 0
                  ? `${describePeople(people.length)} on your roster`
                  : 'Your roster, kept from test to test'
              }
              onPress={() => navigation.navigate('People')}
            />
            <ListRow
              icon={ScanLine}
              title="Receive a test"
              detail="From another phone, by code or file"
              onPress={() => navigation.navigate('Receive')}
            />
          </Panel>
          <GroupList title="Coming up" groups={groups.filter(({ date }) => date > today).reverse()} />
          <GroupList title="Past tests" groups={groups.filter(({ date }) => date < today)} />
          <Notice text="Groups and people stay on this device. They are never synced or mixed into your History.">
            {groups.length + people.length > 0 && (
              <Button kind="link" label="Keep a safe copy" onPress={() => navigation.navigate('SafeCopy')} />
            )}
          </Notice>
        </>
      </Columns>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS,
    backgroundColor: palette.accent,
  },
}));
