import { at } from '@pfra/core/at';
import { scoreMember, type ScoredMember } from '@pfra/core/groups/group';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useGroup, useGroupActions } from '../../state/groups/use-groups';
import { EmptyState } from '../../ui/controls/empty-state';
import { enterField, useFieldChain } from '../../ui/controls/field-chain';
import { useNav, useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { StationPad } from './station-pad';
import { StationRow } from './station-row';
import { isEntered, markAt, STATIONS } from './stations';
import { withGroup, type GroupProps } from '../../ui/group/with-group';

function StationEntry({ group }: GroupProps): ReactElement {
  const navigation = useNav();
  const groups = useGroupActions();
  const wanted = useParams<'Station'>().station;
  const station = STATIONS.find(({ id }) => id === wanted) ?? at(STATIONS, 0);
  const ids = group.memberIds;
  const memberOf = (id: string): ScoredMember => scoreMember(group, groups.member(id));
  const firstOpen = (place: typeof station): string =>
    ids.find((id) => !isEntered(place, memberOf(id))) ?? at(ids, 0);
  const [current, setCurrent] = useState(() => firstOpen(station));
  const input = useRef<TextInput>(null);
  const list = useRef<FlashListRef<string>>(null);
  const index = ids.indexOf(current);

  const select = useCallback((id: string) => {
    setCurrent(id);
    enterField(input.current);
  }, []);
  // Once the input shows this member's value.
  useLayoutEffect(
    () => enterField(input.current, groups.member(current).form[station.field]?.length),
    [groups, current, station],
  );
  // The member just entered stays in sight above the current one.
  useEffect(
    () => void list.current?.scrollToIndex({ index: Math.max(index - 1, 0), animated: false }),
    [index],
  );

  function nextStation(): void {
    const next = STATIONS[STATIONS.indexOf(station) + 1];
    if (!next) return navigation.replace('GroupResults', { groupId: group.id });
    navigation.setParams({ station: next.id });
    select(firstOpen(next));
  }
  const chain = useFieldChain<string>({
    order: ids,
    onChange: (id, text) =>
      markAt(station, memberOf(id)) ?? groups.edit(id, { form: { [station.field]: text } }),
    skips: (id) => markAt(station, memberOf(id)) !== null,
    onMove: select,
    onEnd: nextStation,
  });

  return (
    <Screen
      list
      title={`${station.name}: ${index + 1} of ${ids.length}`}
      board={
        <StationPad
          group={group}
          id={current}
          station={station}
          link={chain.link(current)}
          input={input}
          onNext={() => {
            chain.next(current);
            input.current?.focus();
          }}
        />
      }
    >
      {/* Unlike FlatList, it can jump to any row. */}
      <FlashList
        ref={list}
        data={ids}
        keyExtractor={String}
        initialScrollIndex={index > 1 ? index - 1 : undefined}
        keyboardShouldPersistTaps="always"
        renderItem={({ item }) => (
          <StationRow group={group} id={item} station={station} current={item === current} onPress={select} />
        )}
      />
    </Screen>
  );
}

export const StationScreen = withGroup(useGroup, ({ group }) =>
  group.memberIds.length > 0 ? (
    <StationEntry group={group} />
  ) : (
    <Screen title={group.name}>
      <EmptyState icon={Users} title="Add members first" />
    </Screen>
  ),
);
