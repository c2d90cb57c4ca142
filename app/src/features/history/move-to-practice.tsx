import { formatDate } from '@pfra/core/dates';
import type { SavedTest } from '@pfra/core/records/types';
import { blanksOf, listComponents } from '@pfra/core/training/partial-test';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { onNextOwner } from '../../state/storage/hooks';
import { moveToPractice } from '../../state/training/as-practice';
import { Button } from '../../ui/controls/button';
import { FieldError } from '../../ui/controls/field';
import { Notice } from '../../ui/controls/notice';
import { useToast } from '../../ui/controls/toast';
import { undoAction } from '../../ui/controls/undo-action';
import { useAction } from '../../ui/controls/use-action';
import { openTab, useNav } from '../../ui/navigation/routes';

/** The offer to take a partial test out of History. */
export function MoveToPractice({ record }: { record: SavedTest }): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const move = useAction(async () => {
    const { undo } = await moveToPractice(app, record.id);
    toast({
      message: `The test of ${formatDate(record.date)} was moved to the practice log`,
      action: undoAction(toast, undo),
      until: (withdraw) => onNextOwner(app, withdraw),
    });
    openTab(navigation, 'History');
  });
  return (
    <Notice
      icon={CircleDashed}
      title={`Still missing: ${listComponents(blanksOf(record))}`}
      text={`In the practice log these results take no place in History.${record.note ? ' The log keeps no note.' : ''}`}
    >
      {move.error && <FieldError>{`Not moved. ${move.error}`}</FieldError>}
      <Button label="Move to practice log" busy={move.busy} onPress={() => move.run()} />
    </Notice>
  );
}
