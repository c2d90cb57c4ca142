import type { SavedTest } from '@pfra/core/records/types';
import { useCallback } from 'react';
import { useApp } from '../../state/app';
import { onNextOwner } from '../../state/storage/hooks';
import { deletionsFor } from '../../state/tests/deletions';
import { useToast } from '../../ui/controls/toast';
import { undoAction } from '../../ui/controls/undo-action';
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
        if (deletion)
          toast({
            message: deletedMessage(deletion.gone),
            action: undoAction(toast, deletion.undo),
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
