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

/** One of many options, chosen from a sheet. */
export function Select<T>({
  options,
  value,
  onChange,
  testID,
  ...field
}: ChoiceProps<T> & FieldProps & { testID?: string }): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const shown = options.find((option) => option.value === value)?.label ?? 'Choose';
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
      {open && (
        <Dialog title={field.label} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={field.label}>
            {options.map((option, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-checked={option.value === value}
                style={[styles.row, styles.option, option.value === value && styles.chosen]}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              >
                <Text style={LAYOUT.fill}>{option.label}</Text>
                {option.value === value && <Icon glyph={Check} tone="accentText" />}
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </Field>
  );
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
