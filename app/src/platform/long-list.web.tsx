import { Fragment, startTransition, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { LongListProps } from './interfaces';

const MORE = 20;

/** It draws more rows as their end comes near. FlatList measures every row, which took most of a screen's opening. */
export function LongList<T>({
  items,
  keyOf,
  row,
  header,
  footer,
  style,
  first,
}: LongListProps<T>): ReactElement {
  const [count, setCount] = useState(first);
  const end = useRef<HTMLDivElement>(null);
  const whole = count >= items.length;
  useEffect(() => {
    if (!end.current) return;
    const watcher = new IntersectionObserver(
      (seen) =>
        seen.some(({ isIntersecting }) => isIntersecting) && startTransition(() => setCount(count + MORE)),
      { root: end.current.parentElement?.parentElement, rootMargin: '100% 0px' },
    );
    watcher.observe(end.current);
    return () => watcher.disconnect();
  }, [count, whole]);
  return (
    <ScrollView contentContainerStyle={style}>
      {header}
      {items.slice(0, count).map((item, index) => (
        <Fragment key={keyOf(item)}>{row(item, index)}</Fragment>
      ))}
      {whole ? footer : <div ref={end} />}
    </ScrollView>
  );
}
