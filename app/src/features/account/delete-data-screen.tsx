import { plural } from '@pfra/core/format';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../state/account';
import { useApp } from '../../state/app';
import { syncFor, useSyncStatus } from '../../state/sync';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';

export function DeleteDataScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const signedIn = useAccount() !== null;
  const { pending } = useSyncStatus();
  const [asking, setAsking] = useState<'device' | 'everywhere' | null>(null);

  const unsynced =
    pending > 0
      ? `${plural(pending, 'change')} not yet synced will be lost for good.`
      : 'Your backup stays, and returns when you sign in.';
  const warnings = {
    device: signedIn
      ? `${unsynced} Groups are never backed up.`
      : 'Whatever you have not exported or synced is lost for good.',
    everywhere:
      'Your tests and profile are erased from the backup and from every device that syncs. This cannot be undone.',
  };
  async function deleteAll(): Promise<void> {
    await syncFor(app).deleteAll(asking === 'everywhere');
    toast({ message: 'All data deleted' });
    openTab(navigation, 'Settings');
  }

  return (
    <Screen title="Delete all data">
      <Panel flush>
        <ListRow
          first
          icon={Upload}
          title="Export first"
          detail="Keep a copy of your tests"
          onPress={() => navigation.navigate('Export')}
        />
      </Panel>
      <Panel title="This device">
        <Text>
          Removes every test, group, draft and profile setting from this device
          {signedIn ? ', and signs you out' : ''}. A subscription is not cancelled.
        </Text>
        <Button kind="danger" label="Delete from this device" onPress={() => setAsking('device')} />
      </Panel>
      {signedIn && (
        <Panel title="Everywhere">
          <Text>
            Does the same, and also erases your backup and the copies on your other devices. The account
            itself stays.
          </Text>
          <Button kind="danger" label="Delete everywhere" onPress={() => setAsking('everywhere')} />
        </Panel>
      )}
      {asking && (
        <Confirm
          title="Delete all data?"
          text={warnings[asking]}
          action="Delete"
          onConfirm={deleteAll}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
