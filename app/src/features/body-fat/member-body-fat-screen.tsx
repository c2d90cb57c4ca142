import Ruler from 'lucide-react-native/icons/ruler';
import { useGroup, useGroupActions, useScoredMember } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { withGroupMember } from '../../ui/group/with-group-member';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { TapeGuide, TITLE } from './tape-guide';

export const MemberBodyFatScreen = withGroupMember(useGroup, function MemberBodyFat({ group, memberId }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const { name, form, input } = useScoredMember(group, memberId);
  const toMember = (): void => navigation.popTo('GroupMember', { groupId: group.id, memberId });
  if (input.heightIn === null)
    return (
      <Screen title={TITLE}>
        <EmptyState icon={Ruler} title={`The tape needs the height of ${name}`}>
          <Button kind="primary" label="Go to their details" onPress={toMember} />
        </EmptyState>
      </Screen>
    );
  return (
    <TapeGuide
      {...{ name, form, input }}
      currentTape={() => groups.member(memberId).form.tape}
      edit={(changes) => groups.edit(memberId, { form: changes })}
      onUsed={toMember}
    />
  );
});
