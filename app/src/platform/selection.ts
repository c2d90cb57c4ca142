import { Platform, type TextInput, type TextInputProps } from 'react-native';

const IOS = Platform.OS === 'ios';
const BEYOND_THE_END = 999;

/** iOS ignores a range that is too long. There a field that `focus` reaches selects itself, and any other needs the length. */
export function selectAll(input: TextInput, length?: number): void {
  const end = IOS ? length : BEYOND_THE_END;
  if (end) input.setSelection(0, end);
}

/**
 * selectTextOnFocus does not serve for a tap. iOS heeds it only in `focus`. Android selects again at the focused
 * field's first layout, which a key can cause, and the next key then replaces that one.
 */
export const selectOnTap = (text?: string): TextInputProps => ({
  selectTextOnFocus: IOS,
  onPress: ({ currentTarget }) => selectAll(currentTarget as unknown as TextInput, text?.length),
});
