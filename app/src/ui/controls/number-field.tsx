import { canContinue, readTyped, typedSeconds } from '@pfra/core/entry/typed';
import { formatTime } from '@pfra/core/format';
import type { Limit } from '@pfra/core/scoring/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { scalable } from '../../platform/fonts';
import { SELECT_ON_TAP } from '../../platform/selection';
import { TextField, type TextFieldProps } from './field';
import { Text } from './text';
import { SPACE } from './tokens';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value'> {
  limit: Limit;
  value: string;
  /** "in", "reps". A time shows how it is read instead. */
  unit?: string;
}

/**
 * A number or a time, kept as typed. A tap selects it. Its error waits until no further key could mend it, or
 * the focus leaves.
 */
export function NumberField({ limit, value, unit, error, ...props }: NumberFieldProps): ReactElement {
  const problem = error ?? readTyped(limit, value).error;
  const seconds = limit.kind === 'time' ? typedSeconds(limit, value.trim()) : null;
  const after = seconds !== null ? formatTime(seconds) : limit.kind === 'time' ? 'mm:ss' : unit;
  return (
    <TextField
      numeric
      value={value}
      error={problem}
      unfinished={Boolean(problem) && value !== '' && canContinue(limit, value)}
      inputMode={limit.kind === 'decimal' ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      autoComplete="off"
      autoCorrect={false}
      suffix={
        after && (
          <Text
            variant={seconds === null ? 'small' : 'figure'}
            tone={seconds === null ? 'muted' : 'accentText'}
            style={props.inset ? styles.besideInset : styles.suffix}
          >
            {after}
          </Text>
        )
      }
      {...SELECT_ON_TAP}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  suffix: { paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  besideInset: { paddingTop: scalable(16), paddingRight: SPACE.sm, pointerEvents: 'none' },
});
