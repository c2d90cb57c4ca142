import { formatDate } from '@pfra/core/dates';
import { formatTenths } from '@pfra/core/format';
import { GOAL, type Goal } from '@pfra/core/training/goal';
import { useApp } from '../../state/app';
import { useSingle } from '../../state/storage/use-single';
import { useToast } from '../../ui/controls/toast';

interface Kept {
  /** Undefined until it has loaded. */
  goal: Goal | null | undefined;
  change(goal: Goal): void;
  /** Offers Undo where a goal goes. */
  replace(goal: Goal | null): void;
}

export function useKeptGoal(): Kept {
  const { database } = useApp();
  const toast = useToast();
  const [record, patch] = useSingle(GOAL);
  const goal = record ? (record.goal ?? null) : undefined;
  function replace(next: Goal | null): void {
    patch({ goal: next });
    if (!goal) return;
    const owner = database.owner();
    toast({
      message: `Your goal of ${formatTenths(goal.tenths)} by ${formatDate(goal.date)} was ${next ? 'replaced' : 'removed'}`,
      action: { label: 'Undo', onPress: () => owner === database.owner() && patch({ goal }) },
    });
  }
  return { goal, change: (next) => patch({ goal: next }), replace };
}
