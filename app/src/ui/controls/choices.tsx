import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { LAYOUT } from './layout';
import { Text } from './text';
import { themedStyles } from './theme';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './touchable';

export interface Option<T> {
  value: T;
  label: string;
  testID?: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange(value: T): void;
}

/** One of two to four short options, all in sight. */
export function Segmented<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            testID={option.testID}
            style={[styles.segment, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" tone={chosen ? 'text' : 'muted'} style={LAYOUT.centred}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  /** For screen readers, where the label alone would not say what it is about. */
  name?: string;
  checked: boolean;
  onChange(checked: boolean): void;
  testID?: string;
}

export function Checkbox({ label, name, checked, onChange, testID }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={name}
      testID={testID}
      style={styles.checkbox}
      onPress={() => onChange(!checked)}
    >
      <Icon glyph={checked ? SquareCheck : Square} tone={checked ? 'accentText' : 'muted'} size={18} />
      <Text variant="small" tone={checked ? 'text' : 'muted'} style={styles.checkboxLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS, backgroundColor: palette.well },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: palette.accentText, backgroundColor: palette.accentSoft },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  checkboxLabel: { flexShrink: 1 },
}));
