import type { KeyboardEvent } from 'react';

export const SIDEWAYS_DRAG = { touchAction: 'pan-y' };

/** react-native-web presses on the space bar for buttons alone. */
export const pressOnSpace = (press: () => void): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});
