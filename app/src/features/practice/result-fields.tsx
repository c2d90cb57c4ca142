import { inchesFromCentimetres } from '@pfra/core/entry/centimetres';
import { exerciseIn, fieldsIn, type PracticeForm } from '@pfra/core/entry/practice-form';
import { limitOf, type FormErrors, type TypedField } from '@pfra/core/entry/test-form';
import type { Standards } from '@pfra/core/standards/types';
import { EVENT_INFO } from '@pfra/core/terms';
import { formatMark } from '@pfra/core/training/log';
import type { Exercise, Mark } from '@pfra/core/training/practice';
import type { ReactElement } from 'react';
import { Button } from '../../ui/controls/button';
import { useFieldChain } from '../../ui/controls/field-chain';
import { LAYOUT, Row } from '../../ui/controls/layout';
import { NumberField, type NumberFieldProps } from '../../ui/controls/number-field';

type Words = Pick<NumberFieldProps, 'label' | 'unit' | 'hint' | 'testID'>;

function wordsFor(field: TypedField, exercise: Exercise, mark: Mark | null): Words {
  if (field === 'hamrLevel') return { label: 'Level', testID: 'practice-level' };
  if (field === 'hamrShuttle')
    return {
      label: 'Shuttle',
      testID: 'practice-shuttle',
      hint: mark ? `${formatMark(mark)} in all` : undefined,
    };
  const testID = 'practice-value';
  if (exercise === 'waist')
    return { label: 'Waist', unit: 'in', testID, hint: 'Rounded down to the half inch' };
  const { name, unit } = EVENT_INFO[exercise];
  return unit === 'seconds'
    ? { label: name, testID, hint: `Type ${exercise === 'plank' ? '230 for 2:30' : '1530 for 15:30'}` }
    : { label: name, unit, testID };
}

interface ResultFieldsProps {
  form: PracticeForm;
  edition: Standards;
  mark: Mark | null;
  errors: FormErrors;
  onChange(changes: Partial<PracticeForm>): void;
  onFocused(focused: boolean): void;
  /** The keypad's last key was pressed. */
  onDone(): void;
}

export function ResultFields({
  form,
  edition,
  mark,
  errors,
  onChange,
  onFocused,
  onDone,
}: ResultFieldsProps): ReactElement {
  const order = fieldsIn(form);
  const chain = useFieldChain({
    order,
    onChange: (field, text) => onChange({ [field]: text }),
    onEnd: onDone,
  });
  const inches = form.component === 'bodyComp' ? inchesFromCentimetres('waist', form.waist) : null;
  return (
    <>
      <Row top>
        {order.map((field) => (
          <NumberField
            key={field}
            {...wordsFor(field, exerciseIn(form), mark)}
            {...chain.link(field)}
            enterKeyHint={field === order.at(-1) ? 'done' : 'next'}
            limit={limitOf(form, field, edition)}
            value={form[field]}
            error={errors[field]}
            style={LAYOUT.fill}
            onFocus={() => onFocused(true)}
            onBlur={() => onFocused(false)}
          />
        ))}
      </Row>
      {inches !== null && (
        <Button
          kind="link"
          label={`${form.waist.trim()} cm? Use ${inches} in for the waist`}
          onPress={() => onChange({ waist: String(inches) })}
        />
      )}
    </>
  );
}
