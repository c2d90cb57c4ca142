import type { ReactElement } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { Notice } from './notice';
import { Text } from './text';
import { useAction } from './use-action';

interface ConfirmProps {
  title: string;
  text: string;
  /** The words on the button that goes ahead. */
  action: string;
  onConfirm(): Promise<unknown>;
  onClose(): void;
}

/** Asks before something that cannot be undone. It stays open, with the reason, if that fails. */
export function Confirm({ title, text, action, onConfirm, onClose }: ConfirmProps): ReactElement {
  const confirm = useAction(() => onConfirm().then(onClose));
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{text}</Text>
      {confirm.error && <Notice kind="error" text={confirm.error} />}
      <Button kind="danger" label={action} testID="confirm" busy={confirm.busy} onPress={confirm.run} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
