import type { SavedTest } from '@pfra/core/records/types';
import { useCallback } from 'react';
import { useApp } from '../../state/app';
import { deleteTest } from '../../state/tests/tests';
import { useToast } from '../../ui/controls/toast';
import { messageOf } from '../../ui/controls/use-action';

/** Deletes a test and offers to undo it. It resolves to whether the test was deleted. */
export function useDelete(): (record: SavedTest) => Promise<boolean> {
  const app = useApp();
  const toast = useToast();
  return useCallback(
    async (record) => {
      try {
        const restore = await deleteTest(app, record.id);
        const undo = (): void =>
          void restore?.().catch((error: unknown) =>
            toast({ message: messageOf(error), action: { label: 'Try again', onPress: undo } }),
          );
        if (restore) toast({ message: 'Test deleted', action: { label: 'Undo', onPress: undo } });
        return true;
      } catch (error) {
        toast({ message: `Not deleted. ${messageOf(error)}` });
        return false;
      }
    },
    [app, toast],
  );
}
