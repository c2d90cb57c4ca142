// For the web alone. It needs no React, so it also serves the page as the build drew it.
import type { CSSProperties } from 'react';
import { colourOf, type Shown } from './live-types';

export function inlineStyleOf(shown: Shown, colours: object): CSSProperties {
  const display = shown.hidden ? 'none' : '';
  const colour = colourOf(colours, shown);
  return shown.share === undefined
    ? { display, color: colour }
    : { display, backgroundColor: colour, width: `${shown.share * 100}%` };
}

const painted = new WeakMap<HTMLElement, Shown>();

/** Makes an element show this, and touches it only where that differs from what it shows. */
export function paintSlot(element: HTMLElement, shown: Shown, colours: object): void {
  const { text } = shown;
  if (element instanceof HTMLInputElement) {
    if (text === undefined || element.value === text) return;
    element.value = text;
    // The next key must replace a value that arrives under the thumb, and not join it.
    if (element === document.activeElement) element.select();
    return;
  }
  const last = painted.get(element);
  painted.set(element, shown);
  if (!last || last.tone !== shown.tone || last.hidden !== shown.hidden || last.share !== shown.share)
    Object.assign(element.style, inlineStyleOf(shown, colours));
  if (last?.alert !== shown.alert) {
    if (shown.alert) element.setAttribute('role', 'alert');
    else element.removeAttribute('role');
  }
  if (text === undefined || last?.text === text) return;
  if (element.firstChild) element.firstChild.nodeValue = text;
  else element.append(text);
}
