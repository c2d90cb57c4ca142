// React makes each place once. From then on its feed writes into the element, so a key needs no render.
import { createElement, useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { attributesOf } from './dom-attributes';
import type { FieldRef, LiveValue } from './interfaces';
import type { Feed, LiveTextProps, LiveViewProps, Shown, Slot } from './live-types';
import { inlineStyleOf, paintSlot } from './paint-slot';

function follow(element: HTMLElement, { feed, slot, colours }: Slot): () => void {
  const paint = (): void => paintSlot(element, feed.read()[slot] ?? {}, colours);
  paint();
  return feed.subscribe(paint);
}

function usePlace({ feed, slot, colours }: Slot): [first: Shown, attributes: object] {
  const [first] = useState(() => feed.read()[slot] ?? {});
  const ref = useCallback(
    (element: HTMLElement) => follow(element, { feed, slot, colours }),
    [feed, slot, colours],
  );
  // The drawn page may have been painted before React adopts it.
  const style = inlineStyleOf(first, colours);
  return [first, { ref, style, 'data-slot': slot, suppressHydrationWarning: true }];
}

export function LiveText({ style, testID, inline, ...slot }: LiveTextProps): ReactElement {
  const [first, place] = usePlace(slot);
  const attributes = attributesOf(inline ? 'span' : 'text', { style, testID });
  return createElement(inline ? 'span' : 'div', { ...attributes, ...place }, first.text ?? '');
}

export function LiveView({ style, children, ...slot }: LiveViewProps): ReactElement {
  return createElement('div', { ...attributesOf('view', { style }), ...usePlace(slot)[1] }, children);
}

export function useLiveValue(feed: Feed, slot: string, outer: FieldRef): LiveValue {
  const field = useRef<TextInput>(null);
  const ref = useCallback<FieldRef>((input) => outer((field.current = input)), [outer]);
  useLayoutEffect(
    () => follow(field.current as unknown as HTMLElement, { feed, slot, colours: {} }),
    [feed, slot],
  );
  // react-native-web's way to give an element a data attribute.
  return { ref, ...{ dataSet: { slot } } };
}
