import { dotted } from '@pfra/core/format';
import { unitOf } from '@pfra/core/groups/summary';
import { formatDate } from '@pfra/core/dates';
import type { MemberChanges } from '@pfra/core/groups/group';
import { factsOf } from '@pfra/core/records/facts';
import { altitudeRange } from '@pfra/core/standards/bands';
import Mountain from 'lucide-react-native/icons/mountain';
import QrCode from 'lucide-react-native/icons/qr-code';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useGroup, useGroupActions, useMember, useScoredMember } from '../../state/groups/use-groups';
import { usePerson } from '../../state/groups/use-people';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Notice } from '../../ui/controls/notice';
import { PersonFields } from '../../ui/group/person-fields';
import { withGroupMember } from '../../ui/group/with-group-member';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Report, ReportBoard } from '../../ui/score/report';
import { useBodyFatTyping } from '../../ui/score/use-body-fat-typing';
import { BodyFatFields, ConditionFields } from './member-fields';

export const GroupMemberScreen = withGroupMember(useGroup, function GroupMemberResult({ group, memberId }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const member = useMember(memberId);
  const { form, date, needsAge, personId, ...scored } = useScoredMember(group, memberId);
  const [input, setTyping] = useBodyFatTyping(scored.input, form.bodyFat);
  const [removing, setRemoving] = useState(false);
  // The details stay where they were first shown, so that no field moves while it is typed in.
  const [detailsFirst] = useState(needsAge || form.sex === null);
  const person = usePerson(personId);
  const facts = factsOf(input, date);
  const name = member.name.trim() || 'Member';
  const params = { groupId: group.id, memberId };
  const edit = (changes: MemberChanges): void => groups.edit(memberId, changes);
  const details = (
    <Panel title="Details">
      <PersonFields terms={group} member={member} onChange={edit} />
      <ConditionFields {...{ group, memberId, member }} />
    </Panel>
  );
  return (
    <Screen wide title={name} board={<ReportBoard facts={facts} />}>
      <Report
        facts={facts}
        input={input}
        lead={
          detailsFirst
            ? details
            : form.altitudeGroup !== group.altitudeGroup && (
                <Notice
                  kind="warning"
                  icon={Mountain}
                  title={`Scored at their own altitude: ${altitudeRange(form.altitudeGroup, input.edition)}`}
                  text="It differs from the group’s. Change it under Details."
                />
              )
        }
        tier2={
          <BodyFatFields
            form={form}
            onChange={edit}
            onTyping={setTyping}
            onTape={() => {
              setTyping(false);
              navigation.navigate('MemberBodyFat', params);
            }}
          />
        }
      >
        <Panel flush>
          <ListRow
            first
            icon={QrCode}
            title="Private slip"
            detail="Their own result and targets, to hand over"
            onPress={() => navigation.navigate('MemberSlip', params)}
          />
          {person && (
            <ListRow
              icon={TrendingUp}
              title="All their tests"
              detail="Their page on the roster"
              onPress={() => navigation.navigate('Person', { personId: person.id }, { pop: true })}
            />
          )}
        </Panel>
        {!detailsFirst && details}
        <Button kind="danger" label="Remove from group" onPress={() => setRemoving(true)} />
      </Report>
      {removing && (
        <Confirm
          title={`Remove ${dotted(name, unitOf(member))}?`}
          text={`Their results in ${group.name}, ${formatDate(group.date)}, are removed for good.${person ? ' They stay on the roster, with their other tests.' : ''}`}
          action="Remove"
          onConfirm={() => groups.removeMember(memberId).then(navigation.goBack)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
});
