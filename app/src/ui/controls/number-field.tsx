import { canContinue, readTyped, typedSeconds } from '@pfra/core/entry/typed';
import { formatTime } from '@pfra/core/format';
import type { Limit } from '@pfra/core/scoring/limits';
import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './field';
import { Text } from './text';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'suffix'> {
  limit: Limit;
  value: string;
  /** "in", "reps". A time shows how it is read instead. */
  unit?: string;
}

/** A number or a time, kept as typed. Its error waits until no further key could mend it, or focus leaves. */
export function NumberField({
  limit,
  value,
  unit,
  error,
  onFocus,
  onBlur,
  ...props
}: NumberFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const problem = error ?? readTyped(limit, value).error;
  const seconds = limit.kind === 'time' ? typedSeconds(limit, value.trim()) : null;
  const after = limit.kind === 'time' ? 'mm:ss' : unit;
  return (
    <TextField
      numeric
      value={value}
      error={problem && focused && canContinue(limit, value) ? null : problem}
      inputMode={limit.kind === 'decimal' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      suffix={
        seconds === null ? (
          after && (
            <Text variant="small" tone="muted">
              {after}
            </Text>
          )
        ) : (
          <Text variant="figure" tone="accentText">
            {formatTime(seconds)}
          </Text>
        )
      }
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
