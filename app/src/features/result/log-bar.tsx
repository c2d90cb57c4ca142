import { plural } from '@pfra/core/format';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { useDraftActions } from '../../state/draft/draft';
import type { ReadDraft } from '../../state/draft/read-draft';
import { onNextOwner } from '../../state/storage/hooks';
import { logDraft } from '../../state/training/as-practice';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { undoAction } from '../../ui/controls/undo-action';
import { useAction } from '../../ui/controls/use-action';
import { useNav } from '../../ui/navigation/routes';

interface LogBarProps {
  draft: ReadDraft;
  /** Asks the screen to keep showing this draft, or to follow the form again. */
  onHold(on: boolean): void;
}

/** The main action for a partial test. */
export function LogBar({ draft, onHold }: LogBarProps): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const { onNextEdit } = useDraftActions();
  const log = useAction(async () => {
    onHold(true);
    const { count, undo } = await logDraft(app, draft).catch((error: unknown) => {
      onHold(false);
      throw error;
    });
    toast({
      message: `${plural(count, 'result')} logged as practice${draft.labels.note ? ', without the note' : ''}`,
      action: undoAction(toast, undo),
      until(withdraw) {
        onNextEdit(withdraw);
        onNextOwner(app, withdraw);
      },
    });
    if (navigation.isFocused()) navigation.replace('Practice');
  });
  return (
    <>
      {log.error && <Notice kind="error" title="Not logged" text={log.error} />}
      <Button kind="primary" label="Log as practice" busy={log.busy} onPress={() => log.run()} />
    </>
  );
}
