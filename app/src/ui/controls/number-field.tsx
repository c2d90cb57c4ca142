import { canContinue, readTyped } from '@pfra/core/entry/typed';
import type { Limit } from '@pfra/core/scoring/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from './field';
import { Text } from './text';
import { TIME_PATTERN, timeReading } from './time-reading';
import { SPACE } from './tokens';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value'> {
  limit: Limit;
  value: string;
  /** "in", "reps". A time shows how it is read instead. */
  unit?: string;
}

/** The props that give a TextField the number pad for a limit. */
export const numberPad = (kind: Limit['kind']): Partial<TextFieldProps> => ({
  numeric: true,
  inputMode: kind === 'decimal' ? 'decimal' : 'numeric',
  enterKeyHint: 'done',
  autoComplete: 'off',
  autoCorrect: false,
});

/**
 * A number or a time, kept as typed. A tap selects it. Its error waits until no further key could mend it, or
 * the focus leaves.
 */
export function NumberField({ limit, value, unit, error, ...props }: NumberFieldProps): ReactElement {
  const problem = error ?? readTyped(limit, value).error;
  const reading = timeReading(limit, value);
  const after = reading ?? (limit.kind === 'time' ? TIME_PATTERN : unit);
  return (
    <TextField
      value={value}
      error={problem}
      unfinished={Boolean(problem) && value !== '' && canContinue(limit, value)}
      suffix={
        after && (
          <Text
            variant={reading ? 'figure' : 'small'}
            tone={reading ? 'accentText' : 'muted'}
            style={styles.suffix}
          >
            {after}
          </Text>
        )
      }
      {...numberPad(limit.kind)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ suffix: { paddingLeft: SPACE.xs, paddingRight: SPACE.md } });
