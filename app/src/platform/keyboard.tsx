import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room under the focused field for its hint or error. */
const SPACE_UNDER_FIELD = 96;

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACE_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
