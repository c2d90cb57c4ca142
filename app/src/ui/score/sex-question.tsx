import type { Sex } from '@pfra/core/terms';
import type { ReactElement } from 'react';
import { Segmented } from '../controls/choices';
import { Field } from '../controls/field';
import { SEX_OPTIONS } from './options';

interface SexQuestionProps {
  /** Why it is asked here. */
  label: string;
  value: Sex | null;
  onChange(changes: { sex: Sex }): void;
}

export function SexQuestion({ label, value, onChange }: SexQuestionProps): ReactElement {
  return (
    <Field label={label}>
      <Segmented label="Sex" options={SEX_OPTIONS} value={value} onChange={(sex) => onChange({ sex })} />
    </Field>
  );
}
