/** Tells of changes to something that is kept outside React and the store. */
export interface Signal {
  subscribe(listener: () => void): () => void;
  /** Readers see the change at once. Listeners hear of it at once too, unless `when` puts that off. */
  send(when?: (tell: () => void) => void): void;
  /** A reader that works its value out at most once between two changes. */
  derive<T>(work: () => T): () => T;
}

export function createSignal(): Signal {
  const listeners = new Set<() => void>();
  let sent = 0;
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    send(when = (now) => now()) {
      sent += 1;
      when(() => listeners.forEach((listener) => listener()));
    },
    derive<T>(work: () => T) {
      let last: { at: number; value: T } | undefined;
      return () => (last = last?.at === sent ? last : { at: sent, value: work() }).value;
    },
  };
}
