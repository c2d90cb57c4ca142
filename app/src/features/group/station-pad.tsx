import { chooseMemberEvent } from '@pfra/core/entry/choose-event';
import type { TestForm } from '@pfra/core/entry/test-form';
import type { EventId } from '@pfra/core/terms';
import { useState, type ReactElement } from 'react';
import { useGroupActions, useScoredMember } from '../../state/groups/use-groups';
import { Checkbox, Segmented } from '../../ui/controls/choices';
import { FieldError } from '../../ui/controls/field';
import { Row, Stack } from '../../ui/controls/layout';
import { Text } from '../../ui/controls/text';
import type { GroupProps } from '../../ui/group/with-group';
import { eventOptions } from '../../ui/score/options';
import { ReadingFields, ResultField } from './station-fields';
import type { StationQueue } from './station-queue';
import { refusalAt, targetsAt } from './station-words';
import { markAt } from './stations';

/** Takes the current member's result, event and marks. */
export function StationPad({ group, queue }: GroupProps & { queue: StationQueue }): ReactElement {
  const groups = useGroupActions();
  const { station, memberId, turn, byReadings } = queue;
  const member = useScoredMember(group, memberId);
  const [refusedTurn, setRefusedTurn] = useState<number | null>(null);
  const { form } = member;
  const { component } = station;
  const marked = markAt(station, member) !== null;
  const atWaist = station.field === 'waist';
  const Fields = atWaist && byReadings ? ReadingFields : ResultField;

  function type(changes: Partial<TestForm>): void {
    queue.typed();
    if (marked) setRefusedTurn(turn);
    else groups.edit(memberId, { form: changes });
  }
  function choose(changes: Partial<TestForm>): void {
    groups.edit(memberId, { form: changes });
    queue.select(memberId);
  }
  return (
    <Stack gap="xs">
      <Text variant="title" tone="accentText" testID="current-member">
        {member.name}
      </Text>
      <Text variant={component === 'cardio' ? 'strong' : 'small'} testID="station-targets">
        {targetsAt(station, member)}
      </Text>
      <Fields {...{ station, member, turn }} last={queue.last} onType={type} onNext={queue.next} />
      {component !== 'bodyComp' && (
        <Segmented<EventId>
          label="Event"
          options={eventOptions(component)}
          value={form[`${component}Event`]}
          onChange={(event) => choose(chooseMemberEvent(form, component, event))}
        />
      )}
      <Row wrap gap="lg">
        <Checkbox
          label="Exempt"
          checked={form.exempt[component]}
          onChange={(on) => choose({ exempt: { ...form.exempt, [component]: on } })}
        />
        {component !== 'bodyComp' && (
          <Checkbox
            label="Did not finish"
            checked={form.didNotFinish[component]}
            onChange={(on) => choose({ didNotFinish: { ...form.didNotFinish, [component]: on } })}
          />
        )}
        {atWaist && <Checkbox label="Three readings" checked={byReadings} onChange={queue.takeReadings} />}
      </Row>
      {marked && refusedTurn === turn && <FieldError>{refusalAt(station, member)}</FieldError>}
    </Stack>
  );
}
