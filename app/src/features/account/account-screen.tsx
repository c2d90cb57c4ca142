import { changePasswordBody, deleteAccountBody } from '@pfra/core/api/schemas';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../state/account';
import { useApp } from '../../state/app';
import { changePassword, deleteAccount, signOut } from '../../state/session';
import { useServices } from '../../state/use-services';
import { Dialog } from '../../ui/controls/dialog';
import { EmptyState } from '../../ui/controls/empty-state';
import { Panel } from '../../ui/controls/layout';
import { ListRow } from '../../ui/controls/list-row';
import { Screen } from '../../ui/navigation/screen';
import { Text } from '../../ui/controls/text';
import { useToast } from '../../ui/controls/toast';
import { messageOf } from '../../ui/controls/use-action';
import { AccountForm, PASSWORD } from './account-form';
import { NEW_PASSWORD, SignIn } from './sign-in';
import { SyncPanel } from './sync-panel';

function SignedIn({ email }: { email: string }): ReactElement {
  const app = useApp();
  const toast = useToast();
  const [dialog, setDialog] = useState<'password' | 'delete' | null>(null);
  const close = (): void => setDialog(null);
  const done = (message: string) => (): void => {
    close();
    toast({ message });
  };
  return (
    <>
      <SyncPanel />
      <Panel flush title="Account">
        <ListRow
          icon={LogOut}
          title="Sign out"
          detail={`${email}. Your tests stay on this device.`}
          onPress={() => signOut(app).catch((error: unknown) => toast({ message: messageOf(error) }))}
        />
        <ListRow icon={KeyRound} title="Change password" onPress={() => setDialog('password')} />
        <ListRow danger icon={UserX} title="Delete account" onPress={() => setDialog('delete')} />
      </Panel>
      {dialog === 'password' && (
        <Dialog title="Change password" onClose={close}>
          <AccountForm
            label="Change password"
            schema={changePasswordBody}
            fields={{
              password: { ...PASSWORD, label: 'Current password' },
              newPassword: { ...NEW_PASSWORD, label: 'New password' },
            }}
            onSubmit={(passwords) =>
              changePassword(app, passwords).then(done('Password changed. Other devices were signed out.'))
            }
          />
        </Dialog>
      )}
      {dialog === 'delete' && (
        <Dialog title="Delete account" onClose={close}>
          <Text>
            This removes your account and its backup for good. Tests on this device stay. A subscription goes
            on billing until you cancel it in the App Store or Google Play.
          </Text>
          <AccountForm
            kind="danger"
            label="Delete my account"
            schema={deleteAccountBody}
            fields={{ password: PASSWORD }}
            onSubmit={({ password }) => deleteAccount(app, password).then(done('Account deleted'))}
          />
        </Dialog>
      )}
    </>
  );
}

export function AccountScreen(): ReactElement {
  const account = useAccount();
  const hasNoServer = useServices()?.backend === null;
  return (
    <Screen title="Account">
      {account ? (
        <SignedIn email={account.email} />
      ) : hasNoServer ? (
        <EmptyState
          icon={CloudOff}
          title="This copy of the app has no accounts"
          text="Export your tests from Settings to keep a backup."
        />
      ) : (
        <SignIn />
      )}
    </Screen>
  );
}
