import { formatDate, localDate } from '@pfra/core/dates';
import type { ReactElement } from 'react';
import { useApp } from '../../state/app';
import { syncFor, useSyncStatus } from '../../state/account/sync';
import { Button } from '../../ui/controls/button';
import { Panel } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { describeSync } from '../../ui/navigation/sync-badge';
import { DownloadButton } from './download-button';

const REASONS: Record<string, string> = {
  paused: 'Backing up needs PFRA Pro on this account. Everything stays on this device.',
  unconfirmed: 'Until then, your changes stay on this device.',
  ended: 'This device is no longer signed in. Everything is still here.',
};

export function SyncPanel(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const status = useSyncStatus();

  const { icon, title, detail } = describeSync(status);
  const { phase, lastSyncedAt } = status;
  const last =
    lastSyncedAt !== null &&
    `Last in touch ${formatDate(localDate(lastSyncedAt))}, ${new Date(lastSyncedAt).toTimeString().slice(0, 5)}`;
  const why = phase === 'failed' ? status.message : REASONS[phase];
  return (
    <Panel title="Backup and sync">
      <Notice
        kind={phase === 'synced' ? 'success' : phase === 'syncing' ? 'info' : 'warning'}
        testID="sync-status"
        icon={icon}
        title={title}
        text={[why, detail, last].filter(Boolean).join('\n')}
      />
      {phase === 'paused' && (
        <Button kind="primary" label="Upgrade" onPress={() => navigation.navigate('Paywall')} />
      )}
      {phase === 'paused' || phase === 'unconfirmed' ? (
        <DownloadButton />
      ) : (
        phase !== 'ended' && <Button label="Sync now" onPress={() => syncFor(app).run(true)} />
      )}
    </Panel>
  );
}
