import { sameContent } from '@pfra/core/records/merge';
import { CLOCKS, type Clock } from '@pfra/core/training/clock';
import { useApp } from '../../state/app';
import { clocksFor } from '../../state/training/clocks';
import { useToast } from '../../ui/controls/toast';

type UndoableSet = (next: Clock | null, message: string | null, onUndo?: () => void) => void;

/** Replaces a clock or takes it away. With a message, Undo is offered until that clock next changes. */
export function useUndoableSet(id: string): UndoableSet {
  const app = useApp();
  const toast = useToast();
  return (next, message, onUndo) => {
    const { all, set } = clocksFor(app);
    const { store, owner } = app.database;
    const [before = null, whose] = [all()[id], owner()];
    set(id, next);
    if (message === null) return;
    const stands = (): boolean => owner() === whose && sameContent(all()[id] ?? null, next);
    function undo(): void {
      if (!stands()) return;
      set(id, before);
      onUndo?.();
    }
    toast({
      message,
      action: { label: 'Undo', onPress: undo },
      until(withdraw) {
        const listener = store.addRowListener(CLOCKS.name, CLOCKS.name, () => {
          if (stands()) return;
          store.delListener(listener);
          withdraw();
        });
      },
    });
  };
}
