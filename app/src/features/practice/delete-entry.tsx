import { describeEntry } from '@pfra/core/training/log';
import type { Practice } from '@pfra/core/training/practice';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { onNextOwner } from '../../state/storage/hooks';
import { practiceDeletionsFor } from '../../state/training/practice';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { undoAction } from '../../ui/controls/undo-action';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';

export function DeleteEntry({ entry }: { entry: Practice }): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const remove = useAction(async () => {
    const deletion = await practiceDeletionsFor(app).remove(entry);
    if (deletion)
      toast({
        message: `Deleted: ${deletion.gone.map(describeEntry).join('; ')}`,
        action: undoAction(toast, deletion.undo),
        until: (withdraw) => onNextOwner(app, withdraw),
      });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <>
      {remove.error && <Notice kind="error" title="Not deleted" text={remove.error} />}
      <Button
        kind="danger"
        icon={Trash}
        label="Delete entry"
        busy={remove.busy}
        onPress={() => remove.run()}
      />
    </>
  );
}
