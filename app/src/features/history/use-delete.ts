import type { SavedTest } from '@pfra/core/records/types';
import { useCallback } from 'react';
import { useApp } from '../../state/app';
import { onNextOwner } from '../../state/storage/hooks';
import { deletionsFor } from '../../state/tests/deletions';
import { useToast } from '../../ui/controls/toast';
import { messageOf } from '../../ui/controls/use-action';
import { deletedMessage } from './words';

/** Deletes a test and offers to undo it. It resolves to whether the test was deleted. */
export function useDelete(): (record: SavedTest) => Promise<boolean> {
  const app = useApp();
  const toast = useToast();
  return useCallback(
    async (record) => {
      try {
        const deletion = await deletionsFor(app).remove(record);
        const undo = (): void =>
          void deletion
            ?.undo()
            .catch((error: unknown) =>
              toast({ message: messageOf(error), action: { label: 'Try again', onPress: undo } }),
            );
        if (deletion)
          toast({
            message: deletedMessage(deletion.tests),
            action: { label: 'Undo', onPress: undo },
            until: (withdraw) => onNextOwner(app, withdraw),
          });
        return true;
      } catch (error) {
        toast({ message: `Not deleted. ${messageOf(error)}` });
        return false;
      }
    },
    [app, toast],
  );
}
