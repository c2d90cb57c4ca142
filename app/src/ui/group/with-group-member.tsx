import UserX from 'lucide-react-native/icons/user-x';
import type { ComponentType, ReactElement } from 'react';
import { EmptyState } from '../controls/empty-state';
import { useParams } from '../navigation/routes';
import { Screen } from '../navigation/screen';
import { withGroup, type GroupProps } from './with-group';

/** A screen of the member that its address names. `Content` is given only one who is in the group. */
export const withGroupMember = (
  useGroup: Parameters<typeof withGroup>[0],
  Content: ComponentType<GroupProps & { memberId: string }>,
): (() => ReactElement) =>
  withGroup(useGroup, function MemberRoute({ group }) {
    const { memberId } = useParams<'GroupMember'>();
    if (group.memberIds.includes(memberId)) return <Content key={memberId} {...{ group, memberId }} />;
    return (
      <Screen title="Member">
        <EmptyState icon={UserX} title={`This member is no longer in ${group.name}`} />
      </Screen>
    );
  });
