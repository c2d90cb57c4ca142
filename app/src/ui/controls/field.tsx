import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { CONTAINED } from '../../platform/containment';
import { NUMERAL_FONT, scalable } from '../../platform/fonts';
import { selectAll, selectOnTap } from '../../platform/selection';
import { AlertText } from './alert-text';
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
    <AlertText variant="small" tone="bad">
      {children}
    </AlertText>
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
  style,
  children,
}: {
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid, style]}>{children}</View>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** A figure: large tabular numerals, which a tap selects. */
  numeric?: boolean;
  /** Stands inside the box, after the text: a unit, or how the text is read. */
  suffix?: ReactNode;
  /** A caption inside the box, for a tight row. The box then only turns red: the row says what the error is. */
  inset?: ReactNode;
  /** The error is held back while the field has the focus. */
  unfinished?: boolean;
}

/** The second is the web's name for the first. */
export const KEEPS_KEYBOARD = { submitBehavior: 'submit', blurOnSubmit: false } as const;

export function TextField({
  label,
  hideLabel,
  error: problem,
  hint,
  style,
  numeric,
  suffix,
  inset,
  unfinished,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = useTheme();
  const [focused, setFocused] = useState(false);
  // A phone cannot select the figure in a field that it has yet to draw, so that waits for the focus.
  const opensSelected = useRef(numeric && input.autoFocus);
  const error = focused && unfinished ? null : problem;
  const box = (
    <FieldBox focused={focused} invalid={Boolean(error)} style={inset ? [styles.insetBox, style] : undefined}>
      {inset}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        style={[
          styles.input,
          numeric && styles.numeric,
          input.multiline && styles.multiline,
          Boolean(inset) && styles.underCaption,
        ]}
        onFocus={(event) => {
          if (opensSelected.current) selectAll(event.currentTarget as TextInput, input.value?.length);
          opensSelected.current = false;
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...(numeric && selectOnTap(input.value))}
        {...(input.enterKeyHint === 'next' && KEEPS_KEYBOARD)}
        {...input}
      />
      {suffix}
    </FieldBox>
  );
  return inset ? box : <Field {...{ label, hideLabel, error, hint, style }}>{box}</Field>;
}

/** For a TextField's `inset`. */
export function InsetCaption({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text aria-hidden variant="caption" tone="muted" style={useStyles().caption}>
      {children}
    </Text>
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
  // A longer text scrolls inside, so that the whole field fits over the keyboard.
  multiline: { minHeight: 88, maxHeight: 160, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  insetBox: { position: 'relative', justifyContent: 'flex-end', minHeight: scalable(48) },
  underCaption: {
    ...StyleSheet.absoluteFill,
    ...CONTAINED,
    width: '100%',
    paddingTop: scalable(16),
    paddingLeft: SPACE.sm,
  },
  caption: { position: 'absolute', top: 2, left: SPACE.sm, pointerEvents: 'none' },
}));
