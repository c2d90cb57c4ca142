import { useSyncExternalStore, type ReactElement } from 'react';
import { useApp } from '../state/app';
import { useDatabaseStatus, useStoreValue } from '../state/storage/hooks';
import { StorageError } from '../state/storage/storage-error';
import { Button } from '../ui/controls/button';
import { Notice } from '../ui/controls/notice';

const never = (): (() => void) => () => undefined;

/** Every screen goes on working while storage does not. This says why nothing is being saved. */
export function StorageBanner(): ReactElement | null {
  const { database } = useApp();
  const status = useDatabaseStatus();
  const unwritten = useStoreValue<string>('unwritten');
  // The web's page is drawn with no banner, and React adopts it as it was drawn.
  const adopting = useSyncExternalStore(
    never,
    () => false,
    () => true,
  );
  if (adopting) return null;
  if (status === 'failed' || status === 'newer')
    return (
      <Notice kind="error" testID="storage-problem" text={new StorageError(status).message}>
        {status === 'failed' && <Button kind="link" label="Try again" onPress={database.open} />}
      </Notice>
    );
  if (unwritten === undefined || status === 'opening') return null;
  return (
    <Notice kind="error" testID="unwritten" title="The latest entries are not saved" text={unwritten}>
      <Button kind="link" label="Try again" onPress={database.flush} />
    </Notice>
  );
}
