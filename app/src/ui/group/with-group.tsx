import type { Group } from '@pfra/core/groups/group';
import { editionByVersion } from '@pfra/core/standards/editions';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType, ReactElement } from 'react';
import { EmptyState, Loading } from '../controls/empty-state';
import { useParams } from '../navigation/routes';
import { Screen } from '../navigation/screen';

export interface GroupProps {
  group: Group;
}

/** A screen of the group that its address names. `Content` is given only a group that this build can score. */
export function withGroup(
  useGroup: (id: string) => Group | null | undefined,
  Content: ComponentType<GroupProps>,
): () => ReactElement {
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
          <EmptyState
            icon={Users}
            title="This group is not in view"
            text="It was deleted, is on another device, or belongs to an account that is not signed in."
          />
        )}
      </Screen>
    );
  };
}
