import { useRef, useSyncExternalStore } from 'react';
import { useApp } from '../../state/app';
import { liveTestFor, type LiveTest } from './live-test';

/** Some plain values of the test. The caller is drawn again only when one of them changes. */
export function useLive<T extends Record<string, unknown>>(select: (test: LiveTest) => T): T {
  const { subscribe, read, blank } = liveTestFor(useApp());
  const last = useRef<T>(null);
  function steady(test: LiveTest): T {
    const [before, now] = [last.current, select(test)];
    if (before && Object.keys(now).every((name) => now[name] === before[name])) return before;
    return (last.current = now);
  }
  return useSyncExternalStore(
    subscribe,
    () => steady(read()),
    () => steady(blank),
  );
}
