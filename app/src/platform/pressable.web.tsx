import { createElement, type KeyboardEvent, type ReactElement } from 'react';
import { attributesOf } from './dom-attributes';
import type { PressableProps } from './interfaces';

/** A button, which the browser presses, dims and works by keyboard. It makes no render of its own for any of that. */
export function Pressable({ onPress, onPressIn, ...props }: PressableProps): ReactElement {
  const known = Object.entries(props).filter(([name]) => !/^(accessib|onAccessib|hitSlop)/.test(name));
  return createElement('button', {
    type: 'button',
    onClick: onPress,
    onPointerDown: onPressIn,
    // Held down, Enter would press whatever takes this one's place.
    onKeyDown: (event: KeyboardEvent) => event.repeat && event.key === 'Enter' && event.preventDefault(),
    ...attributesOf('view control', Object.fromEntries(known)),
  });
}
