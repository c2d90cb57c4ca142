import type { TextInput, TextInputProps } from 'react-native';

export const SELECT_ON_TAP: TextInputProps = { selectTextOnFocus: true };

/** Both systems cut a range that is too long down to the text. */
export const selectAll = (input: TextInput): void => input.setSelection(0, 99);
