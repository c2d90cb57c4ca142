import { useState } from 'react';
import { useApp } from '../../state/app';
import { tickSession } from '../../state/training/sessions';
import { messageOf } from '../../ui/controls/use-action';

/** Unlike `useAction`, it takes a second tick while the first is being written. */
export function useTick(): { run(id: string, done: boolean): Promise<void>; error: string | null } {
  const app = useApp();
  const [error, setError] = useState<string | null>(null);
  return {
    error,
    run: async (id, done) => setError(await tickSession(app, id, done).then(() => null, messageOf)),
  };
}
