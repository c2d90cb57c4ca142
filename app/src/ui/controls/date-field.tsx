import type { ReactElement } from 'react';
import { DatePicker } from '../../platform/date-picker';
import type { DatePickerProps } from '../../platform/interfaces';
import { Field, FieldBox, type FieldProps } from './field';
import { useTheme } from './theme';

type DateFieldProps = FieldProps & Omit<DatePickerProps, 'color'>;

export function DateField({ value, opensOn, onChange, testID, ...field }: DateFieldProps): ReactElement {
  const { text } = useTheme();
  return (
    <Field {...field}>
      <FieldBox invalid={Boolean(field.error)}>
        <DatePicker label={field.label} color={text} {...{ value, opensOn, onChange, testID }} />
      </FieldBox>
    </Field>
  );
}
