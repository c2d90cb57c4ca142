import { limitOf, type TypedField } from '@pfra/core/entry/test-form';
import type { Limit } from '@pfra/core/scoring/limits';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { InsetCaption } from '../../ui/controls/field';
import { NumberField } from '../../ui/controls/number-field';
import { useControls, useLiveTest } from './live-test';

const TEST_IDS: Partial<Record<TypedField, string>> = {
  strengthValue: 'strength-value',
  coreValue: 'core-value',
  cardioValue: 'cardio-value',
  hamrLevel: 'hamr-level',
  hamrShuttle: 'hamr-shuttle',
};

interface EntryFieldProps {
  name: TypedField;
  label: string;
  caption: string;
  /** Takes the place of a time's reading. */
  suffix?: ReactNode;
  style: StyleProp<ViewStyle>;
}

const Input = memo(function Input({
  name,
  caption,
  suffix,
  ...props
}: EntryFieldProps & { value: string; limit: Limit; error?: string }): ReactElement {
  const inset = useMemo(() => <InsetCaption>{caption}</InsetCaption>, [caption]);
  return (
    <NumberField
      inset={inset}
      testID={TEST_IDS[name] ?? name}
      {...(suffix !== undefined && { suffix })}
      {...props}
      {...useControls().field(name)}
    />
  );
});

/** One of the form's fields. It is drawn again only when its own text or error changes. */
export function EntryField(props: EntryFieldProps): ReactElement {
  const { form, input, problems } = useLiveTest();
  const { name } = props;
  return (
    <Input {...props} value={form[name]} limit={limitOf(form, name, input.edition)} error={problems[name]} />
  );
}
