import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** A View's width, known before its first frame where the platform can tell. Spread the props on the View. */
export function useWidth(): [number, { ref: RefObject<View | null> } & Pick<ViewProps, 'onLayout'>] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // A tab that is out of view measures zero.
  const measured = (next: number = 0): void => setWidth((last) => Math.round(next) || last);
  useLayoutEffect(() => measured(ref.current?.getBoundingClientRect?.()?.width), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => measured(nativeEvent.layout.width) }];
}
