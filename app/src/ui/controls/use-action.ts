import { useRef, useState } from 'react';

export interface Action<A extends unknown[]> {
  /** Does nothing while an earlier call is under way. It never rejects. */
  run(...args: A): Promise<void>;
  busy: boolean;
  /** The message of the last call's failure. */
  error: string | null;
  /** For when the failure no longer applies. */
  clearError(): void;
}

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** Something that a button starts and that may fail. */
export function useAction<A extends unknown[]>(action: (...args: A) => Promise<unknown>): Action<A> {
  const [state, setState] = useState<Pick<Action<A>, 'busy' | 'error'>>({ busy: false, error: null });
  const running = useRef(false);
  async function run(...args: A): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    const error = await action(...args).then(() => null, messageOf);
    running.current = false;
    setState({ busy: false, error });
  }
  const clearError = (): void => setState((now) => (now.error === null ? now : { ...now, error: null }));
  return { ...state, run, clearError };
}
