import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import type { GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';

export function NoMembers({ group, title }: GroupProps & { title: string }): ReactElement {
  const navigation = useNav();
  return (
    <Screen title={title}>
      <EmptyState icon={Users} title="Nobody is in this test yet">
        <Button
          label="Add members"
          onPress={() => navigation.navigate('AddMembers', { groupId: group.id })}
        />
      </EmptyState>
    </Screen>
  );
}
