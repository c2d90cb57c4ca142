import { useSyncExternalStore } from 'react';

/** A value that changes. `get` returns the same object until it does. */
export interface Watched<T> {
  get(): T;
  subscribe(listener: () => void): () => void;
}

export interface Settable<T> extends Watched<T> {
  set(value: T): void;
}

/** A value that lives in memory only. */
export function createWatched<T>(initial: T): Settable<T> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A value computed from others, and computed again only when one of them has changed. */
export function derive<S extends unknown[], T>(
  sources: { [K in keyof S]: Watched<S[K]> },
  compute: (...values: S) => T,
): Watched<T> {
  let last: { values: S; result: T } | undefined;
  return {
    get() {
      const values = sources.map((source) => source.get()) as S;
      if (!last?.values.every((value, index) => Object.is(value, values[index])))
        last = { values, result: compute(...values) };
      return last.result;
    },
    subscribe(listener) {
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
  };
}

export function useWatched<T>(watched: Watched<T>): T {
  return useSyncExternalStore(watched.subscribe, watched.get);
}
