// Browsers keep the focused field in view themselves.
import type { ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import type { LiftedProps } from './interfaces';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView } from 'react-native';

export const KEEPS_ROOM = undefined;
export const GIVES_WAY = undefined;

export function KeyboardFrame(lifted: LiftedProps): ReactElement {
  // With a prop that it does not know, a View is no longer a plain element.
  const props: Partial<LiftedProps> = { ...lifted };
  delete props.spare;
  return <View {...props} />;
}
export const KeyboardRider = KeyboardFrame;

export const useKeyboardAway = (): void => undefined;

export const onKeyboardShown: (listener: () => void) => () => void = () => () => undefined;

export const focusField = (input: TextInput): void => input.focus();
