import { at } from '@pfra/core/at';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { onKeyboardShown } from '../../platform/keyboard';
import { useGroup, useMember } from '../../state/groups/use-groups';
import { AlertText } from '../../ui/controls/alert-text';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { Stack } from '../../ui/controls/layout';
import { withGroup, type GroupProps } from '../../ui/group/with-group';
import { Screen } from '../../ui/navigation/screen';
import { StationPad } from './station-pad';
import { useStationQueue, type StationQueue } from './station-queue';
import { StationRow } from './station-row';

/** Stands in for the pad, so that the keys meant for a removed member reach nobody else. */
function Removed({ group, queue }: GroupProps & { queue: StationQueue }): ReactElement {
  const nextId = group.memberIds[queue.was.index] ?? at(group.memberIds, -1);
  const { name } = useMember(nextId);
  return (
    <Stack>
      <AlertText variant="strong">{`${queue.was.name} was removed from this group.`}</AlertText>
      <Button kind="primary" label={`Go on with ${name}`} onPress={() => queue.select(nextId)} />
    </Stack>
  );
}

function StationEntry({ group }: GroupProps): ReactElement {
  const queue = useStationQueue(group);
  const { station, memberId, tapped, select } = queue;
  const ids = group.memberIds;
  const index = ids.indexOf(memberId);
  const list = useRef<FlashListRef<string>>(null);
  // The member just entered stays in sight above the current one. A tapped row stays under the finger.
  const top = Math.max(index - 1, 0);
  const [firstTop] = useState(top);
  const follows = index >= 0 && !tapped;
  useEffect(() => {
    if (!follows) return;
    const follow = (): void => void list.current?.scrollToIndex({ index: top, animated: false });
    follow();
    // The last rows cannot scroll to the top until the keyboard has shortened the list.
    return onKeyboardShown(follow);
  }, [follows, top]);

  const Board = index < 0 ? Removed : StationPad;
  return (
    <Screen
      list
      title={index < 0 ? station.name : `${station.name}: ${index + 1} of ${ids.length}`}
      board={<Board group={group} queue={queue} />}
    >
      {/* Unlike FlatList, it can jump to any row. */}
      <FlashList
        ref={list}
        data={ids}
        keyExtractor={String}
        initialScrollIndex={firstTop || undefined}
        keyboardShouldPersistTaps="always"
        renderItem={({ item }) => (
          <StationRow
            group={group}
            id={item}
            station={station}
            current={item === memberId}
            onPress={select}
          />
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
