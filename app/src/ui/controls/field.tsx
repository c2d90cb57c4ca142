import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { NUMERAL_FONT, scalable } from '../../platform/fonts';
import { Stack } from './layout';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { RADIUS, SPACE, TOUCH } from './tokens';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where the surroundings already say it. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function FieldError({ children }: { children: string }): ReactElement {
  return (
    <Text role="alert" variant="small" tone="bad">
      {children}
    </Text>
  );
}

/** A label, a control, and its error or hint. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs" style={style}>
      {!hideLabel && (
        <Text variant="caption" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The outline of an input. */
export function FieldBox({
  focused,
  invalid,
  children,
}: {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>{children}</View>;
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Large tabular numerals. */
  numeric?: boolean;
  /** Stands inside the box, after the text: a unit, or how the text is read. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  style,
  numeric,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, error, hint, style }}>
      <FieldBox focused={focused} invalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.scheme}
          style={[styles.input, numeric && styles.numeric, input.multiline && styles.multiline]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix ? <View style={styles.suffix}>{suffix}</View> : null}
      </FieldBox>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH + 2,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  focused: { borderColor: palette.accentText, boxShadow: `0 0 0 2px ${palette.accent}` },
  invalid: { borderColor: palette.bad },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingVertical: 0,
    paddingHorizontal: SPACE.md,
    fontSize: scalable(16),
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numeric: { fontFamily: NUMERAL_FONT, fontSize: scalable(22), paddingRight: 0 },
  multiline: { minHeight: 88, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  suffix: { paddingLeft: SPACE.xs, paddingRight: SPACE.md },
}));
