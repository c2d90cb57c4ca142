import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from './button';
import { Dialog } from './dialog';
import { Notice } from './notice';
import { Text } from './text';
import { useOnlineAction } from './use-reconnect';

interface ConfirmProps {
  title: string;
  text: string;
  /** The words on the button that goes ahead. */
  action: string;
  /** A first step that changes nothing, such as reaching the server. Until it ends, Cancel still cancels. */
  prepare?(): Promise<unknown>;
  onConfirm(): unknown;
  onClose(): void;
}

/** Asks before something that cannot be undone. It stays open, with the reason, if that fails. */
export function Confirm({ title, text, action, prepare, onConfirm, onClose }: ConfirmProps): ReactElement {
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  const [committed, setCommitted] = useState(false);
  const confirm = useOnlineAction(async () => {
    await prepare?.();
    if (!open.current) return;
    setCommitted(true);
    try {
      await onConfirm();
    } finally {
      setCommitted(false);
    }
    onClose();
  });
  return (
    <Dialog title={title} locked={committed} onClose={onClose}>
      <Text>{text}</Text>
      {confirm.error && <Notice kind="error" text={confirm.error} />}
      <Button kind="danger" label={action} testID="confirm" busy={confirm.busy} onPress={confirm.run} />
      <Button label="Cancel" disabled={committed} onPress={onClose} />
    </Dialog>
  );
}
