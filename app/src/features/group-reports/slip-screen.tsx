import { dotted, formatCount } from '@pfra/core/format';
import { unitOf } from '@pfra/core/groups/summary';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Printer from 'lucide-react-native/icons/printer';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useGroup, useScoredMember } from '../../state/groups/use-groups';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState } from '../../ui/controls/empty-state';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { Notice } from '../../ui/controls/notice';
import { Text } from '../../ui/controls/text';
import { withGroup } from '../../ui/group/with-group';
import { useNav, useParams } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { NameSheet } from './name-sheet';
import { Slip } from './slip';
import { useSlipCard, type Face } from './use-slip-card';

const TITLE = 'Private result';

export const MemberSlipScreen = withGroup(useGroup, function MemberSlip({ group }) {
  const navigation = useNav();
  const { memberId } = useParams<'MemberSlip'>();
  const member = useScoredMember(group, memberId);
  const [finding, setFinding] = useState(false);
  const [turned, setTurned] = useState<{ memberId: string; face: Face }>({ memberId, face: null });
  // Each member's result is covered afresh.
  if (turned.memberId !== memberId) setTurned({ memberId, face: null });
  const { face } = turned;
  const { shown, picture, print, share } = useSlipCard(group, member, face);
  const error = shown && (share.error ?? print.error);
  const { memberIds } = group;
  const place = memberIds.indexOf(memberId);
  const [previous, next] = [memberIds[place - 1], memberIds[place + 1]];
  const turnTo = (id?: string): void => navigation.setParams({ memberId: id });

  if (place < 0)
    return (
      <Screen title={TITLE}>
        <EmptyState icon={UserX} title="This member is no longer in the test" />
      </Screen>
    );
  return (
    <Screen
      title={TITLE}
      restart={place + 1}
      actions={
        <>
          {shown && (
            <>
              <IconButton captioned label="Print slip" icon={Printer} onPress={print.run} />
              <IconButton captioned label="Share card" icon={Share} onPress={share.run} />
            </>
          )}
          <IconButton captioned label="Find" icon={Search} onPress={() => setFinding(true)} />
        </>
      }
      board={
        <>
          <Text variant="title" tone="accentText" aria-live="polite" numberOfLines={2} testID="slip-name">
            {member.name}
          </Text>
          <Text variant="small" tone="muted">
            {dotted(unitOf(member), `${formatCount(place + 1)} of ${formatCount(memberIds.length)}`)}
          </Text>
        </>
      }
      footer={
        memberIds.length > 1 && (
          <Row wrap>
            <Button
              icon={ChevronLeft}
              label="Previous"
              disabled={!previous}
              onPress={() => turnTo(previous)}
            />
            <Button label="Next member" style={LAYOUT.grow} disabled={!next} onPress={() => turnTo(next)} />
          </Row>
        )
      }
    >
      {error && <Notice kind="error" text={error} />}
      <Slip
        {...{ group, memberId, member, face, picture }}
        onTurn={(face) => setTurned({ memberId, face })}
      />
      {finding && <NameSheet group={group} onChoose={turnTo} onClose={() => setFinding(false)} />}
    </Screen>
  );
});
