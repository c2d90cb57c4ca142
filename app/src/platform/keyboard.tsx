import type { ReactElement, Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room under the focused field for its hint or error. */
const SPACE_UNDER_FIELD = 96;

/** Scrolls the focused field clear of the keyboard. */
export function FormScrollView({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={SPACE_UNDER_FIELD}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
