import type { TextInput } from 'react-native';

/** A browser needs no length: it cuts a range that is too long. */
export const selectAll: (input: TextInput, length?: number) => void = (input) =>
  (input as unknown as HTMLInputElement).setSelectionRange(0, 999);

/** react-native-web's selectTextOnFocus waits for a timer, by when a quick key has been typed, and is then replaced. */
export const selectOnTap: (text?: string) => object = () => ({
  onClick: ({ target }: { target: TextInput }) => selectAll(target),
});
