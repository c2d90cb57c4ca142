import { limitOf, type TestForm } from '@pfra/core/entry/test-form';
import {
  FOURTH_NEEDED,
  readWaistReadings,
  typeReading,
  type ReadingField,
} from '@pfra/core/entry/waist-form';
import { formatHalves } from '@pfra/core/format';
import type { ScoredMember } from '@pfra/core/groups/group';
import { EVENT_INFO } from '@pfra/core/terms';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { useFieldChain } from '../../ui/controls/field-chain';
import { LAYOUT, Row, Stack } from '../../ui/controls/layout';
import { NumberField } from '../../ui/controls/number-field';
import { Text } from '../../ui/controls/text';
import { WaistReadingFields } from '../../ui/score/waist-readings';
import { markAt, type Station } from './stations';

/** The same inputs serve the whole list, so the number pad never closes. */
export interface StationFieldsProps {
  station: Station;
  member: ScoredMember;
  /** Each change of it gives the first field the focus, with its value selected. */
  turn: number;
  /** Next leaves the station. */
  last: boolean;
  onType(changes: Partial<TestForm>): void;
  onNext(): void;
}

export function ResultField(props: StationFieldsProps): ReactElement {
  const { station, member, turn, last, onType, onNext } = props;
  const { form, input, name } = member;
  const { component, field } = station;
  const mark = markAt(station, member);
  const value = mark ? '' : form[field];
  const chain = useFieldChain({
    order: ['result'],
    textOf: () => value,
    onChange: (_only, text) => onType({ [field]: text }),
    onEnd: onNext,
  });
  useLayoutEffect(() => chain.focus('result'), [chain, turn]);
  return (
    <Row top>
      <NumberField
        {...chain.link('result')}
        autoFocus
        hideLabel
        label={`${station.name}: ${name}`}
        testID="station-value"
        unit={component === 'bodyComp' ? 'in' : EVENT_INFO[form[`${component}Event`]].unit}
        placeholder={mark ?? undefined}
        limit={limitOf(form, field, input.edition)}
        value={value}
        style={LAYOUT.fill}
        onPress={() => chain.focus('result')}
      />
      <Button repeats={!last} kind="primary" label="Next" onPress={onNext} />
    </Row>
  );
}

export function ReadingFields(props: StationFieldsProps): ReactElement {
  const { station, member, turn, last, onType, onNext } = props;
  const { form } = member;
  const mark = markAt(station, member);
  const guide = mark ? {} : form.guide;
  const { fields, needsFourth, waist } = readWaistReadings(guide);
  const [focused, setFocused] = useState<ReadingField>('Reading 1');
  const textOf = (field: ReadingField): string => guide[field] ?? '';
  const chain = useFieldChain({
    order: fields,
    textOf,
    // One Next passes a member who is absent.
    skips: () => fields.every((field) => textOf(field) === ''),
    onChange: (field, text) => onType(typeReading(form, field, text)),
    onEnd: onNext,
  });
  useLayoutEffect(() => chain.focus('Reading 1'), [chain, turn]);
  const asking = needsFourth && !waist && focused === 'Reading 4';
  return (
    <Stack>
      <WaistReadingFields
        fields={fields}
        propsOf={(field) => ({
          ...chain.link(field),
          value: textOf(field),
          autoFocus: field === 'Reading 1',
          onFocus: () => setFocused(field),
          onPress: () => chain.focus(field),
        })}
      />
      <Row>
        <Text
          aria-live="polite"
          variant={waist ? 'number' : 'small'}
          tone={waist || asking ? 'accentText' : 'muted'}
          style={LAYOUT.fill}
        >
          {waist
            ? formatHalves(waist.waistHalves)
            : asking
              ? FOURTH_NEEDED
              : 'Type the inches without rounding.'}
        </Text>
        <Button
          repeats={!last || focused !== fields.at(-1)}
          kind="primary"
          label="Next"
          onPress={() => chain.next(focused)}
        />
      </Row>
    </Stack>
  );
}
