import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Dialog } from './dialog';
import { Field, FieldBox, type FieldProps } from './field';
import { Icon } from './icon';
import { LAYOUT } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

/** Options one under another, for a sheet. */
export function OptionList<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={option.value === value}
          style={[styles.row, styles.option, option.value === value && styles.chosen]}
          onPress={() => onChange(option.value)}
        >
          <Text style={LAYOUT.fill}>{option.label}</Text>
          {option.value === value && <Icon glyph={Check} tone="accentText" />}
        </Touchable>
      ))}
    </View>
  );
}

/** A field whose value is chosen in a sheet. */
export function SheetField({
  shown,
  sheet,
  testID,
  ...field
}: FieldProps & { shown: string; sheet(close: () => void): ReactElement; testID?: string }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  return (
    <Field {...field}>
      <FieldBox>
        <Touchable
          aria-label={`${field.label}: ${shown}`}
          testID={testID}
          style={[styles.row, LAYOUT.fill]}
          onPress={() => setOpen(true)}
        >
          <Text style={LAYOUT.fill}>{shown}</Text>
          <Icon glyph={ChevronDown} tone="muted" size={18} />
        </Touchable>
      </FieldBox>
      {open && sheet(() => setOpen(false))}
    </Field>
  );
}

/** One of many options, chosen from a sheet. */
export function Select<T>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<T> & FieldProps & { testID?: string }): ReactElement {
  const sheet = (close: () => void): ReactElement => (
    <Dialog title={field.label} onClose={close}>
      <OptionList
        {...{ options, value }}
        label={field.label}
        onChange={(chosen) => {
          close();
          onChange(chosen);
        }}
      />
    </Dialog>
  );
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose';
  return <SheetField {...{ shown, sheet }} {...field} />;
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
  },
  option: { minHeight: 48, borderRadius: RADIUS },
  chosen: { backgroundColor: palette.accentSoft },
}));
