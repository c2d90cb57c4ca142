import { formatDate } from '@pfra/core/dates';
import { scoreMember, type GroupMember } from '@pfra/core/groups/group';
import { describePerson } from '@pfra/core/groups/person';
import { describeStatedAge, possibleAges } from '@pfra/core/groups/stated-age';
import { LIMITS } from '@pfra/core/scoring/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { scalable } from '../../platform/fonts';
import { useGroup, useGroupActions, useMembers } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Segmented } from '../../ui/controls/choices';
import { EmptyState } from '../../ui/controls/empty-state';
import { useFieldChain, type ChainedProps } from '../../ui/controls/field-chain';
import { LAYOUT, Panel, Row } from '../../ui/controls/layout';
import { useRowStyles } from '../../ui/controls/list-row';
import { NumberField } from '../../ui/controls/number-field';
import { Text } from '../../ui/controls/text';
import { withGroup, type GroupProps } from '../../ui/group/with-group';
import { useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';

const PAGE = 60;

interface AgeRowProps extends GroupProps {
  member: GroupMember;
  link: ChainedProps;
}

/** An earlier age leaves two answers, so one tap gives it. */
const AgeRow = memo(function AgeRow({ group, member, link }: AgeRowProps): ReactElement {
  const rows = useRowStyles();
  const { name, rank, flight, statedAge, form } = member;
  const label = `Age of ${name}`;
  const unit = describePerson({ name, rank, flight }, group.date);
  const ages = statedAge && [...new Set(possibleAges(statedAge, form.date ?? group.date))].map(String);
  return (
    <View testID="age-row" style={[rows.row, rows.ruled, LAYOUT.wrap]}>
      <View style={[LAYOUT.grow, { flexBasis: scalable(120) }]}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone="muted">
          {unit && `${unit}\n`}
          {statedAge ? `Was ${describeStatedAge(statedAge)}` : 'No age given'}
        </Text>
      </View>
      <View style={{ width: scalable(128) }}>
        {ages ? (
          <Segmented
            label={label}
            options={ages.map((age) => ({ value: age, label: age }))}
            value={form.age ?? null}
            onChange={(age) => link.onChangeText?.(age)}
          />
        ) : (
          <NumberField hideLabel label={label} limit={LIMITS.age} value={form.age ?? ''} {...link} />
        )}
      </View>
    </View>
  );
});

export const GroupAgesScreen = withGroup(useGroup, function GroupAges({ group }) {
  const navigation = useNav();
  const groups = useGroupActions();
  const members = useMembers(group);
  const lacksAge = ([, member]: (typeof members)[number]): boolean => scoreMember(group, member).needsAge;
  // A row stays once it is answered, so that the next does not slide under the finger.
  const [askedIds] = useState(() => new Set(members.filter(lacksAge).map(([id]) => id)));
  const [count, setCount] = useState(PAGE);
  const asked = members.filter(([id]) => askedIds.has(id));
  const [shown, left] = [asked.slice(0, count), asked.filter(lacksAge).length];
  const chain = useFieldChain({
    order: shown.filter(([, { statedAge }]) => !statedAge).map(([id]) => id),
    onChange: (id, age) => groups.edit(id, { form: { age } }),
    onEnd: Keyboard.dismiss,
  });
  return (
    <Screen
      title="Ages"
      board={
        <Row wrap gap="lg">
          <Text variant="display" tone={left > 0 ? 'accentText' : 'muted'} testID="ages-left">
            {left}
          </Text>
          <Text variant="small" tone="muted" style={LAYOUT.half}>
            still to ask:{'\n'}how old are they on {formatDate(group.date)}?
          </Text>
        </Row>
      }
      footer={
        <Button
          kind={left === 0 ? 'primary' : 'secondary'}
          label="Done"
          onPress={() => navigation.popTo('Group', { groupId: group.id })}
        />
      }
    >
      {asked.length === 0 ? (
        <EmptyState icon={CircleCheck} title="Every member’s age is known" />
      ) : (
        <>
          <Panel flush title="The age decides the chart">
            {shown.map(([id, member]) => (
              <AgeRow key={id} group={group} member={member} link={chain.link(id)} />
            ))}
          </Panel>
          {asked.length > count && (
            <Button label={`${asked.length - count} more`} onPress={() => setCount(count + PAGE)} />
          )}
          <Text variant="small" tone="muted" style={LAYOUT.centred}>
            Someone whose birth date is on the roster is never asked.
          </Text>
        </>
      )}
    </Screen>
  );
});
