import { chooseEvent } from '@pfra/core/entry/choose-event';
import { limitOf, type TestForm } from '@pfra/core/entry/test-form';
import { EVENT_INFO, type EventId } from '@pfra/core/terms';
import type { ReactElement, RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useGroupActions, useScoredMember } from '../../state/groups/use-groups';
import { Button } from '../../ui/controls/button';
import { Checkbox, Segmented } from '../../ui/controls/choices';
import type { ChainedProps } from '../../ui/controls/field-chain';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { eventOptions } from '../../ui/score/options';
import { Text } from '../../ui/controls/text';
import { targetsAt } from './station-row';
import { markAt, type Station } from './stations';
import type { GroupProps } from '../../ui/group/with-group';

interface StationPadProps extends GroupProps {
  id: string;
  station: Station;
  link: ChainedProps;
  input: RefObject<TextInput | null>;
  onNext(): void;
}

/** One input serves the whole list, so the number pad never closes. */
export function StationPad({ group, id, station, link, input, onNext }: StationPadProps): ReactElement {
  const groups = useGroupActions();
  const member = useScoredMember(group, id);
  const { form } = member;
  const { component, field } = station;
  const event = component === 'bodyComp' ? null : form[`${component}Event`];
  const edit = (changes: Partial<TestForm>): void => {
    groups.edit(id, { form: changes });
    input.current?.focus();
  };
  const mark = markAt(station, member);
  return (
    <Stack gap="xs">
      <Row wrap gap="xs">
        <Text variant="title" tone="accentText" testID="current-member" style={LAYOUT.grow}>
          {member.name}
        </Text>
        <Text variant="small" tone="muted" style={LAYOUT.shrink}>
          {targetsAt(station, member)}
        </Text>
      </Row>
      <Row top>
        <NumberField
          {...link}
          ref={input}
          autoFocus
          hideLabel
          label={`${station.name}: ${member.name}`}
          testID="station-value"
          unit={event ? EVENT_INFO[event].unit : 'in'}
          placeholder={mark ?? undefined}
          limit={limitOf(form, field, member.input.edition)}
          value={mark ? '' : form[field]}
          style={LAYOUT.fill}
        />
        <Button repeats kind="primary" label="Next" onPress={onNext} />
      </Row>
      {component !== 'bodyComp' && (
        <Segmented<EventId>
          label="Event"
          options={eventOptions(component)}
          value={event}
          onChange={(chosen) => edit(chooseEvent(form, component, chosen))}
        />
      )}
      <Row wrap gap="lg">
        <Checkbox
          label="Exempt"
          checked={form.exempt[component]}
          onChange={(on) => edit({ exempt: { ...form.exempt, [component]: on } })}
        />
        {component !== 'bodyComp' && (
          <Checkbox
            label="Did not finish"
            checked={form.didNotFinish[component]}
            onChange={(on) => edit({ didNotFinish: { ...form.didNotFinish, [component]: on } })}
          />
        )}
      </Row>
    </Stack>
  );
}
