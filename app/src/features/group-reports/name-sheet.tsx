import { formatCount } from '@pfra/core/format';
import { EVERYONE, findMembers } from '@pfra/core/groups/find-members';
import { unitOf } from '@pfra/core/groups/summary';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMembers } from '../../state/groups/use-groups';
import { Dialog } from '../../ui/controls/dialog';
import { ListRow } from '../../ui/controls/list-row';
import { Text } from '../../ui/controls/text';
import { MemberSearch } from '../../ui/group/member-finder';
import type { GroupProps } from '../../ui/group/with-group';

const MOST_SHOWN = 60;

interface NameSheetProps extends GroupProps {
  onChoose(memberId: string): void;
  onClose(): void;
}

/** Finds a member while others may be looking, so it shows no result. */
export function NameSheet({ group, onChoose, onClose }: NameSheetProps): ReactElement {
  const [text, setText] = useState('');
  const members = useMembers(group).map(([id, member]) => ({ id, ...member }));
  const { found } = findMembers(members, { ...EVERYONE, text });
  return (
    <Dialog title="Whose result?" onClose={onClose}>
      <MemberSearch text={text} onChange={setText} />
      <View>
        {found.slice(0, MOST_SHOWN).map((member) => (
          <ListRow
            key={member.id}
            title={member.name}
            detail={unitOf(member)}
            onPress={() => {
              onClose();
              onChoose(member.id);
            }}
          />
        ))}
      </View>
      {found.length === 0 && <Text tone="muted">Nobody matches</Text>}
      {found.length > MOST_SHOWN && (
        <Text tone="muted">{`Search to find the other ${formatCount(found.length - MOST_SHOWN)}.`}</Text>
      )}
    </Dialog>
  );
}
