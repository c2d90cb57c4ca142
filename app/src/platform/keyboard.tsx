import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, type TextInput, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardController,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import type { LiftedProps } from './interfaces';

export { KeyboardProvider } from 'react-native-keyboard-controller';
export { FormScrollView } from './keyboard-scroll';

/** A field with its label and a line of error. */
const FIELD_ROOM = 112;

export const KEEPS_ROOM: ViewStyle = { flexGrow: 1, flexShrink: 0, flexBasis: FIELD_ROOM };
export const GIVES_WAY: ViewStyle = { flexShrink: 1, overflow: 'hidden' };

/** The library pads by the overlap alone, so a tab bar under the frame needs no allowance. */
export function KeyboardFrame({ spare, ...props }: LiftedProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-spare} {...props} />;
}

export function KeyboardRider({ spare, ...props }: LiftedProps): ReactElement {
  return <KeyboardStickyView offset={{ opened: spare }} {...props} />;
}

export function useKeyboardAway(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}

export function onKeyboardShown(listener: () => void): () => void {
  const subscription = KeyboardEvents.addListener('keyboardDidShow', listener);
  return () => subscription.remove();
}

/** Android's Back hides the keyboard and leaves the focus, and then `focus` does nothing. */
export function focusField(input: TextInput): void {
  if (!input.isFocused()) input.focus();
  else if (!KeyboardController.isVisible()) KeyboardController.setFocusTo('current');
}
