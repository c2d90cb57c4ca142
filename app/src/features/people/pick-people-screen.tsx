import { formatCount, plural } from '@pfra/core/format';
import { describePerson } from '@pfra/core/groups/person';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { LongList } from '../../platform/long-list';
import { useGroup, useGroupActions } from '../../state/groups/use-groups';
import { usePeopleOutside, usePicked } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Checkbox } from '../../ui/controls/choices';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { Icon } from '../../ui/controls/icon';
import { LAYOUT } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { themedStyles } from '../../ui/controls/theme';
import { useToast } from '../../ui/controls/toast';
import { SPACE } from '../../ui/controls/tokens';
import { Touchable } from '../../ui/controls/touchable';
import { useAction } from '../../ui/controls/use-action';
import { MemberFinder, NobodyFound } from '../../ui/group/member-finder';
import { withGroup } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { useRosterFinder, type Listed } from './use-roster';

const TITLE = 'Pick from your roster';

export const PickPeopleScreen = withGroup(useGroup, function PickPeople({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const toast = useToast();
  const [rows, styles] = [useRowStyles(), useStyles()];
  const people = usePeopleOutside(group);
  const finder = useRosterFinder(people);
  const [ticked, setTicked] = usePicked(group.id);
  const picked = (people ?? []).map(({ id }) => id).filter((id) => ticked?.has(id));
  const { found } = finder;

  function tick(those: Listed[], on: boolean): void {
    const next = new Set(ticked);
    for (const { id } of those) next[on ? 'add' : 'delete'](id);
    setTicked(next);
  }
  const add = useAction(async () => {
    toast({ message: `${plural(await groups.addPeople(group.id, picked), 'member')} added` });
    navigation.popTo('Group', { groupId: group.id });
  });

  if (!people?.length || !ticked)
    return (
      <Screen title={TITLE}>
        {people?.length === 0 ? (
          <EmptyState icon={Users} title="Nobody else is on your roster" />
        ) : (
          <Loading />
        )}
      </Screen>
    );
  const footer = (
    <>
      {add.error && <Notice kind="error" title="Not added" text={add.error} />}
      <Button
        kind="primary"
        label={picked.length > 0 ? `Add ${plural(picked.length, 'member')}` : 'Tick who is testing'}
        disabled={picked.length === 0}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
  return (
    <Screen list title={TITLE} footer={footer}>
      <LongList
        items={found}
        first={14}
        keyOf={({ id }) => id}
        header={
          <>
            <MemberFinder finder={finder} />
            {found.length > 1 && (
              <View style={styles.all}>
                <Checkbox
                  label={`All ${formatCount(found.length)} shown`}
                  checked={found.every(({ id }) => ticked.has(id))}
                  onChange={(on) => tick(found, on)}
                />
              </View>
            )}
          </>
        }
        row={(person) => {
          const on = ticked.has(person.id);
          return (
            <Touchable
              role="checkbox"
              aria-checked={on}
              style={[rows.row, rows.ruled, on ? styles.ticked : styles.plain]}
              onPress={() => tick([person], !on)}
            >
              <Icon glyph={on ? SquareCheck : Square} tone={on ? 'accentText' : 'muted'} size={18} />
              <View style={LAYOUT.fill}>
                <Text variant="strong">{person.name}</Text>
                <Text variant="small" tone="muted">
                  {describePerson(person, group.date)}
                </Text>
              </View>
            </Touchable>
          );
        }}
        footer={found.length === 0 ? <NobodyFound finder={finder} /> : undefined}
        style={styles.list}
      />
    </Screen>
  );
});

const useStyles = themedStyles((palette) => ({
  list: { paddingBottom: SPACE.xl },
  all: { paddingHorizontal: SPACE.md },
  plain: { backgroundColor: palette.panel },
  ticked: { backgroundColor: palette.accentSoft },
}));
