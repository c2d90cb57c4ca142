import { scoreMember, type Group, type ScoredMember } from '@pfra/core/groups/group';
import { editionByVersion } from '@pfra/core/standards/editions';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useGroup, useGroupActions } from '../../state/groups';
import { useInView } from '../../state/use-in-view';
import { useWatched } from '../../state/watched';
import { Button } from '../../ui/controls/button';
import { EmptyState, Loading } from '../../ui/controls/empty-state';
import { useParams } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { Screen } from '../../ui/navigation/screen';

export interface GroupProps {
  group: Group;
}

/** A screen of the group that its address names. `Content` is given only a group that this build can score. */
export function withGroup(Content: ComponentType<GroupProps>): () => ReactElement {
  return function GroupRoute() {
    const group = useGroup(useParams<'Group'>().groupId);
    if (group && editionByVersion(group.standardsVersion)) return <Content group={group} />;
    return (
      <Screen title="Group test">
        {group === null ? (
          <Loading />
        ) : group ? (
          <EmptyState
            icon={Users}
            title="Update the app to open this group"
            text="It was scored on charts that this version does not have. Its results are kept."
          />
        ) : (
          <EmptyState icon={Users} title="This group is not on this device" />
        )}
      </Screen>
    );
  };
}

export function useScoredMember(group: Group, id: string): ScoredMember {
  const member = useWatched(useGroupActions().member(group.id, id));
  return useMemo(() => scoreMember(group, member), [group, member]);
}

/** Everyone, scored. A screen that is out of view does not follow, so typing costs the same in any size of group. */
export function useScoredMembers(group: Group): (ScoredMember & { id: string })[] {
  const groups = useGroupActions();
  const stored = useInView(groups.table(group.id));
  return useMemo(
    () =>
      stored
        ? group.memberIds.map((id) => ({ id, ...scoreMember(group, groups.member(group.id, id).get()) }))
        : [],
    [groups, group, stored],
  );
}

export function UnsavedNotice(): ReactElement | null {
  const groups = useGroupActions();
  const failure = useWatched(groups.failure);
  return failure === null ? null : (
    <Notice kind="error" title="The latest entries are not saved" text={failure}>
      <Button kind="link" label="Try again" onPress={groups.flush} />
    </Notice>
  );
}
