import { listOf, plural } from '@pfra/core/format';
import type { Person } from '@pfra/core/groups/kinds';
import type { ReactElement } from 'react';
import { usePeopleActions } from '../../state/groups/use-people';
import { Confirm } from '../../ui/controls/confirm';
import { useToast } from '../../ui/controls/toast';
import { undoAction } from '../../ui/controls/undo-action';

const NAMED = 2;

interface RemovePeopleProps {
  people: Person[];
  onRemoved?(): void;
  onClose(): void;
}

export function RemovePeople({ people, onRemoved, onClose }: RemovePeopleProps): ReactElement {
  const actions = usePeopleActions();
  const toast = useToast();
  const who = listOf([
    ...people.slice(0, NAMED).map(({ name }) => name),
    people.length > NAMED && plural(people.length - NAMED, 'other'),
  ]);
  async function remove(): Promise<void> {
    const undo = await actions.remove(people.map(({ id }) => id));
    toast({ message: `${who} removed`, action: undoAction(toast, undo) });
    onRemoved?.();
  }
  return (
    <Confirm
      title={`Remove ${who}?`}
      text="They leave the roster and are offered for no new test. Their results stay in the tests that they took."
      action="Remove"
      onConfirm={remove}
      onClose={onClose}
    />
  );
}
