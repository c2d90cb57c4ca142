import type { TextInput, TextInputProps } from 'react-native';

export const SELECT_ON_TAP: TextInputProps = { selectTextOnFocus: true };

/** A field that gains the focus selects itself. One that keeps it needs the length: iOS ignores a range that is too long. */
export function selectAll(input: TextInput, length?: number): void {
  if (length) input.setSelection(0, length);
}
