import { CLOCKS } from '@pfra/core/training/clock';
import { useApp } from '../../state/app';
import { clocksFor } from '../../state/training/clocks';
import { useToast } from '../../ui/controls/toast';

/** Takes a clock away. With a message, Undo is offered until another starts in its place. */
export function useReset(id: string): (message: string | null, onUndo?: () => void) => void {
  const app = useApp();
  const toast = useToast();
  return (message, onUndo) => {
    const { all, set } = clocksFor(app);
    const { store, owner } = app.database;
    const [clock, whose] = [all()[id], owner()];
    set(id, null);
    if (!clock || message === null) return;
    function undo(): void {
      if (all()[id] || owner() !== whose) return;
      set(id, clock ?? null);
      onUndo?.();
    }
    toast({
      message,
      action: { label: 'Undo', onPress: undo },
      until(withdraw) {
        const listener = store.addRowListener(CLOCKS.name, CLOCKS.name, () => {
          if (!all()[id]) return;
          store.delListener(listener);
          withdraw();
        });
      },
    });
  };
}
