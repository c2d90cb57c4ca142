import Upload from 'lucide-react-native/icons/upload';
import { useEffect, useState, type ReactElement } from 'react';
import { forgetCopies } from '../../platform/files';
import { useAccount, useWaitingAccounts } from '../../state/account/account';
import { checkBackup, deleteEverywhere, deleteFromDevice, useContents } from '../../state/account/deleting';
import { useApp } from '../../state/app';
import { syncFor } from '../../state/account/sync';
import { Button } from '../../ui/controls/button';
import { Confirm } from '../../ui/controls/confirm';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { openTab, useNav } from '../../ui/navigation/routes';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { useNote } from '../../state/storage/hooks';
import { deviceDeletion, everywhereDeletion } from './warnings';

export function DeleteDataScreen(): ReactElement {
  const app = useApp();
  const navigation = useNav();
  const toast = useToast();
  const account = useAccount();
  const signedIn = account?.session !== undefined;
  const contents = useContents();
  const waiting = useWaitingAccounts();
  const unowned = useNote('question').tests !== undefined;
  const [asking, setAsking] = useState<'device' | 'everywhere' | null>(null);
  // The warnings tell what is really backed up, so that is brought up to date first.
  useEffect(() => void syncFor(app).run(), [app]);

  async function deleteAll(everywhere: boolean): Promise<void> {
    await (everywhere ? deleteEverywhere(app) : deleteFromDevice(app));
    forgetCopies();
    toast({ message: unowned ? 'This account’s data was deleted' : 'All data deleted' });
    if (navigation.isFocused()) openTab(navigation, 'Settings');
  }
  const close = (): void => setAsking(null);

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
          {account
            ? 'Removes this account’s tests, training, groups, people, draft and profile from this device, and signs you out.'
            : 'Removes all tests, training, groups, people, drafts and profile settings from this device.'}
          {unowned ? ' What was here before you signed in stays.' : ''} A subscription is not cancelled.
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
      {asking === 'device' && contents && (
        <Confirm
          title="Delete all data?"
          text={deviceDeletion(contents, account, waiting)}
          action="Delete"
          onConfirm={() => deleteAll(false)}
          onClose={close}
        />
      )}
      {asking === 'everywhere' && contents && (
        <Confirm
          title="Delete all data?"
          text={everywhereDeletion(contents)}
          action="Delete"
          prepare={() => checkBackup(app, contents.tests)}
          onConfirm={() => deleteAll(true)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
