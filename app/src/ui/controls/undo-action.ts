import type { Toast } from './toast';
import { messageOf } from './use-action';

/** A toast's Undo, for something that is written to disk. If that fails, it says why and offers another try. */
export function undoAction(toast: (toast: Toast) => void, undo: () => Promise<void>): Toast['action'] {
  const onPress = (): void =>
    void undo().catch((error: unknown) =>
      toast({ message: messageOf(error), action: { label: 'Try again', onPress } }),
    );
  return { label: 'Undo', onPress };
}
