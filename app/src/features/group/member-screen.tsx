import type { MemberChanges } from '@pfra/core/groups/group';
import { factsOf } from '@pfra/core/records/facts';
import { LIMITS } from '@pfra/core/scoring/limits';
import { useState } from 'react';
import { useGroup, useGroupActions, useMember, useScoredMember } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { TextField } from '../../ui/controls/field';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { useNav, useParams } from '../../ui/navigation/routes';
import { NumberField } from '../../ui/controls/number-field';
import { Report, ReportBoard } from '../../ui/score/report';
import { useBodyFatTyping } from '../../ui/score/use-body-fat-typing';
import { Screen } from '../../ui/navigation/screen';
import { MemberFields } from './member-fields';
import { withGroup } from '../../ui/group/with-group';

export const GroupMemberScreen = withGroup(useGroup, function GroupMemberResult({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const { memberId } = useParams<'GroupMember'>();
  const member = useMember(memberId);
  const { form, date, ...scored } = useScoredMember(group, memberId);
  const [input, setTyping] = useBodyFatTyping(scored.input, form.bodyFat);
  const [removing, setRemoving] = useState(false);
  const facts = factsOf(input, date);
  const edit = (changes: MemberChanges): void => groups.edit(memberId, changes);
  return (
    <Screen wide title={member.name || 'Member'} board={<ReportBoard facts={facts} />}>
      <Report
        facts={facts}
        input={input}
        tier2={
          <NumberField
            label="Body fat"
            unit="%"
            limit={LIMITS.bodyFat}
            value={form.bodyFat}
            onChangeText={(bodyFat) => {
              setTyping(true);
              edit({ form: { bodyFat } });
            }}
            onBlur={() => setTyping(false)}
          />
        }
      >
        <Panel title="Details">
          <MemberFields member={member} onChange={edit} />
          <Row wrap top>
            <TextField
              label="Rank"
              autoCorrect={false}
              value={member.rank ?? ''}
              style={LAYOUT.half}
              onChangeText={(rank) => edit({ rank })}
            />
            <TextField
              label="Flight"
              autoCorrect={false}
              value={member.flight ?? ''}
              style={LAYOUT.half}
              onChangeText={(flight) => edit({ flight })}
            />
          </Row>
          <Button kind="danger" label="Remove from group" onPress={() => setRemoving(true)} />
        </Panel>
      </Report>
      {removing && (
        <Confirm
          title="Remove this member?"
          text="Their results in this group are removed for good."
          action="Remove"
          onConfirm={() => groups.removeMember(memberId).then(navigation.goBack)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
});
