import { listOf, plural } from '@pfra/core/format';
import type { ReactElement } from 'react';
import { downloadBackup, type Download } from '../../state/account/download';
import { useApp } from '../../state/app';
import { Button } from '../../ui/controls/button';
import { useToast } from '../../ui/controls/toast';
import { messageOf } from '../../ui/controls/use-action';
import { useOnlineAction } from '../../ui/controls/use-reconnect';

function describeDownload({
  added,
  updated,
  removed,
  profileChanged,
  trainingChanged,
  inBackup,
}: Download): string {
  const changes = listOf([
    added > 0 && `${plural(added, 'test')} added`,
    updated > 0 && `${plural(updated, 'test')} updated`,
    removed > 0 && `${plural(removed, 'test')} removed`,
    profileChanged && 'your profile updated',
    trainingChanged && 'your training updated',
  ]);
  if (changes) return `Downloaded: ${changes}.`;
  return inBackup > 0
    ? `Nothing new. This device already has the ${plural(inBackup, 'test')} in your backup.`
    : 'Your backup has no tests to download.';
}

export function DownloadButton(): ReactElement {
  const app = useApp();
  const toast = useToast();
  const download = useOnlineAction(async () =>
    toast({ message: await downloadBackup(app).then(describeDownload, messageOf) }),
  );
  return <Button label="Download my backup" busy={download.busy} onPress={download.run} />;
}
