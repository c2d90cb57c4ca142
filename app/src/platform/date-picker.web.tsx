import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from './interfaces';

export function DatePicker({ label, value, onChange, color, testID }: DatePickerProps): ReactElement {
  // While a date is half typed the input holds "" or a year such as 0019, which is not passed on.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const shown = halfTyped ?? value ?? '';
  return (
    <>
      <input
        type="date"
        className={shown ? 'date' : 'date empty'}
        aria-label={label}
        data-testid={testID}
        max="9999-12-31"
        style={{ color }}
        value={shown}
        onChange={({ target }) => {
          const whole = target.value >= '1000';
          setHalfTyped(whole ? null : target.value);
          if (whole) onChange(target.value);
        }}
        onBlur={() => {
          if (halfTyped !== null) onChange(halfTyped || null);
          setHalfTyped(null);
        }}
      />
      {!shown && (
        <span aria-hidden className="no-date">
          Not set
        </span>
      )}
    </>
  );
}
