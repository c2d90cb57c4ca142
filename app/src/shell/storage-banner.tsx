import type { ReactElement } from 'react';
import { useApp } from '../state/app';
import { StorageError } from '../state/storage-error';
import { useWatched } from '../state/watched';
import { Button } from '../ui/controls/button';
import { Notice } from '../ui/controls/notice';

/** Scoring goes on working when the saved data cannot be opened; this says why nothing is saved. */
export function StorageBanner(): ReactElement | null {
  const { device } = useApp();
  const status = useWatched(device.status);
  if (status !== 'failed' && status !== 'newer') return null;
  return (
    <Notice kind="error" testID="storage-problem" text={new StorageError(status).message}>
      {status === 'failed' && <Button kind="link" label="Try again" onPress={device.open} />}
    </Notice>
  );
}
