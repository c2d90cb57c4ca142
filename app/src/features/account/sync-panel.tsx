import { formatDate, localDate } from '@pfra/core/dates';
import { useState, type ReactElement } from 'react';
import { useApp } from '../../state/app';
import { adoptDevice, syncFor, useSyncStatus } from '../../state/sync';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Panel } from '../../ui/controls/layout';
import { useNav } from '../../ui/navigation/routes';
import { Notice } from '../../ui/controls/notice';
import { describeSync } from '../../ui/navigation/sync-badge';
import { Text } from '../../ui/controls/text';
import { useAction } from '../../ui/controls/use-action';

function WhoseTests(): ReactElement {
  const app = useApp();
  const [removing, setRemoving] = useState(false);
  const keep = useAction(() => adoptDevice(app, true));
  return (
    <Panel title="Whose tests are these?">
      <Text>
        This device holds the tests and profile of another account. Nothing is uploaded or downloaded until
        you choose.
      </Text>
      {keep.error && <Notice kind="error" text={keep.error} />}
      <Button label="Add them to this account" busy={keep.busy} onPress={keep.run} />
      <Button kind="danger" label="Remove them from this device" onPress={() => setRemoving(true)} />
      {removing && (
        <Confirm
          title="Remove them?"
          text="Every test, group and setting is removed from this device. What the other account had not synced is lost for good."
          action="Remove from this device"
          onConfirm={() => adoptDevice(app, false)}
          onClose={() => setRemoving(false)}
        />
      )}
    </Panel>
  );
}

export function SyncPanel(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const status = useSyncStatus();
  if (status.phase === 'asking') return <WhoseTests />;

  const { icon, title, detail } = describeSync(status);
  const { phase, lastSyncedAt } = status;
  const last =
    lastSyncedAt !== null &&
    `Last in touch ${formatDate(localDate(lastSyncedAt))}, ${new Date(lastSyncedAt).toTimeString().slice(0, 5)}`;
  const why =
    phase === 'failed'
      ? status.message
      : phase === 'paused' && 'Backing up needs PFRA Pro on this account. Everything stays on this device.';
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
      <Button
        label={phase === 'paused' ? 'Download my backup' : 'Sync now'}
        onPress={() => syncFor(app).run(true)}
      />
    </Panel>
  );
}
